from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.codes import consume_code
from muras.accounts.models import User
from muras.accounts.schemas import (
    CodeSignUpRequest,
    CodeVerification,
    CodeVerificationResult,
    Session,
)
from muras.accounts.sessions import create_session_token, revoke_user_sessions
from muras.accounts.tokens import TokenKind, decode_token, encode_token
from muras.accounts.users import add_user, lock_user_by_email
from muras.clock import get_current_time
from muras.errors import ApplicationError, ErrorCode
from muras.settings import Settings

SIGNUP_TOKEN_LIFETIME = timedelta(minutes=30)


async def verify_code(
    session: AsyncSession, settings: Settings, verification: CodeVerification
) -> CodeVerificationResult:
    await consume_code(session, settings, verification)
    user = await lock_user_by_email(session, verification.email)
    if user is None:
        expires_at = get_current_time() + SIGNUP_TOKEN_LIFETIME
        signup_token = encode_token(settings, TokenKind.SIGNUP, verification.email, expires_at)
        return CodeVerificationResult(signup_token=signup_token)

    is_first_verification = user.email_verified_at is None
    if is_first_verification:
        # Whoever chose the password never proved that the address was theirs.
        user.email_verified_at = get_current_time()
        user.password_hash = None
        await revoke_user_sessions(session, user.id)
    token = await create_session_token(session, settings, user, is_opened_by_code=True)
    return CodeVerificationResult(token=token, user=user, must_set_password=is_first_verification)


async def complete_sign_up(
    session: AsyncSession, settings: Settings, request: CodeSignUpRequest
) -> Session:
    email = decode_token(settings, TokenKind.SIGNUP, request.signup_token)
    if email is None:
        raise ApplicationError(ErrorCode.INVALID_CODE, "signupToken is invalid or expired")
    user = User(
        email=email,
        display_name=request.display_name,
        language=request.language,
        email_verified_at=get_current_time(),
    )
    await add_user(session, user)
    token = await create_session_token(session, settings, user, is_opened_by_code=True)
    return Session(token=token, user=user)
