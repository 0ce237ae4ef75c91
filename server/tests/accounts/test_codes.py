from datetime import timedelta

from muras.accounts.models import EmailCode
from tests.accounts.requests import EMAIL, get_wrong_code, receive_code, request_code, verify_code
from tests.concurrency import send_concurrently
from tests.responses import get_error


def test_request_does_not_reveal_whether_an_account_exists(client, inbox, visitor):
    responses = [request_code(client), request_code(client, "nobody@example.org")]

    assert [response.json() for response in responses] == [{"resendAfterSeconds": 60}] * 2


def test_code_is_stored_hashed(client, db, inbox):
    code = receive_code(client, inbox)

    assert db.get(EmailCode, EMAIL).code_hash != code


def test_code_works_once(client, inbox, visitor):
    code = receive_code(client, inbox)

    assert verify_code(client, code).status_code == 200
    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_code_works_once_under_concurrent_attempts(client, inbox, visitor):
    code = receive_code(client, inbox)

    assert send_concurrently(lambda _: verify_code(client, code), range(8)) == [200] + [401] * 7


def test_code_is_bound_to_its_address(client, inbox, editor):
    code = receive_code(client, inbox)

    assert verify_code(client, code, editor.email).status_code == 401


def test_code_expires_after_10_minutes(client, inbox, clock):
    code = receive_code(client, inbox)

    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_fifth_attempt_can_still_succeed(client, inbox):
    code = receive_code(client, inbox)
    for _ in range(4):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_five_concurrent_wrong_attempts_invalidate_the_code(client, inbox):
    code = receive_code(client, inbox)

    send_concurrently(lambda _: verify_code(client, get_wrong_code(code)), range(5))

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_ten_failures_block_even_a_new_code(client, inbox):
    for _ in range(10):
        verify_code(client, "000000")

    assert get_error(verify_code(client, receive_code(client, inbox))) == (429, "rate_limited")


def test_failure_count_resets_after_a_day(client, inbox, clock):
    for _ in range(10):
        verify_code(client, "000000")

    clock.shift(timedelta(days=1))

    assert verify_code(client, receive_code(client, inbox)).status_code == 200


def test_resend_within_60_seconds_names_the_wait(client, inbox, clock):
    request_code(client)
    clock.shift(timedelta(seconds=45))

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "15")
    assert len(inbox.messages) == 1


def test_concurrent_requests_send_one_message(client, inbox):
    assert send_concurrently(lambda _: request_code(client), range(4)) == [200, 429, 429, 429]
    assert len(inbox.messages) == 1


def test_resend_replaces_an_invalidated_code(client, inbox, clock):
    wrong_code = get_wrong_code(receive_code(client, inbox))
    for _ in range(5):
        verify_code(client, wrong_code)
    clock.shift(timedelta(seconds=60))

    assert verify_code(client, receive_code(client, inbox)).status_code == 200


def test_address_receives_at_most_20_codes_a_day(client, inbox, clock):
    for _ in range(20):
        request_code(client)
        clock.shift(timedelta(seconds=60))

    assert get_error(request_code(client)) == (429, "rate_limited")
    assert len(inbox.messages) == 20
