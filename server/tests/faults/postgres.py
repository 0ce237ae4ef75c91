"""A PostgreSQL instance that a test may stop, crash and freeze."""

import os
import shutil
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

from tests.processes import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class Postgres:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://muras@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments):
        # Debian keeps the server's programs off PATH.
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(bin_directory, name), "--pgdata", self.directory, *arguments]
        subprocess.run(command, user=SYSTEM_USER, cwd="/", stdout=subprocess.DEVNULL, check=True)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--options", options, "--log", self.directory / "log")

    def stop(self, mode):
        self.run_program("pg_ctl", "stop", "--mode", mode)

    @contextmanager
    def keep_stopped(self, mode):
        """The mode `immediate` is a crash: the next start replays the write-ahead log."""
        self.stop(mode)
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def keep_frozen(self):
        parent = psutil.Process(int((self.directory / "postmaster.pid").read_text().split()[0]))
        parent.suspend()
        processes = parent.children()
        try:
            for process in processes:
                with suppress(psutil.NoSuchProcess):
                    process.suspend()
            yield
        finally:
            for process in [*processes, parent]:
                with suppress(psutil.NoSuchProcess):
                    process.resume()


@contextmanager
def run_postgres():
    with TemporaryDirectory(prefix="muras-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        postgres = Postgres(Path(directory))
        postgres.run_program(
            "initdb", "--username=muras", "--auth=trust", "-E", "UTF8", "--no-locale", "--no-sync"
        )
        postgres.start()
        try:
            yield postgres
        finally:
            postgres.stop("immediate")
