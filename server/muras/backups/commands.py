from pathlib import Path
from typing import Annotated

import typer

from muras.backups.creating import create_backup
from muras.backups.restoring import restore_backup
from muras.errors import StartupError
from muras.settings import StorageSettings, load_settings


def run_backup(
    directory: Annotated[Path, typer.Argument(file_okay=False, help="New or empty.")],
) -> None:
    """Save the database and the images. The API and the worker can keep running."""
    try:
        missing_paths = create_backup(load_settings(StorageSettings), directory)
    except OSError as error:
        raise StartupError(f"The backup failed: {error}") from None
    if missing_paths:
        raise StartupError(
            f"Saved {directory} without the image files that MEDIA_DIRECTORY lacks "
            f"({len(missing_paths)}), such as {missing_paths[0]}"
        )
    typer.echo(f"Saved {directory}")


def run_restore(directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)]) -> None:
    """Load a backup into a database that has no data, and its images into MEDIA_DIRECTORY."""
    try:
        restore_backup(load_settings(StorageSettings), directory)
    except OSError as error:
        raise StartupError(f"The restore failed: {error}") from None
    typer.echo(f"Restored {directory}")
