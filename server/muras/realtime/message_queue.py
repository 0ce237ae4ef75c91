import asyncio


class MessageQueue:
    """An ordered queue for one consumer that holds each distinct message once.

    A message only asks for a refetch, so repeating one that is still waiting adds nothing.
    """

    def __init__(self) -> None:
        self.is_closed = False
        self._messages: dict[str, None] = {}
        self._changed = asyncio.Event()

    def put(self, message: str) -> None:
        self._messages[message] = None
        self._changed.set()

    def close(self) -> None:
        self.is_closed = True
        self._changed.set()

    async def get_batch(self) -> list[str]:
        """Wait for messages and remove them all. An empty list means closed and drained."""
        if not self.is_closed:
            await self._changed.wait()
            self._changed.clear()
        messages = list(self._messages)
        self._messages.clear()
        return messages
