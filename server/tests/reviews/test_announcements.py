import pytest

from tests.factories.reviews import create_review
from tests.factories.venues import create_venue
from tests.reviews.requests import post_review, put_review


@pytest.fixture
def changes(monkeypatch):
    changes = []
    monkeypatch.setattr(
        "muras.reviews.ratings.announce_change", lambda _session, *change: changes.append(change)
    )
    return changes


def test_new_review_is_announced_as_its_venue(client, venue, visitor_headers, changes):
    post_review(client, visitor_headers, venue)

    assert changes == [("venue", venue.id)]


def test_change_to_a_drafts_review_is_not_announced(client, db, editor_headers, changes):
    review = create_review(db, create_venue(db, status="draft"))

    client.post(f"/editor/reviews/{review.id}/hide", headers=editor_headers).raise_for_status()

    assert changes == []


def test_changes_to_a_hidden_review_are_not_announced(
    client, db, venue, visitor, visitor_headers, changes
):
    review = create_review(db, venue, visitor, status="hidden")
    put_review(client, visitor_headers, review.id, rating=1).raise_for_status()
    client.delete(f"/reviews/{review.id}", headers=visitor_headers).raise_for_status()
    assert changes == []
