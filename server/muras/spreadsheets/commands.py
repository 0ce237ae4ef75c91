import asyncio
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

import typer

from muras.body_limit import MAX_UPLOAD_BYTES
from muras.command_transaction import begin_transaction
from muras.errors import StartupError
from muras.realtime.publisher import run_publisher
from muras.settings import DatabaseSettings, Settings, load_settings
from muras.spreadsheets.exporting import create_template, export_records
from muras.spreadsheets.importing.service import import_records
from muras.spreadsheets.schemas import ImportReport, SpreadsheetFormat, SpreadsheetKind


def import_spreadsheet(
    kind: SpreadsheetKind,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="XLSX or CSV.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, but save nothing.")] = False,
    confirm_unpublish: Annotated[
        bool, typer.Option("--confirm-unpublish", help="Unpublish venues with upcoming events.")
    ] = False,
) -> None:
    """Import venues or events. If any row has an error, nothing is saved."""
    with file.open("rb") as stream:
        content = stream.read(MAX_UPLOAD_BYTES + 1)

    async def run_import() -> ImportReport:
        settings = load_settings(Settings)
        async with run_publisher(settings.redis_url), begin_transaction(settings) as session:
            return await import_records(
                session,
                kind,
                content,
                editor_id=None,
                is_dry_run=dry_run,
                is_unpublish_confirmed=confirm_unpublish,
            )

    report = asyncio.run(run_import())
    typer.echo("\n".join(format_report(report)))
    if report.error_count:
        raise typer.Exit(1)


def export_spreadsheet(
    kind: SpreadsheetKind,
    file: Annotated[Path, typer.Argument(dir_okay=False, help="Ends in .xlsx or .csv.")],
    template: Annotated[bool, typer.Option("--template", help="Write only the header.")] = False,
) -> None:
    """Export all venues or events."""
    try:
        file_format = SpreadsheetFormat(file.suffix.lower().removeprefix("."))
    except ValueError as error:
        raise StartupError(f"The file name must end in .xlsx or .csv: {file}") from error

    async def run_export() -> bytes:
        async with begin_transaction(load_settings(DatabaseSettings)) as session:
            create_file = create_template if template else export_records
            return await create_file(session, kind, file_format)

    content = asyncio.run(run_export())
    try:
        file.write_bytes(content)
    except OSError as error:
        raise StartupError(f"Cannot write {file}: {error.strerror}") from error


def format_report(report: ImportReport) -> Iterator[str]:
    for change in report.changes:
        columns = f" ({', '.join(change.columns)})" if change.columns else ""
        yield f"Row {change.row}: {change.action} {change.title!r}{columns}"
    for error in report.errors:
        cell = f", column {error.column}, value {error.value!r}" if error.column else ""
        yield f"Error in row {error.row}{cell}: {error.message}"
    if report.ignored_columns:
        yield f"Ignored columns: {', '.join(report.ignored_columns)}"
    yield (
        f"New: {report.created_count}, changed: {report.updated_count}, "
        f"unchanged: {report.unchanged_count}, errors: {report.error_count}. "
        f"{'Saved.' if report.is_applied else 'Nothing was saved.'}"
    )
