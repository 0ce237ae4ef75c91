from datetime import datetime
from uuid import UUID

from muras.events.models import EventCategory, EventStatus
from muras.paging import Page
from muras.schemas import LocalizedText, Schema
from muras.venues.models import Region, VenueType


class EventVenueSummary(Schema):
    id: UUID
    name: LocalizedText
    region: Region
    lat: float
    lon: float


class EventVenue(EventVenueSummary):
    type: VenueType
    address: LocalizedText
    cover_key: str | None


class EventFields(Schema):
    id: UUID
    venue_id: UUID
    title: LocalizedText
    category: EventCategory
    starts_at: datetime
    ends_at: datetime
    is_free: bool
    price_kgs: int | None
    poster_key: str | None
    status: EventStatus


class EventSummary(EventFields):
    venue: EventVenueSummary
    distance_km: float | None


class Event(EventFields):
    venue: EventVenue
    description: LocalizedText
    ticket_url: str | None
    age_limit: int | None


class EventPage(Page[EventSummary]):
    pass
