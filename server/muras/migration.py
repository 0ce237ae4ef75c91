"""Applies the Alembic migrations, and checks that a database has them."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError

from muras.database import create_driver_url
from muras.driver import CONNECT_TIMEOUT_SECONDS
from muras.errors import StartupError

SERVER_DIRECTORY = Path(__file__).parent.parent
ALEMBIC_CONFIG_PATH = SERVER_DIRECTORY / "alembic.ini"


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    """Connect without a statement timeout, or raise `StartupError` with the driver's reason."""
    try:
        connection = create_engine(
            create_driver_url(database_url),
            poolclass=NullPool,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        ).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise StartupError(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}") from None
    except ValueError:
        raise StartupError("DATABASE_URL is not a valid postgresql:// address") from None
    with connection:
        yield connection


def apply_migrations(database_url: str) -> None:
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


def get_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


def check_database(database_url: str) -> None:
    """Raise `StartupError` unless the database is reachable and at the latest revision."""
    expected = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    with open_connection(database_url) as connection:
        actual = get_revision(connection)
    if actual != expected:
        raise StartupError(
            f"The database is at revision {actual}, not {expected}: run `python -m muras migrate`"
        )
