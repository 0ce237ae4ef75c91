from collections.abc import Sequence
from itertools import islice

from muras.spreadsheets.importing.planning import PlannedSave
from muras.spreadsheets.importing.rows import ImportRow
from muras.spreadsheets.schemas import ImportAction, ImportChange, ImportReport, ImportRowError

MAX_LISTED_ITEMS = 1000
MAX_VALUE_LENGTH = 200


def build_report(
    rows: Sequence[ImportRow],
    saves: Sequence[PlannedSave],
    ignored_columns: list[str],
    *,
    is_applied: bool,
) -> ImportReport:
    created_count = sum(save.record is None for save in saves)
    errors = (describe_error(row, column) for row in rows for column in row.errors)
    return ImportReport(
        is_applied=is_applied,
        created_count=created_count,
        updated_count=len(saves) - created_count,
        unchanged_count=sum(not row.errors for row in rows) - len(saves),
        error_count=sum(len(row.errors) for row in rows),
        changes=[describe_save(save) for save in saves[:MAX_LISTED_ITEMS]],
        errors=list(islice(errors, MAX_LISTED_ITEMS)),
        ignored_columns=ignored_columns,
    )


def describe_save(save: PlannedSave) -> ImportChange:
    action = ImportAction.UPDATE if save.record else ImportAction.CREATE
    return ImportChange(
        row=save.row.number, action=action, title=save.title, columns=save.changed_column_names
    )


def describe_error(row: ImportRow, column: str | None) -> ImportRowError:
    code, message = row.errors[column]
    value = row.cells.get(column or "", "")[:MAX_VALUE_LENGTH]
    return ImportRowError(row=row.number, column=column, code=code, message=message, value=value)
