"""Date spellings. General parsers guess: they read "18:30-20:00" as a time with a UTC offset."""

import re
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import Literal

from muras.clock import BISHKEK_TIME_ZONE
from muras.spreadsheets.cells.text import fold_text
from muras.spreadsheets.errors import CellError
from muras.spreadsheets.schemas import ImportErrorCode

DateOrder = Literal["day_first", "month_first"]

# Kyrgyz uses the Russian month names.
MONTH_PREFIXES = (
    ("jan", "янв"),
    ("feb", "фев"),
    ("mar", "мар"),
    ("apr", "апр"),
    ("may", "май", "мая"),
    ("jun", "июн"),
    ("jul", "июл"),
    ("aug", "авг"),
    ("sep", "сен"),
    ("oct", "окт"),
    ("nov", "ноя"),
    ("dec", "дек"),
)
MONTHS_BY_PREFIX = {
    prefix: month for month, names in enumerate(MONTH_PREFIXES, 1) for prefix in names
}

DAY = r"(?P<day>\d\d?)"
MONTH = r"(?P<month>\d\d?)"
MONTH_NAME = r"(?P<month>[^\W\d]{3,})\.?"
YEAR = r"(?P<year>\d{4}|\d\d)"
TIME = (
    r"(?: ?(?:г|года|ж)\.?)?"
    r"(?:,? (?:в )?(?P<hour>\d\d?)[:.](?P<minute>\d\d)(?::(?P<second>\d\d))?"
    r" ?(?P<meridiem>[ap]m)?)?"
)
DATE_PATTERNS = [
    re.compile(date_pattern + TIME)
    for date_pattern in (
        rf"(?P<year>\d{{4}})[-./]{MONTH}[-./]{DAY}",
        rf"{DAY}\.{MONTH}\.{YEAR}",
        rf"{DAY}[- ]{MONTH_NAME}[-, ]+{YEAR}",
        rf"{MONTH_NAME} {DAY},? {YEAR}",
        rf"(?P<year>\d{{4}})-ж\.?,? {DAY}[- ]{MONTH_NAME}",
    )
]
ISO_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\d(t\d\d:.+| [\d:.]+(z|\+[\d:]+))")
UNORDERED_DATE = re.compile(r"(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)\b")
SERIAL_NUMBER = re.compile(r"[3-7]\d{4}([.,]\d+)?")
SERIAL_EPOCH = datetime(1899, 12, 30, tzinfo=BISHKEK_TIME_ZONE)


def parse_start(text: str) -> datetime:
    return parse_datetime(fold_text(text), default_time=time(0, 0))


def parse_end(text: str) -> datetime:
    """Read a date without a time as that whole day: "until 28 February" includes the 28th."""
    return parse_datetime(fold_text(text), default_time=time(23, 59))


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Tell how a file orders dates such as 01/02/2027, from those with a day above 12."""
    matches = [match for text in texts if (match := UNORDERED_DATE.match(text))]
    is_day_first = any(int(match[1]) > 12 for match in matches)
    is_month_first = any(int(match[2]) > 12 for match in matches)
    if is_day_first == is_month_first:
        return None
    return "day_first" if is_day_first else "month_first"


def apply_date_order(text: str, order: DateOrder | None) -> str:
    """Rewrite a date such as 1/31/2027 as 31.1.2027, when its order is known."""
    match = UNORDERED_DATE.match(text)
    if match is None or (order is None and int(match[1]) != int(match[2])):
        return text
    template = r"\2.\1.\3" if order == "month_first" else r"\1.\2.\3"
    return match.expand(template) + text[match.end() :]


def parse_datetime(text: str, default_time: time) -> datetime:
    if UNORDERED_DATE.match(text):
        raise CellError(
            ImportErrorCode.AMBIGUOUS_DATE,
            "The order of day and month is ambiguous; write the date as 2027-01-16 or 16.01.2027",
        )
    try:
        timestamp = read_datetime(text, default_time)
        if timestamp.tzinfo is None:
            return timestamp.replace(tzinfo=BISHKEK_TIME_ZONE)
        return timestamp.astimezone(BISHKEK_TIME_ZONE)
    except (ValueError, KeyError, OverflowError) as error:
        raise CellError(
            ImportErrorCode.INVALID_DATE,
            "Expected a date and time such as 2027-01-16 18:30 or 16.01.2027 18:30",
        ) from error


def read_datetime(text: str, default_time: time) -> datetime:
    if ISO_TIMESTAMP.fullmatch(text):
        return datetime.fromisoformat(text.upper())
    if serial := SERIAL_NUMBER.fullmatch(text):
        minutes = round(float(text.replace(",", ".")) * 24 * 60)
        timestamp = SERIAL_EPOCH + timedelta(minutes=minutes)
        return timestamp if serial[1] else datetime.combine(timestamp, default_time)
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            clock_time = read_time(match) if match["hour"] else default_time
            return datetime.combine(read_date(match), clock_time)
    raise ValueError(f"No date pattern matches {text!r}")


def read_date(match: re.Match[str]) -> date:
    year, month = match["year"], match["month"]
    return date(
        int(year) + (2000 if len(year) == 2 else 0),
        int(month) if month.isdigit() else MONTHS_BY_PREFIX[month[:3]],
        int(match["day"]),
    )


def read_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] == "pm" else 0)
    return time(hour, int(match["minute"]), int(match["second"] or 0))
