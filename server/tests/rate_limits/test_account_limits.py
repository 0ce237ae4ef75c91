from datetime import timedelta
from uuid import uuid4

import pytest

from tests.accounts.requests import log_in
from tests.concurrency import send_concurrently
from tests.factories.reviews import build_review_body


def fail_sign_ins(client, count):
    return send_concurrently(lambda _: log_in(client, password="wrong password"), range(count))


def test_concurrent_password_guesses_stop_at_ten(client, visitor):
    assert fail_sign_ins(client, 15) == [401] * 10 + [429] * 5


def test_limited_address_is_told_how_long_to_wait(client, visitor, clock):
    fail_sign_ins(client, 10)

    response = log_in(client)

    assert (response.status_code, response.json()["details"]["retryAfterSeconds"]) == (429, 900)


def test_limit_ends_after_15_minutes(client, visitor, clock):
    fail_sign_ins(client, 10)

    clock.shift(timedelta(minutes=15))

    assert log_in(client).status_code == 200


def test_limit_does_not_affect_other_addresses(client, visitor, editor):
    fail_sign_ins(client, 10)

    assert log_in(client, editor.email).status_code == 200


def test_successful_sign_ins_do_not_count(client, visitor):
    assert [log_in(client).status_code for _ in range(11)] == [200] * 11


@pytest.mark.parametrize(
    ("path", "body", "max_attempts"),
    [
        ("/venues/{id}/reviews", {"json": build_review_body()}, 60),
        ("/reviews/{id}/reports", {"json": {"reason": "spam"}}, 30),
        ("/media", {"files": {"file": b"not an image"}}, 120),
    ],
)
def test_failed_writes_count_toward_the_hourly_limit(
    client, visitor_headers, path, body, max_attempts
):
    statuses = [
        client.post(path.format(id=uuid4()), headers=visitor_headers, **body).status_code
        for _ in range(max_attempts + 1)
    ]

    assert statuses.index(429) == max_attempts
