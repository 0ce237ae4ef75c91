from datetime import UTC, datetime, timedelta

from muras.events.models import Event
from tests.factories.rows import build_text, insert_row


def build_event_body(venue, **overrides):
    return {
        "venueId": str(venue.id),
        "title": build_text("Вечер комуза", "Комуз кечеси", "Komuz evening"),
        "category": "concert",
        "startsAt": "2099-01-16T18:30:00+06:00",
        "endsAt": "2099-01-16T20:00:00+06:00",
        "isFree": True,
        "status": "published",
        **overrides,
    }


def create_event(db, venue, **overrides):
    """Create a published free concert of two hours, tomorrow unless `starts_at` is given."""
    starts_at = overrides.get("starts_at", datetime.now(UTC) + timedelta(days=1))
    defaults = {
        "venue_id": venue.id,
        "title": build_text("Вечер комуза", "Комуз кечеси", "Komuz evening"),
        "category": "concert",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=2),
        "is_free": True,
        "status": "published",
    }
    return insert_row(db, Event, defaults, overrides)
