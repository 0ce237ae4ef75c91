from typing import Annotated

from fastapi import APIRouter, Query, Request

from muras.articles import queries
from muras.articles.schemas import Article, ArticlePage, ArticleQuery
from muras.database import get_reader
from muras.parameters import PathId

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
async def list_articles(query: Annotated[ArticleQuery, Query()], request: Request) -> ArticlePage:
    """Published articles by year, with undated ones last, and then in order of creation."""
    return await queries.list_articles(get_reader(request), query)


@router.get("/{id}")
async def get_article(article_id: PathId, request: Request) -> Article:
    return await queries.fetch_article(get_reader(request), article_id)
