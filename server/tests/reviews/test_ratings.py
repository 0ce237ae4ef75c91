import pytest

from muras.reviews.ratings import calculate_average
from tests.concurrency import send_concurrently
from tests.factories.reviews import create_review
from tests.reviews.requests import get_rating, post_review, put_review


@pytest.mark.parametrize(
    ("rating_counts", "expected"),
    [([0, 0, 0, 0, 0], 0), ([0, 0, 0, 3, 1], 4.3), ([17, 3, 0, 0, 0], 1.2), ([0, 0, 0, 2, 1], 4.3)],
)
def test_average_rounds_half_up(rating_counts, expected):
    assert calculate_average(rating_counts) == expected


def test_new_reviews_update_the_rating_and_histogram(client, venue, sign_in_new_user):
    for rating in (4, 4, 4, 5):
        post_review(client, sign_in_new_user(), venue, rating=rating)

    assert get_rating(client, venue) == (4.3, 4)
    assert client.get(f"/venues/{venue.id}").json()["ratingCounts"] == [0, 0, 0, 3, 1]


def test_new_review_updates_the_cached_catalog(client, venue, visitor_headers):
    client.get("/venues")

    post_review(client, visitor_headers, venue, rating=3)

    assert client.get("/venues").json()["items"][0]["ratingAvg"] == 3


def test_edit_updates_the_rating(client, venue, visitor_headers):
    review_id = post_review(client, visitor_headers, venue, rating=5).json()["id"]

    put_review(client, visitor_headers, review_id, rating=2)

    assert get_rating(client, venue) == (2, 1)


def test_deleting_the_last_review_resets_the_rating(client, venue, visitor_headers):
    review_id = post_review(client, visitor_headers, venue).json()["id"]

    client.delete(f"/reviews/{review_id}", headers=visitor_headers)

    assert get_rating(client, venue) == (0, 0)


def test_reported_review_counts_and_hidden_review_does_not(client, db, venue, visitor_headers):
    create_review(db, venue, rating=2, status="reported")
    create_review(db, venue, rating=1, status="hidden")

    post_review(client, visitor_headers, venue, rating=5)

    assert get_rating(client, venue) == (3.5, 2)


def test_rating_is_exact_after_20_concurrent_reviews(client, venue, sign_in_new_user):
    writes = [(sign_in_new_user(), rating) for rating in [1, 4, 5, 5] * 5]

    statuses = send_concurrently(
        lambda write: post_review(client, write[0], venue, rating=write[1]), writes
    )

    assert statuses == [201] * 20
    assert get_rating(client, venue) == (3.8, 20)


def test_rating_is_exact_after_20_concurrent_edits_deletions_and_hides(
    client, venue, editor_headers, sign_in_new_user
):
    def prepare_request(action):
        headers = sign_in_new_user()
        review_id = post_review(client, headers, venue, rating=1).json()["id"]
        return {
            "edit": lambda: put_review(client, headers, review_id, rating=4),
            "delete": lambda: client.delete(f"/reviews/{review_id}", headers=headers),
            "hide": lambda: client.post(
                f"/editor/reviews/{review_id}/hide", headers=editor_headers
            ),
        }[action]

    requests = [prepare_request(action) for action in ["edit", "delete", "edit", "hide"] * 5]

    assert send_concurrently(lambda send: send(), requests) == [200] * 15 + [204] * 5
    assert get_rating(client, venue) == (4, 10)
