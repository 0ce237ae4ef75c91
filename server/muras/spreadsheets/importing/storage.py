"""The import's queries. Their number grows with the batches, not with the rows."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.advisory_locks import acquire_transaction_lock
from muras.content.kinds import ContentRecord
from muras.content.records import add_record, change_record
from muras.realtime.changes import announce_change
from muras.spreadsheets.importing.planning import PlannedSave
from muras.spreadsheets.layouts import Layout
from muras.spreadsheets.queries import BATCH_SIZE
from muras.spreadsheets.schemas import ImportErrorCode
from muras.venues.editor_schemas import VenueCreate
from muras.venues.models import Venue
from muras.venues.service import find_affected_events, is_unpublishing

ItemT = TypeVar("ItemT")


def split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


async def lock_imports(session: AsyncSession, layout: Layout) -> None:
    """Wait for other imports of this kind: two at once would both create the same new rows."""
    await acquire_transaction_lock(session, f"import:{layout.kind.entity_type}")


async def load_records(
    session: AsyncSession, layout: Layout, record_ids: list[UUID], *, should_lock: bool
) -> dict[UUID, ContentRecord]:
    """The row locks keep a form's save from committing between the version check and write."""
    model = layout.kind.model
    statement = select(model).order_by(model.id)
    if should_lock:
        statement = statement.with_for_update(key_share=True)
    return {
        record.id: record
        for batch in split_into_batches(sorted(record_ids))
        for record in await session.scalars(statement.where(model.id.in_(batch)))
    }


async def check_unpublishing(session: AsyncSession, saves: Sequence[PlannedSave]) -> None:
    """Add an error to each row that would hide a venue's upcoming events."""
    rows_by_venue_id = {
        save.record.id: save.row
        for save in saves
        if isinstance(save.record, Venue)
        and isinstance(save.data, VenueCreate)
        and is_unpublishing(save.record, save.data)
    }
    events = await find_affected_events(session, rows_by_venue_id.keys())
    for venue_id, event_count in Counter(event.venue_id for event in events).items():
        message = f"Unpublishing needs confirmation: it hides upcoming events ({event_count})"
        rows_by_venue_id[venue_id].add_error("status", ImportErrorCode.VENUE_HAS_EVENTS, message)


async def apply_saves(
    session: AsyncSession, layout: Layout, saves: Sequence[PlannedSave], editor_id: UUID | None
) -> None:
    is_public_change = False
    for batch in split_into_batches(saves):
        record_ids = [save.record.id for save in batch if save.record]
        is_public_change = is_public_change or await is_any_public(session, layout, record_ids)
        for save in batch:
            if save.record:
                change_record(session, layout.kind, save.record, save.data, editor_id)
            else:
                record_ids.append(add_record(session, layout.kind, save.data, editor_id).id)
        await session.flush()
        is_public_change = is_public_change or await is_any_public(session, layout, record_ids)
    if is_public_change:
        announce_change(session, layout.kind.entity_type, None)


async def is_any_public(session: AsyncSession, layout: Layout, record_ids: list[UUID]) -> bool:
    kind = layout.kind
    statement = select(func.bool_or(kind.is_public)).select_from(kind.joined_with_venue)
    return bool(await session.scalar(statement.where(kind.model.id.in_(record_ids))))
