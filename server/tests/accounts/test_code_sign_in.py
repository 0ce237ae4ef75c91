from datetime import timedelta

import pytest
from sqlalchemy import select

from muras.accounts.models import User
from tests.accounts.requests import log_in, receive_code, sign_up, verify_code
from tests.factories.accounts import build_headers
from tests.responses import get_error


@pytest.fixture
def signup_token(client, inbox):
    return verify_code(client, receive_code(client, inbox)).json()["signupToken"]


def complete_sign_up(client, signup_token):
    body = {"signupToken": signup_token, "displayName": "Бакыт", "language": "en"}
    return client.post("/auth/code/signup", json=body)


def test_code_signs_in_to_an_existing_account(client, inbox, visitor):
    token = verify_code(client, receive_code(client, inbox)).json()["token"]

    assert client.get("/me", headers=build_headers(token)).json()["id"] == str(visitor.id)


def test_code_for_an_unknown_address_creates_no_account(client, db, inbox):
    result = verify_code(client, receive_code(client, inbox)).json()

    assert (result["token"], result["user"]) == (None, None)
    assert db.scalars(select(User)).all() == []


def test_signup_token_creates_an_account_without_a_password(client, signup_token):
    user = complete_sign_up(client, signup_token).json()["user"]

    assert (user["email"], user["hasPassword"]) == ("visitor@example.org", False)


def test_signup_token_does_not_sign_in_to_an_existing_account(client, signup_token):
    complete_sign_up(client, signup_token)

    assert get_error(complete_sign_up(client, signup_token)) == (409, "email_taken")


def test_signup_token_expires_after_30_minutes(client, clock, signup_token):
    clock.shift(timedelta(minutes=30))

    assert get_error(complete_sign_up(client, signup_token)) == (401, "invalid_code")


def test_signup_token_is_not_a_session_token(client, signup_token):
    assert client.get("/me", headers=build_headers(signup_token)).status_code == 401


def test_first_code_revokes_the_earlier_password_and_sessions(client, inbox):
    earlier_token = sign_up(client).json()["token"]

    result = verify_code(client, receive_code(client, inbox)).json()

    assert result["mustSetPassword"] is True
    assert log_in(client).status_code == 401
    assert client.get("/me", headers=build_headers(earlier_token)).status_code == 401


def test_later_code_keeps_the_password_and_sessions(client, inbox, visitor_headers):
    result = verify_code(client, receive_code(client, inbox)).json()

    assert result["mustSetPassword"] is False
    assert log_in(client).status_code == 200
    assert client.get("/me", headers=visitor_headers).status_code == 200


def test_password_reset_by_code_lifts_the_sign_in_limit(client, inbox, visitor):
    for _ in range(10):
        log_in(client, password="forgotten")
    headers = build_headers(verify_code(client, receive_code(client, inbox)).json()["token"])

    client.put("/me/password", headers=headers, json={"newPassword": "remembered"})

    assert log_in(client, password="remembered").status_code == 200
