from typing import Annotated, Any

from fastapi import APIRouter, Depends, Query, Response, UploadFile

from muras.accounts.dependencies import CurrentEditor, get_current_editor
from muras.database import DatabaseSession
from muras.spreadsheets.exporting import create_template, export_records
from muras.spreadsheets.importing.service import import_records
from muras.spreadsheets.schemas import ImportReport, SpreadsheetFormat, SpreadsheetKind

MEDIA_TYPES = {
    SpreadsheetFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    SpreadsheetFormat.CSV: "text/csv",
}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": dict.fromkeys(MEDIA_TYPES.values(), BINARY_CONTENT)}
}

FormatQuery = Annotated[SpreadsheetFormat, Query(alias="format")]

router = APIRouter(
    prefix="/editor/spreadsheets/{kind}",
    tags=["spreadsheets"],
    dependencies=[Depends(get_current_editor)],
)


@router.post("/import")
async def import_spreadsheet(
    kind: SpreadsheetKind,
    file: UploadFile,
    session: DatabaseSession,
    editor: CurrentEditor,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    is_unpublish_confirmed: Annotated[bool, Query(alias="confirmUnpublish")] = False,
) -> ImportReport:
    """Errors in rows are listed in the report. Only an unreadable file is an error response."""
    return await import_records(
        session,
        kind,
        await file.read(),
        editor_id=editor.id,
        is_dry_run=is_dry_run,
        is_unpublish_confirmed=is_unpublish_confirmed,
    )


@router.get("/export", response_class=Response, responses=FILE_RESPONSES)
async def export_spreadsheet(
    kind: SpreadsheetKind,
    session: DatabaseSession,
    file_format: FormatQuery = SpreadsheetFormat.XLSX,
) -> Response:
    content = await export_records(session, kind, file_format)
    return create_file_response(content, f"muras-{kind}", file_format)


@router.get("/template", response_class=Response, responses=FILE_RESPONSES)
async def get_spreadsheet_template(
    kind: SpreadsheetKind,
    session: DatabaseSession,
    file_format: FormatQuery = SpreadsheetFormat.XLSX,
) -> Response:
    content = await create_template(session, kind, file_format)
    return create_file_response(content, f"muras-{kind}-template", file_format)


def create_file_response(content: bytes, stem: str, file_format: SpreadsheetFormat) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{stem}.{file_format}"',
        "Cache-Control": "no-store",
    }
    return Response(content, media_type=MEDIA_TYPES[file_format], headers=headers)
