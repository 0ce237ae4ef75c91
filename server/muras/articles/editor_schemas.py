from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from muras.articles.models import ArticleSection
from muras.articles.schemas import ArticleFields
from muras.content.inputs import (
    ContentInput,
    LocalizedBody,
    LocalizedTitle,
    RecordVersion,
    check_title,
    list_indexed_keys,
    list_translations,
)
from muras.content.models import ContentStatus
from muras.content.schemas import EditorRecord
from muras.errors import FieldErrorCode
from muras.field_errors import create_rule_error
from muras.schemas import MAX_YEAR, LocalizedText, MediaKey
from muras.venues.models import Region


class ArticleCreate(ContentInput):
    section: ArticleSection
    title: LocalizedTitle
    topic: LocalizedTitle = Field(default_factory=LocalizedTitle)
    body: LocalizedBody = Field(default_factory=LocalizedBody)
    year: int | None = Field(default=None, ge=-2_000_000, le=MAX_YEAR)
    region: Region | None = None
    image_keys: list[MediaKey] = Field(default_factory=list, max_length=20)
    venue_id: UUID | None = None
    status: ContentStatus = ContentStatus.DRAFT

    @model_validator(mode="after")
    def check_rules(self) -> Self:
        check_title("title", self.title, is_public=self.status is ContentStatus.PUBLISHED)
        if self.year == 0:
            message = "There is no year 0: 1 BCE is -1"
            raise create_rule_error("year", FieldErrorCode.INVALID_VALUE, message)
        if self.section is ArticleSection.CHRONOLOGY and self.year is None:
            message = "A chronology entry needs a year"
            raise create_rule_error("year", FieldErrorCode.REQUIRED, message)
        if self.section is ArticleSection.REGIONS and self.region is None:
            message = "An article about a region needs that region"
            raise create_rule_error("region", FieldErrorCode.REQUIRED, message)
        return self

    def list_search_terms(self) -> list[str]:
        return list_translations(self.title)

    def list_media_keys(self) -> dict[str, str]:
        return list_indexed_keys("imageKeys", self.image_keys)


class ArticleUpdate(ArticleCreate):
    status: ContentStatus
    version: RecordVersion


class EditorArticle(EditorRecord, ArticleFields):
    body: LocalizedText
    image_keys: list[str]
    status: ContentStatus
    venue_name: LocalizedText | None
