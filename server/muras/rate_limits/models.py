from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from muras.orm import Base


class RateLimitCounter(Base):
    """The attempts of one subject within a window that began with the first of them."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
