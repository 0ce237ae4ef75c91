from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from muras.database import open_database
from muras.migration import check_database
from muras.settings import DatabaseSettings


@asynccontextmanager
async def begin_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open the one transaction of a command. It commits unless the block raises."""
    check_database(settings.database_url)
    async with open_database(settings) as database, database.session_factory.begin() as session:
        yield session
