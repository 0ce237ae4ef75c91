import asyncio
import subprocess

import pytest
from fastapi.testclient import TestClient

from muras.app import create_app
from muras.backups import creating
from muras.backups.client_programs import run_client_program
from muras.backups.creating import create_backup
from muras.backups.restoring import restore_backup
from muras.errors import StartupError
from muras.media.models import Media, PendingFileDeletion
from muras.worker import finish_pending_work, run_job
from tests.factories.media import upload_image
from tests.processes import run_command


def test_backup_holds_the_images_of_its_snapshot_despite_concurrent_changes(
    client, db, settings, target, photo_key, visitor_headers, monkeypatch, tmp_path
):
    keys = [photo_key]

    def replace_photo_and_dump(*arguments):
        keys.append(upload_image(client, visitor_headers))
        db.delete(db.get(Media, photo_key))
        db.add(PendingFileDeletion(key=photo_key))
        db.commit()
        asyncio.run(run_job(finish_pending_work, settings))
        run_client_program(*arguments)

    monkeypatch.setattr(creating, "run_client_program", replace_photo_and_dump)

    create_backup(settings, tmp_path / "backup")

    restore_backup(target, tmp_path / "backup")
    with TestClient(create_app(target)) as restored_client:
        assert [restored_client.get(f"/media/{key}").status_code for key in keys] == [200, 404]


def test_backup_is_readable_by_its_owner_only(backup_directory):
    assert backup_directory.stat().st_mode & 0o777 == 0o700


def test_backup_refuses_to_overwrite_another(settings, backup_directory):
    with pytest.raises(StartupError, match="is not empty"):
        create_backup(settings, backup_directory)


def test_backup_refuses_a_database_without_tables(target, tmp_path):
    with pytest.raises(StartupError, match="has no Muras tables"):
        create_backup(target, tmp_path / "backup")


def test_lost_image_file_fails_the_command_but_the_rest_is_saved(
    environment, settings, photo_key, tmp_path
):
    lost_path = settings.media_directory / photo_key[:2] / f"{photo_key}-full.jpg"
    lost_path.unlink()
    variables = {**environment, "MEDIA_DIRECTORY": str(settings.media_directory)}

    result = run_command(variables, "backup", tmp_path / "backup")

    assert result.returncode == 1
    assert result.stderr.endswith(f"lacks (1), such as {lost_path}\n")
    assert (tmp_path / "backup" / "manifest.json").exists()


@pytest.mark.parametrize(
    "database_url",
    ["postgresql://muras:s3cret%21@db/muras", "postgresql://muras@db/muras?password=s3cret%21"],
)
def test_password_is_passed_in_the_environment_only(monkeypatch, database_url):
    calls = []
    monkeypatch.setattr(subprocess, "run", lambda command, env, **_: calls.append((command, env)))

    run_client_program("pg_dump", database_url)

    [(command, environment)] = calls
    assert command == ["pg_dump", "--no-password", "--dbname=user=muras dbname=muras host=db"]
    assert environment["PGPASSWORD"] == "s3cret!"
