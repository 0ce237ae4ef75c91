import pytest

from muras.backups.creating import create_backup
from tests.factories.articles import create_article
from tests.factories.events import create_event
from tests.factories.media import upload_image
from tests.factories.reviews import create_favorite, create_report, create_review
from tests.factories.tours import create_tour
from tests.factories.venues import create_venue


@pytest.fixture
def photo_key(client, db, settings, monkeypatch, tmp_path, visitor, visitor_headers):
    """Fill the database with a record of each kind, and a new media directory with one photo."""
    monkeypatch.setattr(settings, "media_directory", tmp_path / "media")
    key = upload_image(client, visitor_headers)
    venue = create_venue(db, photo_keys=[key])
    create_event(db, venue)
    create_tour(db, venue)
    create_article(db)
    create_report(db, create_review(db, venue, visitor))
    create_favorite(db, visitor, venue)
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
