from fastapi import APIRouter, Depends

from muras.accounts import code_sign_in, password_sign_in
from muras.accounts.code_messages import CodePurpose
from muras.accounts.codes import send_code
from muras.accounts.dependencies import CurrentAuthentication
from muras.accounts.schemas import (
    CodeRequest,
    CodeRequestResult,
    CodeSignUpRequest,
    CodeVerification,
    CodeVerificationResult,
    LogInRequest,
    Session,
    SignUpRequest,
)
from muras.accounts.sessions import revoke_session
from muras.database import DatabaseSession
from muras.rate_limits.dependencies import limit_client_ip
from muras.rate_limits.limits import CODE_RESENDS
from muras.settings import CurrentSettings

router = APIRouter(prefix="/auth", tags=["auth"])

IP_RATE_LIMIT = [Depends(limit_client_ip)]


@router.post("/signup", status_code=201, dependencies=IP_RATE_LIMIT)
async def sign_up(
    data: SignUpRequest, session: DatabaseSession, settings: CurrentSettings
) -> Session:
    return await password_sign_in.sign_up(session, settings, data)


@router.post("/login", dependencies=IP_RATE_LIMIT)
async def log_in(
    data: LogInRequest, session: DatabaseSession, settings: CurrentSettings
) -> Session:
    return await password_sign_in.log_in(session, settings, data)


@router.post("/code/request", dependencies=IP_RATE_LIMIT)
async def request_code(
    data: CodeRequest, session: DatabaseSession, settings: CurrentSettings
) -> CodeRequestResult:
    """Mail a six-digit code. The answer is the same whether or not the address has an account."""
    await send_code(session, settings, data, CodePurpose.SIGN_IN)
    return CodeRequestResult(resend_after_seconds=CODE_RESENDS.window.seconds)


@router.post("/code/verify", dependencies=IP_RATE_LIMIT)
async def verify_code(
    data: CodeVerification, session: DatabaseSession, settings: CurrentSettings
) -> CodeVerificationResult:
    """The first code that verifies an address revokes its earlier password and sessions."""
    return await code_sign_in.verify_code(session, settings, data)


@router.post("/code/signup", status_code=201, dependencies=IP_RATE_LIMIT)
async def complete_code_sign_up(
    data: CodeSignUpRequest, session: DatabaseSession, settings: CurrentSettings
) -> Session:
    return await code_sign_in.complete_sign_up(session, settings, data)


@router.post("/logout", status_code=204)
async def log_out(authentication: CurrentAuthentication, session: DatabaseSession) -> None:
    await revoke_session(session, authentication.user_session.id)
