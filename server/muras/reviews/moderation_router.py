from typing import Annotated

from fastapi import APIRouter, Depends, Query

from muras.accounts.dependencies import get_current_editor
from muras.accounts.users import set_suspension
from muras.database import DatabaseSession
from muras.paging import PageQuery
from muras.parameters import PathId
from muras.reviews import moderation
from muras.reviews.schemas import (
    ModerationCounts,
    ModerationQuery,
    ModerationReviewPage,
    Review,
    SuspendedUserPage,
)

router = APIRouter(
    prefix="/editor", tags=["moderation"], dependencies=[Depends(get_current_editor)]
)


@router.get("/reviews")
async def list_moderation_reviews(
    query: Annotated[ModerationQuery, Query()], session: DatabaseSession
) -> ModerationReviewPage:
    return await moderation.list_queue(session, query)


@router.get("/reviews/counts")
async def get_moderation_counts(session: DatabaseSession) -> ModerationCounts:
    return await moderation.count_queues(session)


@router.post("/reviews/{id}/hide")
async def hide_review(review_id: PathId, session: DatabaseSession) -> Review:
    return await moderation.hide_review(session, review_id)


@router.post("/reviews/{id}/restore")
async def restore_review(review_id: PathId, session: DatabaseSession) -> Review:
    """Make the review visible and resolve its reports."""
    return await moderation.restore_review(session, review_id)


@router.get("/users/suspended")
async def list_suspended_users(
    query: Annotated[PageQuery, Query()], session: DatabaseSession
) -> SuspendedUserPage:
    return await moderation.list_suspended_users(session, query)


@router.put("/users/{id}/suspension", status_code=204)
async def suspend_user(user_id: PathId, session: DatabaseSession) -> None:
    """A suspended user cannot write or report reviews, or upload photos."""
    await set_suspension(session, user_id, is_suspended=True)


@router.delete("/users/{id}/suspension", status_code=204)
async def unsuspend_user(user_id: PathId, session: DatabaseSession) -> None:
    await set_suspension(session, user_id, is_suspended=False)
