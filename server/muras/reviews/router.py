from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request

from muras.accounts.dependencies import CurrentUser, get_optional_viewer
from muras.database import DatabaseSession, get_reader
from muras.paging import PageQuery
from muras.parameters import PathId
from muras.query_parsing import describe_query, parse_query
from muras.reviews import blocks, queries, reports, service
from muras.reviews.schemas import (
    BlockedUserPage,
    OwnReviewPage,
    OwnReviewQuery,
    Review,
    ReviewInput,
    ReviewPage,
    ReviewReport,
    ReviewReportCreate,
)

router = APIRouter(tags=["reviews"])

BlockedUserId = Annotated[UUID, Path(alias="userId")]


@router.get("/venues/{id}/reviews", openapi_extra=describe_query(PageQuery))
async def list_venue_reviews(venue_id: PathId, request: Request) -> ReviewPage:
    """Newest first. With a valid token, the authors whom the user blocked are left out."""
    query = parse_query(request, PageQuery)
    viewer = await get_optional_viewer(request)
    return await queries.list_venue_reviews(get_reader(request), venue_id, query, viewer)


@router.post("/venues/{id}/reviews", status_code=201)
async def create_review(
    venue_id: PathId, data: ReviewInput, user: CurrentUser, session: DatabaseSession
) -> Review:
    """A second review of one venue answers 409 with the first one's id."""
    return await service.create_review(session, user, venue_id, data)


@router.put("/reviews/{id}")
async def update_review(
    review_id: PathId, data: ReviewInput, user: CurrentUser, session: DatabaseSession
) -> Review:
    return await service.update_review(session, user, review_id, data)


@router.delete("/reviews/{id}", status_code=204)
async def delete_review(review_id: PathId, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_review(session, user, review_id)


@router.post("/reviews/{id}/reports", status_code=201)
async def report_review(
    review_id: PathId, data: ReviewReportCreate, user: CurrentUser, session: DatabaseSession
) -> ReviewReport:
    """A repeated report changes nothing, and answers with the first one."""
    report = await reports.report_review(session, user, review_id, data.reason)
    return ReviewReport.model_validate(report)


@router.get("/me/reviews")
async def list_my_reviews(
    query: Annotated[OwnReviewQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> OwnReviewPage:
    return await queries.list_own_reviews(session, user, query)


@router.get("/me/blocks")
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> BlockedUserPage:
    return await blocks.list_blocked_users(session, user, query)


@router.put("/me/blocks/{userId}", status_code=204)
async def block_user(
    blocked_id: BlockedUserId, user: CurrentUser, session: DatabaseSession
) -> None:
    await blocks.block_user(session, user, blocked_id)


@router.delete("/me/blocks/{userId}", status_code=204)
async def unblock_user(
    blocked_id: BlockedUserId, user: CurrentUser, session: DatabaseSession
) -> None:
    await blocks.unblock_user(session, user, blocked_id)
