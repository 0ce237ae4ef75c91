from collections.abc import Collection

from muras.body_limit import MAX_UPLOAD_BYTES
from muras.spreadsheets.errors import SpreadsheetTooLargeError, UnsupportedSpreadsheetError
from muras.spreadsheets.files.csv_file import read_csv
from muras.spreadsheets.files.table import Table
from muras.spreadsheets.files.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# XLS or a password-protected workbook, PDF, JPEG and PNG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0\xa1\xb1", b"%PDF", b"\xff\xd8\xff", b"\x89PNG")


def read_spreadsheet(content: bytes, column_names: Collection[str]) -> Table:
    """Read XLSX or CSV, told apart by content: a phone's file picker may supply any name."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise SpreadsheetTooLargeError(f"The file exceeds {MAX_UPLOAD_BYTES} bytes")
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnsupportedSpreadsheetError
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, column_names)
    return read_csv(content, column_names)
