import json
import signal
from contextlib import ExitStack

import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from muras.media.models import PendingFileDeletion
from muras.venues.models import Venue
from tests.factories.accounts import create_headers, create_user
from tests.factories.reviews import create_review
from tests.factories.rows import insert_row
from tests.factories.venues import create_venue
from tests.faults.load import CONNECTION_FAILED, run_load
from tests.processes import run_api, run_redis, run_worker, wait_until


@pytest.fixture
def redis(redis_port):
    with run_redis(redis_port) as process:
        yield process


@pytest.fixture
def api(redis, api_port, environment):
    with run_api(api_port, environment) as process:
        yield process


def find_lost_ids(db, load):
    return load.created_ids - set(map(str, db.scalars(select(Venue.id))))


@pytest.mark.parametrize("mode", ["fast", "immediate"])
def test_postgres_restart_gives_503_and_loses_no_write(api, postgres, client, db, mode):
    with run_load(client) as load, postgres.keep_stopped(mode):
        load.wait_for_outcome(503)

    assert load.get_outcomes() == {200, 201, 503}
    assert find_lost_ids(db, load) == set()


def test_frozen_postgres_gives_503_and_loses_no_write(api, postgres, client, db):
    with run_load(client) as load, postgres.keep_frozen():
        load.wait_for_outcome(503)

    assert load.get_outcomes() == {200, 201, 503}
    assert find_lost_ids(db, load) == set()


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=lambda s: s.name)
def test_redis_outage_fails_no_request(api, redis, client, signal_number):
    with run_load(client) as load:
        redis.send_signal(signal_number)

    assert load.get_outcomes() == {200, 201}


def test_live_updates_resume_after_a_redis_restart(api, api_port, redis, redis_port, client):
    with run_load(client), connect(f"ws://127.0.0.1:{api_port}/ws", proxy=None) as websocket:

        def receive_id():
            return json.loads(websocket.recv(timeout=60))["entityId"]

        redis.kill()
        redis.wait()
        with run_redis(redis_port):
            # A null id tells the clients that they may have missed changes.
            wait_until(lambda: any(receive_id() is None for _ in range(100)))
            entity_ids = [receive_id() for _ in range(5)]

    assert client.get(f"/venues/{entity_ids[-1]}").status_code == 200


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGKILL], ids=lambda s: s.name)
def test_api_restart_loses_no_write(api, api_port, environment, client, db, signal_number):
    with ExitStack() as stack, run_load(client) as load:
        api.send_signal(signal_number)
        api.wait()
        load.wait_for_outcome(CONNECTION_FAILED)
        stack.enter_context(run_api(api_port, environment))

    assert load.get_outcomes() == {200, 201, CONNECTION_FAILED}
    assert find_lost_ids(db, load) == set()


@pytest.fixture
def worker(redis, environment, db):
    """A worker that has finished its first run."""
    insert_row(db, PendingFileDeletion, {"key": "0" * 32}, {})
    with run_worker(environment) as process:
        wait_until(lambda: db.scalar(select(PendingFileDeletion.id)) is None)
        db.rollback()
        yield process


@pytest.fixture
def venue(db):
    return create_venue(db, review_count=1)


@pytest.fixture
def author_headers(db, settings, venue):
    author = create_user(db)
    create_review(db, venue, author)
    return create_headers(db, settings, author)


def wait_for_rating_update(client, venue):
    wait_until(lambda: client.get(f"/venues/{venue.id}").json().get("reviewCount") == 0)


def test_new_worker_finishes_what_a_killed_one_left(
    api, worker, environment, client, venue, author_headers
):
    with run_load(client) as load:
        worker.kill()
        client.delete("/me", headers=author_headers).raise_for_status()
        with run_worker(environment):
            wait_for_rating_update(client, venue)

    assert load.get_outcomes() == {200, 201}


def test_worker_outlives_a_postgres_outage(api, worker, postgres, client, venue, author_headers):
    worker.send_signal(signal.SIGSTOP)
    client.delete("/me", headers=author_headers).raise_for_status()
    with run_load(client) as load, postgres.keep_stopped("immediate"):
        worker.send_signal(signal.SIGCONT)
        load.wait_for_outcome(503)

    wait_for_rating_update(client, venue)

    assert worker.poll() is None
