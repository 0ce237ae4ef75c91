from uuid import uuid4

from sqlalchemy import select

from muras.content.media_references import select_content_media_keys
from muras.content.models import AuditEntry
from tests.concurrency import send_concurrently
from tests.factories.articles import create_article
from tests.factories.events import create_event
from tests.factories.tours import build_scene, create_tour
from tests.factories.venues import build_venue_body, create_venue
from tests.responses import get_error


def test_published_record_is_readable_by_a_guest(client, collection, post_record):
    record = post_record(collection)

    assert client.get(f"/{collection}/{record['id']}").status_code == 200


def test_editor_can_read_a_draft(client, collection, post_record, editor_headers):
    record = post_record(collection, status="draft")

    response = client.get(f"/editor/{collection}/{record['id']}", headers=editor_headers)

    assert response.json() == record


def test_repeated_record_id_creates_no_copy(client, collection, post_record, editor_headers):
    record = post_record(collection)

    response = client.post(
        f"/editor/{collection}",
        params={"recordId": record["id"]},
        json=record,
        headers=editor_headers,
    )

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_record_takes_the_id_that_the_client_chose(client, editor_headers):
    record_id = "6f1c2a54-0b5e-4d0a-9a53-1d2f3c4b5a69"

    response = client.post(
        "/editor/venues",
        params={"recordId": record_id},
        json=build_venue_body(),
        headers=editor_headers,
    )

    assert response.json()["id"] == record_id


def test_record_without_a_status_is_a_draft(client, editor_headers):
    body = build_venue_body()
    del body["status"]

    response = client.post("/editor/venues", json=body, headers=editor_headers)

    assert response.json()["status"] == "draft"


def test_saving_a_record_unchanged_keeps_its_version(collection, post_record, put_record):
    record = post_record(collection)

    assert put_record(collection, record).json() == record


def test_change_increments_the_version(collection, post_record, put_record):
    record = post_record(collection)

    assert put_record(collection, record, status="unpublished").json()["version"] == 2


def test_stale_save_is_refused(collection, post_record, put_record):
    record = post_record(collection)
    put_record(collection, record, status="unpublished")

    assert get_error(put_record(collection, record, status="draft")) == (409, "stale_version")


def test_only_one_of_simultaneous_saves_succeeds(post_record, put_record):
    record = post_record("venues")

    def save_phone(digit):
        return put_record("venues", record, phone=f"031200000{digit}")

    assert send_concurrently(save_phone, range(4)) == [200, 409, 409, 409]


def test_saving_an_unknown_record_is_not_found(collection, post_record, put_record):
    record = {**post_record(collection), "id": str(uuid4())}

    assert get_error(put_record(collection, record)) == (404, "not_found")


def test_last_change_names_the_editor_and_action(collection, post_record, put_record, editor):
    response = put_record(collection, post_record(collection), status="unpublished")

    change = response.json()["lastChange"]
    assert (change["editorName"], change["action"]) == (editor.display_name, "unpublished")


def test_audit_records_which_fields_changed(db, post_record, put_record):
    put_record("venues", post_record("venues"), lat=42.5, phone="0312 000000")

    entries = db.scalars(select(AuditEntry).order_by(AuditEntry.id))

    assert [(entry.action, entry.changed_fields) for entry in entries] == [
        ("created", []),
        ("updated", ["lat", "phone"]),
    ]


def test_media_keys_of_every_kind_count_as_referenced(db):
    venue = create_venue(db, photo_keys=["photo"], status="draft")
    create_event(db, venue, poster_key="poster")
    create_event(db, venue)
    create_tour(db, venue, scenes=[build_scene("panorama")])
    create_article(db, image_keys=["image"])

    keys = db.scalars(select_content_media_keys())

    assert sorted(keys) == ["image", "panorama", "photo", "poster"]
