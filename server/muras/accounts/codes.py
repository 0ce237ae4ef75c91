"""Six-digit codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.code_messages import CodePurpose, format_code_message
from muras.accounts.mail import send_mail
from muras.accounts.models import EmailCode
from muras.accounts.schemas import CodeRequest, CodeVerification
from muras.accounts.users import find_user
from muras.clock import get_current_time
from muras.errors import ApplicationError, ErrorCode
from muras.rate_limits.limits import CODE_FAILURES, CODE_REQUESTS, CODE_RESENDS
from muras.rate_limits.service import limit_failures, limit_successes
from muras.schemas import Language
from muras.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    """Keyed, because a plain hash of six digits is reversed in a second."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


async def send_code(
    session: AsyncSession, settings: Settings, request: CodeRequest, purpose: CodePurpose
) -> None:
    """Mail a new code, whether or not the address has an account. A failure keeps the old code."""
    user = await find_user(session, request.email)
    language = request.language or (user.language if user else Language.RU)
    code = f"{secrets.randbelow(1_000_000):06}"
    async with (
        limit_successes(session, CODE_RESENDS, request.email),
        limit_successes(session, CODE_REQUESTS, request.email),
    ):
        await send_mail(settings, request.email, *format_code_message(code, purpose, language))
    await session.execute(delete(EmailCode).filter_by(email=request.email))
    session.add(
        EmailCode(
            email=request.email,
            code_hash=hash_code(settings, request.email, code),
            failure_count=0,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )


async def consume_code(
    session: AsyncSession, settings: Settings, verification: CodeVerification
) -> None:
    """Delete the address's code if `verification` matches it, or raise `invalid_code`."""
    error = ApplicationError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
    async with limit_failures(session, CODE_FAILURES, verification.email):
        stored_code = await session.get(EmailCode, verification.email, with_for_update=True)
        if stored_code is None or not is_code_usable(stored_code):
            raise error
        entered_hash = hash_code(settings, verification.email, verification.code)
        if not hmac.compare_digest(stored_code.code_hash, entered_hash):
            stored_code.failure_count += 1
            await session.commit()
            raise error
        await session.delete(stored_code)


def is_code_usable(code: EmailCode) -> bool:
    return code.failure_count < MAX_ATTEMPTS_PER_CODE and code.expires_at > get_current_time()
