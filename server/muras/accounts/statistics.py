from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.schemas import UserStatistics
from muras.favorites.models import Favorite
from muras.reviews.models import Review
from muras.venues.models import Venue
from muras.venues.references import IS_LISTED_VENUE


async def fetch_statistics(session: AsyncSession, user: User) -> UserStatistics:
    favorites = select(func.count()).join_from(Favorite, Venue)
    result = await session.execute(
        select(
            favorites.where(Favorite.user_id == user.id, IS_LISTED_VENUE)
            .correlate(None)
            .label("favorite_count"),
            func.count().label("review_count"),
            func.coalesce(func.sum(func.cardinality(Review.photo_keys)), 0).label("photo_count"),
        )
        .join_from(Review, Venue)
        .where(Review.user_id == user.id, IS_LISTED_VENUE)
    )
    return UserStatistics.model_validate(result.one())
