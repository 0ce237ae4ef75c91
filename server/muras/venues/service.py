from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.clock import get_current_time
from muras.content.kinds import VENUES
from muras.content.models import ContentStatus
from muras.content.saving import lock_record, update_record
from muras.errors import AffectedEvent, ApplicationError, ErrorCode, ErrorDetails
from muras.events.models import Event, EventStatus
from muras.venues.editor_schemas import VenueCreate, VenueUpdate
from muras.venues.models import Venue


def is_unpublishing(venue: Venue, data: VenueCreate) -> bool:
    return venue.status == ContentStatus.PUBLISHED and data.status != ContentStatus.PUBLISHED


async def find_affected_events(
    session: AsyncSession, venue_ids: Collection[UUID]
) -> list[AffectedEvent]:
    """Return the upcoming published events that unpublishing these venues would hide."""
    rows = await session.execute(
        select(Event.id, Event.venue_id, Event.title, Event.starts_at, Event.ends_at)
        .where(
            Event.venue_id.in_(venue_ids),
            Event.status == EventStatus.PUBLISHED,
            Event.ends_at > get_current_time(),
        )
        .order_by(Event.starts_at, Event.id)
    )
    return [AffectedEvent.model_validate(row._asdict()) for row in rows]


async def update_venue(
    session: AsyncSession,
    venue_id: UUID,
    data: VenueUpdate,
    editor_id: UUID | None,
    *,
    is_unpublish_confirmed: bool,
) -> None:
    venue = await lock_record(session, VENUES, venue_id, data.version)
    needs_confirmation = is_unpublishing(venue, data) and not is_unpublish_confirmed
    if needs_confirmation and (events := await find_affected_events(session, [venue_id])):
        message = f"Unpublishing hides {len(events)} upcoming events: pass confirmUnpublish=true"
        raise ApplicationError(ErrorCode.VENUE_HAS_EVENTS, message, ErrorDetails(events=events))
    await update_record(session, VENUES, venue, data, editor_id)
