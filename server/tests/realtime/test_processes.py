import json

import pytest
from websockets.sync.client import connect

from tests.factories.venues import build_venue_body
from tests.processes import create_http_client, find_free_port, run_api, run_command, run_redis
from tests.spreadsheets.files import VENUE_HEADER, build_csv


@pytest.fixture(scope="module")
def cluster_environment(environment):
    port = find_free_port()
    with run_redis(port):
        yield {**environment, "REDIS_URL": f"redis://127.0.0.1:{port}"}


@pytest.fixture(scope="module")
def api_ports(cluster_environment):
    first_port, second_port = find_free_port(), find_free_port()
    with run_api(first_port, cluster_environment), run_api(second_port, cluster_environment):
        yield first_port, second_port


@pytest.fixture
def receive_message(api_ports):
    """Receive from a socket on the first API process."""
    with connect(f"ws://127.0.0.1:{api_ports[0]}/ws", proxy=None) as websocket:
        yield lambda: json.loads(websocket.recv(timeout=30))


@pytest.fixture
def editor_client(api_ports, editor_headers):
    """Call the second API process."""
    with create_http_client(api_ports[1], editor_headers) as client:
        yield client


def publish_venue(editor_client):
    return editor_client.post("/editor/venues", json=build_venue_body()).json()["id"]


def build_venue_file(status):
    rows = (f"Музей {index},museum,chuy,42,74,{status}" for index in range(3))
    return build_csv(f"{VENUE_HEADER},status", *rows)


def import_venues(editor_client, status, **query):
    files = {"file": build_venue_file(status)}
    editor_client.post("/editor/spreadsheets/venues/import", params=query, files=files)


def test_change_in_one_process_reaches_a_client_of_another(editor_client, receive_message):
    venue_id = publish_venue(editor_client)

    assert receive_message() == {"entityType": "venue", "entityId": venue_id}


def test_import_sends_one_message_with_a_null_id(editor_client, receive_message):
    import_venues(editor_client, "published")
    venue_id = publish_venue(editor_client)

    assert [receive_message()["entityId"] for _ in range(2)] == [None, venue_id]


def test_import_that_only_unpublishes_is_announced(editor_client, receive_message):
    import_venues(editor_client, "published")
    receive_message()

    import_venues(editor_client, "unpublished")

    assert receive_message() == {"entityType": "venue", "entityId": None}


@pytest.mark.parametrize(("status", "is_dry_run"), [("draft", False), ("published", True)])
def test_import_that_guests_cannot_see_is_not_announced(
    editor_client, receive_message, status, is_dry_run
):
    import_venues(editor_client, status, dryRun=is_dry_run)
    venue_id = publish_venue(editor_client)

    assert receive_message()["entityId"] == venue_id


def test_command_line_import_reaches_a_client(cluster_environment, receive_message, db, tmp_path):
    path = tmp_path / "venues.csv"
    path.write_bytes(build_venue_file("published"))

    run_command(cluster_environment, "import", "venues", path)

    assert receive_message() == {"entityType": "venue", "entityId": None}
