from fastapi import APIRouter, Request

from muras.clock import get_current_time
from muras.database import get_reader
from muras.events import listing
from muras.events.filters import EventQuery
from muras.events.queries import fetch_event
from muras.events.schemas import Event, EventPage
from muras.parameters import PathId
from muras.query_parsing import describe_query, parse_query

router = APIRouter(prefix="/events", tags=["events"])


@router.get("", openapi_extra=describe_query(EventQuery))
async def list_events(request: Request) -> EventPage:
    """Events that overlap the range and have not ended, by start and then by distance."""
    query = parse_query(request, EventQuery)
    return await listing.list_events(get_reader(request), query, get_current_time())


@router.get("/{id}")
async def get_event(event_id: PathId, request: Request) -> Event:
    return await fetch_event(get_reader(request), event_id)
