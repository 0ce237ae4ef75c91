from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.users import check_not_suspended, lock_user
from muras.errors import ApplicationError, ErrorCode, NotFoundError
from muras.rate_limits.limits import REVIEW_REPORTS
from muras.rate_limits.service import count_attempt
from muras.reviews.models import ReportReason, Review, ReviewReport, ReviewStatus
from muras.reviews.service import lock_review
from muras.venues.references import check_venue_published

REPORT_THRESHOLD = 3

IS_OPEN_REPORT = (ReviewReport.review_id == Review.id) & ~ReviewReport.is_resolved


async def report_review(
    session: AsyncSession, user: User, review_id: UUID, reason: ReportReason
) -> ReviewReport:
    """File a report, or return the one that `user` has already filed."""
    check_not_suspended(user)
    await count_attempt(session, REVIEW_REPORTS, user.id)
    await lock_user(session, user)
    review = await lock_review(session, review_id)
    if review.user_id == user.id:
        raise ApplicationError(ErrorCode.OWN_REVIEW, "An author cannot report their own review")
    if review.status == ReviewStatus.HIDDEN:
        raise NotFoundError("review", review_id)
    await check_venue_published(session, review.venue_id)

    report = await session.scalar(
        select(ReviewReport).filter_by(review_id=review_id, reporter_id=user.id)
    )
    if report is None:
        report = ReviewReport(review_id=review_id, reporter_id=user.id, reason=reason)
        session.add(report)
        open_count = await session.scalars(
            select(func.count()).where(IS_OPEN_REPORT, Review.id == review_id)
        )
        if open_count.one() >= REPORT_THRESHOLD:
            review.status = ReviewStatus.REPORTED
    return report
