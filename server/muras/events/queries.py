"""What visitors read of an event."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from muras.content.visibility import IS_PUBLIC_EVENT
from muras.errors import NotFoundError
from muras.events import schemas
from muras.events.models import Event
from muras.json_rows import select_as_json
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


def build_venue_column(**more_fields: SQLColumnExpression[Any]) -> Label[Any]:
    fields = {
        "id": Venue.id,
        "name": Venue.name,
        "region": Venue.region,
        "lat": Venue.lat,
        "lon": Venue.lon,
        **more_fields,
    }
    arguments = (item for name, column in fields.items() for item in (name, column))
    return func.json_build_object(*arguments).label("venue")


SELECT_EVENT_JSON = select_as_json(
    select(*EVENT_COLUMNS, Event.description, Event.ticket_url, Event.age_limit)
    .add_columns(
        build_venue_column(type=Venue.type, address=Venue.address, cover_key=Venue.photo_keys[1])
    )
    .join_from(Event, Venue)
    .where(IS_PUBLIC_EVENT, Event.id == bindparam("event_id"))
)


async def fetch_event(connection: AsyncConnection, event_id: UUID) -> schemas.Event:
    event_json = await connection.scalar(SELECT_EVENT_JSON, {"event_id": event_id})
    if event_json is None:
        raise NotFoundError("event", event_id)
    return schemas.Event.model_validate_json(event_json)
