import pytest

from tests.processes import find_free_port, run_redis


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def redis_url():
    """A Redis of the test's own, whose channel carries no other test's changes."""
    port = find_free_port()
    with run_redis(port):
        yield f"redis://127.0.0.1:{port}"
