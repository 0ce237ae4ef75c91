import pytest

from tests.concurrency import send_concurrently
from tests.factories.reviews import create_report, create_review
from tests.responses import get_error
from tests.reviews.requests import list_reviews, post_report


@pytest.mark.parametrize(("reporter_count", "expected_status"), [(2, "visible"), (3, "reported")])
def test_three_concurrent_reporters_mark_a_review(
    client, db, venue, sign_in_new_user, reporter_count, expected_status
):
    review = create_review(db, venue)
    reporters = [sign_in_new_user() for _ in range(reporter_count)]

    send_concurrently(lambda headers: post_report(client, headers, review), reporters)

    assert list_reviews(client, venue)[0]["status"] == expected_status


def test_one_users_repeated_reports_count_once(client, db, venue, visitor_headers):
    review = create_review(db, venue)

    report_ids = {post_report(client, visitor_headers, review).json()["id"] for _ in range(3)}

    assert len(report_ids) == 1
    assert list_reviews(client, venue)[0]["status"] == "visible"


def test_resolved_reports_do_not_count(client, db, venue, visitor_headers):
    review = create_review(db, venue)
    for _ in range(3):
        create_report(db, review, is_resolved=True)

    post_report(client, visitor_headers, review)

    assert list_reviews(client, venue)[0]["status"] == "visible"


def test_own_review_cannot_be_reported(client, db, venue, visitor, visitor_headers):
    response = post_report(client, visitor_headers, create_review(db, venue, visitor))

    assert get_error(response) == (403, "own_review")


def test_hidden_review_cannot_be_reported(client, db, venue, visitor_headers):
    review = create_review(db, venue, status="hidden")

    assert post_report(client, visitor_headers, review).status_code == 404
