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

_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1251"]
_DELIMITERS = ",;\t|"


def read_csv(content: bytes, column_names: Collection[str]) -> Table:
    text = _decode_text(content)
    delimiter = max(_DELIMITERS, key=lambda item: _count_known_columns(text, item, column_names))
    return read_table([_iterate_rows(text, delimiter)], column_names)


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(map(_format_value, row) for row in rows)
    # Excel needs the byte order mark to recognize UTF-8.
    return output.getvalue().encode("utf-8-sig")


def _decode_text(content: bytes) -> str:
    encoding = chardet.detect(
        content, max_bytes=MAX_UPLOAD_BYTES, include_encodings=_ENCODINGS, no_match_encoding="utf-8"
    )["encoding"]
    if encoding is None:
        raise UnsupportedSpreadsheetError
    try:
        return content.decode(encoding)
    except UnicodeDecodeError as error:
        raise InvalidSpreadsheetError(f"Byte {error.start} is not valid {encoding}") from error


def _count_known_columns(text: str, delimiter: str, column_names: Collection[str]) -> int:
    lines = islice(io.StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT)
    return find_header([line.split(delimiter) for line in lines], column_names).known_column_count


def _iterate_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        # Without `strict`, an unclosed quote would swallow the rest of the file into one cell.
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield [unescape_text(normalize_text(cell)) for cell in row]
    except csv.Error as error:
        raise InvalidSpreadsheetError(f"Row {row_count + 1} is not valid CSV: {error}") from error


def _format_value(value: object) -> str:
    text = format_cell(value)
    return escape_text(text) if isinstance(value, str | list) else text
