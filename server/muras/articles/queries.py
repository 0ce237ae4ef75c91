"""What visitors read of articles."""

from collections.abc import Mapping
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, and_, func, select, tuple_

from muras.articles import schemas
from muras.articles.models import Article
from muras.content.visibility import IS_PUBLIC_ARTICLE, IS_PUBLIC_VENUE
from muras.errors import NotFoundError
from muras.paging import decode_cursor, split_page
from muras.reader import Reader
from muras.schemas import Instant
from muras.venues.models import Venue
from muras.venues.queries import SUMMARY_COLUMNS

UNDATED_SORT_YEAR = 2**31 - 1
CURSOR_TYPE: TypeAdapter[tuple[object, ...]] = TypeAdapter(
    tuple[Annotated[int, Field(ge=-UNDATED_SORT_YEAR, le=UNDATED_SORT_YEAR)], Instant, UUID]
)
SORT_KEY = (
    func.coalesce(Article.year, UNDATED_SORT_YEAR).label("sort_year"),
    Article.created_at,
    Article.id,
)

# The join leaves out a venue that is not published, which drops the article's link to it.
SELECT_PUBLIC_ARTICLES = (
    select(*SORT_KEY, Article.section, Article.title, Article.topic, Article.body, Article.year)
    .add_columns(Article.region, Article.image_keys, Article.image_keys[1].label("cover_key"))
    .add_columns(Venue.id.label("venue_id"))
    .outerjoin_from(Article, Venue, and_(Article.venue_id == Venue.id, IS_PUBLIC_VENUE))
    .where(IS_PUBLIC_ARTICLE)
    .order_by(*SORT_KEY)
)


def extract_lead(body: str) -> str:
    """Return the first paragraph that is not a subheading."""
    paragraphs = (line.strip() for line in body.splitlines())
    return next((text for text in paragraphs if text and not text.startswith("## ")), "")


def add_lead(columns: Mapping[str, Any]) -> dict[str, Any]:
    lead = {language: extract_lead(body) for language, body in columns["body"].items()}
    return {**columns, "lead": lead}


async def list_articles(reader: Reader, query: schemas.ArticleQuery) -> schemas.ArticlePage:
    statement = SELECT_PUBLIC_ARTICLES.limit(query.limit + 1)
    if query.section:
        statement = statement.where(Article.section == query.section)
    if query.cursor:
        statement = statement.where(tuple_(*SORT_KEY) > decode_cursor(query.cursor, CURSOR_TYPE))
    result = await reader.execute(statement)
    rows, next_cursor = split_page(
        result.all(), query.limit, lambda row: (row.sort_year, row.created_at, row.id)
    )
    items = [schemas.ArticleSummary.model_validate(add_lead(row._asdict())) for row in rows]
    return schemas.ArticlePage(items=items, next_cursor=next_cursor)


async def fetch_articles(reader: Reader, condition: ColumnElement[bool]) -> list[schemas.Article]:
    rows = (await reader.execute(SELECT_PUBLIC_ARTICLES.where(condition))).all()
    venues = {}
    if venue_ids := {row.venue_id for row in rows if row.venue_id}:
        result = await reader.execute(select(*SUMMARY_COLUMNS).where(Venue.id.in_(venue_ids)))
        venues = {venue.id: venue._asdict() for venue in result}
    return [
        schemas.Article.model_validate(
            {**add_lead(row._asdict()), "venue": venues.get(row.venue_id)}
        )
        for row in rows
    ]


async def fetch_article(reader: Reader, article_id: UUID) -> schemas.Article:
    articles = await fetch_articles(reader, Article.id == article_id)
    if not articles:
        raise NotFoundError("article", article_id)
    return articles[0]
