from datetime import UTC, datetime, timedelta

import jwt
import pytest

from tests.accounts.requests import log_in
from tests.factories.accounts import build_headers, create_headers, create_user, create_user_session
from tests.responses import get_error


def test_log_in_ignores_the_case_of_the_address(client, visitor):
    assert log_in(client, "VISITOR@example.org").json()["user"]["id"] == str(visitor.id)


def test_wrong_password_is_refused(client, visitor):
    assert get_error(log_in(client, password="wrong password")) == (401, "invalid_credentials")


def test_unknown_address_answers_like_a_wrong_password(client, visitor):
    expected = log_in(client, password="wrong password").json()

    assert log_in(client, "nobody@example.org").json() == expected


def test_account_without_a_password_refuses_every_password(client, db):
    user = create_user(db, password_hash=None)

    assert get_error(log_in(client, user.email)) == (401, "invalid_credentials")


def test_log_out_revokes_only_its_own_session(client, db, settings, visitor, visitor_headers):
    other_headers = create_headers(db, settings, visitor)

    assert client.post("/auth/logout", headers=visitor_headers).status_code == 204

    assert client.get("/me", headers=visitor_headers).status_code == 401
    assert client.get("/me", headers=other_headers).status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_is_unauthenticated(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(client, db, visitor, key, algorithm):
    claims = {"aud": "session", "sub": str(create_user_session(db, visitor).id)}

    response = client.get("/me", headers=build_headers(jwt.encode(claims, key, algorithm)))

    assert response.status_code == 401


def test_expired_session_is_refused(client, db, settings, visitor):
    headers = create_headers(
        db, settings, visitor, expires_at=datetime.now(UTC) - timedelta(days=1)
    )

    assert client.get("/me", headers=headers).status_code == 401


def test_role_change_applies_to_an_open_session(client, db, editor, editor_headers):
    editor.role = "visitor"
    db.commit()

    assert get_error(client.get("/editor/reviews", headers=editor_headers)) == (403, "forbidden")
