import socket
import ssl
import subprocess
from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.accounts.requests import receive_code, request_code, verify_code
from tests.factories.accounts import create_user
from tests.processes import find_free_port
from tests.responses import get_error

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test "
    "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


@pytest.fixture(params=["starttls", "tls"])
def certificate_path(request, inbox, settings, monkeypatch, tmp_path):
    """Switch the inbox and the settings to TLS, with a self-signed certificate."""
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=tmp_path, check=True, capture_output=True)
    inbox.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    inbox.tls_context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    inbox.has_implicit_tls = request.param == "tls"
    monkeypatch.setattr(settings, "smtp_security", request.param)
    return tmp_path / "certificate.pem"


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("ru", "Код для входа в Muras"),
        ("ky", "Muras колдонмосуна кирүү коду"),
        ("en", "Your Muras sign-in code"),
    ],
)
def test_message_is_in_the_requested_language(client, inbox, language, expected_subject):
    request_code(client, language=language)

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == ("visitor@example.org", expected_subject)


def test_message_defaults_to_the_accounts_language(client, db, inbox):
    request_code(client, create_user(db, language="en").email)

    assert inbox.messages[0]["Subject"] == "Your Muras sign-in code"


def test_unreachable_smtp_server_is_503(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_stalled_smtp_server_is_503(client, settings, monkeypatch):
    monkeypatch.setattr("muras.accounts.mail.SMTP_TIMEOUT_SECONDS", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setattr(settings, "smtp_port", listener.getsockname()[1])

        assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_failed_request_can_be_repeated_at_once(client, inbox):
    inbox.is_refusing = True
    assert request_code(client).status_code == 503

    inbox.is_refusing = False
    assert request_code(client).status_code == 200


def test_failed_resend_keeps_the_earlier_code(client, inbox, clock):
    code = receive_code(client, inbox)
    clock.shift(timedelta(seconds=60))
    inbox.is_refusing = True

    assert request_code(client).status_code == 503
    assert verify_code(client, code).status_code == 200


def test_trusted_server_receives_the_credentials_and_the_message(
    client, inbox, settings, monkeypatch, certificate_path
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    monkeypatch.setattr(settings, "smtp_username", "muras")
    monkeypatch.setattr(settings, "smtp_password", SecretStr("smtp password"))

    request_code(client)

    assert (inbox.credentials, len(inbox.messages)) == (["muras", "smtp password"], 1)


def test_server_with_an_untrusted_certificate_receives_nothing(client, inbox, certificate_path):
    assert (request_code(client).status_code, inbox.messages) == (503, [])


def test_server_without_starttls_receives_nothing(client, inbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_security", "starttls")

    assert (request_code(client).status_code, inbox.messages) == (503, [])
