from unittest.mock import ANY

import pytest

from tests.accounts.requests import log_in, sign_up
from tests.concurrency import send_concurrently
from tests.factories.accounts import build_headers
from tests.responses import get_error, list_field_errors


def test_sign_up_opens_a_session_for_the_new_visitor(client):
    response = sign_up(client, displayName="  Айгерим ")

    assert response.status_code == 201
    assert client.get("/me", headers=build_headers(response.json()["token"])).json() == {
        "id": ANY,
        "email": "visitor@example.org",
        "displayName": "Айгерим",
        "role": "visitor",
        "language": "ky",
        "createdAt": ANY,
        "hasPassword": True,
        "isSuspended": False,
    }


def test_sign_up_ignores_a_requested_role(client):
    assert sign_up(client, role="editor").json()["user"]["role"] == "visitor"


def test_address_in_another_case_is_taken(client, visitor):
    assert get_error(sign_up(client, email="Visitor@EXAMPLE.org")) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    assert send_concurrently(lambda _: sign_up(client), range(3)) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "visitor", "invalid_format"),
        ("email", "a@example.org\r\nBcc: b@example.org", "invalid_format"),
        ("email", "=?utf-8?q?b?=@example.org", "invalid_format"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 129, "too_long"),
        ("displayName", " А ", "too_short"),
        ("displayName", "я" * 41, "too_long"),
        ("displayName", "two\nlines", "invalid_format"),
        ("language", "de", "invalid_value"),
    ],
)
def test_invalid_field_is_named(client, field, value, expected_code):
    assert list_field_errors(sign_up(client, **{field: value})) == [(field, expected_code)]


def test_long_cyrillic_passwords_that_differ_in_the_last_letter_are_distinct(client):
    first_password, second_password = "ж" * 59 + "а", "ж" * 59 + "б"
    sign_up(client, email="first@example.org", password=first_password)
    sign_up(client, email="second@example.org", password=second_password)

    assert log_in(client, "first@example.org", first_password).status_code == 200
    assert log_in(client, "first@example.org", second_password).status_code == 401
    assert log_in(client, "second@example.org", second_password).status_code == 200
    assert log_in(client, "second@example.org", first_password).status_code == 401


def test_password_matches_in_either_unicode_composition(client):
    sign_up(client, password="новы\u0439 пароль")

    assert log_in(client, password="новы\u0438\u0306 пароль").status_code == 200
