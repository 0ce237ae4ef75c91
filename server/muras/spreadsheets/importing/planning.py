"""Merges each row into its record and validates the result with the form's own schema."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from muras.content.inputs import ContentInput
from muras.content.kinds import ContentRecord
from muras.content.records import check_version
from muras.errors import ApplicationError
from muras.field_errors import convert_validation_errors
from muras.spreadsheets.cells.text import format_cell
from muras.spreadsheets.columns import VERSION_COLUMN, Column
from muras.spreadsheets.importing.rows import ImportRow
from muras.spreadsheets.layouts import Layout
from muras.spreadsheets.schemas import ImportErrorCode


@dataclass(frozen=True)
class PlannedSave:
    """`record` is None for a new record."""

    row: ImportRow
    record: ContentRecord | None
    data: ContentInput
    title: str
    changed_column_names: list[str]


def plan_saves(
    rows: Sequence[ImportRow], layout: Layout, records: Mapping[UUID, ContentRecord]
) -> list[PlannedSave]:
    """Plan a save for each valid row that changes something. Errors are added to the rows."""
    saves = []
    for row in rows:
        if row.record_id:
            saves.append(plan_update(row, layout, records[row.record_id]))
        elif row.is_new:
            saves.append(plan_creation(row, layout))
    return [save for save in saves if save and not save.row.errors]


def plan_creation(row: ImportRow, layout: Layout) -> PlannedSave | None:
    data = validate_row(row, layout, layout.field_columns, {})
    return PlannedSave(row, None, data, row.cells.get(layout.title_name, ""), []) if data else None


def plan_update(row: ImportRow, layout: Layout, record: ContentRecord) -> PlannedSave | None:
    stored = {name: getattr(record, name) for name in layout.schema.model_fields}
    edited_columns = find_edited_columns(row, layout, stored)
    if not edited_columns or not (data := validate_row(row, layout, edited_columns, stored)):
        return None
    updated = data.dump_columns()
    changed_names = [
        column.name
        for column in layout.field_columns
        if column.get_value(updated) != column.get_value(stored)
    ]
    # A row that equals its record overwrites nothing, so importing a file twice is not stale.
    if not changed_names:
        return None
    check_row_version(row, record)
    title = layout.get_column(layout.title_name).get_value(updated)
    return PlannedSave(row, record, data, str(title), changed_names)


def find_edited_columns(row: ImportRow, layout: Layout, stored: dict[str, Any]) -> list[Column]:
    """A cell that is as an export writes it keeps the stored value, which may be more exact."""
    edited_columns = []
    for column in layout.field_columns:
        if column.name not in row.cells:
            continue
        exported_text = format_cell(column.get_cell(stored))
        if row.cells[column.name] == exported_text:
            row.errors.pop(column.name, None)
        else:
            edited_columns.append(column)
    return edited_columns


def validate_row(
    row: ImportRow, layout: Layout, columns: Sequence[Column], stored: dict[str, Any]
) -> ContentInput | None:
    fields = dict(stored)
    for column in columns:
        if column.name in row.values:
            column.set_value(fields, row.values[column.name])
    try:
        return layout.schema.model_validate(layout.complete_fields(fields))
    except ValidationError as error:
        for field_error in convert_validation_errors(error.errors()):
            column_name = find_column_name(layout, field_error.field)
            row.add_error(column_name, ImportErrorCode(field_error.code), field_error.message)
        return None


def find_column_name(layout: Layout, field_path: str) -> str | None:
    field, _, language = field_path.partition(".")
    columns = [column for column in layout.field_columns if column.field == to_snake(field)]
    matches = [column for column in columns if column.language == language] or columns
    return matches[0].name if matches else None


def check_row_version(row: ImportRow, record: ContentRecord) -> None:
    if isinstance(version := row.values.get(VERSION_COLUMN.name), int):
        try:
            check_version(record, version)
        except ApplicationError as error:
            row.add_error(VERSION_COLUMN.name, ImportErrorCode.STALE_VERSION, error.message)
