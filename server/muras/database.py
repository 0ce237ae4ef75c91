"""Connections to PostgreSQL, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from muras.driver import connect_to_database
from muras.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Database:
    """Public reads have a pool of their own, so a crowd of visitors cannot starve writes."""

    engine: AsyncEngine
    read_engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]


def create_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(settings: DatabaseSettings, options: dict[str, Any]) -> AsyncEngine:
    return create_async_engine(
        "postgresql+psycopg://",
        async_creator=lambda: connect_to_database(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        **options,
    )


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    engine = create_pooled_engine(settings, {"pool_pre_ping": True})
    # Without BEGIN, COMMIT and a ping, a read is a single round trip.
    read_engine = create_pooled_engine(
        settings, {"isolation_level": "AUTOCOMMIT", "skip_autocommit_rollback": True}
    )
    try:
        yield Database(engine, read_engine, async_sessionmaker(engine, expire_on_commit=False))
    finally:
        await engine.dispose()
        await read_engine.dispose()


def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_database(request).session_factory() as session:
        yield session
        await session.commit()


async def open_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    async with get_database(request).read_engine.connect() as connection:
        yield connection


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
