from datetime import datetime
from uuid import UUID

from muras.paging import Page
from muras.schemas import Schema
from muras.venues.schemas import VenueSummary


class Favorite(Schema):
    venue_id: UUID
    created_at: datetime
    is_available: bool
    venue: VenueSummary


class FavoritePage(Page[Favorite]):
    pass
