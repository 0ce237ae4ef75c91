import os
import shutil
from pathlib import Path

from sqlalchemy import exists, inspect, select, table, text

from muras.backups.client_programs import run_client_program
from muras.backups.manifest import DUMP_NAME, MEDIA_NAME, list_files, verify_backup
from muras.errors import StartupError
from muras.migration import get_revision, open_connection
from muras.settings import StorageSettings

TABLES_FILLED_BY_MIGRATIONS = {"alembic_version", "catalog_revision"}


def restore_backup(settings: StorageSettings, directory: Path) -> None:
    """The database is restored last and in one transaction, so a failed run can be repeated."""
    check_database_empty(settings.database_url)
    manifest = verify_backup(directory)
    with open_connection(settings.database_url) as connection:
        revision = get_revision(connection)
    if revision not in (None, manifest.revision):
        raise StartupError(
            f"The database is at revision {revision} and the backup at {manifest.revision}: "
            "restore into a new database, then run `python -m muras migrate`"
        )

    for path in list_files(directory / MEDIA_NAME):
        output_path = settings.media_directory / path.relative_to(directory / MEDIA_NAME)
        output_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(path, output_path)
    os.sync()
    run_client_program(
        "pg_restore",
        settings.database_url,
        *("--single-transaction", "--clean", "--if-exists", "--no-owner", "--no-privileges"),
        str(directory.resolve() / DUMP_NAME),
    )
    with open_connection(settings.database_url) as connection, connection.begin():
        connection.execute(text("ANALYZE"))


def check_database_empty(database_url: str) -> None:
    """Raise `StartupError` if any table has a row that the migrations did not add."""
    with open_connection(database_url) as connection:
        for name in sorted({*inspect(connection).get_table_names()} - TABLES_FILLED_BY_MIGRATIONS):
            if connection.scalar(select(exists().select_from(table(name)))):
                raise StartupError(f"The database is not empty: the table {name} has rows")
