import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from muras.spreadsheets.columns import ID_COLUMN
from muras.spreadsheets.files.reading import read_spreadsheet
from muras.spreadsheets.importing import storage
from muras.spreadsheets.importing.matching import match_rows
from muras.spreadsheets.importing.planning import plan_saves
from muras.spreadsheets.importing.report import build_report
from muras.spreadsheets.importing.rows import parse_rows
from muras.spreadsheets.layouts import load_layout
from muras.spreadsheets.queries import fetch_columns
from muras.spreadsheets.schemas import ImportReport, SpreadsheetKind


async def import_records(
    session: AsyncSession,
    kind: SpreadsheetKind,
    content: bytes,
    *,
    editor_id: UUID | None,
    is_dry_run: bool,
    is_unpublish_confirmed: bool,
) -> ImportReport:
    """Apply every row in the session's transaction, or none if any has an error.

    The steps that take time in proportion to the file run in a thread, off the event loop.
    """
    layout = await load_layout(session, kind)
    table = await asyncio.to_thread(read_spreadsheet, content, layout.column_names)
    rows = await asyncio.to_thread(parse_rows, table, layout)

    if not is_dry_run:
        await storage.lock_imports(session, layout)
    stored_keys = await fetch_columns(session, layout, [ID_COLUMN, *layout.key_columns])
    await asyncio.to_thread(match_rows, rows, layout, stored_keys)

    record_ids = [row.record_id for row in rows if row.record_id]
    records = await storage.load_records(session, layout, record_ids, should_lock=not is_dry_run)
    saves = await asyncio.to_thread(plan_saves, rows, layout, records)
    if not is_unpublish_confirmed:
        await storage.check_unpublishing(session, saves)
        saves = [save for save in saves if not save.row.errors]

    should_apply = not is_dry_run and not any(row.errors for row in rows)
    if should_apply:
        await storage.apply_saves(session, layout, saves, editor_id)
    return build_report(rows, saves, table.ignored_columns, is_applied=should_apply)
