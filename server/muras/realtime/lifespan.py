from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from muras.realtime.broadcaster import Broadcaster
from muras.realtime.publisher import run_publisher
from muras.realtime.subscriber import run_subscriber


@asynccontextmanager
async def run_realtime(app: FastAPI, redis_url: str) -> AsyncIterator[None]:
    """Publish this process's changes, and forward every process's changes to `/ws`."""
    app.state.broadcaster = Broadcaster()
    async with run_subscriber(redis_url, app.state.broadcaster), run_publisher(redis_url):
        yield
