"""Real API and Redis processes, for tests that need several or that stop one."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until_listening(process, port):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.05)
    raise RuntimeError(f"{process.args} did not listen on port {port}")


@contextmanager
def run_process(command, port, environment=None):
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stdout=subprocess.DEVNULL
    )
    try:
        wait_until_listening(process, port)
        yield process
    finally:
        process.kill()
        process.wait()


def run_redis(port):
    return run_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], port
    )


def run_api(port, environment):
    command = [sys.executable, "-m", "muras", "serve", "--port", str(port)]
    return run_process(command, port, environment)


def run_command(environment, *arguments):
    command = [sys.executable, "-m", "muras", *map(str, arguments)]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, check=False
    )
