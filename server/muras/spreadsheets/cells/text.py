"""The text form of a cell, which both file formats are read into and compared in."""

import re
import unicodedata
from datetime import datetime

from muras.clock import BISHKEK_TIME_ZONE
from muras.spreadsheets.errors import CellError
from muras.spreadsheets.schemas import ImportErrorCode

LIST_SEPARATOR = "|"

# Text pasted from Word or a web page brings no-break spaces and other line breaks.
LINE_BREAK = re.compile(r"\r\n?|[\v\f]")
NO_BREAK_SPACE = "\N{NO-BREAK SPACE}"
# "_x000D_" is Excel's escape for a carriage return, which openpyxl leaves in place.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_x000D_")
FORMULA_ERRORS = frozenset(
    {"#N/A", "#NAME?", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!", "#ERROR!"}
    | {"#Н/Д", "#ИМЯ?", "#ССЫЛКА!", "#ЗНАЧ!", "#ДЕЛ/0!", "#ЧИСЛО!", "#ПУСТО!"}
)
# Saving as Windows-1251 turns ң, ө and ү into "?". Punctuation never occurs inside a word.
LOST_LETTER = re.compile(r"\?[а-яё]|\?-[а-яёА-ЯЁ]|(?<![а-яё?])\?+[А-ЯЁ]|(?:^|\s)\?{3}|\ufffd")
# Serbian and Macedonian letters: text that once passed through the wrong encoding is full of them.
CORRUPTED_LETTER = re.compile("[ЂђЃѓЅѕЈјЉљЊњЋћЌќЏџ]")


def normalize_text(text: str) -> str:
    """Trim, compose accents, unify whitespace, and drop what XML cannot store."""
    text = LINE_BREAK.sub("\n", text).replace(NO_BREAK_SPACE, " ")
    return unicodedata.normalize("NFC", CONTROL_CHARACTERS.sub("", text)).strip()


def fold_text(text: str) -> str:
    """Return the form in which names are compared: case and spacing are ignored."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


def fold_keyword(text: str) -> str:
    """Return the form in which headers and labels are compared: letters and digits only."""
    return "".join(filter(str.isalnum, fold_text(text)))


def to_bishkek_time(timestamp: datetime) -> datetime:
    """Return the naive local time, since a spreadsheet has no time zones."""
    return timestamp.astimezone(BISHKEK_TIME_ZONE).replace(tzinfo=None, microsecond=0)


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return str(value).lower()
        case float():
            # Excel keeps 15 significant digits.
            return f"{value:.15g}"
        case datetime():
            local_time = to_bishkek_time(value) if value.tzinfo else value
            return local_time.isoformat(" ", "seconds").removesuffix(":00")
        case list():
            return normalize_text(f" {LIST_SEPARATOR} ".join(value))
        case _:
            return normalize_text(str(value))


def parse_literal(text: str) -> str:
    if text in FORMULA_ERRORS:
        raise CellError(ImportErrorCode.FORMULA_ERROR, "The cell holds a formula error")
    return text


def parse_text(text: str) -> str:
    if LOST_LETTER.search(text) or CORRUPTED_LETTER.search(text):
        raise CellError(
            ImportErrorCode.LOST_CHARACTERS,
            "Letters were replaced when the file was saved; save the original as XLSX or UTF-8 CSV",
        )
    return parse_literal(text)


def parse_list(text: str) -> list[str]:
    items = re.split(f"[{LIST_SEPARATOR};\n]", parse_text(text))
    return [item.strip() for item in items if item.strip()]
