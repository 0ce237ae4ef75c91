import asyncio
from contextlib import suppress

from fastapi import FastAPI, WebSocket, WebSocketDisconnect
from starlette.types import Receive, Scope, Send

from muras.realtime.broadcaster import Broadcaster
from muras.realtime.message_queue import MessageQueue

SEND_TIMEOUT_SECONDS = 5


class ChangeStreamMiddleware:
    """Serves `/ws` in front of the whole FastAPI app.

    A connection keeps a stack frame of every layer that it passes for as long as it is open,
    and for a route those frames are a third of its memory.
    """

    def __init__(self, app: FastAPI) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and scope["path"] == "/ws":
            await stream_changes(WebSocket(scope, receive, send), self.app.state.broadcaster)
        else:
            await self.app(scope, receive, send)


async def stream_changes(websocket: WebSocket, broadcaster: Broadcaster) -> None:
    with broadcaster.subscribe() as queue:
        await websocket.accept()
        receiving = asyncio.create_task(close_queue_on_disconnect(websocket, queue))
        # Returning drops the connection. A close frame would block like any other send.
        try:
            with suppress(TimeoutError, WebSocketDisconnect):
                await send_messages(websocket, queue)
        finally:
            receiving.cancel()


async def send_messages(websocket: WebSocket, queue: MessageQueue) -> None:
    while (messages := await queue.get_batch()) and not queue.is_closed:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for message in messages:
                await websocket.send_text(message)


async def close_queue_on_disconnect(websocket: WebSocket, queue: MessageQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.close()
