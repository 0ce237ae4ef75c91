"""Counters in PostgreSQL, so that a limit holds across processes and without Redis."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from muras.clock import get_current_time
from muras.errors import ApplicationError, ErrorCode, ErrorDetails
from muras.rate_limits.limits import RateLimit
from muras.rate_limits.models import RateLimitCounter


def get_counter_key(limit: RateLimit, subject: object) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def count_attempt(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, or raise `rate_limited`.

    Commits `session`, so that the attempt still counts when the request then fails.
    """
    now = get_current_time()
    key = get_counter_key(limit, subject)
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count = await session.scalar(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
            where=is_expired | (RateLimitCounter.attempt_count < limit.max_attempts),
        )
        .returning(RateLimitCounter.attempt_count)
    )
    if attempt_count is None:
        result = await session.scalars(select(RateLimitCounter.expires_at).filter_by(key=key))
        wait_seconds = math.ceil((result.one() - now).total_seconds())
        raise ApplicationError(
            ErrorCode.RATE_LIMITED,
            f"The limit {limit.name} is reached; retry in {wait_seconds} s",
            ErrorDetails(retry_after_seconds=wait_seconds),
        )
    await session.commit()


async def refund_attempt(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(
        update(RateLimitCounter)
        .filter_by(key=get_counter_key(limit, subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )
    await session.execute(
        delete(RateLimitCounter).filter_by(key=get_counter_key(limit, subject), attempt_count=0)
    )


async def reset_attempts(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(delete(RateLimitCounter).filter_by(key=get_counter_key(limit, subject)))


@asynccontextmanager
async def limit_failures(
    session: AsyncSession, limit: RateLimit, subject: object
) -> AsyncIterator[None]:
    """Count the block only if it raises.

    It is counted first and refunded afterwards, so that concurrent guesses cannot pass `limit`.
    """
    await count_attempt(session, limit, subject)
    yield
    await refund_attempt(session, limit, subject)


@asynccontextmanager
async def limit_successes(
    session: AsyncSession, limit: RateLimit, subject: object
) -> AsyncIterator[None]:
    """Count the block unless it raises `ApplicationError`."""
    await count_attempt(session, limit, subject)
    try:
        yield
    except ApplicationError:
        await session.rollback()
        await refund_attempt(session, limit, subject)
        await session.commit()
        raise
