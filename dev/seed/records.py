from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.inputs import ContentInput
from muras.content.kinds import ContentKind, RecordT
from muras.content.saving import create_record
from muras.realtime.changes import EntityType


def derive_id(*path_segments: str) -> UUID:
    """Return the same id in every database, so that a later run recognizes its records."""
    return uuid5(NAMESPACE_URL, "muras://demo/" + "/".join(path_segments))


def derive_venue_id(slug: str) -> UUID:
    return derive_id(EntityType.VENUE, slug)


async def add_missing_record(
    session: AsyncSession, kind: ContentKind[RecordT], slug: str, data: ContentInput
) -> None:
    """Leave an existing record as it is: an editor may have changed it."""
    record_id = derive_id(kind.entity_type, slug)
    if await session.get(kind.model, record_id) is None:
        await create_record(session, kind, data, editor_id=None, record_id=record_id)
