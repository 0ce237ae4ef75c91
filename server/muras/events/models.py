from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from muras.content.models import SearchText, Version
from muras.orm import Base, TextList, Timestamp, Translations, UuidPrimaryKey


class EventCategory(StrEnum):
    EXHIBITION = "exhibition"
    CONCERT = "concert"
    PERFORMANCE = "performance"
    FESTIVAL = "festival"


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"
    UNPUBLISHED = "unpublished"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        # The trailing columns let a list's filters skip rows without reading the table.
        Index(None, "starts_at", "id", "ends_at", "category", "is_free"),
        Index(None, "venue_id", "starts_at", "ends_at", "category", "is_free"),
        Index("ix_events_duration", text("(ends_at - starts_at)")),
        Index(None, "updated_at", "id"),
        # The editor's counts, and filters that few events match, read this instead of the table.
        Index(None, "missing_languages", "status"),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    title: Mapped[Translations]
    category: Mapped[EventCategory]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    is_free: Mapped[bool]
    price_kgs: Mapped[int | None]
    description: Mapped[Translations]
    poster_key: Mapped[str | None]
    ticket_url: Mapped[str | None]
    age_limit: Mapped[int | None]
    status: Mapped[EventStatus]
    search_text: Mapped[SearchText]
    version: Mapped[Version]
    missing_languages: Mapped[TextList]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
