import asyncio
import json
from contextlib import asynccontextmanager
from uuid import UUID

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from muras.realtime.broadcaster import Broadcaster
from muras.realtime.changes import EntityType, announce_change
from muras.realtime.publisher import run_publisher
from muras.realtime.subscriber import run_subscriber
from tests.processes import find_free_port, run_redis

pytestmark = pytest.mark.anyio

VENUE_ID = UUID("6f1c2d3e-0000-4000-8000-000000000001")
VENUE_MESSAGE = {"entityType": "venue", "entityId": "6f1c2d3e-0000-4000-8000-000000000001"}
ARTICLES_MESSAGE = {"entityType": "article", "entityId": None}


@asynccontextmanager
async def subscribe(redis_url):
    broadcaster = Broadcaster()
    async with run_subscriber(redis_url, broadcaster):
        with broadcaster.subscribe() as queue:
            yield queue


async def receive_until(queue, last_message):
    messages = []
    async with asyncio.timeout(30):
        while last_message not in messages:
            messages.extend(map(json.loads, await queue.get_batch()))
    return messages


async def commit_change(entity_type, entity_id):
    async with AsyncSession() as session, session.begin():
        announce_change(session, entity_type, entity_id)


async def test_committed_change_reaches_the_subscriber(redis_url):
    async with subscribe(redis_url) as queue, run_publisher(redis_url):
        await commit_change(EntityType.VENUE, VENUE_ID)

        assert await receive_until(queue, VENUE_MESSAGE) == [VENUE_MESSAGE]


async def test_change_is_held_until_its_session_commits(redis_url):
    async with subscribe(redis_url) as queue, run_publisher(redis_url), AsyncSession() as session:
        async with session.begin_nested():
            announce_change(session, EntityType.VENUE, VENUE_ID)
        await commit_change(EntityType.ARTICLE, None)
        await session.commit()

        assert await receive_until(queue, VENUE_MESSAGE) == [ARTICLES_MESSAGE, VENUE_MESSAGE]


async def test_rolled_back_change_is_never_published(redis_url):
    async with subscribe(redis_url) as queue, run_publisher(redis_url), AsyncSession() as session:
        await session.begin()
        announce_change(session, EntityType.VENUE, VENUE_ID)
        await session.rollback()
        announce_change(session, EntityType.ARTICLE, None)
        await session.commit()

        assert await receive_until(queue, ARTICLES_MESSAGE) == [ARTICLES_MESSAGE]


async def test_repeated_change_is_published_once(redis_url):
    async with subscribe(redis_url) as queue, run_publisher(redis_url), AsyncSession() as session:
        announce_change(session, EntityType.VENUE, VENUE_ID)
        announce_change(session, EntityType.VENUE, VENUE_ID)
        announce_change(session, EntityType.ARTICLE, None)
        await session.commit()

        assert await receive_until(queue, ARTICLES_MESSAGE) == [VENUE_MESSAGE, ARTICLES_MESSAGE]


async def test_change_committed_just_before_exit_is_published(redis_url):
    async with subscribe(redis_url) as queue:
        async with run_publisher(redis_url):
            await commit_change(EntityType.VENUE, VENUE_ID)

        assert await receive_until(queue, VENUE_MESSAGE) == [VENUE_MESSAGE]


async def test_change_on_another_database_index_is_not_received(redis_url):
    async with subscribe(f"{redis_url}/1") as queue:
        async with run_publisher(f"{redis_url}/2"):
            await commit_change(EntityType.VENUE, VENUE_ID)
        async with run_publisher(f"{redis_url}/1"):
            await commit_change(EntityType.ARTICLE, None)

        assert await receive_until(queue, ARTICLES_MESSAGE) == [ARTICLES_MESSAGE]


async def test_clients_are_told_to_refetch_everything_after_redis_restarts():
    port = find_free_port()
    with run_redis(port) as first_redis:
        async with subscribe(f"redis://127.0.0.1:{port}") as queue:
            first_redis.kill()
            first_redis.wait()
            with run_redis(port):
                messages = await receive_until(queue, ARTICLES_MESSAGE)

    assert messages == [
        {"entityType": "venue", "entityId": None},
        {"entityType": "event", "entityId": None},
        {"entityType": "tour", "entityId": None},
        {"entityType": "article", "entityId": None},
    ]


async def test_changes_are_delivered_once_redis_starts_after_the_subscriber():
    port = find_free_port()
    redis_url = f"redis://127.0.0.1:{port}"
    async with subscribe(redis_url) as queue, run_publisher(redis_url):
        await commit_change(EntityType.TOUR, None)
        with run_redis(port):
            await receive_until(queue, ARTICLES_MESSAGE)
            await commit_change(EntityType.VENUE, VENUE_ID)

            assert (await receive_until(queue, VENUE_MESSAGE))[-1] == VENUE_MESSAGE
