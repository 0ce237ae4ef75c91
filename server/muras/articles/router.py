from typing import Annotated

from fastapi import APIRouter, Query

from muras.articles import queries
from muras.articles.schemas import Article, ArticlePage, ArticleQuery
from muras.database import ReadConnection
from muras.parameters import PathId

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
async def list_articles(
    query: Annotated[ArticleQuery, Query()], connection: ReadConnection
) -> ArticlePage:
    """Published articles by year, with undated ones last, and then in order of creation."""
    return await queries.list_articles(connection, query)


@router.get("/{id}")
async def get_article(article_id: PathId, connection: ReadConnection) -> Article:
    return await queries.fetch_article(connection, article_id)
