import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url, text

from muras.database import create_driver_url
from muras.migration import open_connection
from muras.orm import Base

ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/15")
TERMINATE_OWN_SESSIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)


@contextmanager
def create_temporary_database():
    name = f"muras_test_{uuid4().hex}"
    admin_engine = create_engine(
        create_driver_url(ADMIN_DATABASE_URL), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with admin_engine.connect() as connection:
        # The C locale knows no Cyrillic case, so a query that relies on the locale fails here.
        connection.execute(
            text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
        )
    try:
        yield make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with admin_engine.connect() as connection:
            # WITH (FORCE) fails for an ordinary role while autovacuum works on the database.
            connection.execute(TERMINATE_OWN_SESSIONS, {"name": name})
            connection.execute(text(f"DROP DATABASE {name}"))


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name != "catalog_revision":
                connection.execute(table.delete())


def read_rows(database_url):
    with open_connection(database_url) as connection:
        return {
            name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for name, table in Base.metadata.tables.items()
        }
