from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from muras.content.inputs import (
    ContentInput,
    LocalizedDescription,
    LocalizedTitle,
    OptionalLink,
    RecordVersion,
    check_title,
    list_translations,
)
from muras.content.schemas import EditorRecord
from muras.errors import FieldErrorCode
from muras.events.models import EventCategory, EventStatus
from muras.events.schemas import EventFields
from muras.field_errors import create_rule_error
from muras.paging import Page
from muras.schemas import Instant, LocalizedText, MediaKey, Schema


class EventCreate(ContentInput):
    venue_id: UUID
    title: LocalizedTitle
    category: EventCategory
    starts_at: Instant
    ends_at: Instant
    is_free: bool
    price_kgs: int | None = Field(default=None, ge=1, le=1_000_000)
    description: LocalizedDescription = Field(default_factory=LocalizedDescription)
    poster_key: MediaKey | None = None
    ticket_url: OptionalLink = None
    age_limit: int | None = Field(default=None, ge=0, le=21)
    status: EventStatus = EventStatus.DRAFT

    @model_validator(mode="after")
    def check_rules(self) -> Self:
        is_public = self.status in (EventStatus.PUBLISHED, EventStatus.CANCELLED)
        check_title("title", self.title, is_public=is_public)
        if self.ends_at <= self.starts_at:
            message = "endsAt must be later than startsAt"
            raise create_rule_error("endsAt", FieldErrorCode.ENDS_BEFORE_START, message)
        if self.is_free and self.price_kgs is not None:
            message = "A free event has no price"
            raise create_rule_error("priceKgs", FieldErrorCode.INVALID_VALUE, message)
        return self

    def list_search_terms(self) -> list[str]:
        return list_translations(self.title)

    def list_media_keys(self) -> dict[str, str]:
        return {"posterKey": self.poster_key} if self.poster_key else {}


class EventUpdate(EventCreate):
    status: EventStatus
    version: RecordVersion


class EventCopies(Schema):
    start_times: list[Instant] = Field(min_length=1, max_length=60)


class EditorEvent(EditorRecord, EventFields):
    description: LocalizedText
    ticket_url: str | None
    age_limit: int | None
    venue_name: LocalizedText


class EditorEventPage(Page[EditorEvent]):
    pass
