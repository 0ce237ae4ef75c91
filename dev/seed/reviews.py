from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import read_items
from dev.seed.images import ImageLoader
from dev.seed.records import derive_id, derive_venue_id
from muras.accounts.models import User
from muras.reviews.models import ReportReason, Review, ReviewReport, ReviewStatus
from muras.reviews.ratings import update_rating
from muras.reviews.schemas import ReviewInput


class DemoReview(ReviewInput):
    venue: str
    author: str
    age_days: int
    images: list[str] = Field(default_factory=list)
    reasons_by_reporter: dict[str, ReportReason] = Field(default_factory=dict)
    status: ReviewStatus = ReviewStatus.VISIBLE


async def add_reviews(
    session: AsyncSession, images: ImageLoader, users_by_email: dict[str, User], now: datetime
) -> None:
    """Insert the rows directly: the review service cannot backdate, and it uses up rate limits."""
    for review in read_items("reviews/*.json", list[DemoReview]):
        user_id, venue_id = users_by_email[review.author].id, derive_venue_id(review.venue)
        photo_keys = await images.add_photos(review.images, owner_id=user_id)
        if await session.scalar(select(Review.id).filter_by(user_id=user_id, venue_id=venue_id)):
            continue
        record = Review(
            id=derive_id("review", review.venue, review.author),
            venue_id=venue_id,
            user_id=user_id,
            rating=review.rating,
            text=review.text,
            photo_keys=photo_keys,
            status=review.status,
            created_at=now - timedelta(days=review.age_days),
        )
        session.add(record)
        await update_rating(session, venue_id)
        session.add_all(
            ReviewReport(review_id=record.id, reporter_id=users_by_email[email].id, reason=reason)
            for email, reason in review.reasons_by_reporter.items()
        )
