from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Depends, Form, Request, UploadFile
from fastapi.responses import StreamingResponse

from muras.accounts.dependencies import CurrentUser, get_optional_viewer
from muras.body_limit import MAX_UPLOAD_BYTES
from muras.database import DatabaseSession, get_reader
from muras.errors import ApplicationError, ErrorCode, NotFoundError
from muras.media.access import check_media_access
from muras.media.models import ImageType, MediaSize
from muras.media.schemas import UploadedMedia
from muras.media.service import upload_image
from muras.media.storage import get_file_path, stream_file
from muras.rate_limits.dependencies import limit_client_ip
from muras.schemas import MediaKey
from muras.settings import CurrentSettings

router = APIRouter(prefix="/media", tags=["media"])

# Private, because a proxy would go on serving a photo after its review is hidden or deleted.
IMMUTABLE_CACHE_CONTROL = "private, max-age=31536000, immutable"
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}


@router.get("/{key}", response_class=StreamingResponse, responses={200: {"content": JPEG_CONTENT}})
async def get_media(
    key: MediaKey, request: Request, settings: CurrentSettings, size: MediaSize = MediaSize.FULL
) -> StreamingResponse:
    """The photos of a hidden review need the token of an editor or of their author."""
    viewer = await get_optional_viewer(request)
    is_public = await check_media_access(get_reader(request), key, viewer)
    path = get_file_path(settings.media_directory, key, size)
    try:
        byte_count = await aiofiles.os.path.getsize(path)
    except FileNotFoundError:
        raise NotFoundError("image file", key) from None
    headers = {
        "Cache-Control": IMMUTABLE_CACHE_CONTROL if is_public else "no-store",
        "Content-Length": str(byte_count),
        "X-Content-Type-Options": "nosniff",
    }
    return StreamingResponse(stream_file(path), headers=headers, media_type="image/jpeg")


@router.post("", status_code=201, dependencies=[Depends(limit_client_ip)])
async def upload_media(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    image_type: Annotated[ImageType, Form(alias="imageType")] = ImageType.PHOTO,
) -> UploadedMedia:
    """Store a JPEG or PNG of up to 10 MB. It is deleted after 24 hours unless something uses it."""
    if file.size and file.size > MAX_UPLOAD_BYTES:
        raise ApplicationError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_UPLOAD_BYTES} bytes"
        )
    key = await upload_image(session, settings.media_directory, user, file.file, image_type)
    return UploadedMedia(key=key)
