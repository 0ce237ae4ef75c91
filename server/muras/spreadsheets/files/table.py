"""Finds the header among a sheet's rows and pairs each later row with it."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from openpyxl.utils import get_column_letter

from muras.spreadsheets.cells.text import fold_keyword
from muras.spreadsheets.errors import InvalidSpreadsheetError, SpreadsheetTooLargeError

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
HEADER_SEARCH_ROW_COUNT = 20
MIN_KNOWN_COLUMN_COUNT = 2
MAX_HEADER_LENGTH = 100


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: Sequence[str]
    column_names: list[str | None]

    @property
    def known_column_count(self) -> int:
        return len(self.column_names) - self.column_names.count(None)


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    column_names: list[str]
    ignored_columns: list[str]
    rows: list[TableRow]


def find_header(rows: Iterable[Sequence[str]], column_names: Collection[str]) -> Header:
    """Return the row that names the most known columns, so that a title may precede it."""
    names_by_keyword = {fold_keyword(name): name for name in column_names}
    candidates = []
    for number, row in enumerate(rows, start=1):
        titles = [cell[:MAX_HEADER_LENGTH] for cell in row[:MAX_COLUMN_COUNT]]
        names = [names_by_keyword.get(fold_keyword(title)) for title in titles]
        candidates.append(Header(number, titles, names))
    return max(candidates, key=lambda row: row.known_column_count, default=Header(0, [], []))


def read_table(sheets: Iterable[Iterator[list[str]]], column_names: Collection[str]) -> Table:
    """Read the one sheet that has a header. Sheets without one, such as notes, are skipped."""
    table = None
    for rows in sheets:
        first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
        header = find_header(first_rows, column_names)
        if header.known_column_count < MIN_KNOWN_COLUMN_COUNT:
            continue
        if table is not None:
            raise InvalidSpreadsheetError("Several sheets hold records; import one sheet a file")
        table = build_table(header, chain(first_rows[header.row_number :], rows))
    if table is None:
        raise InvalidSpreadsheetError(
            f"No header found in the first {HEADER_SEARCH_ROW_COUNT} rows; "
            f"the columns are: {', '.join(column_names)}"
        )
    return table


def build_table(header: Header, rows: Iterable[list[str]]) -> Table:
    indexes = index_columns(header)
    untitled_indexes = {index for index, title in enumerate(header.titles) if not title}
    used_untitled_indexes: set[int] = set()
    table_rows: list[TableRow] = []
    for number, row in enumerate(rows, start=header.row_number + 1):
        if not any(row):
            continue
        if len(table_rows) == MAX_ROW_COUNT:
            raise SpreadsheetTooLargeError(f"The file has more than {MAX_ROW_COUNT} rows")
        # The cells that a short CSV row lacks count as absent, so they clear nothing.
        cells = {name: row[index] for name, index in indexes.items() if index < len(row)}
        table_rows.append(TableRow(number, cells, any(row[len(header.titles) :])))
        used_untitled_indexes.update(
            index for index in untitled_indexes if index < len(row) and row[index]
        )
    ignored_columns = [
        title or get_column_letter(index + 1)
        for index, (title, name) in enumerate(zip(header.titles, header.column_names, strict=True))
        if name is None and (title or index in used_untitled_indexes)
    ]
    return Table(list(indexes), ignored_columns, table_rows)


def index_columns(header: Header) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, name in enumerate(header.column_names):
        if name in indexes:
            raise InvalidSpreadsheetError(f"Column {name} appears twice in the header")
        if name is not None:
            indexes[name] = index
    return indexes
