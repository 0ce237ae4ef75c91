import asyncio
from collections.abc import Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from muras.spreadsheets.files.csv_file import write_csv
from muras.spreadsheets.files.xlsx_writer import write_xlsx
from muras.spreadsheets.layouts import Layout, load_layout
from muras.spreadsheets.queries import fetch_columns
from muras.spreadsheets.schemas import SpreadsheetFormat, SpreadsheetKind


async def export_records(
    session: AsyncSession, kind: SpreadsheetKind, file_format: SpreadsheetFormat
) -> bytes:
    layout = await load_layout(session, kind)
    records = await fetch_columns(session, layout, layout.columns)
    return await asyncio.to_thread(write_file, kind, layout, records, file_format)


async def create_template(
    session: AsyncSession, kind: SpreadsheetKind, file_format: SpreadsheetFormat
) -> bytes:
    """Return the header alone: an example row would be imported by whoever forgot to delete it."""
    layout = await load_layout(session, kind)
    return await asyncio.to_thread(write_file, kind, layout, [], file_format)


def write_file(
    kind: SpreadsheetKind,
    layout: Layout,
    records: Sequence[dict[str, Any]],
    file_format: SpreadsheetFormat,
) -> bytes:
    columns = layout.columns
    rows = ([column.get_cell(record) for column in columns] for record in records)
    if file_format is SpreadsheetFormat.CSV:
        return write_csv(layout.column_names, rows)
    return write_xlsx(kind.value, columns, rows)
