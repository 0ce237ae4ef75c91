import json

import pytest
from sqlalchemy import text

from muras.migration import apply_migrations, open_connection
from tests.accounts.requests import EMAIL, log_in, receive_code, sign_up, verify_code
from tests.factories.accounts import PASSWORD, build_headers
from tests.processes import create_http_client, find_free_port, run_api, wait_until

LOCATION = {"lat": "42.87654", "lon": "74.61234"}


def execute_sql(database_url, statement):
    with open_connection(database_url) as connection, connection.begin():
        connection.execute(text(statement))


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def api_client(environment, empty_database_url, inbox, log_path):
    apply_migrations(empty_database_url)
    variables = {**environment, "DATABASE_URL": empty_database_url, "SMTP_PORT": str(inbox.port)}
    port = find_free_port()
    with (
        log_path.open("wb") as log,
        run_api(port, variables, output=log),
        create_http_client(port) as client,
    ):
        yield client


@pytest.fixture
def read_log(api_client, log_path):
    def read():
        api_client.get("/end-of-test")
        wait_until(lambda: "/end-of-test" in log_path.read_text())
        return log_path.read_text()

    return read


def test_log_holds_no_credential_or_coordinate_even_after_errors(
    api_client, empty_database_url, inbox, read_log
):
    token = sign_up(api_client).json()["token"]
    api_client.get("/events", params=LOCATION, headers=build_headers(token))
    api_client.get("/events", params={**LOCATION, "radiusKm": "-1"})
    log_in(api_client, password=PASSWORD * 20)
    code = receive_code(api_client, inbox)
    # PostgreSQL's message for a violated constraint quotes the whole row.
    execute_sql(empty_database_url, "ALTER TABLE users ADD CHECK (false) NOT VALID")
    execute_sql(empty_database_url, "DROP TABLE events")
    failed_responses = [
        verify_code(api_client, code),
        api_client.patch("/me", json={"language": "en"}, headers=build_headers(token)),
        api_client.get("/events", params=LOCATION),
    ]
    assert [response.status_code for response in failed_responses] == [500, 500, 500]

    entries = [json.loads(line) for line in read_log().splitlines()]

    # Six digits of a timestamp or an id can equal the code by chance.
    log = str([{**entry, "timestamp": None, "request_id": None} for entry in entries])
    secrets = [token, code, PASSWORD, "$2b$", EMAIL, *LOCATION.values()]
    assert [secret for secret in secrets if secret in log] == []


def test_error_is_logged_with_its_request_id_type_and_frames(
    api_client, empty_database_url, read_log
):
    execute_sql(empty_database_url, "DROP TABLE events")

    request_id = api_client.get("/events").headers["x-request-id"]

    error, _request = [json.loads(line) for line in read_log().splitlines() if request_id in line]
    assert "psycopg.errors.UndefinedTable" in error["exception"]
    assert "in list_events" in error["exception"]
