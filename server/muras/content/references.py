from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.inputs import ContentInput
from muras.errors import FieldErrorCode, InvalidFieldError
from muras.media.models import ImageType, Media
from muras.media.references import IS_PHOTO_OF_REVIEW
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
    keys_by_field = data.list_media_keys()
    await validate_media_keys(session, keys_by_field, image_type)
    await reject_review_photos(session, keys_by_field)


async def reject_review_photos(session: AsyncSession, keys_by_field: Mapping[str, str]) -> None:
    """As part of a record, a review's photo would outlive the review and its author's account."""
    if not keys_by_field:
        return
    statement = select(Media.key).where(Media.key.in_(keys_by_field.values()), IS_PHOTO_OF_REVIEW)
    review_keys = set(await session.scalars(statement))
    for field, key in keys_by_field.items():
        if key in review_keys:
            message = f"The upload {key} is a photo of a review"
            raise InvalidFieldError(field, FieldErrorCode.INVALID_VALUE, message)
