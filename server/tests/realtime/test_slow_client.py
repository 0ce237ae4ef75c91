import asyncio
from contextlib import asynccontextmanager

import pytest
from fastapi import FastAPI

from muras.realtime import endpoint
from muras.realtime.broadcaster import Broadcaster

pytestmark = pytest.mark.anyio


@pytest.fixture
def app():
    app = FastAPI()
    app.state.broadcaster = Broadcaster()
    return app


class AsgiClient:
    """A `/ws` client. A stalled one blocks sends, as Uvicorn does once a socket is full."""

    def __init__(self, is_stalled):
        self.is_stalled = is_stalled
        self.incoming = asyncio.Queue()
        self.outgoing = asyncio.Queue()

    async def deliver(self, message):
        if self.is_stalled and message["type"] == "websocket.send":
            await asyncio.Future()
        self.incoming.put_nowait(message)


@asynccontextmanager
async def connect(app, is_stalled=False):
    client = AsgiClient(is_stalled)
    client.outgoing.put_nowait({"type": "websocket.connect"})
    scope = {"type": "websocket", "path": "/ws", "headers": [], "query_string": b""}
    middleware = endpoint.ChangeStreamMiddleware(app)
    client.connection = asyncio.create_task(middleware(scope, client.outgoing.get, client.deliver))
    async with asyncio.timeout(30):
        await client.incoming.get()
        yield client
    client.connection.cancel()


async def test_stalled_client_delays_no_other(app):
    async with connect(app, is_stalled=True) as stalled, connect(app) as healthy:
        app.state.broadcaster.broadcast("first")
        first = await healthy.incoming.get()
        app.state.broadcaster.broadcast("second")
        second = await healthy.incoming.get()

        assert (first["text"], second["text"]) == ("first", "second")
        assert not stalled.connection.done()


async def test_stalled_client_is_dropped(app, monkeypatch):
    monkeypatch.setattr(endpoint, "SEND_TIMEOUT_SECONDS", 0.01)
    async with connect(app, is_stalled=True) as stalled:
        app.state.broadcaster.broadcast("first")

        assert await stalled.connection is None


async def test_disconnect_ends_an_idle_connection(app):
    async with connect(app) as client:
        client.outgoing.put_nowait({"type": "websocket.disconnect", "code": 1001})

        assert await client.connection is None


async def test_message_from_a_client_is_ignored(app):
    async with connect(app) as sender, connect(app) as listener:
        sender.outgoing.put_nowait({"type": "websocket.receive", "text": "forged"})
        await asyncio.sleep(0)
        app.state.broadcaster.broadcast("real")

        assert (await sender.incoming.get())["text"] == "real"
        assert (await listener.incoming.get())["text"] == "real"
