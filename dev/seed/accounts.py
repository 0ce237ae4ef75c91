from datetime import datetime

from pydantic import Field, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import CONTENT_DIRECTORY, read_items
from dev.seed.records import derive_id, derive_venue_id
from muras.accounts.models import Role, User
from muras.accounts.passwords import hash_password
from muras.accounts.schemas import DisplayName, Email, NewPassword
from muras.accounts.users import add_user, find_user
from muras.favorites.models import Favorite
from muras.schemas import Language, Schema


class DemoAccount(Schema):
    email: Email
    display_name: DisplayName
    language: Language
    password: NewPassword | None = None
    favorites: list[str] = Field(default_factory=list)


async def add_accounts(session: AsyncSession, now: datetime) -> dict[str, User]:
    """Return the test logins and the authors of the demo reviews by e-mail address."""
    logins_json = (CONTENT_DIRECTORY / "logins.json").read_bytes()
    logins = TypeAdapter(dict[Role, DemoAccount]).validate_json(logins_json)
    authors = [(Role.VISITOR, author) for author in read_items("authors.json", list[DemoAccount])]
    users_by_email = {}
    for role, account in [*logins.items(), *authors]:
        user = await find_user(session, account.email)
        users_by_email[account.email] = user or await create_account(session, account, role, now)
    return users_by_email


async def create_account(
    session: AsyncSession, account: DemoAccount, role: Role, now: datetime
) -> User:
    user = User(
        id=derive_id("user", account.email),
        email=account.email,
        display_name=account.display_name,
        role=role,
        language=account.language,
        password_hash=await hash_password(account.password) if account.password else None,
        email_verified_at=now,
    )
    await add_user(session, user)
    session.add_all(
        Favorite(user_id=user.id, venue_id=derive_venue_id(slug)) for slug in account.favorites
    )
    return user
