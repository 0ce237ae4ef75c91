"""What the editor's input schemas have in common."""

from collections.abc import Mapping
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, StringConstraints
from pydantic_core import PydanticCustomError

from muras.errors import FieldErrorCode
from muras.field_errors import create_rule_error
from muras.schemas import Language, LocalizedText, Schema, Text, reject_nul


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def check_link(value: str) -> str:
    try:
        HttpUrl(value)
    except ValueError:
        raise PydanticCustomError("invalid_format", "The link is not a valid URL") from None
    return value


Link = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=500, pattern=r"^https?://\S+$"),
    AfterValidator(reject_nul),
    AfterValidator(check_link),
]
OptionalLink = Annotated[Link | None, BeforeValidator(convert_blank_to_none)]
RecordVersion = Annotated[int, Field(ge=1, description="The version that the editor has loaded")]

Title = Annotated[Text, Field(max_length=200)]
Line = Annotated[Text, Field(max_length=500)]
Description = Annotated[Text, Field(max_length=5000)]
Body = Annotated[Text, Field(max_length=20_000)]


class LocalizedTitle(LocalizedText):
    ru: Title = ""
    ky: Title = ""
    en: Title = ""


class LocalizedLine(LocalizedText):
    ru: Line = ""
    ky: Line = ""
    en: Line = ""


class LocalizedDescription(LocalizedText):
    ru: Description = ""
    ky: Description = ""
    en: Description = ""


class LocalizedBody(LocalizedText):
    ru: Body = ""
    ky: Body = ""
    en: Body = ""


def list_translations(text: LocalizedText) -> list[str]:
    return [translation for translation in (text.ru, text.en, text.ky) if translation]


def check_title(field: str, title: LocalizedText, *, is_public: bool) -> None:
    if is_public and not title.ru:
        message = "Publishing needs the Russian text"
        raise create_rule_error(f"{field}.ru", FieldErrorCode.REQUIRED, message)
    if not list_translations(title):
        message = "Text in at least one language is required"
        raise create_rule_error(f"{field}.ru", FieldErrorCode.REQUIRED, message)


def list_indexed_keys(field: str, keys: list[str]) -> dict[str, str]:
    return {f"{field}.{index}": key for index, key in enumerate(keys)}


class ContentInput(Schema):
    """The editable fields of a record. Validation checks every rule that needs no query."""

    def dump_columns(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False, exclude={"version"})

    def list_localized_texts(self) -> list[LocalizedText]:
        return [value for _field, value in self if isinstance(value, LocalizedText)]

    def list_missing_languages(self) -> list[str]:
        """A language is missing when it lacks a text that another language has."""
        texts = [text for text in self.list_localized_texts() if list_translations(text)]
        return [
            language.value
            for language in Language
            if not all(getattr(text, language) for text in texts)
        ]

    def list_search_terms(self) -> list[str]:
        return []

    def list_media_keys(self) -> Mapping[str, str]:
        """Return each attached media key by the path of its field."""
        raise NotImplementedError
