from sqlalchemy import bindparam, exists, select

from muras.accounts.models import Role
from muras.accounts.sessions import Viewer
from muras.errors import NotFoundError
from muras.media.models import Media
from muras.media.references import IS_PHOTO_OF_REVIEW
from muras.reader import Reader
from muras.reviews.models import Review, ReviewStatus

SELECT_ACCESS = select(
    Media.owner_id,
    exists().where(IS_PHOTO_OF_REVIEW, Review.status == ReviewStatus.HIDDEN).label("is_hidden"),
).where(Media.key == bindparam("key"))


async def check_media_access(reader: Reader, key: str, viewer: Viewer | None) -> bool:
    """Raise `not_found` unless `viewer` may read the image. Return whether guests may too.

    The photos of a hidden review are for editors and the author only.
    """
    media = (await reader.execute(SELECT_ACCESS, {"key": key})).first()
    if media and not media.is_hidden:
        return True
    if media and viewer and (viewer.role == Role.EDITOR or viewer.id == media.owner_id):
        return False
    raise NotFoundError("image", key)
