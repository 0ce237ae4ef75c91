"""Reads of reviews. None selects an e-mail address or a reporter."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from muras.accounts.models import User
from muras.accounts.sessions import Viewer
from muras.content.visibility import IS_PUBLIC_VENUE
from muras.newest_first_paging import fetch_page, order_newest_first
from muras.paging import PageQuery
from muras.reviews import schemas
from muras.reviews.models import Review, ReviewStatus, UserBlock
from muras.venues.models import Venue
from muras.venues.references import IS_LISTED_VENUE, VENUE_SUMMARY, check_venue_published

SELECT_REVIEWS = (
    select(Review.__table__, User.display_name.label("author_name"))
    .join(User, User.id == Review.user_id)
    .join(Venue, Venue.id == Review.venue_id)
)
SELECT_REVIEWS_BY_DATE = order_newest_first(SELECT_REVIEWS, Review.created_at, Review.id)

SELECT_VENUE_REVIEWS = SELECT_REVIEWS_BY_DATE.where(
    Review.venue_id == bindparam("venue_id"),
    Review.status != ReviewStatus.HIDDEN,
    IS_PUBLIC_VENUE,
)
SELECT_UNBLOCKED_VENUE_REVIEWS = SELECT_VENUE_REVIEWS.where(
    ~exists().where(
        UserBlock.blocker_id == bindparam("viewer_id"), UserBlock.blocked_id == Review.user_id
    )
)
SELECT_OWN_REVIEWS = SELECT_REVIEWS_BY_DATE.add_columns(
    VENUE_SUMMARY, IS_PUBLIC_VENUE.label("is_venue_available")
).where(Review.user_id == bindparam("user_id"), IS_LISTED_VENUE)


async def fetch_review(session: AsyncSession, review_id: UUID) -> schemas.Review:
    result = await session.execute(SELECT_REVIEWS.where(Review.id == review_id))
    return schemas.Review.model_validate(result.one())


async def list_venue_reviews(
    connection: AsyncConnection, venue_id: UUID, query: PageQuery, viewer: Viewer | None
) -> schemas.ReviewPage:
    statement = SELECT_UNBLOCKED_VENUE_REVIEWS if viewer else SELECT_VENUE_REVIEWS
    page = await fetch_page(
        connection,
        schemas.ReviewPage,
        statement,
        query,
        venue_id=venue_id,
        viewer_id=viewer.id if viewer else None,
    )
    if not page.items:
        await check_venue_published(connection, venue_id)
    return page


async def list_own_reviews(
    session: AsyncSession, user: User, query: schemas.OwnReviewQuery
) -> schemas.OwnReviewPage:
    statement = SELECT_OWN_REVIEWS
    if query.venue_id:
        statement = statement.where(Review.venue_id == query.venue_id)
    return await fetch_page(session, schemas.OwnReviewPage, statement, query, user_id=user.id)
