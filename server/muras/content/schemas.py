from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from muras.articles.models import ArticleSection
from muras.content.models import AuditAction
from muras.events.models import EventCategory, EventStatus
from muras.paging import Page, PageQuery
from muras.schemas import Language, LocalizedText, Schema, Text
from muras.venues.models import VenueType


class LastChange(Schema):
    editor_name: str | None = Field(description="Null for the command line or a deleted editor")
    changed_at: datetime
    action: AuditAction


class EditorRecord(Schema):
    id: UUID
    version: int
    updated_at: datetime
    last_change: LastChange | None


class EditorListQuery(PageQuery):
    q: Annotated[Text, Field(max_length=100)] = ""
    status: EventStatus | None = None
    missing_language: Literal["ru", "ky", "en", "any"] | None = None


class EditorListItem(Schema):
    """A record of any kind. A tour's title is the name of its venue."""

    id: UUID
    title: LocalizedText
    cover_key: str | None
    status: EventStatus
    version: int
    updated_at: datetime
    missing_languages: list[Language]
    venue_type: VenueType | None = None
    category: EventCategory | None = None
    section: ArticleSection | None = None
    starts_at: datetime | None = None
    venue_name: LocalizedText | None = None


class EditorListPage(Page[EditorListItem]):
    pass


class ContentCounts(Schema):
    total: int
    draft: int
    published: int
    unpublished: int
    untranslated: int


class EditorCounts(Schema):
    venues: ContentCounts
    events: ContentCounts
    tours: ContentCounts
    articles: ContentCounts
