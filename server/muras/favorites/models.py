from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from muras.accounts.models import UserId
from muras.orm import Base, Timestamp


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)
    created_at: Mapped[Timestamp]
