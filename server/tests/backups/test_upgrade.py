"""Databases and backups of a released revision, brought to the latest one."""

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy.orm import Session

from muras.backups.creating import create_backup
from muras.backups.restoring import restore_backup
from muras.migration import ALEMBIC_CONFIG_PATH, apply_migrations, check_database, open_connection
from tests.databases import create_temporary_database, read_rows
from tests.factories.accounts import create_user
from tests.factories.records import create_record_of_each_kind


@pytest.fixture
def released(settings):
    """The settings of an installation that holds data at revision 0003."""
    with create_temporary_database() as url:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": url}), "0003")
        with open_connection(url) as connection, Session(connection) as session:
            create_record_of_each_kind(session, create_user(session), photo_keys=[])
        yield settings.model_copy(update={"database_url": url})


def test_upgrade_keeps_every_row(released):
    rows_before = read_rows(released.database_url)

    apply_migrations(released.database_url)

    check_database(released.database_url)
    assert read_rows(released.database_url) == rows_before
    assert len(rows_before["events"]) == 1


def test_backup_of_a_released_revision_is_restored_and_upgraded(released, target, tmp_path):
    create_backup(released, tmp_path / "backup")

    restore_backup(target, tmp_path / "backup")
    apply_migrations(target.database_url)

    check_database(target.database_url)
    assert read_rows(target.database_url) == read_rows(released.database_url)
