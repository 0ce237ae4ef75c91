"""How a spreadsheet column maps to a field of the editor's form."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from muras.schemas import Language
from muras.spreadsheets.cells.labels import Vocabulary
from muras.spreadsheets.cells.numbers import parse_id, parse_integer
from muras.spreadsheets.cells.text import parse_text

TEXT_FORMAT = "@"
NUMBER_FORMAT = "General"
DATETIME_FORMAT = "yyyy-mm-dd hh:mm"


@dataclass(frozen=True)
class Column:
    field: str
    parse: Callable[[str], object]
    language: Language | None = None
    header: str | None = None
    to_cell: Callable[[Any], object] | None = None
    is_clearable: bool = True
    choices: tuple[str, ...] = ()
    number_format: str = TEXT_FORMAT
    width: int = 18

    @cached_property
    def name(self) -> str:
        return self.header or (f"{self.field}_{self.language}" if self.language else self.field)

    def get_value(self, fields: Mapping[str, Any]) -> object:
        value = fields[self.field]
        return value[self.language] if self.language else value

    def get_cell(self, fields: Mapping[str, Any]) -> object:
        value = self.get_value(fields)
        return self.to_cell(value) if self.to_cell else value

    def set_value(self, fields: dict[str, Any], value: object) -> None:
        """Write `value`. None removes the field, so its schema supplies a default or refuses."""
        if self.language:
            fields[self.field] = {**fields.get(self.field, {}), self.language.value: value or ""}
        elif value is None:
            fields.pop(self.field, None)
        else:
            fields[self.field] = value


ID_COLUMN = Column("id", parse_id, width=10)
VERSION_COLUMN = Column("version", parse_integer, number_format=NUMBER_FORMAT, width=8)


def create_localized_columns(field: str) -> list[Column]:
    return [Column(field, parse_text, language, width=36) for language in Language]


def create_choice_column(field: str, vocabulary: Vocabulary) -> Column:
    return Column(field, vocabulary.parse_code, choices=vocabulary.codes)
