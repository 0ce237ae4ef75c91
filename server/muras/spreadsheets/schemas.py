from enum import StrEnum

from muras.schemas import Schema


class SpreadsheetKind(StrEnum):
    VENUES = "venues"
    EVENTS = "events"


class SpreadsheetFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"


class ImportErrorCode(StrEnum):
    # The forms' own rules: every FieldErrorCode.
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID_FORMAT = "invalid_format"
    INVALID_VALUE = "invalid_value"
    NOT_FOUND = "not_found"
    ENDS_BEFORE_START = "ends_before_start"
    SWAPPED_COORDINATES = "swapped_coordinates"
    # Reading a cell.
    INVALID_NUMBER = "invalid_number"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    UNKNOWN_CHOICE = "unknown_choice"
    LOST_CHARACTERS = "lost_characters"
    FORMULA_ERROR = "formula_error"
    EXTRA_CELLS = "extra_cells"
    # Matching a row with the stored records.
    UNKNOWN_ID = "unknown_id"
    UNKNOWN_VENUE = "unknown_venue"
    AMBIGUOUS_VENUE = "ambiguous_venue"
    AMBIGUOUS_MATCH = "ambiguous_match"
    DUPLICATE_ROW = "duplicate_row"
    STALE_VERSION = "stale_version"
    VENUE_HAS_EVENTS = "venue_has_events"


class ImportChange(Schema):
    """`columns` lists what an update changes, and is empty for a new record."""

    row: int
    action: ImportAction
    title: str
    columns: list[str]


class ImportRowError(Schema):
    """`row` is the number that a spreadsheet shows. `column` is null for a whole-row error."""

    row: int
    column: str | None
    code: ImportErrorCode
    message: str
    value: str


class ImportReport(Schema):
    """Nothing is applied in a dry run or with any error. The lists are capped; counts are not."""

    is_applied: bool
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    changes: list[ImportChange]
    errors: list[ImportRowError]
    ignored_columns: list[str]
