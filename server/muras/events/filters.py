"""The event list's query parameters, and the span of time that they select."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple, Self
from uuid import UUID

from pydantic import Field, model_validator

from muras.clock import BISHKEK_TIME_ZONE
from muras.errors import FieldErrorCode, InvalidFieldError
from muras.events.models import EventCategory
from muras.field_errors import create_rule_error
from muras.paging import PageQuery
from muras.schemas import MAX_YEAR, Day

DEFAULT_RANGE_DAYS = 30
MAX_RANGE_DAYS = 366


class EventQuery(PageQuery):
    start_date: Day | None = Field(None, description="First day in Bishkek; today by default")
    end_date: Day | None = Field(None, description="Last day; 30 days after the first by default")
    category: EventCategory | None = None
    is_free: bool | None = None
    lat: float | None = Field(None, ge=-90, le=90)
    lon: float | None = Field(None, ge=-180, le=180)
    radius_km: float | None = Field(None, ge=0.001, le=20_000)
    venue_id: UUID | None = Field(None, description="Without dates, all upcoming events are listed")
    starts_in_range: bool | None = Field(
        None, description="True: only events that start in the range. False: only earlier ones."
    )

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            field = "lat" if self.lat is None else "lon"
            raise create_rule_error(field, FieldErrorCode.REQUIRED, "lat and lon go together")
        if self.radius_km is not None and self.lat is None:
            message = "radiusKm needs lat and lon"
            raise create_rule_error("radiusKm", FieldErrorCode.INVALID_VALUE, message)
        return self


class TimeRange(NamedTuple):
    """`start` is inclusive and `end` is exclusive."""

    start: datetime
    end: datetime


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BISHKEK_TIME_ZONE)


def resolve_time_range(query: EventQuery, now: datetime) -> TimeRange:
    first_day = query.start_date or now.astimezone(BISHKEK_TIME_ZONE).date()
    if query.venue_id and not query.start_date and not query.end_date:
        return TimeRange(get_day_start(first_day), get_day_start(date(MAX_YEAR + 1, 1, 2)))

    last_day = query.end_date or first_day + timedelta(days=DEFAULT_RANGE_DAYS)
    if last_day < first_day:
        message = f"The range ends on {last_day}, before it starts on {first_day}"
        raise InvalidFieldError("endDate", FieldErrorCode.ENDS_BEFORE_START, message)
    if (last_day - first_day).days >= MAX_RANGE_DAYS:
        message = f"The range is longer than {MAX_RANGE_DAYS} days"
        raise InvalidFieldError("endDate", FieldErrorCode.OUT_OF_RANGE, message)
    return TimeRange(get_day_start(first_day), get_day_start(last_day + timedelta(days=1)))
