"""Publishes committed changes to Redis in the background, so that no write waits for Redis."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session

from muras.realtime.changes import get_changes
from muras.realtime.channel import (
    RECONNECT_DELAY_SECONDS,
    REDIS_TIMEOUT_SECONDS,
    create_redis_client,
    get_channel_name,
)
from muras.realtime.message_queue import MessageQueue

logger = structlog.get_logger()


@asynccontextmanager
async def run_publisher(redis_url: str) -> AsyncIterator[None]:
    """Publish the changes of every session that commits while this context is open."""
    loop = asyncio.get_running_loop()
    queue = MessageQueue()

    def enqueue_changes(session: Session) -> None:
        if not session.in_nested_transaction():
            for change in get_changes(session):
                loop.call_soon_threadsafe(queue.put, change.to_json())

    event.listen(Session, "after_commit", enqueue_changes)
    async with create_redis_client(redis_url) as redis:
        publishing = asyncio.create_task(publish_until_closed(redis, queue))
        try:
            yield
        finally:
            event.remove(Session, "after_commit", enqueue_changes)
            loop.call_soon(queue.close)
            with suppress(TimeoutError):
                await asyncio.wait_for(publishing, REDIS_TIMEOUT_SECONDS)


async def publish_until_closed(redis: Redis, queue: MessageQueue) -> None:
    while messages := await queue.get_batch():
        try:
            await publish_messages(redis, messages)
        except RedisError as error:
            logger.warning("change_publish_failed", message_count=len(messages), error=str(error))
            if queue.is_closed:
                return
            for message in messages:
                queue.put(message)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def publish_messages(redis: Redis, messages: list[str]) -> None:
    async with redis.pipeline(transaction=False) as pipeline:
        for message in messages:
            pipeline.publish(get_channel_name(redis), message)
        await pipeline.execute()
