import csv
import io
import re
from collections.abc import Collection, Iterable, Iterator, Sequence
from itertools import islice

from charset_normalizer import from_bytes

from muras.spreadsheets.cells.text import format_cell, normalize_text
from muras.spreadsheets.errors import InvalidSpreadsheetError, UnsupportedSpreadsheetError
from muras.spreadsheets.files.table import HEADER_SEARCH_ROW_COUNT, Table, find_header, read_table

_ENCODINGS = ["ascii", "utf_8", "utf_16", "cp1251"]
_DELIMITERS = ",;\t|"
# A leading apostrophe keeps a spreadsheet from evaluating the cell. Text that already has
# apostrophes there gets one more, so that reading can always remove exactly one.
_FORMULA_START = re.compile(r"'*[=+\-@]")


def read_csv(content: bytes, column_names: Collection[str]) -> Table:
    # The noise threshold is off: it would reject valid text that is rich in symbols.
    decoded = from_bytes(content, cp_isolation=_ENCODINGS, threshold=float("inf")).best()
    if decoded is None:
        raise UnsupportedSpreadsheetError
    text = str(decoded)
    delimiter = max(_DELIMITERS, key=lambda item: _count_known_columns(text, item, column_names))
    return read_table([_iterate_rows(text, delimiter)], column_names)


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([_escape_formula(format_cell(value)) for value in row] for row in rows)
    # Excel needs the byte order mark to recognize UTF-8.
    return output.getvalue().encode("utf-8-sig")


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
            yield [_unescape_formula(normalize_text(cell)) for cell in row]
    except csv.Error as error:
        raise InvalidSpreadsheetError(f"Row {row_count + 1} is not valid CSV: {error}") from error


def _escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text


def _unescape_formula(text: str) -> str:
    return text.removeprefix("'") if _FORMULA_START.match(text) else text
