"""Paging for lists in descending order of creation, with statements that are built once."""

from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from muras.paging import Page, PageQuery, decode_cursor, split_page
from muras.schemas import Instant

PageT = TypeVar("PageT", bound=Page[Any])
AnySelect = Select[*tuple[Any, ...]]

SORT_KEY_TYPE = TypeAdapter(tuple[Instant, UUID])
FIRST_PAGE_SORT_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


def order_newest_first(
    statement: AnySelect,
    created_at: InstrumentedAttribute[datetime],
    unique_id: InstrumentedAttribute[UUID],
) -> AnySelect:
    """Prepare `statement`, which must select the two columns as `created_at` and `id`."""
    cursor = tuple_(
        bindparam("cursor_time", type_=created_at.type),
        bindparam("cursor_id", type_=unique_id.type),
    )
    return (
        statement.where(tuple_(created_at, unique_id) < cursor)
        .order_by(created_at.desc(), unique_id.desc())
        .limit(bindparam("row_limit"))
    )


def build_page_parameters(query: PageQuery) -> dict[str, object]:
    cursor_time, cursor_id = (
        decode_cursor(query.cursor, SORT_KEY_TYPE) if query.cursor else FIRST_PAGE_SORT_KEY
    )
    return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": query.limit + 1}


async def fetch_page(
    session: AsyncSession,
    page_type: type[PageT],
    statement: AnySelect,
    query: PageQuery,
    **parameters: object,
) -> PageT:
    result = await session.execute(statement, {**parameters, **build_page_parameters(query)})
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: (row.created_at, row.id))
    column_names = tuple(result.keys())
    items = [dict(zip(column_names, row, strict=True)) for row in rows]
    return page_type.model_validate({"items": items, "nextCursor": next_cursor})
