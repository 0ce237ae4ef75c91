from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def send_concurrently(send_request, arguments):
    """Call `send_request` with each argument at the same moment. Return the sorted status codes."""
    barrier = Barrier(len(arguments))

    def send_after_barrier(argument):
        barrier.wait()
        return send_request(argument).status_code

    with ThreadPoolExecutor(len(arguments)) as executor:
        return sorted(executor.map(send_after_barrier, arguments))
