import pytest

from tests.concurrency import send_concurrently
from tests.factories.reviews import create_favorite
from tests.factories.venues import create_venue


def list_favorites(client, headers, **query):
    return client.get("/me/favorites", headers=headers, params=query).json()


def test_added_favorite_is_listed_with_its_venue(client, db, visitor_headers):
    venue = create_venue(db)

    client.put(f"/me/favorites/{venue.id}", headers=visitor_headers)

    [favorite] = list_favorites(client, visitor_headers)["items"]
    assert (favorite["venueId"], favorite["isAvailable"]) == (str(venue.id), True)
    assert favorite["venue"] == client.get("/venues").json()["items"][0]


def test_double_tap_adds_one_favorite(client, db, visitor_headers):
    paths = [f"/me/favorites/{create_venue(db).id}"] * 4

    statuses = send_concurrently(lambda path: client.put(path, headers=visitor_headers), paths)

    assert statuses == [204] * 4
    assert len(list_favorites(client, visitor_headers)["items"]) == 1


def test_removal_can_be_repeated(client, db, visitor, visitor_headers):
    path = f"/me/favorites/{create_favorite(db, visitor, create_venue(db)).venue_id}"

    statuses = [client.delete(path, headers=visitor_headers).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_favorites(client, visitor_headers)["items"] == []


def test_list_omits_other_users_favorites(client, db, editor, visitor_headers):
    create_favorite(db, editor, create_venue(db))

    assert list_favorites(client, visitor_headers)["items"] == []


def test_pages_run_from_the_latest_favorite(client, db, visitor, visitor_headers):
    for venue_type in ("museum", "theater", "gallery"):
        create_favorite(db, visitor, create_venue(db, type=venue_type))

    first = list_favorites(client, visitor_headers, limit=2)
    second = list_favorites(client, visitor_headers, cursor=first["nextCursor"])

    venue_types = [favorite["venue"]["type"] for favorite in first["items"] + second["items"]]
    assert venue_types == ["gallery", "theater", "museum"]


@pytest.mark.parametrize(("status", "expected"), [("unpublished", [False]), ("draft", [])])
def test_unpublished_venue_is_unavailable_and_a_draft_is_omitted(
    client, db, visitor, visitor_headers, status, expected
):
    create_favorite(db, visitor, create_venue(db, status=status))

    favorites = list_favorites(client, visitor_headers)["items"]

    assert [favorite["isAvailable"] for favorite in favorites] == expected


def test_draft_cannot_be_added(client, db, visitor_headers):
    venue = create_venue(db, status="draft")

    assert client.put(f"/me/favorites/{venue.id}", headers=visitor_headers).status_code == 404


def test_guest_has_no_favorites(client):
    assert client.get("/me/favorites").status_code == 401
