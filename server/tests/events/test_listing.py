from datetime import datetime

import pytest

from muras.events.distance import MAX_VENUE_LOOKUPS
from tests.factories.events import create_event
from tests.factories.rows import build_text
from tests.factories.venues import create_venue
from tests.responses import list_field_errors, list_russian_texts

pytestmark = pytest.mark.usefixtures("frozen_clock")

BISHKEK = {"lat": 42.878, "lon": 74.604}
WEEKEND = {"startDate": "2027-01-16", "endDate": "2027-01-17"}


@pytest.fixture
def add_event(db, venue):
    def add(title, start="2027-01-16T18:00", end=None, venue=venue, **fields):
        if end:
            fields["ends_at"] = datetime.fromisoformat(f"{end}+06:00")
        starts_at = datetime.fromisoformat(f"{start}+06:00")
        return create_event(db, venue, title=build_text(title), starts_at=starts_at, **fields)

    return add


@pytest.fixture
def list_titles(client):
    return lambda **params: list_russian_texts(client.get("/events", params=params))


def test_exhibition_that_spans_the_range_is_listed_once_with_its_end(client, add_event):
    add_event("Exhibition", "2026-12-01T10:00", "2027-02-28T18:00")

    items = client.get("/events", params=WEEKEND).json()["items"]

    assert [item["endsAt"] for item in items] == ["2027-02-28T12:00:00Z"]


def test_play_is_absent_between_its_performances(add_event, list_titles):
    for day in ("05", "12", "26"):
        add_event("Play", f"2027-01-{day}T18:00")

    assert list_titles(startDate="2027-01-10", endDate="2027-01-10") == []


def test_days_begin_and_end_at_midnight_in_bishkek(add_event, list_titles):
    add_event("Ends as the range starts", "2027-01-15T22:00", "2027-01-16T00:00")
    add_event("First minute", "2027-01-16T00:00")
    add_event("Last minute", "2027-01-17T23:59")
    add_event("Starts as the range ends", "2027-01-18T00:00")

    assert list_titles(**WEEKEND) == ["First minute", "Last minute"]


def test_default_range_is_today_and_30_more_days(add_event, list_titles):
    add_event("Today", "2027-01-04T10:00")
    add_event("Day 30", "2027-02-03T23:00")
    add_event("Day 31", "2027-02-04T00:00")

    assert list_titles() == ["Today", "Day 30"]


def test_event_is_past_from_the_moment_it_ends(add_event, list_titles):
    add_event("Ended", "2027-01-04T00:00", "2027-01-04T02:00")
    add_event("Ending", "2027-01-04T00:00", "2027-01-04T02:01")

    assert list_titles(startDate="2027-01-01") == ["Ending"]


@pytest.mark.parametrize(("starts_in_range", "expected"), [(True, ["New"]), (False, ["On now"])])
def test_starts_in_range_separates_earlier_events(
    add_event, list_titles, starts_in_range, expected
):
    add_event("On now", "2027-01-15T23:59")
    add_event("New", "2027-01-16T00:00")

    assert list_titles(**WEEKEND, startsInRange=starts_in_range) == expected


def test_free_filter_omits_a_paid_event_without_a_price(add_event, list_titles):
    add_event("Free")
    add_event("Paid", is_free=False)

    assert list_titles(isFree=True) == ["Free"]


def test_category_filter_keeps_that_category(add_event, list_titles):
    add_event("Concert")
    add_event("Festival", category="festival")

    assert list_titles(category="festival") == ["Festival"]


def test_venue_filter_without_dates_lists_all_its_upcoming_events(
    db, venue, add_event, list_titles
):
    add_event("In two years", "2029-01-16T18:00")
    add_event("Elsewhere", venue=create_venue(db))

    assert list_titles(venueId=str(venue.id)) == ["In two years"]


def test_only_published_and_cancelled_events_are_listed(add_event, list_titles):
    for status in ("draft", "published", "cancelled", "unpublished"):
        add_event(status, status=status)

    assert sorted(list_titles()) == ["cancelled", "published"]


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_events_of_a_hidden_venue_are_not_listed(db, add_event, list_titles, status):
    add_event("Hidden", venue=create_venue(db, status=status))

    assert list_titles() == []


def test_events_are_ordered_by_start_and_then_distance(db, add_event, list_titles):
    osh_venue = create_venue(db, lat=40.529, lon=72.783)
    add_event("Far", venue=osh_venue)
    add_event("Near")
    add_event("Far but earlier", "2027-01-16T17:00", venue=osh_venue)

    assert list_titles(**BISHKEK) == ["Far but earlier", "Near", "Far"]


def test_one_degree_of_latitude_is_111_km(client, add_event):
    add_event("Concert")

    items = client.get("/events", params={"lat": 41.8777, "lon": 74.6038}).json()["items"]

    assert items[0]["distanceKm"] == pytest.approx(111.195, abs=0.001)


def test_antipode_is_half_the_circumference_away(client, add_event):
    add_event("Concert")

    items = client.get("/events", params={"lat": -42.8777, "lon": -105.3962}).json()["items"]

    assert items[0]["distanceKm"] == pytest.approx(20015.1, abs=0.1)


def test_distance_is_null_without_a_location(client, add_event):
    add_event("Concert")

    assert client.get("/events").json()["items"][0]["distanceKm"] is None


def test_range_of_366_days_is_accepted(list_titles):
    assert list_titles(startDate="2028-01-01", endDate="2028-12-31") == []


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"startDate": "2027-01-17", "endDate": "2027-01-16"}, ("endDate", "ends_before_start")),
        ({"startDate": "2028-01-01", "endDate": "2029-01-01"}, ("endDate", "out_of_range")),
        ({"startDate": "9999-12-31"}, ("startDate", "out_of_range")),
        ({"startDate": "16.01.2027"}, ("startDate", "invalid_format")),
        ({"startDate": "0"}, ("startDate", "invalid_format")),
        ({"radiusKm": 5}, ("radiusKm", "invalid_value")),
        ({"lat": 42.8}, ("lon", "required")),
        ({"lat": "NaN", "lon": 74}, ("lat", "invalid_format")),
        ({"cursor": "курсор"}, ("cursor", "invalid_format")),
        ({"cursor": "WzFd"}, ("cursor", "invalid_format")),
        ({"limit": 101}, ("limit", "out_of_range")),
    ],
)
def test_invalid_parameter_is_refused_by_name(client, params, expected):
    assert list_field_errors(client.get("/events", params=params)) == [expected]


@pytest.mark.parametrize("venue_count", [MAX_VENUE_LOOKUPS - 1, MAX_VENUE_LOOKUPS])
def test_radius_selects_the_same_events_among_few_and_many_venues(
    db, add_event, list_titles, venue_count
):
    venues = [create_venue(db, lat=42.88 + index / 10_000) for index in range(venue_count)]
    add_event("Farther", venue=venues[-1])
    add_event("Nearer")
    add_event("Later", "2027-01-17T18:00", venue=venues[0])
    add_event("In Osh", venue=create_venue(db, lat=40.53, lon=72.8))

    assert list_titles(**BISHKEK, radiusKm=5) == ["Nearer", "Farther", "Later"]


def test_page_takes_one_query(client, db, add_event, record_queries):
    for _ in range(3):
        add_event("Concert", venue=create_venue(db))

    with record_queries() as queries:
        client.get("/events", params={**BISHKEK, "radiusKm": 25})

    assert len(queries) == 1
