"""What visitors read of an event."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from muras.content.visibility import IS_PUBLIC_EVENT
from muras.errors import NotFoundError
from muras.events import schemas
from muras.events.models import Event
from muras.venues.models import Venue

EVENT_COLUMNS = (
    Event.id,
    Event.venue_id,
    Event.title,
    Event.category,
    Event.starts_at,
    Event.ends_at,
    Event.is_free,
    Event.price_kgs,
    Event.poster_key,
    Event.status,
)
VENUE_COLUMNS = (Venue.name, Venue.lat, Venue.lon)

SELECT_PUBLIC_EVENT = (
    select(*EVENT_COLUMNS, Event.description, Event.ticket_url, Event.age_limit)
    .add_columns(*VENUE_COLUMNS, Venue.type, Venue.address, Venue.photo_keys[1].label("cover_key"))
    .join_from(Event, Venue)
    .where(IS_PUBLIC_EVENT, Event.id == bindparam("event_id"))
)


def nest_venue(columns: dict[str, Any]) -> dict[str, Any]:
    """Offer a joined row's columns to the nested venue too; each schema takes its own fields."""
    return {**columns, "venue": {**columns, "id": columns["venue_id"]}}


async def fetch_event(connection: AsyncConnection, event_id: UUID) -> schemas.Event:
    row = (await connection.execute(SELECT_PUBLIC_EVENT, {"event_id": event_id})).first()
    if row is None:
        raise NotFoundError("event", event_id)
    return schemas.Event.model_validate(nest_venue(row._asdict()))
