"""Who is calling. The session and the role are read from the database on every request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from muras.accounts.models import Role, User
from muras.accounts.sessions import (
    Authentication,
    UnauthenticatedError,
    Viewer,
    authenticate,
    find_viewer,
)
from muras.database import DatabaseSession, get_reader
from muras.errors import ApplicationError, ErrorCode
from muras.settings import CurrentSettings, get_settings

bearer_scheme = HTTPBearer(auto_error=False)
Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_authentication(
    bearer: Bearer, session: DatabaseSession, settings: CurrentSettings
) -> Authentication:
    if bearer is None:
        raise UnauthenticatedError
    return await authenticate(session, settings, bearer.credentials)


CurrentAuthentication = Annotated[Authentication, Depends(get_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_editor(user: CurrentUser) -> User:
    if user.role != Role.EDITOR:
        raise ApplicationError(ErrorCode.FORBIDDEN, "This call needs the editor role")
    return user


CurrentEditor = Annotated[User, Depends(get_current_editor)]


async def get_optional_viewer(request: Request) -> Viewer | None:
    """A stale token reads as a guest, so that it never blocks a public screen."""
    # As a dependency, the scheme would make OpenAPI describe a public route as protected.
    bearer = await bearer_scheme(request)
    if bearer is None:
        return None
    return await find_viewer(get_reader(request), await get_settings(request), bearer.credentials)
