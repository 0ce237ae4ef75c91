from collections.abc import Iterator
from contextlib import contextmanager

from muras.realtime.message_queue import MessageQueue


class Broadcaster:
    """Fans messages out to this process's clients. Each has a queue, so none waits for another."""

    def __init__(self) -> None:
        self._queues: set[MessageQueue] = set()

    @contextmanager
    def subscribe(self) -> Iterator[MessageQueue]:
        queue = MessageQueue()
        self._queues.add(queue)
        try:
            yield queue
        finally:
            self._queues.remove(queue)

    def broadcast(self, message: str) -> None:
        for queue in self._queues:
            queue.put(message)
