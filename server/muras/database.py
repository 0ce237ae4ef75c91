"""Connections to PostgreSQL, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from muras.driver import connect_to_database
from muras.reader import QUEUE_TIMEOUT_SECONDS, Reader
from muras.settings import DatabaseSettings

DRIVER_URL = "postgresql+psycopg://"


@dataclass(frozen=True)
class Database:
    """Public reads have a pool of their own, so a crowd of visitors cannot starve writes."""

    engine: AsyncEngine
    reader: Reader
    session_factory: async_sessionmaker[AsyncSession]


def create_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(settings: DatabaseSettings, options: dict[str, Any]) -> AsyncEngine:
    return create_async_engine(
        DRIVER_URL,
        async_creator=lambda: connect_to_database(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=QUEUE_TIMEOUT_SECONDS,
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
    reader = Reader(read_engine, settings.database_pool_size)
    try:
        yield Database(engine, reader, async_sessionmaker(engine, expire_on_commit=False))
    finally:
        await engine.dispose()
        await reader.release_connections()
        await read_engine.dispose()


def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


def get_reader(request: Request) -> Reader:
    """Public routes call this themselves: each FastAPI dependency adds 5% to a short request."""
    return get_database(request).reader


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_database(request).session_factory() as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
