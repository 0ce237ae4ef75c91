from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.reviews.models import PendingRatingUpdate
from muras.reviews.ratings import update_rating


async def update_pending_ratings(session: AsyncSession) -> None:
    """Use one transaction a venue, so that no review waits for the whole backlog."""
    for venue_id in await session.scalars(select(PendingRatingUpdate.venue_id).distinct()):
        await session.execute(delete(PendingRatingUpdate).filter_by(venue_id=venue_id))
        await update_rating(session, venue_id)
        await session.commit()
