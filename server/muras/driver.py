"""The psycopg connections behind the pools, on which no call waits indefinitely."""

from typing import TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus

CONNECT_TIMEOUT_SECONDS = 3
STATEMENT_TIMEOUT_SECONDS = 10
RESPONSE_TIMEOUT_SECONDS = STATEMENT_TIMEOUT_SECONDS + 1
SESSION_OPTIONS = f"-c statement_timeout={STATEMENT_TIMEOUT_SECONDS}s -c timezone=UTC -c jit=off"

ResultT = TypeVar("ResultT")


class ConnectionWithTimeout(psycopg.AsyncConnection):
    """A frozen PostgreSQL enforces no statement timeout, and its kernel keeps the socket open."""

    async def wait(
        self,
        gen: PQGen[ResultT],
        interval: float = 1,
        timeout: float | None = None,  # noqa: ASYNC109
    ) -> ResultT:
        try:
            return await super().wait(gen, interval, timeout or RESPONSE_TIMEOUT_SECONDS)
        except psycopg.OperationalError:
            # With a query still unanswered, the connection cannot go back to the pool.
            if self.info.transaction_status is TransactionStatus.ACTIVE:
                await self.close()
            raise


async def connect_to_database(database_url: str) -> ConnectionWithTimeout:
    return await ConnectionWithTimeout.connect(
        database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS, options=SESSION_OPTIONS
    )
