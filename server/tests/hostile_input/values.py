"""Values that tend to break parsers, arithmetic, SQL and encoders."""

import base64
import json

NIL_UUID = "00000000-0000-0000-0000-000000000000"


def encode_cursor(*sort_key):
    return base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()


HOSTILE_VALUES = [
    *(None, True, [], {}, [None], {"\x00": "\ud800"}, [[]] * 200),
    *(0, -1, 0.5, 2**31, 2**63, -(10**400), 1e308, 5e-324, 1e-200),
    *(float("nan"), float("inf")),
    *("", " ", "nul \x00 character", "lone \ud800 surrogate", "two\r\nlines: =1+1", "Ө" * 25_000),
    *("'; SELECT 1 -- %_\\ {0} %s", "\u202e\ufeff\uffff\U0010ffff İß² text", "../..", "٣"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "9999-12-31", "2200-12-31"),
    *(NIL_UUID, "f" * 32, "a\x00@example.org", "ө@мисал.кг", "http://[", "https://\ud800.kg"),
]
HOSTILE_CURSORS = [
    encode_cursor(*sort_key)
    for time in ("2099-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "\x00", 10**30, None)
    for sort_key in (
        (time, NIL_UUID),
        (time, 1e308, NIL_UUID),
        (time, float("nan"), NIL_UUID),
        (10**30, time, NIL_UUID),
        (2**31, time, NIL_UUID),
    )
]
