import csv
import io
from collections.abc import Collection, Iterable, Iterator, Sequence
from itertools import islice

import chardet

from muras.body_limit import MAX_UPLOAD_BYTES
from muras.spreadsheets.cells.text import format_cell, normalize_text
from muras.spreadsheets.errors import InvalidSpreadsheetError, UnsupportedSpreadsheetError
from muras.spreadsheets.files.escaping import escape_text, unescape_text
from muras.spreadsheets.files.table import HEADER_SEARCH_ROW_COUNT, Table, find_header, read_table

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1251"]
DELIMITERS = ",;\t|"


def read_csv(content: bytes, column_names: Collection[str]) -> Table:
    text = decode_text(content)
    delimiter = max(DELIMITERS, key=lambda item: count_known_columns(text, item, column_names))
    return read_table([iterate_rows(text, delimiter)], column_names)


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(map(format_value, row) for row in rows)
    # Excel needs the byte order mark to recognize UTF-8.
    return output.getvalue().encode("utf-8-sig")


def decode_text(content: bytes) -> str:
    encoding = chardet.detect(
        content, max_bytes=MAX_UPLOAD_BYTES, include_encodings=ENCODINGS, no_match_encoding="utf-8"
    )["encoding"]
    if encoding is None:
        raise UnsupportedSpreadsheetError
    try:
        return content.decode(encoding)
    except UnicodeDecodeError as error:
        raise InvalidSpreadsheetError(f"Byte {error.start} is not valid {encoding}") from error


def count_known_columns(text: str, delimiter: str, column_names: Collection[str]) -> int:
    lines = islice(io.StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT)
    return find_header([line.split(delimiter) for line in lines], column_names).known_column_count


def iterate_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        # Without `strict`, an unclosed quote would read the rest of the file as one cell.
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield [unescape_text(normalize_text(cell)) for cell in row]
    except csv.Error as error:
        raise InvalidSpreadsheetError(f"Row {row_count + 1} is not valid CSV: {error}") from error


def format_value(value: object) -> str:
    text = format_cell(value)
    return escape_text(text) if isinstance(value, str | list) else text
