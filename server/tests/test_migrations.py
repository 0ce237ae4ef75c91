from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from muras.migration import ALEMBIC_CONFIG_PATH, apply_migrations, open_connection
from muras.orm import Base


def test_migrations_build_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table(empty_database_url):
    apply_migrations(empty_database_url)
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": empty_database_url})

    command.downgrade(config, "base")

    with open_connection(empty_database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]
