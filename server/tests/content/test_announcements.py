import pytest

from tests.factories.venues import create_venue


@pytest.fixture
def announced_ids(monkeypatch):
    entity_ids = []
    monkeypatch.setattr(
        "muras.content.saving.announce_change",
        lambda _session, _entity_type, entity_id: entity_ids.append(str(entity_id)),
    )
    return entity_ids


def test_draft_is_never_announced(collection, post_record, put_record, announced_ids):
    put_record(collection, post_record(collection, status="draft"), status="unpublished")

    assert announced_ids == []


def test_publishing_a_draft_is_announced(collection, post_record, put_record, announced_ids):
    record = post_record(collection, status="draft")

    put_record(collection, record, status="published")

    assert announced_ids == [record["id"]]


def test_creating_and_unpublishing_are_both_announced(
    collection, post_record, put_record, announced_ids
):
    record = post_record(collection)

    put_record(collection, record, status="unpublished")

    assert announced_ids == [record["id"], record["id"]]


@pytest.mark.parametrize("collection", ["events", "tours"])
def test_record_of_a_draft_venue_is_not_announced(db, collection, post_record, announced_ids):
    post_record(collection, venueId=str(create_venue(db, status="draft").id))

    assert announced_ids == []
