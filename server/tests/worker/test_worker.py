"""The real worker and scheduler, on a Redis of their own."""

import pytest
from redis import Redis
from sqlalchemy import select

from muras.media.models import PendingFileDeletion
from tests.accounts.requests import log_in
from tests.factories.media import upload_image
from tests.factories.reviews import create_review
from tests.factories.rows import insert_row
from tests.factories.venues import create_venue
from tests.processes import find_free_port, run_redis, run_worker, wait_until
from tests.reviews.requests import get_rating, post_review


def wait_for_file_deletions(db):
    wait_until(lambda: db.scalar(select(PendingFileDeletion.id)) is None)


def run_worker_on_broker(environment, broker_port):
    return run_worker({**environment, "REDIS_URL": f"redis://127.0.0.1:{broker_port}"})


@pytest.fixture
def broker_port(settings, monkeypatch):
    """The port to which the API sends tasks. Nothing listens on it until a test starts Redis."""
    port = find_free_port()
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{port}")
    return port


@pytest.fixture
def venue(db):
    venue = create_venue(db)
    create_review(db, venue, rating=5)
    return venue


@pytest.fixture
def photo_key(client, venue, visitor_headers):
    key = upload_image(client, visitor_headers)
    post_review(client, visitor_headers, venue, rating=1, photoKeys=[key]).raise_for_status()
    return key


def test_deletion_enqueues_a_task(client, visitor_headers, broker_port):
    with run_redis(broker_port), Redis("127.0.0.1", broker_port) as broker:
        client.delete("/me", headers=visitor_headers)

        assert broker.llen("muras") == 1


def test_worker_recomputes_the_rating_and_deletes_the_files(
    client, db, settings, environment, broker_port, venue, photo_key, visitor_headers
):
    with run_redis(broker_port), run_worker_on_broker(environment, broker_port):
        client.delete("/me", headers=visitor_headers)
        wait_for_file_deletions(db)
        wait_until(lambda: get_rating(client, venue) != (3, 2))

    assert get_rating(client, venue) == (5, 1)
    assert list(settings.media_directory.rglob(f"{photo_key}*")) == []


def test_deletion_works_without_redis(client, broker_port, photo_key, visitor_headers):
    assert client.delete("/me", headers=visitor_headers).status_code == 204

    assert log_in(client).status_code == 401
    assert client.get(f"/media/{photo_key}").status_code == 404


def test_scheduler_finishes_a_deletion_made_during_a_redis_outage(
    client, db, environment, broker_port, venue, photo_key, visitor_headers
):
    # The worker removes this row when it starts, which shows that its first run is over.
    insert_row(db, PendingFileDeletion, {"key": "0" * 32}, {})
    with run_worker_on_broker(environment, broker_port):
        with run_redis(broker_port):
            wait_for_file_deletions(db)
        client.delete("/me", headers=visitor_headers)
        with run_redis(broker_port):
            wait_until(lambda: get_rating(client, venue) != (3, 2))

    assert get_rating(client, venue) == (5, 1)
