"""What editors read: records of every status, with their lists and counts."""

from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.content.kinds import ContentKind, RecordT
from muras.content.models import AuditEntry, ContentStatus
from muras.content.schemas import (
    ContentCounts,
    EditorListItem,
    EditorListPage,
    EditorListQuery,
    EditorRecord,
)
from muras.content.search_words import list_word_forms, split_words
from muras.errors import NotFoundError
from muras.paging import decode_cursor, split_page
from muras.schemas import Instant
from muras.venues.models import Venue

EditorRecordT = TypeVar("EditorRecordT", bound=EditorRecord)
CURSOR_TYPE = TypeAdapter(tuple[Instant, UUID])


async def fetch_editor_record(
    session: AsyncSession, kind: ContentKind[Any], record_id: UUID, schema: type[EditorRecordT]
) -> EditorRecordT:
    records = await session.execute(
        select(kind.model.__table__, Venue.name.label("venue_name"))
        .add_columns(*(column.label(name) for name, column in kind.detail_columns.items()))
        .select_from(kind.joined_with_venue)
        .where(kind.model.id == record_id)
    )
    record = records.mappings().first()
    if record is None:
        raise NotFoundError(kind.entity_type, record_id)
    changes = await session.execute(
        select(AuditEntry.action, AuditEntry.changed_at, User.display_name.label("editor_name"))
        .outerjoin(User)
        .where(AuditEntry.entity_id == record_id)
        .order_by(AuditEntry.id.desc())
        .limit(1)
    )
    return schema.model_validate({**record, "last_change": changes.first()})


def is_untranslated(kind: ContentKind[RecordT]) -> ColumnElement[bool]:
    # Unlike `cardinality() > 0` or `<>`, this comparison can use an index and statistics.
    return kind.model.missing_languages > []


def contains_word(search_text: SQLColumnExpression[str], word: str) -> ColumnElement[bool]:
    return or_(*(search_text.contains(form, autoescape=True) for form in list_word_forms(word)))


def build_word_filter(kind: ContentKind[RecordT], word: str) -> ColumnElement[bool]:
    is_match = contains_word(kind.search_text, word)
    if kind.searched_venue_id is None:
        return is_match
    # A subquery tests each venue once, where a join would test it for each of its records.
    venue_ids = select(Venue.id).where(contains_word(Venue.search_text, word)).correlate(None)
    return is_match | kind.searched_venue_id.in_(venue_ids)


def build_filters(kind: ContentKind[RecordT], query: EditorListQuery) -> list[ColumnElement[bool]]:
    model = kind.model
    filters = [build_word_filter(kind, word) for word in split_words(query.q)]
    if query.status:
        filters.append(model.status == query.status.value)
    if query.missing_language == "any":
        filters.append(is_untranslated(kind))
    elif query.missing_language:
        filters.append(model.missing_languages.contains([query.missing_language]))
    if query.cursor:
        last_key = decode_cursor(query.cursor, CURSOR_TYPE)
        filters.append(tuple_(model.updated_at, model.id) < last_key)
    return filters


async def list_editor_records(
    session: AsyncSession, kind: ContentKind[RecordT], query: EditorListQuery
) -> EditorListPage:
    """List the most recently changed first."""
    model = kind.model
    result = await session.execute(
        select(model.id, model.status, model.version, model.updated_at, model.missing_languages)
        .add_columns(*(column.label(name) for name, column in kind.list_columns.items()))
        .select_from(kind.joined_with_venue)
        .where(*build_filters(kind, query))
        .order_by(model.updated_at.desc(), model.id.desc())
        .limit(query.limit + 1)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.updated_at, row.id))
    items = [EditorListItem.model_validate(row._asdict()) for row in rows]
    return EditorListPage(items=items, next_cursor=next_cursor)


async def count_records(session: AsyncSession, kind: ContentKind[RecordT]) -> ContentCounts:
    result = await session.execute(
        select(
            func.count().label("total"),
            func.count().filter(is_untranslated(kind)).label("untranslated"),
            *(
                func.count().filter(kind.model.status == status.value).label(status.value)
                for status in ContentStatus
            ),
        ).select_from(kind.model)
    )
    return ContentCounts.model_validate(result.one())
