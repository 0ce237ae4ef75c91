from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from muras.orm import Base, Timestamp, UuidPrimaryKey
from muras.schemas import Language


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
    created_at: Mapped[Timestamp]
