import asyncio


class MessageQueue:
    """An ordered queue for one consumer that holds each distinct message once.

    A message only asks for a refetch, so repeating one that is still waiting adds nothing.
    """

    def __init__(self) -> None:
        self.is_closed = False
        self._messages: dict[str, None] = {}
        # An `asyncio.Event` would take most of a kilobyte more for each client.
        self._waiter: asyncio.Future[None] | None = None

    def put(self, message: str) -> None:
        self._messages[message] = None
        self._wake_consumer()

    def close(self) -> None:
        self.is_closed = True
        self._wake_consumer()

    async def get_batch(self) -> list[str]:
        """Wait for messages and remove them all. An empty list means closed and drained."""
        if not self._messages and not self.is_closed:
            self._waiter = asyncio.get_running_loop().create_future()
            await self._waiter
        messages = list(self._messages)
        self._messages.clear()
        return messages

    def _wake_consumer(self) -> None:
        if self._waiter and not self._waiter.done():
            self._waiter.set_result(None)
