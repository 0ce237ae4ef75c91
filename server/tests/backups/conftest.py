import pytest

from muras.backups.creating import create_backup
from tests.factories.media import upload_image
from tests.factories.records import create_record_of_each_kind


@pytest.fixture
def photo_key(client, db, settings, monkeypatch, tmp_path, visitor, visitor_headers):
    """Fill the database with a record of each kind, and a new media directory with one photo."""
    monkeypatch.setattr(settings, "media_directory", tmp_path / "media")
    key = upload_image(client, visitor_headers)
    create_record_of_each_kind(db, visitor, photo_keys=[key])
    return key


@pytest.fixture
def backup_directory(settings, photo_key, tmp_path):
    create_backup(settings, tmp_path / "backup")
    return tmp_path / "backup"


@pytest.fixture
def target(settings, empty_database_url, tmp_path):
    """The settings of a new installation."""
    changes = {"database_url": empty_database_url, "media_directory": tmp_path / "restored"}
    return settings.model_copy(update=changes)
