import os
import subprocess

from psycopg.conninfo import conninfo_to_dict, make_conninfo

from muras.errors import StartupError


def run_client_program(program: str, database_url: str, *arguments: str) -> None:
    """Run pg_dump or pg_restore. The password goes in its environment, which `ps` doesn't show."""
    environment = dict(os.environ)
    parameters = conninfo_to_dict(database_url)
    if password := parameters.pop("password", None):
        environment["PGPASSWORD"] = str(password)
    command = [program, "--no-password", f"--dbname={make_conninfo('', **parameters)}", *arguments]
    try:
        subprocess.run(command, env=environment, capture_output=True, text=True, check=True)  # noqa: S603
    except FileNotFoundError:
        raise StartupError(f"{program} is not on PATH: install PostgreSQL's client") from None
    except subprocess.CalledProcessError as error:
        raise StartupError(f"{program} failed: {error.stderr.strip()}") from None
