from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import Role, User
from muras.accounts.schemas import UserUpdate
from muras.accounts.sessions import UnauthenticatedError
from muras.errors import ApplicationError, ErrorCode, NotFoundError


async def add_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError:
        raise ApplicationError(ErrorCode.EMAIL_TAKEN, "email already has an account") from None


async def find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).filter_by(email=email))


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(
        select(User).filter_by(email=email).with_for_update(),
        execution_options={"populate_existing": True},
    )


async def lock_user(session: AsyncSession, user: User) -> None:
    """Refresh `user`, and make its deletion and its other writes wait for this transaction."""
    locked_user = await session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None:
        raise UnauthenticatedError


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    await lock_user(session, user)
    user.display_name = changes.display_name or user.display_name
    user.language = changes.language or user.language


def check_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise ApplicationError(ErrorCode.ACCOUNT_SUSPENDED, "An editor suspended this account")


async def set_suspension(session: AsyncSession, user_id: UUID, *, is_suspended: bool) -> None:
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("user", user_id)
    if is_suspended and user.role == Role.EDITOR:
        raise ApplicationError(ErrorCode.FORBIDDEN, "An editor cannot be suspended")
    user.is_suspended = is_suspended


async def set_role(session: AsyncSession, email: str, role: Role) -> None:
    user = await lock_user_by_email(session, email)
    if user is None:
        raise ApplicationError(ErrorCode.NOT_FOUND, f"No account has the address {email}")
    if role == Role.EDITOR:
        # Anyone can sign up with a password under an address that is not theirs.
        if user.email_verified_at is None:
            raise ApplicationError(
                ErrorCode.FORBIDDEN,
                f"{email} is not verified: its owner must sign in with an e-mail code first",
            )
        user.is_suspended = False
    user.role = role
