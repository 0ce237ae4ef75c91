"""The visitors' list of events, ordered by start, then distance, then id."""

from datetime import datetime
from functools import cache
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    bindparam,
    func,
    null,
    select,
    tuple_,
    union_all,
)

from muras.content.visibility import IS_PUBLIC_EVENT
from muras.events.distance import BOX_BRANCHES, DISTANCE_KM, IS_WITHIN_RADIUS, get_bounding_box
from muras.events.filters import EventQuery, resolve_time_range
from muras.events.models import Event
from muras.events.queries import EVENT_COLUMNS, build_venue_column
from muras.events.schemas import EventPage, EventSummary
from muras.json_queries import JsonQuery, select_as_json_array
from muras.paging import decode_cursor, split_page
from muras.reader import Reader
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


def list_cursor_filters(*, has_location: bool) -> list[ColumnElement[bool]]:
    last_start = bindparam("last_start", type_=Event.starts_at.type)
    last_id = bindparam("last_id", type_=Event.id.type)
    if not has_location:
        return [tuple_(Event.starts_at, Event.id) > tuple_(last_start, last_id)]
    last_key = tuple_(last_start, bindparam("last_distance", type_=Double), last_id)
    return [
        Event.starts_at >= last_start,
        tuple_(Event.starts_at, DISTANCE_KM, Event.id) > last_key,
    ]


@cache
def build_json_query(parameter_names: frozenset[str]) -> JsonQuery[list[EventSummary]]:
    """Building a statement costs more than running it, so each combination is built once."""
    has_location = "lat" in parameter_names
    distance = (DISTANCE_KM if has_location else null()).label("distance_km")
    filters = [condition for name, condition in OPTIONAL_FILTERS.items() if name in parameter_names]
    if "last_id" in parameter_names:
        filters += list_cursor_filters(has_location=has_location)
    page = (
        select(*EVENT_COLUMNS, build_venue_column(), distance)
        .join_from(Event, Venue)
        .where(
            IS_PUBLIC_EVENT,
            Event.starts_at < bindparam("starts_before"),
            Event.ends_at > ENDS_AFTER,
            # Implied by the line above, but lets the index scan skip the years of past events.
            Event.starts_at > ENDS_AFTER - LONGEST_DURATION.scalar_subquery(),
            *filters,
        )
        .order_by(Event.starts_at, *([distance] if has_location else []), Event.id)
        .limit(bindparam("row_limit"))
    )
    statement = (
        union_all(*map(page.where, BOX_BRANCHES)) if "radius_km" in parameter_names else page
    )
    return JsonQuery(select_as_json_array(statement), list[EventSummary])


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
    if query.radius_km and query.lat is not None and query.lon is not None:
        parameters.update(get_bounding_box(query.lat, query.lon, query.radius_km))
    if query.cursor:
        last_start, last_distance, last_id = decode_cursor(query.cursor, CURSOR_TYPE)
        parameters.update(last_start=last_start, last_distance=last_distance, last_id=last_id)
    return {name: value for name, value in parameters.items() if value is not None}


def get_sort_key(event: EventSummary) -> tuple[object, ...]:
    return event.starts_at, event.distance_km or 0, event.id


async def list_events(reader: Reader, query: EventQuery, now: datetime) -> EventPage:
    parameters = build_parameters(query, now)
    events = await build_json_query(frozenset(parameters)).fetch(reader, parameters) or []
    items, next_cursor = split_page(events, query.limit, get_sort_key)
    return EventPage(items=list(items), next_cursor=next_cursor)
