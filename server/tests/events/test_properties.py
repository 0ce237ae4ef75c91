"""Compares the list with independent calculations, over one seeded random schedule."""

import math
import random
from datetime import date, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories.events import create_event
from tests.factories.venues import create_venue
from tests.responses import fetch_all_pages

NOW = datetime.fromisoformat("2027-01-04T02:00+06:00")

# The examples only read, so they can share the fixtures.
deterministic_settings = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
latitudes = st.floats(-90, 90)
longitudes = st.floats(-180, 180)


@pytest.fixture
def events(db, frozen_clock):
    """Few distinct times and venues, so that many events tie and touch midnight."""
    generator = random.Random(7)
    venues = [
        create_venue(db, lat=generator.uniform(39, 43.5), lon=generator.uniform(69, 80.5))
        for _ in range(6)
    ]
    events = []
    for _ in range(50):
        starts_at = NOW + timedelta(hours=12 * generator.randrange(-8, 16) - 2)
        ends_at = starts_at + timedelta(hours=generator.choice([2, 12, 24, 240]))
        events.append(
            create_event(db, generator.choice(venues), starts_at=starts_at, ends_at=ends_at)
        )
    return events


def list_event_days(event):
    hour_count = (event.ends_at - event.starts_at) // timedelta(hours=1)
    return {(event.starts_at + timedelta(hours=hour)).date() for hour in range(hour_count)}


def convert_to_unit_vector(lat, lon):
    lat, lon = math.radians(lat), math.radians(lon)
    return math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat)


def measure_arc_km(lat, lon, venue):
    chord = math.dist(
        convert_to_unit_vector(lat, lon), convert_to_unit_vector(venue["lat"], venue["lon"])
    )
    return 2 * 6371.0088 * math.asin(min(chord / 2, 1))


@deterministic_settings
@given(first_day=st.dates(date(2026, 12, 30), date(2027, 1, 20)), day_count=st.integers(1, 5))
def test_event_is_listed_when_it_shares_a_day_with_the_range(client, events, first_day, day_count):
    days = [first_day + timedelta(days=offset) for offset in range(day_count)]
    expected_ids = [
        str(event.id)
        for event in events
        if event.ends_at > NOW and list_event_days(event) & {*days}
    ]

    items = fetch_all_pages(client, "/events", {"startDate": days[0], "endDate": days[-1]})

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


@deterministic_settings
@given(
    limit=st.integers(2, 20),
    location=st.just({}) | st.fixed_dictionaries({"lat": latitudes, "lon": longitudes}),
)
def test_paging_neither_repeats_nor_skips(client, events, limit, location):
    single_page = client.get("/events", params={**location, "limit": 100}).json()["items"]

    assert fetch_all_pages(client, "/events", {**location, "limit": limit}) == single_page


@deterministic_settings
@given(lat=latitudes, lon=longitudes)
def test_distance_is_the_great_circle_arc(client, events, lat, lon):
    items = client.get("/events", params={"lat": lat, "lon": lon}).json()["items"]

    assert len(items) == 20
    for item in items:
        assert item["distanceKm"] == pytest.approx(
            measure_arc_km(lat, lon, item["venue"]), abs=0.01
        )


@deterministic_settings
@given(lat=st.floats(39, 43.5), lon=st.floats(69, 80.5), radius_km=st.integers(5, 500))
def test_radius_keeps_exactly_the_events_within_it(client, events, lat, lon, radius_km):
    params = {"lat": lat, "lon": lon, "limit": 100}
    all_items = fetch_all_pages(client, "/events", params)

    items = fetch_all_pages(client, "/events", {**params, "radiusKm": radius_km})

    assert items == [item for item in all_items if item["distanceKm"] <= radius_km]
