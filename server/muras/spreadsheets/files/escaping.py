"""The leading apostrophe that keeps a spreadsheet from evaluating or converting text."""

import re

# Text that starts like a formula, or reads as a number, date or time: 0312626105, 9-18, 9:00.
CONVERTIBLE_TEXT = re.compile(r"'*([=+\-@]|\d+([.,:/-]\d+)*%?$)")


def escape_text(text: str) -> str:
    """Text that already has apostrophes there gets one more, so that reading removes only one."""
    return f"'{text}" if CONVERTIBLE_TEXT.match(text) else text


def unescape_text(text: str) -> str:
    return text.removeprefix("'") if CONVERTIBLE_TEXT.match(text) else text
