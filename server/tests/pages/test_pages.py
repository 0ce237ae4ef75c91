import pytest

from muras.pages.rendering import TEXTS
from tests.accounts.requests import EMAIL, get_wrong_code, log_in


def list_key_paths(value, prefix=""):
    if isinstance(value, str):
        return [prefix]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [path for key, child in items for path in list_key_paths(child, f"{prefix}.{key}")]


def submit_email(client, email=EMAIL):
    return client.post("/delete-account?language=en", data={"email": email})


def submit_code(client, code):
    return client.post("/delete-account/confirm?language=en", data={"email": EMAIL, "code": code})


@pytest.mark.parametrize("language", ["ky", "en"])
def test_locale_has_the_keys_of_the_russian_one(language):
    assert list_key_paths(TEXTS[language]) == list_key_paths(TEXTS["ru"])


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/privacy", "Политика конфиденциальности"),
        ("/terms?language=ky", "Колдонуу шарттары"),
        ("/delete-account?language=en", "Delete account"),
    ],
)
def test_page_is_in_the_requested_language_or_russian(client, url, expected_title):
    assert f"<h1>{expected_title}</h1>" in client.get(url).text


def test_page_follows_the_browsers_first_supported_language(client):
    response = client.get("/terms", headers={"Accept-Language": "de-DE, ky-KG;q=0.9, en;q=0.8"})

    assert '<html lang="ky">' in response.text


def test_mailed_code_deletes_the_account(client, inbox, visitor):
    submit_email(client)

    response = submit_code(client, inbox.get_last_code())

    assert "Your account has been deleted" in response.text
    assert log_in(client).status_code == 401


def test_message_says_that_the_code_deletes_the_account(client, inbox):
    submit_email(client)

    assert inbox.messages[0]["Subject"] == "Your code to delete your Muras account"


def test_wrong_code_keeps_the_account(client, inbox, visitor):
    submit_email(client)

    response = submit_code(client, get_wrong_code(inbox.get_last_code()))

    assert "The code is wrong or has expired." in response.text
    assert log_in(client).status_code == 200


def test_missing_account_is_revealed_only_after_a_valid_code(client, inbox):
    assert "We sent a code to visitor@example.org." in submit_email(client).text
    assert "There is no account" in submit_code(client, inbox.get_last_code()).text


def test_invalid_address_is_returned_as_escaped_text(client):
    response = submit_email(client, '"><b>')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_mail_failure_is_shown(client, inbox):
    inbox.is_refusing = True

    response = submit_email(client)

    assert response.status_code == 503
    assert "We could not send the e-mail." in response.text
