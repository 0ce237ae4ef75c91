"""Saves one record of any kind: its references, version, audit entry and live update."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.inputs import ContentInput
from muras.content.kinds import ContentKind, RecordT
from muras.content.records import add_record, change_record, check_version
from muras.content.references import check_references
from muras.errors import ApplicationError, ErrorCode, NotFoundError
from muras.realtime.changes import announce_change


async def is_record_public(
    session: AsyncSession, kind: ContentKind[RecordT], record: RecordT
) -> bool:
    statement = select(kind.is_public).select_from(kind.joined_with_venue)
    return bool(await session.scalar(statement.where(kind.model.id == record.id)))


async def lock_record(
    session: AsyncSession, kind: ContentKind[RecordT], record_id: UUID, version: int
) -> RecordT:
    """Load a record for editing. The row lock makes the second of two equal saves stale."""
    record = await session.get(kind.model, record_id, with_for_update={"key_share": True})
    if record is None:
        raise NotFoundError(kind.entity_type, record_id)
    check_version(record, version)
    return record


async def create_record(
    session: AsyncSession,
    kind: ContentKind[RecordT],
    data: ContentInput,
    editor_id: UUID | None,
    record_id: UUID | None = None,
) -> RecordT:
    await check_references(session, data, kind.image_type)
    record = add_record(session, kind, data, editor_id, record_id)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = f"A record with the id {record_id} exists already"
        raise ApplicationError(ErrorCode.STALE_VERSION, message) from error
    if await is_record_public(session, kind, record):
        announce_change(session, kind.entity_type, record.id)
    return record


async def update_record(
    session: AsyncSession,
    kind: ContentKind[RecordT],
    record: RecordT,
    data: ContentInput,
    editor_id: UUID | None,
) -> None:
    await check_references(session, data, kind.image_type)
    was_public = await is_record_public(session, kind, record)
    if not change_record(session, kind, record, data, editor_id):
        return
    await session.flush()
    if was_public or await is_record_public(session, kind, record):
        announce_change(session, kind.entity_type, record.id)
