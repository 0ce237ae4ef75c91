from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from muras.content.models import ContentStatus, SearchText, Version
from muras.orm import Base, TextList, Timestamp, Translations, UuidPrimaryKey
from muras.venues.models import Region


class ArticleSection(StrEnum):
    UNESCO = "unesco"
    CHRONOLOGY = "chronology"
    TRADITIONS = "traditions"
    REGIONS = "regions"


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[UuidPrimaryKey]
    section: Mapped[ArticleSection]
    title: Mapped[Translations]
    topic: Mapped[Translations]
    body: Mapped[Translations]
    year: Mapped[int | None]
    region: Mapped[Region | None]
    image_keys: Mapped[TextList]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"), index=True)
    status: Mapped[ContentStatus]
    search_text: Mapped[SearchText]
    version: Mapped[Version]
    missing_languages: Mapped[TextList]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
