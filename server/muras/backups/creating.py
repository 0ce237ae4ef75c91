import os
import shutil
from collections.abc import Iterable
from itertools import product
from pathlib import Path

from sqlalchemy import func, select

from muras.backups.client_programs import run_client_program
from muras.backups.manifest import DUMP_NAME, MEDIA_NAME, write_manifest
from muras.errors import StartupError
from muras.media.models import Media, MediaSize
from muras.media.storage import get_file_path
from muras.media.tasks import FILE_DELETION_LOCK_ID
from muras.migration import get_revision, open_connection
from muras.settings import StorageSettings


def create_backup(settings: StorageSettings, directory: Path) -> list[Path]:
    """Save one snapshot of the database with its images. Return the files that were not found."""
    with open_connection(settings.database_url) as connection:
        if get_revision(connection) is None:
            raise StartupError("The database at DATABASE_URL has no Muras tables to back up")
        create_private_directory(directory)
        # Taken before the snapshot and held until the connection closes, so that the worker
        # deletes no file that the snapshot refers to.
        connection.execute(select(func.pg_advisory_lock_shared(FILE_DELETION_LOCK_ID)))
        connection.commit()

        connection.execution_options(isolation_level="REPEATABLE READ")
        snapshot_id = connection.scalar(select(func.pg_export_snapshot()))
        run_client_program(
            "pg_dump",
            settings.database_url,
            "--format=custom",
            f"--snapshot={snapshot_id}",
            f"--file={directory / DUMP_NAME}",
        )
        keys = connection.scalars(select(Media.key)).all()
        revision = get_revision(connection)
        connection.commit()
        missing_paths = copy_images(keys, settings.media_directory, directory / MEDIA_NAME)
    write_manifest(directory, revision)
    os.sync()
    return missing_paths


def create_private_directory(directory: Path) -> None:
    """A backup holds e-mail addresses and password hashes, so only its owner may read it."""
    directory.mkdir(parents=True, exist_ok=True)
    if any(directory.iterdir()):
        raise StartupError(f"{directory} is not empty: each backup needs a new directory")
    directory.chmod(0o700)


def copy_images(keys: Iterable[str], source_directory: Path, output_directory: Path) -> list[Path]:
    """Return the source files that do not exist."""
    missing_paths = []
    output_directory.mkdir()
    for key, size in product(keys, MediaSize):
        output_path = get_file_path(output_directory, key, size)
        output_path.parent.mkdir(exist_ok=True)
        source_path = get_file_path(source_directory, key, size)
        if source_path.exists():
            shutil.copyfile(source_path, output_path)
        else:
            missing_paths.append(source_path)
    return missing_paths
