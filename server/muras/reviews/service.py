"""An author's writes. To avoid deadlocks, rows are locked in the order user, review, venue."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.users import check_not_suspended, lock_user
from muras.clock import get_current_time
from muras.content.inputs import list_indexed_keys
from muras.errors import ApplicationError, ErrorCode, ErrorDetails, NotFoundError
from muras.media.models import ImageType, Media
from muras.media.references import delete_unreferenced_media
from muras.media.service import validate_media_keys
from muras.rate_limits.limits import REVIEW_WRITES
from muras.rate_limits.service import count_attempt
from muras.reviews import schemas
from muras.reviews.models import DeletedHiddenReview, Review, ReviewStatus
from muras.reviews.queries import fetch_review
from muras.reviews.ratings import update_rating
from muras.venues.references import check_venue_published


async def create_review(
    session: AsyncSession, user: User, venue_id: UUID, fields: schemas.ReviewInput
) -> schemas.Review:
    await begin_write(session, user)
    await check_venue_published(session, venue_id)
    existing_id = await session.scalar(
        select(Review.id).filter_by(user_id=user.id, venue_id=venue_id)
    )
    if existing_id:
        raise ApplicationError(
            ErrorCode.REVIEW_EXISTS,
            "This account has already reviewed the venue",
            ErrorDetails(review_id=existing_id),
        )
    await check_photos(session, user, fields.photo_keys)
    review = Review(venue_id=venue_id, user_id=user.id, **fields.model_dump(by_alias=False))
    if await session.get(DeletedHiddenReview, {"user_id": user.id, "venue_id": venue_id}):
        review.status = ReviewStatus.REPORTED
    session.add(review)
    await update_rating(session, venue_id)
    return await fetch_review(session, review.id)


async def update_review(
    session: AsyncSession, user: User, review_id: UUID, fields: schemas.ReviewInput
) -> schemas.Review:
    await begin_write(session, user)
    review = await lock_own_review(session, user, review_id)
    await check_photos(session, user, fields.photo_keys)
    removed_keys = set(review.photo_keys) - set(fields.photo_keys)
    review.rating, review.text, review.photo_keys = fields.rating, fields.text, fields.photo_keys
    if session.is_modified(review):
        review.edited_at = get_current_time()
        await delete_photos(session, removed_keys)
        await update_rating_unless_hidden(session, review)
    return await fetch_review(session, review.id)


async def delete_review(session: AsyncSession, user: User, review_id: UUID) -> None:
    await lock_user(session, user)
    review = await lock_own_review(session, user, review_id)
    if review.status == ReviewStatus.HIDDEN:
        await session.merge(DeletedHiddenReview(user_id=user.id, venue_id=review.venue_id))
    await session.delete(review)
    await delete_photos(session, review.photo_keys)
    await update_rating_unless_hidden(session, review)


async def update_rating_unless_hidden(session: AsyncSession, review: Review) -> None:
    """A hidden review is not in the rating, and guests must not be told that it changed."""
    if review.status != ReviewStatus.HIDDEN:
        await update_rating(session, review.venue_id)


async def begin_write(session: AsyncSession, user: User) -> None:
    check_not_suspended(user)
    await count_attempt(session, REVIEW_WRITES, user.id)
    await lock_user(session, user)


async def check_photos(session: AsyncSession, user: User, keys: list[str]) -> None:
    keys_by_field = list_indexed_keys("photoKeys", keys)
    await validate_media_keys(session, keys_by_field, ImageType.PHOTO, owner_id=user.id)


async def lock_review(session: AsyncSession, review_id: UUID) -> Review:
    review = await session.get(Review, review_id, with_for_update=True)
    if review is None:
        raise NotFoundError("review", review_id)
    return review


async def lock_own_review(session: AsyncSession, user: User, review_id: UUID) -> Review:
    review = await lock_review(session, review_id)
    if review.user_id != user.id:
        raise ApplicationError(ErrorCode.FORBIDDEN, "Only its author can change a review")
    return review


async def delete_photos(session: AsyncSession, keys: Collection[str]) -> None:
    """Delete them now: once detached, a hidden review's photos would be public again."""
    if keys:
        await delete_unreferenced_media(session, Media.key.in_(keys))
