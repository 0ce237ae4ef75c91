from datetime import datetime

import pytest
from dev.seed.schedule import Occurrence, calculate_start


@pytest.mark.parametrize(
    ("anchor", "day_offset", "now", "expected"),
    [
        ("today", 0, "2027-01-11T03:00Z", "2027-01-11T18:30:00+06:00"),
        ("today", 0, "2027-01-11T19:00Z", "2027-01-12T18:30:00+06:00"),
        ("today", -16, "2027-01-11T03:00Z", "2026-12-26T18:30:00+06:00"),
        ("saturday", 0, "2027-01-11T03:00Z", "2027-01-16T18:30:00+06:00"),
        ("saturday", 1, "2027-01-17T03:00Z", "2027-01-17T18:30:00+06:00"),
    ],
)
def test_start_is_relative_to_the_date_in_bishkek(anchor, day_offset, now, expected):
    occurrence = Occurrence(anchor=anchor, day_offset=day_offset, start_time="18:30")

    assert calculate_start(occurrence, datetime.fromisoformat(now)).isoformat() == expected
