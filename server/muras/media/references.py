"""What refers to an image, and the deletion of images that nothing refers to."""

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.media_references import select_content_media_keys
from muras.media.models import Media, PendingFileDeletion
from muras.reviews.models import Review

MAX_DELETIONS_PER_CALL = 10_000

IS_PHOTO_OF_REVIEW = Review.photo_keys.contains(array([Media.key]))
CONTENT_KEYS = select_content_media_keys().subquery()
IS_UNREFERENCED = ~exists().where(CONTENT_KEYS.c.key == Media.key) & ~exists().where(
    IS_PHOTO_OF_REVIEW
)


async def delete_unreferenced_media(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the unreferenced images that match `condition`. The worker removes their files."""
    locked_keys = await session.scalars(
        select(Media.key)
        .where(condition, IS_UNREFERENCED)
        .limit(MAX_DELETIONS_PER_CALL)
        .with_for_update(skip_locked=True)
    )
    if keys := locked_keys.all():
        # Only a second statement sees a reference that was committed while the first one ran.
        deleted_keys = await session.scalars(
            delete(Media).where(Media.key.in_(keys), IS_UNREFERENCED).returning(Media.key)
        )
        session.add_all(PendingFileDeletion(key=key) for key in deleted_keys)
