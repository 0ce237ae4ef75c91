"""What visitors read of an event."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, bindparam, func, select

from muras.content.visibility import IS_PUBLIC_EVENT
from muras.errors import NotFoundError
from muras.events import schemas
from muras.events.models import Event
from muras.json_queries import JsonQuery, select_as_json
from muras.reader import Reader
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


SELECT_EVENT = (
    select(*EVENT_COLUMNS, Event.description, Event.ticket_url, Event.age_limit)
    .add_columns(
        build_venue_column(type=Venue.type, address=Venue.address, cover_key=Venue.photo_keys[1])
    )
    .join_from(Event, Venue)
    .where(IS_PUBLIC_EVENT, Event.id == bindparam("event_id"))
)
EVENT_QUERY = JsonQuery(select_as_json(SELECT_EVENT), schemas.Event)


async def fetch_event(reader: Reader, event_id: UUID) -> schemas.Event:
    event = await EVENT_QUERY.fetch(reader, {"event_id": event_id})
    if event is None:
        raise NotFoundError("event", event_id)
    return event
