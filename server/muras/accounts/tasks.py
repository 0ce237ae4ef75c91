from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import EmailCode, UserSession
from muras.clock import get_current_time


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    await session.commit()
