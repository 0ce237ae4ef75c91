from fastapi import APIRouter, BackgroundTasks

from muras.accounts import password_sign_in
from muras.accounts.deletion import delete_account
from muras.accounts.dependencies import CurrentAuthentication, CurrentUser
from muras.accounts.schemas import PasswordUpdate, User, UserStatistics, UserUpdate
from muras.accounts.statistics import fetch_statistics
from muras.accounts.users import update_user
from muras.database import DatabaseSession
from muras.settings import CurrentSettings
from muras.task_queue import enqueue_pending_work

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("")
async def update_me(data: UserUpdate, user: CurrentUser, session: DatabaseSession) -> User:
    await update_user(session, user, data)
    return User.model_validate(user)


@router.delete("", status_code=204)
async def delete_me(
    user: CurrentUser, session: DatabaseSession, settings: CurrentSettings, tasks: BackgroundTasks
) -> None:
    """Delete the account, its favorites, reviews, reports and review photos."""
    await delete_account(session, user.email)
    tasks.add_task(enqueue_pending_work, settings.redis_url)


@router.get("/statistics")
async def get_my_statistics(user: CurrentUser, session: DatabaseSession) -> UserStatistics:
    return await fetch_statistics(session, user)


@router.put("/password", status_code=204)
async def set_password(
    data: PasswordUpdate, authentication: CurrentAuthentication, session: DatabaseSession
) -> None:
    """Revoke the other sessions. For 15 minutes after a code, `currentPassword` is optional."""
    await password_sign_in.set_password(session, authentication, data)
