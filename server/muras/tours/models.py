from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from muras.content.models import ContentStatus, Version
from muras.orm import Base, TextList, Timestamp, UuidPrimaryKey


class Tour(Base):
    """Scenes are always read and saved together, so they are one JSON value."""

    __tablename__ = "tours"

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), unique=True)
    scenes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    status: Mapped[ContentStatus]
    version: Mapped[Version]
    missing_languages: Mapped[TextList]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
