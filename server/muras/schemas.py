"""Building blocks of every request and response schema."""

import re
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 1900
MAX_YEAR = 2200
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")

DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise PydanticCustomError("invalid_format", "Text must not contain a NUL character")
    return value


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("out_of_range", "The year must be from 1900 to 2200")
    return value


def require_iso_date(value: object) -> object:
    """Pydantic would read a number, and text such as 20270116, as seconds since 1970."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.match(value)):
        return value
    raise PydanticCustomError("invalid_format", "The date must be written as YYYY-MM-DD")


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# Add limits with `Annotated[Text, Field(max_length=...)]`: they count code points after trimming.
# Pydantic itself refuses lone surrogates in a constrained string.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]
Day = Annotated[date, BeforeValidator(require_iso_date), AfterValidator(check_year)]
Instant = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_date),
    AfterValidator(check_year),
    AfterValidator(convert_to_utc),
]
MediaKey = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]


class Language(StrEnum):
    RU = "ru"
    KY = "ky"
    EN = "en"


class LocalizedText(Schema):
    """A text in each language. A missing translation is an empty string."""

    ru: str
    ky: str
    en: str
