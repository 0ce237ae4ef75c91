from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User, UserSession
from muras.accounts.passwords import hash_password, verify_password
from muras.accounts.schemas import LogInRequest, PasswordUpdate, Session, SignUpRequest
from muras.accounts.sessions import (
    Authentication,
    UnauthenticatedError,
    create_session_token,
    revoke_user_sessions,
)
from muras.accounts.users import add_user, find_user, lock_user, lock_user_by_email
from muras.clock import get_current_time
from muras.errors import ApplicationError, ErrorCode, FieldErrorCode, InvalidFieldError
from muras.rate_limits.limits import PASSWORD_FAILURES
from muras.rate_limits.service import limit_failures, reset_attempts
from muras.settings import Settings

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


async def sign_up(session: AsyncSession, settings: Settings, request: SignUpRequest) -> Session:
    user = User(
        email=request.email,
        display_name=request.display_name,
        language=request.language,
        password_hash=await hash_password(request.password),
    )
    await add_user(session, user)
    token = await create_session_token(session, settings, user, is_opened_by_code=False)
    return Session(token=token, user=user)


async def log_in(session: AsyncSession, settings: Settings, request: LogInRequest) -> Session:
    user = await find_user(session, request.email)
    password_hash = user.password_hash if user else None
    async with limit_failures(session, PASSWORD_FAILURES, request.email):
        is_correct = await verify_password(request.password, password_hash)
        # The password may have been changed or revoked while bcrypt ran.
        user = await lock_user_by_email(session, request.email)
        if not is_correct or user is None or user.password_hash != password_hash:
            raise ApplicationError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")
    token = await create_session_token(session, settings, user, is_opened_by_code=False)
    return Session(token=token, user=user)


async def set_password(
    session: AsyncSession, authentication: Authentication, update: PasswordUpdate
) -> None:
    """Set the password, and revoke every session but the caller's."""
    user, user_session = authentication.user, authentication.user_session
    if update.current_password is not None or not can_reset_password(user_session):
        await check_current_password(session, user, update.current_password)
    # Returns the connection to the pool while bcrypt runs.
    await session.commit()
    password_hash = await hash_password(update.new_password)

    await lock_user(session, user)
    if await session.scalar(select(UserSession.id).filter_by(id=user_session.id)) is None:
        raise UnauthenticatedError
    user.password_hash = password_hash
    await revoke_user_sessions(session, user.id, kept_session_id=user_session.id)
    await reset_attempts(session, PASSWORD_FAILURES, user.email)


def can_reset_password(user_session: UserSession) -> bool:
    age = get_current_time() - user_session.created_at
    return user_session.is_opened_by_code and age < PASSWORD_RESET_WINDOW


async def check_current_password(session: AsyncSession, user: User, password: str | None) -> None:
    if password is None:
        raise InvalidFieldError(
            "currentPassword",
            FieldErrorCode.REQUIRED,
            "Required unless a code opened this session in the last 15 minutes",
        )
    async with limit_failures(session, PASSWORD_FAILURES, user.email):
        if not await verify_password(password, user.password_hash):
            # Not 401, which would tell the app that its session has ended.
            raise ApplicationError(
                ErrorCode.INVALID_CREDENTIALS, "currentPassword is wrong", status_code=403
            )
