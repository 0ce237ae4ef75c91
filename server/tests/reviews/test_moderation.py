from uuid import uuid4

import pytest

from tests.factories.media import build_jpeg, post_image
from tests.factories.reviews import create_report, create_review
from tests.factories.venues import create_venue
from tests.responses import get_error
from tests.reviews.requests import get_rating, list_reviews, post_report, post_review, put_review


@pytest.fixture
def moderate(client, editor_headers):
    def send_action(review_id, action):
        return client.post(f"/editor/reviews/{review_id}/{action}", headers=editor_headers)

    return send_action


@pytest.fixture
def list_queue(client, editor_headers):
    return lambda **query: client.get(
        "/editor/reviews", headers=editor_headers, params=query
    ).json()["items"]


@pytest.fixture
def queued_reviews(db, venue):
    """One review in each queue, told apart by rating, and two that are in none."""
    create_review(db, venue, rating=1, status="reported")
    create_report(db, create_review(db, venue, rating=2))
    create_report(db, create_review(db, venue, rating=3, status="hidden"))
    create_report(db, create_review(db, venue, rating=4), is_resolved=True)
    create_review(db, venue, rating=5)


@pytest.mark.parametrize(
    ("query", "expected_rating"), [({}, 1), ({"queue": "few_reports"}, 2), ({"queue": "hidden"}, 3)]
)
def test_queue_lists_only_its_reviews(queued_reviews, list_queue, query, expected_rating):
    assert [review["rating"] for review in list_queue(**query)] == [expected_rating]


def test_counts_match_the_queues(client, queued_reviews, editor_headers):
    counts = client.get("/editor/reviews/counts", headers=editor_headers).json()

    assert counts == {"reported": 1, "fewReports": 1, "hidden": 1}


def test_queue_counts_the_reasons_of_each_review(db, venue, list_queue):
    for reasons in (["other"], ["spam", "offensive", "spam"]):
        review = create_review(db, venue, status="reported")
        for reason in reasons:
            create_report(db, review, reason=reason)

    assert [review["reasonCounts"] for review in list_queue()] == [
        {"spam": 2, "offensive": 1, "other": 0},
        {"spam": 0, "offensive": 0, "other": 1},
    ]


def test_hide_removes_the_review_from_the_list_and_rating(client, db, venue, moderate):
    create_review(db, venue, rating=5)

    moderate(create_review(db, venue, rating=1, status="reported").id, "hide")

    assert [review["rating"] for review in list_reviews(client, venue)] == [5]
    assert get_rating(client, venue) == (5, 1)


def test_restore_returns_the_review_to_the_rating(client, db, venue, moderate):
    moderate(create_review(db, venue, rating=2, status="hidden").id, "restore")

    assert get_rating(client, venue) == (2, 1)


def test_restore_resolves_the_reports(db, venue, moderate, list_queue):
    review = create_review(db, venue, status="reported")
    create_report(db, review)

    moderate(review.id, "restore")

    assert list_queue() + list_queue(queue="few_reports") == []


def test_hiding_an_unknown_review_is_404(moderate):
    assert moderate(uuid4(), "hide").status_code == 404


def test_edited_hidden_review_stays_hidden(client, db, venue, visitor, visitor_headers):
    review = create_review(db, venue, visitor, status="hidden")

    assert put_review(client, visitor_headers, review.id, rating=1).json()["status"] == "hidden"


@pytest.mark.parametrize(("status", "expected"), [("hidden", "reported"), ("visible", "visible")])
def test_rewritten_review_enters_the_queue_only_after_a_hidden_one(
    client, db, venue, visitor, visitor_headers, status, expected
):
    review = create_review(db, venue, visitor, status=status)
    client.delete(f"/reviews/{review.id}", headers=visitor_headers)

    assert post_review(client, visitor_headers, venue).json()["status"] == expected


def test_suspended_author_cannot_write_edit_report_or_upload(
    client, db, venue, visitor, visitor_headers, editor_headers
):
    review = create_review(db, venue, visitor)
    client.put(f"/editor/users/{visitor.id}/suspension", headers=editor_headers)

    responses = [
        post_review(client, visitor_headers, create_venue(db)),
        put_review(client, visitor_headers, review.id),
        post_report(client, visitor_headers, create_review(db, venue)),
        post_image(client, visitor_headers, build_jpeg()),
    ]

    assert [get_error(response) for response in responses] == [(403, "account_suspended")] * 4


def test_queue_marks_a_suspended_author(client, db, venue, editor_headers, list_queue):
    review = create_review(db, venue, status="reported")

    client.put(f"/editor/users/{review.user_id}/suspension", headers=editor_headers)

    assert list_queue()[0]["isAuthorSuspended"] is True


def test_suspended_user_without_a_review_is_listed(client, visitor, editor_headers):
    client.put(f"/editor/users/{visitor.id}/suspension", headers=editor_headers)

    response = client.get("/editor/users/suspended", headers=editor_headers)

    assert response.json()["items"] == [
        {"id": str(visitor.id), "displayName": visitor.display_name}
    ]


def test_unsuspended_author_can_write_again(
    client, venue, visitor, visitor_headers, editor_headers
):
    client.put(f"/editor/users/{visitor.id}/suspension", headers=editor_headers)

    client.delete(f"/editor/users/{visitor.id}/suspension", headers=editor_headers)

    assert post_review(client, visitor_headers, venue).status_code == 201


def test_editor_cannot_be_suspended(client, editor, editor_headers):
    response = client.put(f"/editor/users/{editor.id}/suspension", headers=editor_headers)

    assert get_error(response) == (403, "forbidden")
