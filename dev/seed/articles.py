from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import read_items
from dev.seed.images import ImageLoader
from dev.seed.records import add_missing_record, derive_venue_id
from muras.articles.editor_schemas import ArticleCreate
from muras.articles.models import ArticleSection
from muras.content.inputs import LocalizedBody, LocalizedTitle
from muras.content.kinds import ARTICLES
from muras.content.models import ContentStatus
from muras.schemas import Schema
from muras.venues.models import Region


class DemoArticle(Schema):
    slug: str
    title: LocalizedTitle
    topic: LocalizedTitle = Field(default_factory=LocalizedTitle)
    body: LocalizedBody
    year: int | None = None
    region: Region | None = None
    images: list[str]
    venue: str | None = None


async def add_articles(session: AsyncSession, images: ImageLoader) -> None:
    for section in ArticleSection:
        for article in read_items(f"articles/{section}.json", list[DemoArticle]):
            data = ArticleCreate(
                section=section,
                title=article.title,
                topic=article.topic,
                body=article.body,
                year=article.year,
                region=article.region,
                image_keys=await images.add_photos(article.images),
                venue_id=derive_venue_id(article.venue) if article.venue else None,
                status=ContentStatus.PUBLISHED,
            )
            await add_missing_record(session, ARTICLES, article.slug, data)
