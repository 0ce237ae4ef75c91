from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.kinds import EVENTS
from muras.content.saving import create_record
from muras.errors import FieldErrorCode, InvalidFieldError, NotFoundError
from muras.events.editor_schemas import EventCreate
from muras.events.models import Event, EventStatus
from muras.schemas import MAX_YEAR


def build_copy(source: Event, starts_at: datetime) -> EventCreate:
    ends_at = starts_at + (source.ends_at - source.starts_at)
    if ends_at.year > MAX_YEAR:
        message = f"A copy that starts at {starts_at} would end after the year {MAX_YEAR}"
        raise InvalidFieldError("startTimes", FieldErrorCode.OUT_OF_RANGE, message)
    # A cancellation belongs to one performance, not to the new dates.
    status = EventStatus.DRAFT if source.status is EventStatus.CANCELLED else source.status
    changes = {"starts_at": starts_at, "ends_at": ends_at, "status": status}
    return EventCreate.model_validate(source).model_copy(update=changes)


async def copy_event(
    session: AsyncSession, event_id: UUID, start_times: Iterable[datetime], editor_id: UUID | None
) -> list[Event]:
    """Skip the times at which the event already takes place, so that a retry adds nothing."""
    source = await session.get(Event, event_id, with_for_update={"key_share": True})
    if source is None:
        raise NotFoundError("event", event_id)
    existing_times = await session.scalars(
        select(Event.starts_at).where(
            Event.venue_id == source.venue_id, Event.title == source.title
        )
    )
    return [
        await create_record(session, EVENTS, build_copy(source, starts_at), editor_id)
        for starts_at in sorted(set(start_times) - set(existing_times))
    ]
