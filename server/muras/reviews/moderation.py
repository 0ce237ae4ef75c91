from uuid import UUID

from sqlalchemy import any_, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from muras.accounts.models import User
from muras.newest_first_paging import fetch_page, order_newest_first
from muras.paging import PageQuery
from muras.reviews import schemas
from muras.reviews.models import (
    DeletedHiddenReview,
    ReportReason,
    Review,
    ReviewReport,
    ReviewStatus,
)
from muras.reviews.queries import SELECT_REVIEWS_BY_DATE, fetch_review
from muras.reviews.ratings import update_rating
from muras.reviews.reports import IS_OPEN_REPORT
from muras.reviews.schemas import ModerationQueue
from muras.reviews.service import lock_review
from muras.venues.references import VENUE_SUMMARY

# An array makes PostgreSQL look these reviews up by id. With EXISTS, it scans all of them.
OPEN_REPORT_REVIEW_IDS = func.array(
    select(ReviewReport.review_id).where(~ReviewReport.is_resolved).scalar_subquery()
)
QUEUE_CONDITIONS = {
    ModerationQueue.REPORTED: Review.status == ReviewStatus.REPORTED,
    ModerationQueue.FEW_REPORTS: (Review.status == ReviewStatus.VISIBLE)
    & (Review.id == any_(OPEN_REPORT_REVIEW_IDS)),
    ModerationQueue.HIDDEN: Review.status == ReviewStatus.HIDDEN,
}
REASON_COUNTS = [
    select(func.count()).where(IS_OPEN_REPORT, ReviewReport.reason == reason).label(reason.value)
    for reason in ReportReason
]
SELECT_MODERATION_REVIEWS = SELECT_REVIEWS_BY_DATE.add_columns(
    VENUE_SUMMARY,
    Bundle("reason_counts", *REASON_COUNTS),
    User.is_suspended.label("is_author_suspended"),
)
SELECT_QUEUE_COUNTS = select(
    *(
        select(func.count()).select_from(Review).where(condition).label(queue.value)
        for queue, condition in QUEUE_CONDITIONS.items()
    )
)
SELECT_SUSPENDED_USERS = order_newest_first(
    select(User.id, User.display_name, User.created_at).where(User.is_suspended),
    User.created_at,
    User.id,
)


async def list_queue(
    session: AsyncSession, query: schemas.ModerationQuery
) -> schemas.ModerationReviewPage:
    statement = SELECT_MODERATION_REVIEWS.where(QUEUE_CONDITIONS[query.queue])
    return await fetch_page(session, schemas.ModerationReviewPage, statement, query)


async def count_queues(session: AsyncSession) -> schemas.ModerationCounts:
    result = await session.execute(SELECT_QUEUE_COUNTS)
    return schemas.ModerationCounts.model_validate(result.one())


async def list_suspended_users(
    session: AsyncSession, query: PageQuery
) -> schemas.SuspendedUserPage:
    return await fetch_page(session, schemas.SuspendedUserPage, SELECT_SUSPENDED_USERS, query)


async def hide_review(session: AsyncSession, review_id: UUID) -> schemas.Review:
    review = await lock_review(session, review_id)
    review.status = ReviewStatus.HIDDEN
    await update_rating(session, review.venue_id)
    return await fetch_review(session, review_id)


async def restore_review(session: AsyncSession, review_id: UUID) -> schemas.Review:
    review = await lock_review(session, review_id)
    review.status = ReviewStatus.VISIBLE
    await session.execute(
        update(ReviewReport).filter_by(review_id=review_id).values(is_resolved=True)
    )
    await session.execute(
        delete(DeletedHiddenReview).filter_by(user_id=review.user_id, venue_id=review.venue_id)
    )
    await update_rating(session, review.venue_id)
    return await fetch_review(session, review_id)
