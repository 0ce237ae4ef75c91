"""The only ways to give an account a role."""

import asyncio
import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from muras.accounts.models import Role, User
from muras.accounts.passwords import hash_password
from muras.accounts.schemas import DisplayName, Email, NewPassword
from muras.accounts.users import add_user, find_user, set_role
from muras.clock import get_current_time
from muras.command_transaction import begin_transaction
from muras.errors import StartupError
from muras.schemas import Language
from muras.settings import DatabaseSettings, load_settings


def create_editor(
    email: Annotated[str, typer.Option()],
    display_name: Annotated[str, typer.Option()],
    language: Language = Language.RU,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create an editor, or give the role to an existing account whose address is verified."""
    editor = User(
        email=validate_option("--email", Email, email),
        display_name=validate_option("--display-name", DisplayName, display_name),
        language=language,
        role=Role.EDITOR,
        email_verified_at=get_current_time(),
    )
    asyncio.run(save_editor(editor, password_stdin=password_stdin))


def set_account_role(
    email: Annotated[str, typer.Option()], role: Annotated[Role, typer.Option()]
) -> None:
    """Change an account's role. It applies to the account's open sessions at once."""
    asyncio.run(save_role(validate_option("--email", Email, email), role))


async def save_editor(editor: User, *, password_stdin: bool) -> None:
    async with begin_transaction(load_settings(DatabaseSettings)) as session:
        if await find_user(session, editor.email):
            await set_role(session, editor.email, Role.EDITOR)
            message = f"{editor.email} is now an editor, with the same name and password"
        else:
            editor.password_hash = await hash_password(read_password(from_stdin=password_stdin))
            await add_user(session, editor)
            message = f"Created the editor {editor.email}"
    typer.echo(message)


async def save_role(email: str, role: Role) -> None:
    async with begin_transaction(load_settings(DatabaseSettings)) as session:
        await set_role(session, email, role)
    typer.echo(f"{email} now has the role {role}")


def read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return validate_option("password", NewPassword, password)


def validate_option(name: str, value_type: object, value: str) -> str:
    try:
        return TypeAdapter[str](value_type).validate_python(value)
    except ValidationError as error:
        raise StartupError(f"Invalid {name}: {error.errors()[0]['msg']}") from None
