from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from muras.media.models import Media, PendingFileDeletion
from muras.media.references import delete_unreferenced_media
from muras.media.storage import delete_files
from muras.orm import get_current_time

UNREFERENCED_UPLOAD_LIFETIME = timedelta(hours=24)


async def delete_abandoned_uploads(session: AsyncSession) -> None:
    cutoff = get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    await delete_unreferenced_media(session, Media.created_at < cutoff)
    await session.commit()


async def delete_pending_files(session: AsyncSession, media_directory: Path) -> None:
    """Commit only once the files are gone, so that a failure leaves the work pending."""
    keys = await session.scalars(delete(PendingFileDeletion).returning(PendingFileDeletion.key))
    for key in keys:
        # A key can be in use again if its image was stored under a fixed key.
        if await session.get(Media, key) is None:
            await delete_files(media_directory, key)
    await session.commit()
