"""A block hides an author's reviews from one user."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.users import lock_user
from muras.errors import FieldErrorCode, InvalidFieldError, NotFoundError
from muras.newest_first_paging import fetch_page, order_newest_first
from muras.paging import PageQuery
from muras.reviews.models import UserBlock
from muras.reviews.schemas import BlockedUserPage

SELECT_BLOCKED_USERS = order_newest_first(
    select(User.id, User.id.label("user_id"), User.display_name, UserBlock.created_at)
    .join(UserBlock, UserBlock.blocked_id == User.id)
    .where(UserBlock.blocker_id == bindparam("blocker_id")),
    UserBlock.created_at,
    User.id,
)


async def list_blocked_users(
    session: AsyncSession, user: User, query: PageQuery
) -> BlockedUserPage:
    return await fetch_page(
        session, BlockedUserPage, SELECT_BLOCKED_USERS, query, blocker_id=user.id
    )


async def block_user(session: AsyncSession, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise InvalidFieldError("userId", FieldErrorCode.INVALID_VALUE, "Cannot block oneself")
    await lock_user(session, user)
    if not await session.get(User, blocked_id, with_for_update={"read": True, "key_share": True}):
        raise NotFoundError("user", blocked_id)
    await session.merge(UserBlock(blocker_id=user.id, blocked_id=blocked_id))


async def unblock_user(session: AsyncSession, user: User, blocked_id: UUID) -> None:
    await session.execute(delete(UserBlock).filter_by(blocker_id=user.id, blocked_id=blocked_id))
