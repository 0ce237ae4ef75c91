import os
from contextlib import contextmanager
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, event
from sqlalchemy.orm import Session

from muras.app import create_app
from muras.database import create_driver_url
from muras.migration import apply_migrations
from muras.settings import Settings
from tests.databases import REDIS_URL, create_temporary_database, delete_all_rows
from tests.factories.accounts import create_headers, create_user
from tests.factories.venues import create_venue
from tests.smtp_server import run_smtp_server


@pytest.fixture
def empty_database_url():
    """A database of the test's own, with no tables."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        apply_migrations(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        jwt_secret="a-secret-that-signs-only-test-tokens",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host="127.0.0.1",
        smtp_security="none",
        mail_from="muras@example.org",
    )


@pytest.fixture(scope="session")
def environment(settings):
    """The environment in which `python -m muras` uses the tests' settings."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
    }


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(create_driver_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def db(engine):
    """A synchronous session for factories and assertions. The tables are emptied afterwards."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    delete_all_rows(engine)


@pytest.fixture(scope="session")
def running_client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def client(running_client, db):
    return running_client


@pytest.fixture
def venue(db):
    return create_venue(db)


@pytest.fixture
def visitor(db):
    return create_user(db, email="visitor@example.org")


@pytest.fixture
def editor(db):
    return create_user(db, email="editor@example.org", display_name="Нурлан", role="editor")


@pytest.fixture
def visitor_headers(db, settings, visitor):
    return create_headers(db, settings, visitor)


@pytest.fixture
def editor_headers(db, settings, editor):
    return create_headers(db, settings, editor)


@pytest.fixture
def inbox(settings, monkeypatch):
    """The SMTP server to which the API sends its mail."""
    with run_smtp_server() as server:
        monkeypatch.setattr(settings, "smtp_port", server.port)
        yield server


@pytest.fixture
def clock(time_machine):
    """The current time, stopped. `clock.shift(timedelta(...))` advances it."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    return time_machine


@pytest.fixture
def record_queries(client):
    """`with record_queries() as queries:` collects the SQL statements that the API runs."""
    database = client.app.state.database
    engines = [database.engine.sync_engine, database.reader.engine.sync_engine]

    @contextmanager
    def record():
        queries = []

        def append_query(statement, **_):
            queries.append(statement)

        for engine in engines:
            event.listen(engine, "before_cursor_execute", append_query, named=True)
        try:
            yield queries
        finally:
            for engine in engines:
                event.remove(engine, "before_cursor_execute", append_query)

    return record
