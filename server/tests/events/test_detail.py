from datetime import UTC, datetime

import pytest

from tests.factories.events import create_event
from tests.responses import get_error


def test_detail_includes_the_venue(client, db, venue):
    event = create_event(db, venue)

    assert client.get(f"/events/{event.id}").json()["venue"] == {
        "id": str(venue.id),
        "name": {"ru": "Исторический музей", "ky": "Тарых музейи", "en": "History Museum"},
        "region": "bishkek",
        "lat": 42.8777,
        "lon": 74.6038,
        "type": "museum",
        "address": {"ru": "", "ky": "", "en": ""},
        "coverKey": None,
    }


def test_cancelled_event_is_shown_with_its_status(client, db, venue):
    event = create_event(db, venue, status="cancelled")

    assert client.get(f"/events/{event.id}").json()["status"] == "cancelled"


def test_link_to_a_past_event_still_opens(client, db, venue):
    event = create_event(db, venue, starts_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert client.get(f"/events/{event.id}").json()["endsAt"] == "2020-01-01T02:00:00Z"


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_event_that_is_not_published_is_not_found(client, db, venue, status):
    event = create_event(db, venue, status=status)

    assert get_error(client.get(f"/events/{event.id}")) == (404, "not_found")
