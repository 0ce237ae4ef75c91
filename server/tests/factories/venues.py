from muras.venues.models import Venue
from tests.factories.rows import build_text, insert_row


def build_venue_body(**overrides):
    return {
        "name": build_text("Исторический музей", "Тарых музейи", "History Museum"),
        "type": "museum",
        "region": "bishkek",
        "lat": 42.8777,
        "lon": 74.6038,
        "status": "published",
        **overrides,
    }


def create_venue(db, **overrides):
    return insert_row(db, Venue, build_venue_body(), overrides)
