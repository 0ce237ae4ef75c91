"""The Redis channel that carries changes between processes."""

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

REDIS_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 0.5


def create_redis_client(redis_url: str) -> Redis:
    """Create a client that fails quickly, because its callers run their own retry loops."""
    return Redis.from_url(
        redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
        retry=Retry(NoBackoff(), retries=0),
    )


def get_channel_name(redis: Redis) -> str:
    """Name the channel after the database index, which Redis itself ignores for Pub/Sub."""
    return f"muras:changes:{redis.connection_pool.connection_kwargs.get('db', 0)}"
