import asyncio

import pytest
from sqlalchemy import exc, func, literal, select

from muras import reader as reader_module
from muras.database import open_database
from muras.errors import ApplicationError

pytestmark = pytest.mark.anyio

SELECT_PROCESS_ID = select(func.pg_backend_pid())
LOCK_ID = 1


@pytest.fixture
async def reader(settings):
    async with open_database(settings.model_copy(update={"database_pool_size": 2})) as database:
        yield database.reader


async def fetch_process_ids(reader):
    return set(await asyncio.gather(*(reader.scalar(SELECT_PROCESS_ID) for _ in range(10))))


async def test_concurrent_statements_share_the_pool_size_of_connections(reader):
    assert len(await fetch_process_ids(reader)) == 2


async def test_failed_statements_do_not_exhaust_the_connections(reader):
    for _ in range(3):
        with pytest.raises(exc.DataError):
            await reader.scalar(select(func.ln(0)))

    assert await reader.scalar(select(literal(1))) == 1


async def test_one_disconnect_replaces_every_idle_connection(reader, db):
    for process_id in await fetch_process_ids(reader):
        db.execute(select(func.pg_terminate_backend(process_id, 30_000)))

    with pytest.raises(exc.OperationalError):
        await reader.scalar(SELECT_PROCESS_ID)

    assert len(await fetch_process_ids(reader)) == 2


async def test_statement_that_gets_no_connection_in_time_is_refused(reader, db, monkeypatch):
    monkeypatch.setattr(reader_module, "QUEUE_TIMEOUT_SECONDS", 0.01)
    select_lock = select(func.pg_advisory_xact_lock(LOCK_ID))
    db.execute(select_lock)
    blocked_statements = asyncio.gather(reader.execute(select_lock), reader.execute(select_lock))
    await asyncio.sleep(0)

    with pytest.raises(ApplicationError, match="The database was not available"):
        await reader.scalar(SELECT_PROCESS_ID)

    db.commit()
    await blocked_statements
