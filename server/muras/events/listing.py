"""The visitors' list of events, ordered by start, then distance, then id."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Row,
    Select,
    bindparam,
    func,
    null,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from muras.content.visibility import IS_PUBLIC_EVENT
from muras.events.distance import DISTANCE_KM, IS_WITHIN_RADIUS
from muras.events.filters import EventQuery, resolve_time_range
from muras.events.models import Event
from muras.events.queries import EVENT_COLUMNS, VENUE_COLUMNS, nest_venue
from muras.events.schemas import EventPage, EventSummary
from muras.paging import decode_cursor, split_page
from muras.schemas import Instant
from muras.venues.models import Venue

CURSOR_TYPE = TypeAdapter(tuple[Instant, FiniteFloat, UUID])

ENDS_AFTER = bindparam("ends_after", type_=DateTime(timezone=True))
LONGEST_DURATION = select(func.max(Event.ends_at - Event.starts_at)).correlate(None)

# Each applies when the parameter that names it has a value.
OPTIONAL_FILTERS: dict[str, ColumnElement[bool]] = {
    "starts_from": Event.starts_at >= bindparam("starts_from"),
    "category": Event.category == bindparam("category"),
    "is_free": Event.is_free == bindparam("is_free"),
    "venue_id": Event.venue_id == bindparam("venue_id"),
    "radius_km": IS_WITHIN_RADIUS,
}


@cache
def build_statement(parameter_names: frozenset[str]) -> Select[*tuple[Any, ...]]:
    """Building a statement costs more than running it, so each combination is built once."""
    has_location = "lat" in parameter_names
    distance = (DISTANCE_KM if has_location else null()).label("distance_km")
    statement = (
        select(*EVENT_COLUMNS, *VENUE_COLUMNS, distance)
        .join_from(Event, Venue)
        .where(
            IS_PUBLIC_EVENT,
            Event.starts_at < bindparam("starts_before"),
            Event.ends_at > ENDS_AFTER,
            # Implied by the line above, but lets the index scan skip the years of past events.
            Event.starts_at > ENDS_AFTER - LONGEST_DURATION.scalar_subquery(),
            *(condition for name, condition in OPTIONAL_FILTERS.items() if name in parameter_names),
        )
        .order_by(Event.starts_at, *([distance] if has_location else []), Event.id)
        .limit(bindparam("row_limit"))
    )
    if "last_id" not in parameter_names:
        return statement
    last_start = bindparam("last_start", type_=Event.starts_at.type)
    last_id = bindparam("last_id", type_=Event.id.type)
    if not has_location:
        return statement.where(tuple_(Event.starts_at, Event.id) > tuple_(last_start, last_id))
    last_key = tuple_(last_start, bindparam("last_distance", type_=Double), last_id)
    return statement.where(
        Event.starts_at >= last_start, tuple_(Event.starts_at, DISTANCE_KM, Event.id) > last_key
    )


def build_parameters(query: EventQuery, now: datetime) -> dict[str, object]:
    time_range = resolve_time_range(query, now)
    parameters: dict[str, object] = {
        "starts_from": time_range.start if query.starts_in_range else None,
        "starts_before": time_range.start if query.starts_in_range is False else time_range.end,
        "ends_after": max(time_range.start, now),
        "category": query.category,
        "is_free": query.is_free,
        "venue_id": query.venue_id,
        "lat": query.lat,
        "lon": query.lon,
        "radius_km": query.radius_km,
        "row_limit": query.limit + 1,
    }
    if query.cursor:
        last_start, last_distance, last_id = decode_cursor(query.cursor, CURSOR_TYPE)
        parameters.update(last_start=last_start, last_distance=last_distance, last_id=last_id)
    return {name: value for name, value in parameters.items() if value is not None}


def get_sort_key(row: Row[*tuple[Any, ...]]) -> tuple[object, ...]:
    return row.starts_at, row.distance_km or 0, row.id


async def list_events(connection: AsyncConnection, query: EventQuery, now: datetime) -> EventPage:
    parameters = build_parameters(query, now)
    result = await connection.execute(build_statement(frozenset(parameters)), parameters)
    rows, next_cursor = split_page(result.all(), query.limit, get_sort_key)
    items = [EventSummary.model_validate(nest_venue(row._asdict())) for row in rows]
    return EventPage(items=items, next_cursor=next_cursor)
