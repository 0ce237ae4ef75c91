import io
import zlib
from collections.abc import Collection, Iterator, Sequence
from contextlib import closing
from datetime import datetime, time, timedelta
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.cell import TYPE_FORMULA, TYPE_FORMULA_CACHE_STRING
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.formula.tokenizer import TokenizerError
from openpyxl.formula.translate import TranslatorError
from openpyxl.styles.numbers import is_datetime
from openpyxl.worksheet.worksheet import Worksheet

from muras.spreadsheets.cells.text import format_cell
from muras.spreadsheets.errors import InvalidSpreadsheetError, SpreadsheetTooLargeError
from muras.spreadsheets.files.escaping import unescape_text
from muras.spreadsheets.files.table import MAX_COLUMN_COUNT, Table, read_table

MAX_UNPACKED_BYTES = 64 * 1024 * 1024
EXCEL_ROW_COUNT = 1_048_576
# openpyxl has no exception of its own for a damaged workbook. SyntaxError is the XML parser's,
# and RuntimeError is zipfile's for an encrypted entry or an unknown compression method.
DAMAGED_WORKBOOK_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TokenizerError,
    TranslatorError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_xlsx(content: bytes, column_names: Collection[str]) -> Table:
    try:
        check_unpacked_size(content)
        with (
            closing(open_workbook(content, data_only=False)) as workbook,
            closing(open_workbook(content, data_only=True)) as results,
        ):
            sheets = (
                iterate_rows(sheet, results[sheet.title])
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
            )
            return read_table(sheets, column_names)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise InvalidSpreadsheetError("The file is damaged, or is not an XLSX workbook") from error


def check_unpacked_size(content: bytes) -> None:
    # zipfile never unpacks more than an entry's declared size.
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_UNPACKED_BYTES:
        raise SpreadsheetTooLargeError(
            f"The workbook unpacks to {byte_count} bytes; the limit is {MAX_UNPACKED_BYTES}"
        )


def open_workbook(content: bytes, *, data_only: bool) -> Workbook:
    """openpyxl reads either the formulas or, with `data_only`, their saved results."""
    return load_workbook(io.BytesIO(content), read_only=True, data_only=data_only, keep_links=False)


def iterate_rows(sheet: Worksheet, result_sheet: Worksheet) -> Iterator[list[str]]:
    """`result_sheet` is parsed only as far as the last row that has a formula."""
    result_rows = enumerate_rows(result_sheet)
    for row_index, row in enumerate_rows(sheet):
        if any(cell.data_type == TYPE_FORMULA for cell in row):
            results = next(cells for index, cells in result_rows if index == row_index)
            yield list(map(read_result, row, results))
        else:
            yield ["" if cell.value is None else read_cell(cell) for cell in row]


def enumerate_rows(sheet: Worksheet) -> Iterator[tuple[int, Sequence[ReadOnlyCell]]]:
    # Explicit bounds replace the sheet's declared dimensions, which some writers get wrong.
    return enumerate(sheet.iter_rows(max_row=EXCEL_ROW_COUNT, max_col=MAX_COLUMN_COUNT))


def read_result(cell: ReadOnlyCell, result: ReadOnlyCell) -> str:
    """Read a formula with no saved result as an error, because a blank would clear the field."""
    has_result = result.value is not None or result.data_type == TYPE_FORMULA_CACHE_STRING
    return "#N/A" if cell.data_type == TYPE_FORMULA and not has_result else read_cell(result)


def read_cell(cell: ReadOnlyCell) -> str:
    value = cell.value
    if isinstance(value, datetime):
        # Excel stores times as fractions of a day, so 18:30 can come back as 18:29:59.999.
        value = (value + timedelta(milliseconds=500)).replace(microsecond=0)
        if value.time() == time.min and is_datetime(cell.number_format.lower()) == "date":
            value = value.date()
    # A CSV export that was saved as XLSX still has its apostrophes.
    return unescape_text(format_cell(value))
