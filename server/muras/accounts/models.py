from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from muras.orm import Base, Timestamp, UuidPrimaryKey
from muras.schemas import Language

# Every row with this column type is deleted with the account.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Role(StrEnum):
    VISITOR = "visitor"
    EDITOR = "editor"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.VISITOR)
    language: Mapped[Language]
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    """One sign-in. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    is_opened_by_code: Mapped[bool]
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    """The latest code sent to an address, which may have no account."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
