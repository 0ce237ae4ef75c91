"""Converts Pydantic's validation errors to the API's field errors."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails, PydanticCustomError

from muras.errors import FieldError, FieldErrorCode

CODES_BY_PYDANTIC_TYPE = {
    **{code.value: code for code in FieldErrorCode},
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.OUT_OF_RANGE,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "enum": FieldErrorCode.INVALID_VALUE,
    "literal_error": FieldErrorCode.INVALID_VALUE,
}


def create_rule_error(field: str, code: FieldErrorCode, message: str) -> PydanticCustomError:
    """Return the error that a model validator raises for `field`, a path inside its model."""
    return PydanticCustomError(code.value, "{message}", {"field": field, "message": message})


def convert_validation_errors(errors: Iterable[ErrorDetails]) -> list[FieldError]:
    field_errors = []
    for error in errors:
        path = list(error["loc"])
        if field := error.get("ctx", {}).get("field"):
            path.append(field)
        code = CODES_BY_PYDANTIC_TYPE.get(error["type"], FieldErrorCode.INVALID_FORMAT)
        field_errors.append(
            FieldError(field=".".join(map(str, path)), code=code, message=error["msg"])
        )
    return field_errors
