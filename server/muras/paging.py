"""Keyset paging: a cursor is the sort key of the last item that the client has seen."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from muras.errors import FieldErrorCode, InvalidFieldError
from muras.schemas import Schema

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


class PageQuery(Schema):
    """Query parameters of a list. Subclass it to add filters."""

    cursor: Annotated[str, Field(max_length=300)] | None = None
    limit: int = Field(default=20, ge=1, le=100)


class Page(Schema, Generic[ItemT]):
    """Subclass it, as in `class EventPage(Page[EventSummary])`, to name the OpenAPI schema."""

    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "cursor", FieldErrorCode.INVALID_FORMAT, "Pass the nextCursor of the previous page"
        ) from None


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], tuple[object, ...]]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page's rows and the next cursor, given the result of a query for `limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    sort_key = get_sort_key(rows[limit - 1])
    return rows[:limit], base64.urlsafe_b64encode(to_json(sort_key)).decode()
