from muras.errors import ApplicationError, ErrorCode
from muras.spreadsheets.schemas import ImportErrorCode


class CellError(Exception):
    """A cell's text cannot be read. The import reports it with the cell's row and column."""

    def __init__(self, code: ImportErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class InvalidSpreadsheetError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_SPREADSHEET, message)


class SpreadsheetTooLargeError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, message)


class UnsupportedSpreadsheetError(ApplicationError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNSUPPORTED_MEDIA_TYPE,
            "The file is not XLSX or CSV; save it as XLSX without a password, or as UTF-8 CSV",
        )
