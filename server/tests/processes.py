"""Real API, worker and Redis processes, for tests that need several or that stop one."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]
MURAS_COMMAND = [sys.executable, "-m", "muras"]
WAIT_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(is_satisfied):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition did not hold within {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def is_listening(process, port):
    if process.poll() is not None:
        raise RuntimeError(f"{process.args} exited before it listened on port {port}")
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, environment=None, *, port=None, output=None):
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=output or subprocess.DEVNULL,
        stderr=output,
    )
    try:
        if port:
            wait_until(lambda: is_listening(process, port))
        yield process
    finally:
        process.kill()
        process.wait()


def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(command, port=port)


def run_api(port, environment, output=None):
    command = [*MURAS_COMMAND, "serve", "--port", str(port)]
    return run_process(command, environment, port=port, output=output)


def run_worker(environment):
    return run_process([*MURAS_COMMAND, "worker"], environment)


def run_command(environment, *arguments):
    command = [*MURAS_COMMAND, *map(str, arguments)]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, check=False
    )


def create_http_client(port, headers=None):
    return httpx2.Client(
        base_url=f"http://127.0.0.1:{port}",
        headers=headers,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    )
