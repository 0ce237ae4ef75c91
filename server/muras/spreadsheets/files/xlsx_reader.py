import io
import zlib
from collections.abc import Collection, Iterator
from contextlib import closing
from datetime import datetime, time, timedelta
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.styles.numbers import is_datetime
from openpyxl.worksheet.worksheet import Worksheet

from muras.spreadsheets.cells.text import format_cell
from muras.spreadsheets.errors import InvalidSpreadsheetError, SpreadsheetTooLargeError
from muras.spreadsheets.files.escaping import unescape_text
from muras.spreadsheets.files.table import MAX_COLUMN_COUNT, Table, read_table

MAX_UNPACKED_BYTES = 64 * 1024 * 1024
_EXCEL_ROW_COUNT = 1_048_576
# openpyxl has no exception of its own for a damaged workbook. SyntaxError is the XML parser's,
# and RuntimeError is zipfile's for an encrypted entry or an unknown compression method.
_DAMAGED_WORKBOOK_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_xlsx(content: bytes, column_names: Collection[str]) -> Table:
    try:
        _check_unpacked_size(content)
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        with closing(workbook):
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            return read_table(map(_iterate_rows, sheets), column_names)
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise InvalidSpreadsheetError("The file is damaged, or is not an XLSX workbook") from error


def _check_unpacked_size(content: bytes) -> None:
    # zipfile never unpacks more than an entry's declared size.
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_UNPACKED_BYTES:
        raise SpreadsheetTooLargeError(
            f"The workbook unpacks to {byte_count} bytes; the limit is {MAX_UNPACKED_BYTES}"
        )


def _iterate_rows(sheet: Worksheet) -> Iterator[list[str]]:
    # Explicit bounds replace the sheet's declared dimensions, which some writers get wrong.
    for row in sheet.iter_rows(max_row=_EXCEL_ROW_COUNT, max_col=MAX_COLUMN_COUNT):
        yield ["" if cell.value is None else _read_cell(cell) for cell in row]


def _read_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if isinstance(value, datetime):
        # Excel stores times as fractions of a day, so 18:30 can come back as 18:29:59.999.
        value = (value + timedelta(milliseconds=500)).replace(microsecond=0)
        if value.time() == time.min and is_datetime(cell.number_format.lower()) == "date":
            value = value.date()
    # A CSV export that was saved as XLSX still has its apostrophes.
    return unescape_text(format_cell(value))
