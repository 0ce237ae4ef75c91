from functools import partial

import bcrypt
import pytest
from sqlalchemy import text

from muras.orm import Base
from tests.hostile_input.operations import (
    build_request,
    list_locations,
    replace_value,
    send_request,
)
from tests.hostile_input.records import create_records

TABLE_NAMES = [t.name for t in Base.metadata.sorted_tables if t.name != "catalog_revision"]
SAVE_ROWS = "DISCARD TEMP;" + "".join(
    f"CREATE TEMP TABLE saved_{name} AS TABLE {name};" for name in TABLE_NAMES
)
RESTORE_ROWS = (
    "SET LOCAL synchronous_commit = off;"
    + "".join(f"DELETE FROM {name};" for name in reversed(TABLE_NAMES))
    + "".join(f"INSERT INTO {name} TABLE saved_{name};" for name in TABLE_NAMES)
)


class OperationCaller:
    """Sends variations of one valid request, each against the same state of the database."""

    def __init__(self, client, db, settings, connection, operation, role):
        self.client, self.connection, self.operation = client, connection, operation
        self.request = build_request(operation, *create_records(db, settings, role))
        self.locations = list(list_locations(self.request))
        self.execute_sql(SAVE_ROWS)

    def execute_sql(self, statements):
        with self.connection.begin():
            self.connection.execute(text(statements))

    def send_with(self, values_by_location):
        request = self.request
        # The deepest go first, while their parents still exist.
        for location in sorted(values_by_location, key=len, reverse=True):
            request = replace_value(request, location, values_by_location[location])
        response = send_request(self.client, self.operation, request)
        if self.operation.method != "get" and response.status_code != 422:
            self.execute_sql(RESTORE_ROWS)
        return response


@pytest.fixture
def create_caller(client, db, engine, settings, inbox, monkeypatch):
    # Hundreds of these requests hash a password, which takes a quarter of a second at full cost.
    cheap_salt = bcrypt.gensalt(rounds=4)
    monkeypatch.setattr(bcrypt, "gensalt", lambda *_, **__: cheap_salt)
    with engine.connect() as connection:
        yield partial(OperationCaller, client, db, settings, connection)
