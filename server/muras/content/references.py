from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.inputs import ContentInput
from muras.errors import FieldErrorCode, InvalidFieldError
from muras.media.models import ImageType
from muras.media.service import validate_media_keys
from muras.venues.models import Venue


async def check_references(
    session: AsyncSession, data: ContentInput, image_type: ImageType
) -> None:
    """Raise unless the venue and the images that `data` refers to exist."""
    venue_id = getattr(data, "venue_id", None)
    if venue_id and not await session.scalar(select(Venue.id).where(Venue.id == venue_id)):
        message = f"No venue with id {venue_id} was found"
        raise InvalidFieldError("venueId", FieldErrorCode.NOT_FOUND, message)
    await validate_media_keys(session, data.list_media_keys(), image_type)
