from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import Role, User, UserSession
from muras.accounts.tokens import TokenKind, decode_token, encode_token
from muras.clock import get_current_time
from muras.errors import ApplicationError, ErrorCode
from muras.reader import Reader
from muras.settings import Settings

SESSION_LIFETIME = timedelta(days=180)

SELECT_SESSION = (
    select(User, UserSession).join(UserSession).where(UserSession.id == bindparam("session_id"))
)
SELECT_VIEWER = SELECT_SESSION.with_only_columns(User.id, User.role)


@dataclass(frozen=True)
class Authentication:
    user: User
    user_session: UserSession


@dataclass(frozen=True)
class Viewer:
    """What a public read needs to know about a signed-in user."""

    id: UUID
    role: Role


class UnauthenticatedError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The token is missing, expired or revoked")


async def create_session_token(
    session: AsyncSession, settings: Settings, user: User, *, is_opened_by_code: bool
) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    user_session = UserSession(
        user_id=user.id, is_opened_by_code=is_opened_by_code, expires_at=expires_at
    )
    session.add(user_session)
    await session.flush()
    return encode_token(settings, TokenKind.SESSION, str(user_session.id), expires_at)


async def authenticate(session: AsyncSession, settings: Settings, token: str) -> Authentication:
    if session_id := decode_token(settings, TokenKind.SESSION, token):
        result = await session.execute(SELECT_SESSION, {"session_id": UUID(session_id)})
        if row := result.first():
            return Authentication(*row)
    raise UnauthenticatedError


async def find_viewer(reader: Reader, settings: Settings, token: str) -> Viewer | None:
    if session_id := decode_token(settings, TokenKind.SESSION, token):
        result = await reader.execute(SELECT_VIEWER, {"session_id": UUID(session_id)})
        if row := result.first():
            return Viewer(*row)
    return None


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).filter_by(id=session_id))


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
