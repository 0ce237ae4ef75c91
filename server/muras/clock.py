from datetime import UTC, datetime
from zoneinfo import ZoneInfo

BISHKEK_TIME_ZONE = ZoneInfo("Asia/Bishkek")


def get_current_time() -> datetime:
    return datetime.now(UTC)
