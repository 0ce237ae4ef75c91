from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from muras.content.models import ContentStatus
from muras.paging import Page
from muras.schemas import LocalizedText, Schema, Text
from muras.venues.models import Region, VenueType


class VenueSummary(Schema):
    id: UUID
    name: LocalizedText
    type: VenueType
    region: Region
    lat: float
    lon: float
    cover_key: str | None
    rating_avg: float
    review_count: int
    has_tour: bool


class Venue(VenueSummary):
    description: LocalizedText
    address: LocalizedText
    hours: LocalizedText
    phone: str | None
    website: str | None
    photo_keys: list[str]
    tour_id: UUID | None
    status: ContentStatus
    rating_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars")
    updated_at: datetime


class VenuePage(Page[VenueSummary]):
    pass


class VenueSearchQuery(Schema):
    q: Annotated[Text, Field(min_length=1, max_length=200)]
    type: VenueType | None = None
    region: Region | None = None
    limit: int = Field(default=30, ge=1, le=100)
