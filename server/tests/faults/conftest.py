"""Overrides the database and Redis addresses with those of instances that these tests own."""

import pytest
from sqlalchemy import NullPool, create_engine

from muras.database import create_driver_url
from muras.migration import apply_migrations
from tests.faults.postgres import run_postgres
from tests.processes import create_http_client, find_free_port


@pytest.fixture(scope="package")
def postgres():
    with run_postgres() as instance:
        apply_migrations(instance.url)
        yield instance


@pytest.fixture
def engine(postgres):
    return create_engine(create_driver_url(postgres.url), poolclass=NullPool)


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def environment(environment, postgres, redis_port):
    redis_url = f"redis://127.0.0.1:{redis_port}"
    return {**environment, "DATABASE_URL": postgres.url, "REDIS_URL": redis_url}


@pytest.fixture
def client(api_port, editor_headers):
    with create_http_client(api_port, editor_headers) as client:
        yield client
