import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from muras.realtime.broadcaster import Broadcaster
from muras.realtime.message_queue import MessageQueue

SEND_TIMEOUT_SECONDS = 5

router = APIRouter()


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket) -> None:
    broadcaster: Broadcaster = websocket.app.state.broadcaster
    with broadcaster.subscribe() as queue:
        await websocket.accept()
        receiving = asyncio.create_task(_close_queue_on_disconnect(websocket, queue))
        # Returning drops the connection. A close frame would block like any other send.
        try:
            with suppress(TimeoutError, WebSocketDisconnect):
                await _send_messages(websocket, queue)
        finally:
            receiving.cancel()


async def _send_messages(websocket: WebSocket, queue: MessageQueue) -> None:
    while (messages := await queue.get_batch()) and not queue.is_closed:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for message in messages:
                await websocket.send_text(message)


async def _close_queue_on_disconnect(websocket: WebSocket, queue: MessageQueue) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    queue.close()
