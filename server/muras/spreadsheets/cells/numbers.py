import re
from uuid import UUID

from muras.spreadsheets.cells.text import fold_text
from muras.spreadsheets.errors import CellError
from muras.spreadsheets.schemas import ImportErrorCode

DECIMAL = re.compile(r"[+-]?\d{1,15}([.,]\d+)?(e[+-]?\d{1,2})?")
THOUSANDS_SPACE = re.compile(r"(?<=\d) (?=\d{3}\b)")
# "1.500" is 1500 in one locale and 1.5 in another.
AMBIGUOUS_GROUPING = re.compile(r"\d{1,3}[.,]\d{3}")


def parse_decimal(text: str) -> float:
    number = THOUSANDS_SPACE.sub("", fold_text(text))
    if not DECIMAL.fullmatch(number):
        raise CellError(ImportErrorCode.INVALID_NUMBER, "Expected a number without units")
    return float(number.replace(",", "."))


def parse_integer(text: str) -> int:
    number = parse_decimal(text)
    if not number.is_integer() or AMBIGUOUS_GROUPING.fullmatch(text):
        raise CellError(
            ImportErrorCode.INVALID_NUMBER,
            "Expected a whole number without a point or comma, such as 1500",
        )
    return int(number)


def parse_price(text: str) -> int:
    return parse_integer(re.sub(r" ?(сом(ов|а)?|kgs|som)\.?$", "", fold_text(text)))


def parse_age_limit(text: str) -> int:
    return parse_integer(text.removesuffix("+"))


def parse_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise CellError(
            ImportErrorCode.UNKNOWN_ID, "Expected an id from an export, or a blank cell"
        ) from error
