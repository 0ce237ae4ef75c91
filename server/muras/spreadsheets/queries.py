from collections.abc import Iterable
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.spreadsheets.columns import Column
from muras.spreadsheets.layouts import Layout

# Rows are read and written in batches, between which the event loop serves other requests.
BATCH_SIZE = 250


async def fetch_columns(
    session: AsyncSession, layout: Layout, columns: Iterable[Column]
) -> list[dict[str, Any]]:
    """Fetch the fields behind `columns` for every record, oldest first."""
    model = layout.kind.model
    fields = dict.fromkeys(column.field for column in columns)
    result = await session.stream(
        select(*(getattr(model, field) for field in fields))
        .order_by(model.created_at, model.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    return [dict(row) async for batch in result.mappings().partitions() for row in batch]
