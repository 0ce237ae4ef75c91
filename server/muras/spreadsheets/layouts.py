"""The columns of the venue and event spreadsheets."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.inputs import ContentInput
from muras.content.kinds import EVENTS, VENUES, ContentKind
from muras.events.editor_schemas import EventCreate
from muras.spreadsheets.cells import dates, labels, numbers
from muras.spreadsheets.cells.text import parse_list, parse_literal
from muras.spreadsheets.columns import (
    DATETIME_FORMAT,
    ID_COLUMN,
    NUMBER_FORMAT,
    VERSION_COLUMN,
    Column,
    create_choice_column,
    create_localized_columns,
)
from muras.spreadsheets.schemas import SpreadsheetKind
from muras.spreadsheets.venue_resolver import VenueResolver
from muras.venues.editor_schemas import VenueCreate
from muras.venues.models import Venue


@dataclass(frozen=True)
class Layout:
    """`key_names` are the columns that identify a record in a row without an id."""

    kind: ContentKind[Any]
    schema: type[ContentInput]
    field_columns: list[Column]
    title_name: str
    key_names: tuple[str, ...]
    complete_fields: Callable[[dict[str, Any]], dict[str, Any]] = dict

    @property
    def columns(self) -> list[Column]:
        return [ID_COLUMN, VERSION_COLUMN, *self.field_columns]

    @property
    def column_names(self) -> list[str]:
        return [column.name for column in self.columns]

    @property
    def key_columns(self) -> list[Column]:
        return [self.get_column(name) for name in self.key_names]

    def get_column(self, name: str) -> Column:
        return next(column for column in self.field_columns if column.name == name)


VENUE_LAYOUT = Layout(
    kind=VENUES,
    schema=VenueCreate,
    field_columns=[
        *create_localized_columns("name"),
        create_choice_column("type", labels.VENUE_TYPES),
        create_choice_column("region", labels.REGIONS),
        Column("lat", numbers.parse_decimal, number_format=NUMBER_FORMAT, width=12),
        Column("lon", numbers.parse_decimal, number_format=NUMBER_FORMAT, width=12),
        *create_localized_columns("address"),
        *create_localized_columns("hours"),
        *create_localized_columns("description"),
        Column("phone", parse_literal),
        Column("website", parse_literal, width=28),
        Column("search_aliases", parse_list, width=28),
        replace(create_choice_column("status", labels.VENUE_STATUSES), is_clearable=False),
    ],
    title_name="name_ru",
    key_names=("name_ru", "region"),
)


def complete_price(fields: dict[str, Any]) -> dict[str, Any]:
    """Accept what tables usually hold: a price with no `is_free`, and a price of 0 when free."""
    price = fields.get("price_kgs")
    if price is None:
        return fields
    is_free = fields.get("is_free", price == 0)
    return {**fields, "is_free": is_free, "price_kgs": None if is_free and price == 0 else price}


def create_event_layout(venues: VenueResolver) -> Layout:
    return Layout(
        kind=EVENTS,
        schema=EventCreate,
        field_columns=[
            Column(
                "venue_id",
                venues.parse_venue,
                header="venue",
                to_cell=venues.format_venue,
                width=36,
            ),
            *create_localized_columns("title"),
            create_choice_column("category", labels.EVENT_CATEGORIES),
            Column("starts_at", dates.parse_start, number_format=DATETIME_FORMAT),
            Column("ends_at", dates.parse_end, number_format=DATETIME_FORMAT),
            Column("is_free", labels.parse_boolean, choices=labels.BOOLEANS.codes, width=10),
            Column("price_kgs", numbers.parse_price, number_format=NUMBER_FORMAT, width=10),
            Column("age_limit", numbers.parse_age_limit, number_format=NUMBER_FORMAT, width=10),
            Column("ticket_url", parse_literal, width=28),
            *create_localized_columns("description"),
            replace(create_choice_column("status", labels.EVENT_STATUSES), is_clearable=False),
        ],
        title_name="title_ru",
        key_names=("venue", "title_ru", "starts_at"),
        complete_fields=complete_price,
    )


async def load_layout(session: AsyncSession, kind: SpreadsheetKind) -> Layout:
    if kind is SpreadsheetKind.VENUES:
        return VENUE_LAYOUT
    venues = await session.execute(select(Venue.id, Venue.name))
    return create_event_layout(VenueResolver({venue.id: venue.name for venue in venues}))
