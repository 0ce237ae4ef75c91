import asyncio
import secrets
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import Role, User
from muras.accounts.users import check_not_suspended, lock_user
from muras.errors import ApplicationError, ErrorCode, FieldErrorCode, InvalidFieldError
from muras.media.models import ImageType, Media, MediaSize, PendingFileDeletion
from muras.media.renditions import Renditions, create_renditions
from muras.media.storage import write_files
from muras.rate_limits.limits import EDITOR_UPLOADS, VISITOR_UPLOADS
from muras.rate_limits.service import count_attempt

# Decoding the largest allowed image takes hundreds of megabytes, so only one runs at a time.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


async def process_file(file: BinaryIO, image_type: ImageType) -> Renditions:
    """`file` is read only when its turn comes, so that waiting uploads stay on disk."""
    return await asyncio.get_running_loop().run_in_executor(
        executor, lambda: create_renditions(file.read(), image_type)
    )


async def store_image(
    session: AsyncSession,
    media_directory: Path,
    renditions: Renditions,
    *,
    key: str,
    image_type: ImageType,
    owner_id: UUID | None,
) -> None:
    """Add the `Media` row and write its files. The row is served once the caller commits."""
    session.add(
        Media(
            key=key,
            owner_id=owner_id,
            image_type=image_type,
            thumbnail_byte_count=len(renditions[MediaSize.THUMBNAIL]),
            preview_byte_count=len(renditions[MediaSize.PREVIEW]),
            full_byte_count=len(renditions[MediaSize.FULL]),
        )
    )
    await session.flush()
    await write_files(media_directory, key, renditions)


async def upload_image(
    session: AsyncSession, media_directory: Path, user: User, file: BinaryIO, image_type: ImageType
) -> str:
    check_not_suspended(user)
    is_editor = user.role == Role.EDITOR
    if image_type == ImageType.PANORAMA and not is_editor:
        raise ApplicationError(ErrorCode.FORBIDDEN, "imageType panorama needs the editor role")
    await count_attempt(session, EDITOR_UPLOADS if is_editor else VISITOR_UPLOADS, user.id)
    renditions = await process_file(file, image_type)
    key = secrets.token_hex(16)
    await schedule_deletion_on_rollback(session, key)
    await lock_user(session, user)
    await store_image(
        session, media_directory, renditions, key=key, image_type=image_type, owner_id=user.id
    )
    return key


async def schedule_deletion_on_rollback(session: AsyncSession, key: str) -> None:
    """Commit a pending deletion of `key`, and cancel it in the next transaction.

    If that transaction never commits, even because the process is killed, the worker finds the
    row and removes whatever files were written.
    """
    deletion = PendingFileDeletion(key=key)
    session.add(deletion)
    await session.commit()
    await session.execute(delete(PendingFileDeletion).filter_by(id=deletion.id))


async def validate_media_keys(
    session: AsyncSession,
    keys_by_field: Mapping[str, str],
    image_type: ImageType,
    owner_id: UUID | None = None,
) -> None:
    """Raise for the first field whose key is unknown, of another type, or not `owner_id`'s.

    The rows stay locked, so that the cleanup cannot delete them before the caller commits.
    """
    if not keys_by_field:
        return
    statement = select(Media.key, Media.image_type).where(Media.key.in_(keys_by_field.values()))
    if owner_id is not None:
        statement = statement.where(Media.owner_id == owner_id)
    rows = await session.execute(statement.with_for_update(read=True, key_share=True))
    types_by_key = {row.key: row.image_type for row in rows}
    for field, key in keys_by_field.items():
        if key not in types_by_key:
            raise InvalidFieldError(field, FieldErrorCode.NOT_FOUND, f"No upload has the key {key}")
        if types_by_key[key] != image_type:
            raise InvalidFieldError(
                field, FieldErrorCode.INVALID_VALUE, f"The upload {key} is not a {image_type}"
            )
