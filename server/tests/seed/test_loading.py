import asyncio
from datetime import datetime

import pytest
import time_machine
from dev.seed.__main__ import seed_database
from dev.seed.records import derive_id, derive_venue_id

from muras.media.models import MediaSize
from muras.media.storage import get_file_path
from muras.orm import Base
from tests.factories.rows import count_rows

VENUE_PATH = f"/editor/venues/{derive_venue_id('burana-tower')}"
EVENT_PATH = f"/editor/events/{derive_id('event', 'swan-lake/0')}"


@pytest.fixture
def run_seed(db, environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    # Encoding the images takes most of a run, and the media tests cover it.
    renditions = dict.fromkeys(MediaSize, b"jpeg")
    monkeypatch.setattr("dev.seed.images.create_renditions", lambda *_: renditions)

    def run(date="2027-01-11"):
        with time_machine.travel(datetime.fromisoformat(f"{date}T03:00Z")):
            asyncio.run(seed_database())

    return run


@pytest.fixture
def edit_record(client, editor_headers):
    def edit(path, **changes):
        record = client.get(path, headers=editor_headers).json()
        client.put(path, headers=editor_headers, json={**record, **changes}).raise_for_status()

    return edit


def count_rows_by_table(db):
    tables = Base.metadata.sorted_tables
    return {table.name: count_rows(db, table) for table in tables}


def test_catalog_covers_every_region_and_type(run_seed, client):
    run_seed()

    venues = client.get("/venues").json()["items"]
    assert len({venue["region"] for venue in venues}) == 9
    assert len({venue["type"] for venue in venues}) == 6


def test_editor_login_sees_reviews_in_every_moderation_queue(run_seed, client):
    run_seed()

    credentials = {"email": "editor@example.com", "password": "muras-editor"}
    token = client.post("/auth/login", json=credentials).json()["token"]
    response = client.get("/editor/reviews/counts", headers={"Authorization": f"Bearer {token}"})
    assert response.json() == {"reported": 3, "fewReports": 3, "hidden": 1}


def test_second_run_adds_no_rows(run_seed, db):
    run_seed()
    row_counts = count_rows_by_table(db)

    run_seed()

    assert count_rows_by_table(db) == row_counts


def test_second_run_keeps_an_edited_venue(run_seed, edit_record, client, editor_headers):
    run_seed()
    edit_record(VENUE_PATH, searchAliases=["Минарет"])

    run_seed()

    venue = client.get(VENUE_PATH, headers=editor_headers).json()
    assert venue["searchAliases"] == ["Минарет"]


def test_second_run_restores_a_missing_image_file(run_seed, client, settings):
    run_seed()
    key = client.get("/venues").json()["items"][0]["coverKey"]
    get_file_path(settings.media_directory, key, MediaSize.FULL).unlink()

    run_seed()

    assert client.get(f"/media/{key}").status_code == 200


@pytest.mark.parametrize(
    ("date", "expected_start"),
    [("2027-01-20", "2027-01-11T12:30:00Z"), ("2027-06-01", "2027-06-01T12:30:00Z")],
)
def test_events_are_rescheduled_only_after_all_have_ended(
    run_seed, client, editor_headers, date, expected_start
):
    run_seed()

    run_seed(date)

    assert client.get(EVENT_PATH, headers=editor_headers).json()["startsAt"] == expected_start


def test_edited_event_is_not_rescheduled(run_seed, edit_record, client, editor_headers):
    run_seed()
    edit_record(EVENT_PATH, startsAt="2027-01-11T12:00:00Z")

    run_seed("2027-06-01")

    event = client.get(EVENT_PATH, headers=editor_headers).json()
    assert event["startsAt"] == "2027-01-11T12:00:00Z"
