"""The errors that services raise, and the body in which clients receive them."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from muras.schemas import LocalizedText, Schema


class ErrorCode(StrEnum):
    INVALID_INPUT = "invalid_input"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    INVALID_CREDENTIALS = "invalid_credentials"
    EMAIL_TAKEN = "email_taken"
    INVALID_CODE = "invalid_code"
    MAIL_UNAVAILABLE = "mail_unavailable"
    ACCOUNT_SUSPENDED = "account_suspended"
    REVIEW_EXISTS = "review_exists"
    OWN_REVIEW = "own_review"
    STALE_VERSION = "stale_version"
    VENUE_HAS_EVENTS = "venue_has_events"
    TOUR_EXISTS = "tour_exists"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    INVALID_PANORAMA_RATIO = "invalid_panorama_ratio"
    INVALID_SPREADSHEET = "invalid_spreadsheet"
    RATE_LIMITED = "rate_limited"
    STORAGE_FULL = "storage_full"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID_FORMAT = "invalid_format"
    INVALID_VALUE = "invalid_value"
    NOT_FOUND = "not_found"
    ENDS_BEFORE_START = "ends_before_start"
    SWAPPED_COORDINATES = "swapped_coordinates"


class FieldError(Schema):
    """`field` is a dotted camelCase path, such as `name.ru` or `scenes.0.initialYaw`."""

    field: str
    code: FieldErrorCode
    message: str


class AffectedEvent(Schema):
    id: UUID
    venue_id: UUID
    title: LocalizedText
    starts_at: datetime
    ends_at: datetime


class ErrorDetails(Schema):
    fields: list[FieldError] | None = None
    events: list[AffectedEvent] | None = None
    review_id: UUID | None = None
    retry_after_seconds: int | None = None


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ApplicationError(Exception):
    """A refusal that the client is told about. `code` decides the status, unless one is given."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        details: ErrorDetails | None = None,
        *,
        status_code: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or ErrorDetails()
        self.status_code = status_code


class NotFoundError(ApplicationError):
    def __init__(self, entity_type: str, entity_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"No {entity_type} with id {entity_id} was found")


class InvalidFieldError(ApplicationError):
    def __init__(self, field: str, code: FieldErrorCode, message: str) -> None:
        details = ErrorDetails(fields=[FieldError(field=field, code=code, message=message)])
        super().__init__(ErrorCode.INVALID_INPUT, f"{field}: {message}", details)


class StartupError(Exception):
    """A command cannot run. The command line prints the message as one line and exits with 1."""
