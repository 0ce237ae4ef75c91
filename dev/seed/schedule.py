"""Demo events have no fixed dates: each is placed relative to the day of seeding."""

from calendar import SATURDAY
from datetime import datetime, time, timedelta
from typing import Literal

from muras.clock import BISHKEK_TIME_ZONE
from muras.events.models import EventStatus
from muras.schemas import Schema


class Occurrence(Schema):
    """`day_offset` counts from today, or from the Saturday of the current Monday-based week."""

    anchor: Literal["today", "saturday"]
    day_offset: int
    start_time: time
    status: EventStatus = EventStatus.PUBLISHED


def calculate_start(occurrence: Occurrence, now: datetime) -> datetime:
    today = now.astimezone(BISHKEK_TIME_ZONE).date()
    anchor_offset = SATURDAY - today.weekday() if occurrence.anchor == "saturday" else 0
    start_date = today + timedelta(days=anchor_offset + occurrence.day_offset)
    return datetime.combine(start_date, occurrence.start_time, BISHKEK_TIME_ZONE)
