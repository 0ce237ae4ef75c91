"""Turns every exception into an `ErrorResponse`."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails as PydanticError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from muras.errors import ApplicationError, ErrorCode, ErrorDetails, ErrorResponse
from muras.field_errors import convert_validation_errors

logger = structlog.get_logger()

MAX_REPORTED_FIELDS = 100
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

STATUS_CODES = {
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.ACCOUNT_SUSPENDED: 403,
    ErrorCode.OWN_REVIEW: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.REVIEW_EXISTS: 409,
    ErrorCode.STALE_VERSION: 409,
    ErrorCode.VENUE_HAS_EVENTS: 409,
    ErrorCode.TOUR_EXISTS: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.INVALID_INPUT: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.INVALID_PANORAMA_RATIO: 422,
    ErrorCode.INVALID_SPREADSHEET: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_FULL: 507,
}

# The framework's other refusals are for bodies that it cannot parse.
CODES_BY_FRAMEWORK_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def remove_request_part(error: PydanticError) -> PydanticError:
    """Drop the leading `body`, `query` or `path` from the error's location."""
    return {**error, "loc": () if error["type"] == "json_invalid" else error["loc"][1:]}


def convert_exception(exception: Exception) -> ApplicationError:
    if isinstance(exception, ApplicationError):
        return exception
    if isinstance(exception, RequestValidationError):
        errors = exception.errors()[:MAX_REPORTED_FIELDS]
        fields = convert_validation_errors(map(remove_request_part, errors))
        message = f"{fields[0].field or 'body'}: {fields[0].message}"
        return ApplicationError(ErrorCode.INVALID_INPUT, message, ErrorDetails(fields=fields))
    if isinstance(exception, HTTPException):
        code = CODES_BY_FRAMEWORK_STATUS.get(exception.status_code, ErrorCode.INVALID_INPUT)
        return ApplicationError(code, exception.detail)
    if isinstance(exception, DATABASE_OUTAGE_ERRORS):
        logger.error("database_unavailable", reason=str(exception).splitlines()[0])
        return ApplicationError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
    logger.error("unhandled_exception", exc_info=exception)
    return ApplicationError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request")


def create_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    status_code = error.status_code or STATUS_CODES[error.code]
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    response = Response(body.model_dump_json(), status_code, media_type="application/json")
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    if status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.details.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.details.retry_after_seconds)
    return response


async def handle_exception(_request: Request, exception: Exception) -> Response:
    return create_error_response(exception)


def add_error_handler(app: FastAPI) -> None:
    """Register the expected exceptions. `RequestLogMiddleware` answers for all others."""
    expected_types = (ApplicationError, RequestValidationError, HTTPException)
    for exception_type in (*expected_types, *DATABASE_OUTAGE_ERRORS):
        app.add_exception_handler(exception_type, handle_exception)
