from uuid import uuid4

from muras.tours.models import Tour
from tests.factories.rows import build_text, insert_row


def build_scene(panorama_key="0" * 32, **overrides):
    return {
        "id": str(uuid4()),
        "title": build_text("Главный зал", "Башкы зал", "Main hall"),
        "panoramaKey": panorama_key,
        "initialYaw": 0,
        "hotspots": [],
        **overrides,
    }


def create_tour(db, venue, **overrides):
    defaults = {"venue_id": venue.id, "scenes": [build_scene()], "status": "published"}
    return insert_row(db, Tour, defaults, overrides)
