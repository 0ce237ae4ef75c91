"""Reads of reviews. None selects an e-mail address or a reporter."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.sessions import Viewer
from muras.content.visibility import IS_PUBLIC_VENUE
from muras.json_queries import JsonQuery, select_as_json_array
from muras.newest_first_paging import build_page_parameters, fetch_page, order_newest_first
from muras.paging import PageQuery, split_page
from muras.reader import Reader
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
IS_AUTHOR_BLOCKED = exists().where(
    UserBlock.blocker_id == bindparam("viewer_id"), UserBlock.blocked_id == Review.user_id
)
GUEST_REVIEWS_QUERY = JsonQuery(select_as_json_array(SELECT_VENUE_REVIEWS), list[schemas.Review])
VIEWER_REVIEWS_QUERY = JsonQuery(
    select_as_json_array(SELECT_VENUE_REVIEWS.where(~IS_AUTHOR_BLOCKED)), list[schemas.Review]
)
SELECT_OWN_REVIEWS = SELECT_REVIEWS_BY_DATE.add_columns(
    VENUE_SUMMARY, IS_PUBLIC_VENUE.label("is_venue_available")
).where(Review.user_id == bindparam("user_id"), IS_LISTED_VENUE)


async def fetch_review(session: AsyncSession, review_id: UUID) -> schemas.Review:
    result = await session.execute(SELECT_REVIEWS.where(Review.id == review_id))
    return schemas.Review.model_validate(result.one())


async def list_venue_reviews(
    reader: Reader, venue_id: UUID, query: PageQuery, viewer: Viewer | None
) -> schemas.ReviewPage:
    parameters = {"venue_id": venue_id, **build_page_parameters(query)}
    if viewer:
        reviews = await VIEWER_REVIEWS_QUERY.fetch(reader, {**parameters, "viewer_id": viewer.id})
    else:
        reviews = await GUEST_REVIEWS_QUERY.fetch(reader, parameters)
    if reviews is None:
        await check_venue_published(reader, venue_id)
        return schemas.ReviewPage(items=[], next_cursor=None)
    items, next_cursor = split_page(reviews, query.limit, lambda item: (item.created_at, item.id))
    return schemas.ReviewPage(items=list(items), next_cursor=next_cursor)


async def list_own_reviews(
    session: AsyncSession, user: User, query: schemas.OwnReviewQuery
) -> schemas.OwnReviewPage:
    statement = SELECT_OWN_REVIEWS
    if query.venue_id:
        statement = statement.where(Review.venue_id == query.venue_id)
    return await fetch_page(session, schemas.OwnReviewPage, statement, query, user_id=user.id)
