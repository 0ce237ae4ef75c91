from typing import Annotated

from fastapi import APIRouter, Query

from muras.accounts.dependencies import CurrentEditor
from muras.articles.editor_schemas import ArticleCreate, ArticleUpdate, EditorArticle
from muras.content.editor_queries import fetch_editor_record, list_editor_records
from muras.content.kinds import ARTICLES
from muras.content.saving import create_record, lock_record, update_record
from muras.content.schemas import EditorListPage, EditorListQuery
from muras.database import DatabaseSession
from muras.parameters import NewRecordId, PathId

router = APIRouter(prefix="/articles")


@router.get("")
async def list_editor_articles(
    query: Annotated[EditorListQuery, Query()], session: DatabaseSession
) -> EditorListPage:
    return await list_editor_records(session, ARTICLES, query)


@router.post("", status_code=201)
async def create_article(
    data: ArticleCreate,
    session: DatabaseSession,
    editor: CurrentEditor,
    record_id: NewRecordId = None,
) -> EditorArticle:
    article = await create_record(session, ARTICLES, data, editor.id, record_id)
    return await fetch_editor_record(session, ARTICLES, article.id, EditorArticle)


@router.get("/{id}")
async def get_editor_article(article_id: PathId, session: DatabaseSession) -> EditorArticle:
    return await fetch_editor_record(session, ARTICLES, article_id, EditorArticle)


@router.put("/{id}")
async def update_article(
    article_id: PathId, data: ArticleUpdate, session: DatabaseSession, editor: CurrentEditor
) -> EditorArticle:
    article = await lock_record(session, ARTICLES, article_id, data.version)
    await update_record(session, ARTICLES, article, data, editor.id)
    return await fetch_editor_record(session, ARTICLES, article_id, EditorArticle)
