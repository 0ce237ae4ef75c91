from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from muras.clock import get_current_time
from muras.rate_limits.models import RateLimitCounter


async def delete_expired_counters(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
    await session.commit()
