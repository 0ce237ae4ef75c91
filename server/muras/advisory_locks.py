from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_transaction_lock(session: AsyncSession, name: str) -> None:
    """Wait until no other transaction holds `name`, and hold it until this one ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
