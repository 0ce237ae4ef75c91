"""Brings a catalog up to date by reading only the venues that differ from the database's."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from typing import TypeVar

from sqlalchemy import JSON, Uuid, any_, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from muras.content.visibility import IS_PUBLIC_VENUE
from muras.json_queries import select_as_json
from muras.reader import Reader
from muras.venues.catalog import Catalog, CatalogVenue
from muras.venues.catalog_body import build_catalog_body
from muras.venues.models import Venue
from muras.venues.queries import HAS_TOUR, SUMMARY_COLUMNS

VENUES_PER_LOOP_ITERATION = 50

# `xmin` is PostgreSQL's id of the transaction that last wrote the row.
ROW_VERSION = func.concat(literal_column("venues.xmin"), HAS_TOUR)
SELECT_ROW_VERSIONS = select(
    func.json_object_agg(
        Venue.id, aggregate_order_by(ROW_VERSION, Venue.created_at, Venue.id), type_=JSON
    )
).where(IS_PUBLIC_VENUE)
SELECT_VENUES_JSON = select_as_json(
    select(*SUMMARY_COLUMNS, Venue.search_aliases, ROW_VERSION.label("row_version")).where(
        IS_PUBLIC_VENUE, Venue.id == any_(bindparam("venue_ids", type_=ARRAY(Uuid)))
    )
)

ItemT = TypeVar("ItemT")


async def iterate_cooperatively(items: Iterable[ItemT]) -> AsyncIterator[ItemT]:
    """Let other requests run meanwhile. A thread would delay them by contending for the GIL."""
    for item_number, item in enumerate(items, start=1):
        yield item
        if item_number % VENUES_PER_LOOP_ITERATION == 0:
            await asyncio.sleep(0)


async def refresh_catalog(reader: Reader, catalog: Catalog) -> None:
    row_versions: dict[str, str] = await reader.scalar(SELECT_ROW_VERSIONS) or {}
    changed_ids = catalog.list_changed_ids(row_versions)
    rows = await reader.execute(SELECT_VENUES_JSON, {"venue_ids": changed_ids})
    # A changed venue has no row if it was unpublished between the two reads.
    removed_ids = (catalog.entries.keys() - row_versions.keys()).union(changed_ids)
    async for venue in iterate_cooperatively(map(CatalogVenue.model_validate_json, rows.scalars())):
        catalog.put_venue(venue)
        removed_ids.remove(str(venue.id))
    async for venue_id in iterate_cooperatively(removed_ids):
        catalog.remove_venue(venue_id)
    items = catalog.list_items(row_versions)
    catalog.body = await asyncio.to_thread(build_catalog_body, items)
