from datetime import UTC, datetime, timedelta

from tests.accounts.requests import log_in
from tests.factories.accounts import PASSWORD, create_headers
from tests.factories.reviews import create_favorite, create_review
from tests.factories.venues import create_venue
from tests.responses import get_error, list_field_errors


def set_password(client, headers, **fields):
    return client.put(
        "/me/password", headers=headers, json={"newPassword": "жаңы сырсөз", **fields}
    )


def test_update_changes_only_the_given_field(client, visitor_headers):
    client.patch("/me", headers=visitor_headers, json={"language": "en"})

    user = client.get("/me", headers=visitor_headers).json()
    assert (user["displayName"], user["language"]) == ("Айгерим", "en")


def test_update_ignores_a_requested_role(client, visitor_headers):
    body = {"displayName": "Бакыт", "role": "editor"}

    user = client.patch("/me", headers=visitor_headers, json=body).json()

    assert (user["displayName"], user["role"]) == ("Бакыт", "visitor")


def test_statistics_count_the_users_own_records(client, db, visitor, visitor_headers):
    venues = [create_venue(db) for _ in range(2)]
    create_favorite(db, visitor, venues[0])
    create_review(db, venues[0], visitor, photo_keys=["a", "b"])
    create_review(db, venues[1], visitor, photo_keys=["c"])
    create_review(db, venues[1], photo_keys=["d"])

    statistics = client.get("/me/statistics", headers=visitor_headers).json()

    assert statistics == {"favoriteCount": 1, "reviewCount": 2, "photoCount": 3}


def test_statistics_of_a_new_account_are_zero(client, visitor_headers):
    statistics = client.get("/me/statistics", headers=visitor_headers).json()

    assert statistics == {"favoriteCount": 0, "reviewCount": 0, "photoCount": 0}


def test_new_password_replaces_the_current_one(client, visitor_headers):
    assert set_password(client, visitor_headers, currentPassword=PASSWORD).status_code == 204

    assert log_in(client).status_code == 401
    assert log_in(client, password="жаңы сырсөз").status_code == 200


def test_new_password_revokes_the_other_sessions(client, db, settings, visitor, visitor_headers):
    other_headers = create_headers(db, settings, visitor)

    set_password(client, visitor_headers, currentPassword=PASSWORD)

    assert client.get("/me", headers=other_headers).status_code == 401
    assert client.get("/me", headers=visitor_headers).status_code == 200


def test_wrong_current_password_is_403(client, visitor_headers):
    response = set_password(client, visitor_headers, currentPassword="wrong password")

    assert get_error(response) == (403, "invalid_credentials")


def test_password_session_must_give_the_current_password(client, visitor_headers):
    response = set_password(client, visitor_headers)

    assert list_field_errors(response) == [("currentPassword", "required")]


def test_fresh_code_session_needs_no_current_password(client, db, settings, visitor):
    headers = create_headers(db, settings, visitor, is_opened_by_code=True)

    assert set_password(client, headers).status_code == 204


def test_code_session_needs_the_current_password_after_15_minutes(client, db, settings, visitor):
    created_at = datetime.now(UTC) - timedelta(minutes=15)
    headers = create_headers(db, settings, visitor, is_opened_by_code=True, created_at=created_at)

    assert list_field_errors(set_password(client, headers)) == [("currentPassword", "required")]
