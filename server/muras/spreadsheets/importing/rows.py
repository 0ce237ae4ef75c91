"""Turns a file into rows of parsed values. Later steps add their findings to the same rows."""

from dataclasses import dataclass, field
from uuid import UUID

from muras.spreadsheets.cells.dates import DateOrder, apply_date_order, detect_date_order
from muras.spreadsheets.columns import DATETIME_FORMAT, ID_COLUMN, Column
from muras.spreadsheets.errors import CellError, InvalidSpreadsheetError
from muras.spreadsheets.files.table import Table, TableRow
from muras.spreadsheets.layouts import Layout
from muras.spreadsheets.schemas import ImportErrorCode


@dataclass
class ImportRow:
    """`values` holds None for a blank cell, and nothing for an absent or unreadable one."""

    number: int
    cells: dict[str, str]
    values: dict[str, object] = field(default_factory=dict)
    errors: dict[str | None, tuple[ImportErrorCode, str]] = field(default_factory=dict)
    record_id: UUID | None = None
    is_new: bool = False

    def add_error(self, column_name: str | None, code: ImportErrorCode, message: str) -> None:
        """Keep the first error of each cell, since later ones follow from it."""
        self.errors.setdefault(column_name, (code, message))


def parse_rows(table: Table, layout: Layout) -> list[ImportRow]:
    check_key_columns(table, layout)
    columns = [column for column in layout.columns if column.name in table.column_names]
    date_names = [column.name for column in columns if column.number_format == DATETIME_FORMAT]
    date_order = detect_date_order(
        row.cells.get(name, "") for row in table.rows for name in date_names
    )
    return [parse_row(row, columns, date_order) for row in table.rows]


def check_key_columns(table: Table, layout: Layout) -> None:
    missing_names = [name for name in layout.key_names if name not in table.column_names]
    if missing_names and ID_COLUMN.name not in table.column_names:
        raise InvalidSpreadsheetError(
            f"The header needs id, or {', '.join(layout.key_names)}; "
            f"it lacks {', '.join(missing_names)}"
        )


def parse_row(source: TableRow, columns: list[Column], date_order: DateOrder | None) -> ImportRow:
    row = ImportRow(source.number, source.cells)
    if source.has_extra_cells:
        message = "The row has more cells than the header; quote values that hold the separator"
        row.add_error(None, ImportErrorCode.EXTRA_CELLS, message)
        return row
    for column in columns:
        text = source.cells.get(column.name)
        if text is None or not (text or column.is_clearable):
            continue
        if column.number_format == DATETIME_FORMAT:
            text = apply_date_order(text, date_order)
        try:
            row.values[column.name] = column.parse(text) if text else None
        except CellError as error:
            row.add_error(column.name, error.code, error.message)
    return row
