from uuid import UUID

from pydantic import Field

from muras.articles.models import ArticleSection
from muras.paging import Page, PageQuery
from muras.schemas import LocalizedText, Schema
from muras.venues.models import Region
from muras.venues.schemas import VenueSummary


class ArticleFields(Schema):
    id: UUID
    section: ArticleSection
    title: LocalizedText
    topic: LocalizedText
    year: int | None = Field(description="Negative for years BCE")
    region: Region | None
    venue_id: UUID | None


class ArticleSummary(ArticleFields):
    lead: LocalizedText
    cover_key: str | None


class Article(ArticleSummary):
    body: LocalizedText
    image_keys: list[str]
    venue: VenueSummary | None


class ArticlePage(Page[ArticleSummary]):
    pass


class ArticleQuery(PageQuery):
    section: ArticleSection | None = None
