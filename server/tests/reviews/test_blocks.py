from uuid import uuid4

import pytest

from tests.factories.reviews import create_review
from tests.reviews.requests import list_reviews


@pytest.fixture
def blocked_id(client, db, venue, visitor_headers):
    author_id = create_review(db, venue).user_id
    client.put(f"/me/blocks/{author_id}", headers=visitor_headers).raise_for_status()
    return str(author_id)


def test_block_hides_the_author_from_the_blocker_only(
    client, venue, blocked_id, visitor_headers, editor_headers
):
    assert list_reviews(client, venue, visitor_headers) == []
    assert len(list_reviews(client, venue, editor_headers)) == 1


def test_repeated_block_is_listed_once(client, blocked_id, visitor_headers):
    assert client.put(f"/me/blocks/{blocked_id}", headers=visitor_headers).status_code == 204

    page = client.get("/me/blocks", headers=visitor_headers).json()
    assert page["items"] == [{"userId": blocked_id, "displayName": "Айгерим"}]


def test_unblock_shows_the_author_again(client, venue, blocked_id, visitor_headers):
    client.delete(f"/me/blocks/{blocked_id}", headers=visitor_headers)

    assert len(list_reviews(client, venue, visitor_headers)) == 1


def test_user_cannot_block_themselves(client, visitor, visitor_headers):
    assert client.put(f"/me/blocks/{visitor.id}", headers=visitor_headers).status_code == 422


def test_blocking_an_unknown_user_is_404(client, visitor_headers):
    assert client.put(f"/me/blocks/{uuid4()}", headers=visitor_headers).status_code == 404
