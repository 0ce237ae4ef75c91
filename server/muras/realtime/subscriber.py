"""Forwards the Redis channel to this process's clients, and reconnects after an outage."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from muras.realtime.broadcaster import Broadcaster
from muras.realtime.changes import Change, EntityType
from muras.realtime.channel import RECONNECT_DELAY_SECONDS, create_redis_client, get_channel_name

logger = structlog.get_logger()


@asynccontextmanager
async def run_subscriber(redis_url: str, broadcaster: Broadcaster) -> AsyncIterator[None]:
    """Enter once the first attempt to subscribe has succeeded or failed."""
    attempt_finished = asyncio.Event()
    async with create_redis_client(redis_url) as redis:
        forwarding = asyncio.create_task(forward_forever(redis, broadcaster, attempt_finished))
        try:
            await attempt_finished.wait()
            yield
        finally:
            forwarding.cancel()
            await asyncio.wait([forwarding])


async def forward_forever(
    redis: Redis, broadcaster: Broadcaster, attempt_finished: asyncio.Event
) -> None:
    is_outage_logged = False
    while True:
        try:
            async with redis.pubsub() as pubsub:
                await pubsub.subscribe(get_channel_name(redis))
                async for message in pubsub.listen():
                    if message["type"] == "message":
                        broadcaster.broadcast(message["data"])
                    elif message["type"] == "subscribe":
                        request_full_refetch(broadcaster)
                        is_outage_logged = False
                        attempt_finished.set()
        except RedisError as error:
            if not is_outage_logged:
                logger.warning("change_subscription_lost", error=str(error))
            is_outage_logged = True
            attempt_finished.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def request_full_refetch(broadcaster: Broadcaster) -> None:
    """Pub/Sub keeps no history, so anything may have changed while the subscription was down."""
    for entity_type in EntityType:
        broadcaster.broadcast(Change(entity_type, None).to_json())
