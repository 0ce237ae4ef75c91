from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.visibility import IS_PUBLIC_VENUE
from muras.realtime.changes import EntityType, announce_change
from muras.reviews.models import Review, ReviewStatus
from muras.venues.models import Venue

RATINGS = range(1, 6)


def calculate_average(rating_counts: Sequence[int]) -> float:
    """Return the mean of a histogram of 1 to 5 stars, rounded half up to one decimal."""
    review_count = sum(rating_counts)
    if review_count == 0:
        return 0.0
    total = sum(rating * count for rating, count in zip(RATINGS, rating_counts, strict=True))
    return float((Decimal(total) / review_count).quantize(Decimal("0.1"), ROUND_HALF_UP))


async def update_rating(session: AsyncSession, venue_id: UUID) -> None:
    """Recompute the venue's rating from the reviews that are not hidden, and announce it."""
    # Counting only after the lock makes each transaction see the reviews of those before it.
    is_public = await session.scalar(
        select(IS_PUBLIC_VENUE).where(Venue.id == venue_id).with_for_update(key_share=True)
    )
    counts = await session.execute(
        select(*(func.count().filter(Review.rating == rating) for rating in RATINGS)).where(
            Review.venue_id == venue_id, Review.status != ReviewStatus.HIDDEN
        )
    )
    rating_counts = list(counts.one())
    await session.execute(
        update(Venue)
        .filter_by(id=venue_id)
        .values(
            rating_avg=calculate_average(rating_counts),
            review_count=sum(rating_counts),
            rating_counts=rating_counts,
        )
    )
    if is_public:
        announce_change(session, EntityType.VENUE, venue_id)
