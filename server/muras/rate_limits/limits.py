"""Every limit per e-mail address or account. IP_RATE_LIMIT_PER_HOUR sets the one per IP address."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


PASSWORD_FAILURES = RateLimit("password_failures", 10, timedelta(minutes=15))
CODE_RESENDS = RateLimit("code_resends", 1, timedelta(seconds=60))
CODE_REQUESTS = RateLimit("code_requests", 20, timedelta(days=1))
CODE_FAILURES = RateLimit("code_failures", 10, timedelta(days=1))
VISITOR_UPLOADS = RateLimit("visitor_uploads", 120, timedelta(hours=1))
EDITOR_UPLOADS = RateLimit("editor_uploads", 2000, timedelta(hours=1))
REVIEW_WRITES = RateLimit("review_writes", 60, timedelta(hours=1))
REVIEW_REPORTS = RateLimit("review_reports", 30, timedelta(hours=1))
