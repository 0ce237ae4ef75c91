from datetime import UTC, datetime

import pytest

from tests.factories.events import create_event
from tests.factories.media import create_media
from tests.factories.reviews import create_review
from tests.factories.tours import create_tour
from tests.factories.venues import build_venue_body, create_venue
from tests.responses import get_error, list_field_errors


@pytest.fixture
def post_venue(client, editor_headers):
    return lambda **fields: client.post(
        "/editor/venues", json=build_venue_body(**fields), headers=editor_headers
    )


@pytest.fixture
def set_status(client, editor_headers):
    return lambda venue, status, **params: client.put(
        f"/editor/venues/{venue.id}",
        json=build_venue_body(status=status, version=1),
        params=params,
        headers=editor_headers,
    )


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": {"ru": "  ", "en": "Museum"}}, ("name.ru", "required")),
        ({"name": {}, "status": "draft"}, ("name.ru", "required")),
        ({"name": {"ru": "Музей", "ky": "ө" * 201}}, ("name.ky", "too_long")),
        ({"name": {"ru": "Му\x00зей"}}, ("name.ru", "invalid_format")),
        ({"type": "zoo"}, ("type", "invalid_value")),
        ({"lat": 52.52}, ("lat", "out_of_range")),
        ({"lon": 80.51}, ("lon", "out_of_range")),
        ({"lat": 74.6, "lon": 42.9}, ("lat", "swapped_coordinates")),
        ({"phone": "ask at the door"}, ("phone", "invalid_format")),
        ({"website": "javascript:alert(1)"}, ("website", "invalid_format")),
        ({"website": "https://["}, ("website", "invalid_format")),
        ({"photoKeys": ["f" * 32]}, ("photoKeys.0", "not_found")),
    ],
)
def test_invalid_venue_is_refused_naming_the_field(post_venue, fields, expected):
    assert list_field_errors(post_venue(**fields)) == [expected]


def test_panorama_cannot_be_a_venue_photo(post_venue, db):
    key = create_media(db, image_type="panorama").key

    assert list_field_errors(post_venue(photoKeys=[key])) == [("photoKeys.0", "invalid_value")]


def test_photo_of_a_review_cannot_be_a_venue_photo(post_venue, db):
    key = create_media(db).key
    create_review(db, create_venue(db), photo_keys=[key])
    assert list_field_errors(post_venue(photoKeys=[key])) == [("photoKeys.0", "invalid_value")]


def test_draft_needs_no_russian_name(post_venue):
    assert post_venue(name={"ky": "Музей"}, status="draft").status_code == 201


def test_length_counts_code_points_after_trimming(post_venue):
    response = post_venue(name={"ru": f"  {'🏛' * 200}\n"})

    assert response.json()["name"] == {"ru": "🏛" * 200, "ky": "", "en": ""}


def test_blank_contacts_are_stored_as_null(post_venue):
    body = post_venue(phone=" ", website="").json()

    assert (body["phone"], body["website"]) == (None, None)


def test_new_venue_is_returned_without_a_tour_or_reviews(post_venue):
    body = post_venue().json()
    assert (body["tourId"], body["ratingAvg"], body["reviewCount"]) == (None, 0, 0)


def test_editor_sees_the_id_of_the_venues_draft_tour(client, db, venue, editor_headers):
    create_tour(db, create_venue(db))
    tour = create_tour(db, venue, status="draft")
    body = client.get(f"/editor/venues/{venue.id}", headers=editor_headers).json()
    assert body["tourId"] == str(tour.id)


def test_editor_cannot_set_the_rating(client, post_venue):
    venue_id = post_venue(ratingAvg=5).json()["id"]

    assert client.get(f"/venues/{venue_id}").json()["ratingAvg"] == 0


@pytest.mark.parametrize("status", ["unpublished", "draft"])
def test_hiding_a_venue_with_upcoming_events_warns_with_them(client, db, set_status, status):
    venue = create_venue(db)
    event = create_event(db, venue)

    response = set_status(venue, status)

    assert get_error(response) == (409, "venue_has_events")
    assert [item["id"] for item in response.json()["details"]["events"]] == [str(event.id)]
    assert client.get(f"/venues/{venue.id}").status_code == 200


def test_confirmed_unpublishing_hides_the_events(client, db, set_status):
    venue = create_venue(db)
    event = create_event(db, venue)

    set_status(venue, "unpublished", confirmUnpublish=True).raise_for_status()

    assert client.get(f"/events/{event.id}").status_code == 404


@pytest.mark.parametrize(
    "event_fields",
    [{"status": "draft"}, {"status": "cancelled"}, {"starts_at": datetime(2020, 1, 1, tzinfo=UTC)}],
)
def test_draft_cancelled_and_past_events_need_no_warning(db, set_status, event_fields):
    venue = create_venue(db)
    create_event(db, venue, **event_fields)

    assert set_status(venue, "unpublished").status_code == 200
