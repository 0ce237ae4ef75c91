"""The public pages that the app stores require. They work without JavaScript."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Header, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from muras.accounts.code_messages import CodePurpose
from muras.accounts.codes import send_code
from muras.accounts.deletion import delete_account_by_code
from muras.accounts.schemas import CodeRequest, CodeVerification
from muras.database import DatabaseSession
from muras.error_handling import STATUS_CODES
from muras.errors import ApplicationError, ErrorCode
from muras.pages.rendering import PageRenderer, choose_language
from muras.rate_limits.dependencies import limit_client_ip
from muras.schemas import Language
from muras.settings import CurrentSettings
from muras.task_queue import enqueue_pending_work

router = APIRouter(include_in_schema=False)


async def create_renderer(
    settings: CurrentSettings,
    language: Language | None = None,
    accept_language: Annotated[str, Header()] = "",
) -> PageRenderer:
    return PageRenderer(settings, language or choose_language(accept_language))


Renderer = Annotated[PageRenderer, Depends(create_renderer)]
FormText = Annotated[str, Form()]


def render_deletion_step(
    renderer: PageRenderer, step: str, email: str = "", error: ErrorCode | None = None
) -> HTMLResponse:
    status_code = STATUS_CODES[error] if error else 200
    return renderer.render(
        "delete_account.html", "delete-account", status_code, step=step, email=email, error=error
    )


@router.get("/privacy")
async def get_privacy_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render("document.html", "privacy")


@router.get("/terms")
async def get_terms_page(renderer: Renderer) -> HTMLResponse:
    return renderer.render("document.html", "terms")


@router.get("/delete-account")
async def get_deletion_page(renderer: Renderer) -> HTMLResponse:
    return render_deletion_step(renderer, "email")


@router.post("/delete-account")
async def request_deletion_code(
    request: Request,
    renderer: Renderer,
    session: DatabaseSession,
    settings: CurrentSettings,
    email: FormText = "",
) -> HTMLResponse:
    try:
        code_request = CodeRequest(email=email, language=renderer.language)
        await limit_client_ip(request, session, settings)
        await send_code(session, settings, code_request, CodePurpose.ACCOUNT_DELETION)
    except ValidationError:
        return render_deletion_step(renderer, "email", email, ErrorCode.INVALID_INPUT)
    except ApplicationError as error:
        return render_deletion_step(renderer, "email", email, error.code)
    return render_deletion_step(renderer, "code", code_request.email)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    request: Request,
    renderer: Renderer,
    session: DatabaseSession,
    settings: CurrentSettings,
    tasks: BackgroundTasks,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        verification = CodeVerification(email=email, code=code)
        await limit_client_ip(request, session, settings)
        is_deleted = await delete_account_by_code(session, settings, verification)
    except ValidationError:
        return render_deletion_step(renderer, "code", email, ErrorCode.INVALID_CODE)
    except ApplicationError as error:
        return render_deletion_step(renderer, "code", email, error.code)
    tasks.add_task(enqueue_pending_work, settings.redis_url)
    return render_deletion_step(renderer, "deleted" if is_deleted else "no_account")
