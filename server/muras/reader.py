"""Runs the statements of public reads, each in a transaction of its own."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Any, TypeVar, TypeVarTuple

from sqlalchemy import CursorResult, Select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from muras.errors import ApplicationError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 10

ColumnTypes = TypeVarTuple("ColumnTypes")
ValueT = TypeVar("ValueT")


async def acquire_with_timeout(lock: asyncio.Lock | asyncio.Semaphore) -> None:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await lock.acquire()
    except TimeoutError:
        message = f"The database was not available within {QUEUE_TIMEOUT_SECONDS} seconds"
        raise ApplicationError(ErrorCode.SERVICE_UNAVAILABLE, message) from None


class Reader:
    """Keeps up to `connection_count` connections checked out between statements.

    Checking one out of the engine's pool and back in takes a fifth of a short request's time.
    The engine must be in autocommit mode, so that a statement leaves no state for the next.
    """

    def __init__(self, engine: AsyncEngine, connection_count: int) -> None:
        self.engine = engine
        self._semaphore = asyncio.Semaphore(connection_count)
        self._idle_connections: list[AsyncConnection] = []

    async def run(self, operation: Callable[[AsyncConnection], Awaitable[ValueT]]) -> ValueT:
        await acquire_with_timeout(self._semaphore)
        try:
            idle = self._idle_connections
            connection = idle.pop() if idle else await self.engine.connect()
            try:
                result = await operation(connection)
            except BaseException:
                # After a disconnect, the pool replaces every connection that is returned to it.
                await connection.close()
                await self.release_connections()
                raise
            idle.append(connection)
            return result
        finally:
            self._semaphore.release()

    async def execute(
        self, statement: Select[*ColumnTypes], parameters: Mapping[str, Any] | None = None
    ) -> CursorResult[*ColumnTypes]:
        return await self.run(lambda connection: connection.execute(statement, parameters))

    async def scalar(
        self, statement: Select[ValueT], parameters: Mapping[str, Any] | None = None
    ) -> ValueT | None:
        return (await self.execute(statement, parameters)).scalar()

    async def release_connections(self) -> None:
        while self._idle_connections:
            await self._idle_connections.pop().close()
