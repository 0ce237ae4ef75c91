"""Finds the record that each row refers to: by id, else by the layout's key columns."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from muras.spreadsheets.cells.text import fold_text, format_cell
from muras.spreadsheets.columns import ID_COLUMN
from muras.spreadsheets.importing.rows import ImportRow
from muras.spreadsheets.layouts import Layout
from muras.spreadsheets.schemas import ImportErrorCode

Key = tuple[str, ...]


def match_rows(
    rows: Sequence[ImportRow], layout: Layout, records: Sequence[Mapping[str, Any]]
) -> None:
    """Give each row a `record_id`, or `is_new`, or an error. `records` hold id and key fields."""
    stored_ids = {record["id"] for record in records}
    ids_by_key = defaultdict(list)
    key_columns = layout.key_columns
    for record in records:
        key = build_key(column.get_value(record) for column in key_columns)
        ids_by_key[key].append(record["id"])

    # Rows with an id go first, so that a row without one cannot take their record or their key.
    row_numbers_by_identity: dict[Hashable, int] = {}
    for row in rows:
        if isinstance(record_id := row.values.get(ID_COLUMN.name), UUID):
            row_numbers_by_identity.setdefault(build_row_key(row, layout), row.number)
            if record_id not in stored_ids:
                message = "No record has this id; clear the cell to create a new record"
                row.add_error(ID_COLUMN.name, ImportErrorCode.UNKNOWN_ID, message)
            elif reserve_identity(row, record_id, row_numbers_by_identity, ID_COLUMN.name):
                row.record_id = record_id
    for row in rows:
        if not row.cells.get(ID_COLUMN.name) and None not in row.errors:
            match_by_key(row, layout, ids_by_key, row_numbers_by_identity)


def match_by_key(
    row: ImportRow,
    layout: Layout,
    ids_by_key: Mapping[Key, list[UUID]],
    row_numbers_by_identity: dict[Hashable, int],
) -> None:
    if missing_names := [name for name in layout.key_names if row.values.get(name) is None]:
        for name in missing_names:
            row.add_error(name, ImportErrorCode.REQUIRED, "A row without an id needs this cell")
        # Validating it as a new record reports the row's other errors in the same run.
        row.is_new = True
        return
    key = build_row_key(row, layout)
    if not reserve_identity(row, key, row_numbers_by_identity, layout.title_name):
        return
    match ids_by_key.get(key, []):
        case []:
            row.is_new = True
        case [record_id]:
            if reserve_identity(row, record_id, row_numbers_by_identity, layout.title_name):
                row.record_id = record_id
        case _:
            message = f"Several records have this {', '.join(layout.key_names)}; add the id"
            row.add_error(layout.title_name, ImportErrorCode.AMBIGUOUS_MATCH, message)


def reserve_identity(
    row: ImportRow, identity: Hashable, row_numbers_by_identity: dict[Hashable, int], column: str
) -> bool:
    """Reserve an id or a key for `row`, or report the row that has it already."""
    first_row_number = row_numbers_by_identity.setdefault(identity, row.number)
    if first_row_number != row.number:
        message = f"Row {first_row_number} describes the same record"
        row.add_error(column, ImportErrorCode.DUPLICATE_ROW, message)
    return first_row_number == row.number


def build_row_key(row: ImportRow, layout: Layout) -> Key:
    return build_key(row.values.get(name) for name in layout.key_names)


def build_key(values: Iterable[object]) -> Key:
    return tuple(fold_text(format_cell(value)) for value in values)
