from datetime import UTC, datetime
from uuid import UUID

import pytest

from tests.factories.accounts import build_headers, create_user
from tests.factories.reviews import create_favorite, create_report, create_review
from tests.factories.tours import create_tour
from tests.factories.venues import create_venue
from tests.responses import list_field_errors
from tests.reviews.requests import list_reviews


def test_pages_run_newest_first_through_equal_timestamps(client, db, venue):
    for number, day in enumerate([1, 2, 2, 3], start=1):
        created_at = datetime(2026, 5, day, tzinfo=UTC)
        create_review(db, venue, id=UUID(int=number), rating=number, created_at=created_at)
    path = f"/venues/{venue.id}/reviews"

    first = client.get(path, params={"limit": 2}).json()
    second = client.get(path, params={"limit": 2, "cursor": first["nextCursor"]}).json()

    assert [review["rating"] for review in first["items"] + second["items"]] == [4, 3, 2, 1]
    assert second["nextCursor"] is None


def test_malformed_cursor_is_422(client, venue):
    response = client.get(f"/venues/{venue.id}/reviews?cursor=abc")

    assert list_field_errors(response) == [("cursor", "invalid_format")]


def test_reported_review_is_listed_and_hidden_review_is_not(client, db, venue):
    create_review(db, venue, status="reported")
    create_review(db, venue, status="hidden")

    assert [review["status"] for review in list_reviews(client, venue)] == ["reported"]


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_reviews_of_a_venue_that_is_not_published_are_404(client, db, status):
    review = create_review(db, create_venue(db, status=status))

    assert client.get(f"/venues/{review.venue_id}/reviews").status_code == 404


def test_stale_token_reads_as_a_guest(client, db, venue):
    create_review(db, venue)

    assert len(list_reviews(client, venue, build_headers("stale"))) == 1


def test_author_sees_that_their_review_is_hidden(client, db, venue, visitor, visitor_headers):
    create_tour(db, venue)
    own_review = create_review(db, venue, visitor, status="hidden")
    create_review(db, venue)

    [review] = client.get("/me/reviews", headers=visitor_headers).json()["items"]

    assert (review["id"], review["status"]) == (str(own_review.id), "hidden")
    assert (review["venue"]["id"], review["venue"]["hasTour"]) == (str(venue.id), True)


def test_own_reviews_filter_by_venue(client, db, venue, visitor, visitor_headers):
    create_review(db, venue, visitor, rating=2)
    create_review(db, create_venue(db), visitor, rating=3)

    page = client.get(f"/me/reviews?venueId={venue.id}", headers=visitor_headers).json()

    assert [review["rating"] for review in page["items"]] == [2]


def test_own_reviews_mark_an_unpublished_venue_and_omit_a_draft(
    client, db, visitor, visitor_headers
):
    for status in ("published", "unpublished", "draft"):
        create_review(db, create_venue(db, status=status), visitor)

    page = client.get("/me/reviews", headers=visitor_headers).json()

    assert [review["isVenueAvailable"] for review in page["items"]] == [False, True]


def test_guests_page_takes_one_query(client, db, venue, record_queries):
    for _ in range(5):
        create_review(db, venue)

    with record_queries() as queries:
        list_reviews(client, venue)

    assert len(queries) == 1


@pytest.mark.parametrize(
    "path",
    ["/venues/{id}/reviews", "/me/reviews", "/me/favorites", "/me/blocks", "/editor/reviews"],
)
def test_signed_in_list_takes_one_query_after_authentication(
    client, db, venue, editor, editor_headers, record_queries, path
):
    for _ in range(3):
        other_venue = create_venue(db)
        create_review(db, other_venue, editor)
        create_favorite(db, editor, other_venue)
        create_report(db, create_review(db, venue, status="reported"))
        client.put(f"/me/blocks/{create_user(db).id}", headers=editor_headers)

    with record_queries() as queries:
        page = client.get(path.format(id=venue.id), headers=editor_headers).json()

    assert (len(page["items"]), len(queries)) == (3, 2)
