import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from muras.app import create_app
from muras.backups.restoring import restore_backup
from muras.errors import StartupError
from muras.migration import apply_migrations, open_connection
from tests.databases import read_rows
from tests.factories.venues import build_venue_body
from tests.processes import run_command


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.jpg")}


def run_storage_command(environment, settings, *arguments):
    variables = {
        "PATH": environment["PATH"],
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    return run_command(variables, *arguments)


def test_commands_restore_every_record_and_image(
    environment, settings, target, photo_key, tmp_path
):
    run_storage_command(environment, settings, "backup", tmp_path / "backup").check_returncode()
    run_storage_command(environment, target, "restore", tmp_path / "backup").check_returncode()

    assert read_rows(target.database_url) == read_rows(settings.database_url)
    assert read_files(target.media_directory) == read_files(settings.media_directory)
    assert len(read_files(target.media_directory)) == 3


def test_restored_catalog_follows_later_changes(target, editor_headers, backup_directory):
    restore_backup(target, backup_directory)

    with TestClient(create_app(target)) as client:
        assert len(client.get("/venues").json()["items"]) == 1
        client.post("/editor/venues", json=build_venue_body(), headers=editor_headers)
        assert len(client.get("/venues").json()["items"]) == 2


def test_restore_accepts_a_migrated_database_without_data(settings, target, backup_directory):
    apply_migrations(target.database_url)

    restore_backup(target, backup_directory)

    assert read_rows(target.database_url) == read_rows(settings.database_url)


def test_restore_refuses_a_database_that_has_data(environment, settings, backup_directory):
    result = run_storage_command(environment, settings, "restore", backup_directory)

    assert result.returncode == 1
    assert result.stderr == "The database is not empty: the table articles has rows\n"


def test_restore_refuses_tables_of_another_revision(target, backup_directory):
    apply_migrations(target.database_url)
    with open_connection(target.database_url) as connection, connection.begin():
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    with pytest.raises(StartupError, match="The database is at revision 9999"):
        restore_backup(target, backup_directory)


def test_restore_refuses_an_interrupted_backup(target, backup_directory):
    (backup_directory / "manifest.json").unlink()

    with pytest.raises(StartupError, match="is not a complete backup"):
        restore_backup(target, backup_directory)


@pytest.mark.parametrize("pattern", ["database.dump", "*-full.jpg"])
def test_restore_refuses_an_altered_file_before_it_writes(target, backup_directory, pattern):
    next(backup_directory.rglob(pattern)).write_bytes(b"truncated")

    with pytest.raises(StartupError, match="missing or altered files"):
        restore_backup(target, backup_directory)
    assert not target.media_directory.exists()
