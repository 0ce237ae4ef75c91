from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.clock import get_current_time
from muras.media.models import Media, PendingFileDeletion
from muras.media.references import delete_unreferenced_media
from muras.media.storage import delete_files

UNREFERENCED_UPLOAD_LIFETIME = timedelta(hours=24)
# The PostgreSQL advisory lock that a backup holds while it copies files.
FILE_DELETION_LOCK_ID = 0x6D75726173


async def delete_abandoned_uploads(session: AsyncSession) -> None:
    cutoff = get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    await delete_unreferenced_media(session, Media.created_at < cutoff)
    await session.commit()


async def delete_pending_files(session: AsyncSession, media_directory: Path) -> None:
    """Commit only once the files are gone, so that a failure leaves the work pending."""
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(FILE_DELETION_LOCK_ID))):
        return
    # A locked row belongs to an upload that is still writing its files.
    unlocked_ids = select(PendingFileDeletion.id).with_for_update(skip_locked=True)
    keys = await session.scalars(
        delete(PendingFileDeletion)
        .where(PendingFileDeletion.id.in_(unlocked_ids))
        .returning(PendingFileDeletion.key)
    )
    for key in keys:
        # A key can be in use again if its image was stored under a fixed key.
        if await session.get(Media, key) is None:
            await delete_files(media_directory, key)
    await session.commit()
