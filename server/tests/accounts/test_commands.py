import pytest
from typer.testing import CliRunner

from muras.cli import cli
from tests.accounts.requests import log_in, receive_code, sign_up, verify_code
from tests.processes import run_command

CREATE_EDITOR = ["create-editor", "--email", "Visitor@example.org", "--display-name", "Нурлан"]


@pytest.fixture
def invoke_cli(settings):
    def invoke(*arguments, stdin=None):
        environment = {"DATABASE_URL": settings.database_url}
        return CliRunner().invoke(cli, arguments, input=stdin, env=environment)

    return invoke


def test_create_editor_reads_the_password_from_stdin(client, invoke_cli):
    invoke_cli(*CREATE_EDITOR, "--password-stdin", stdin="editor password\n")

    assert log_in(client, password="editor password").json()["user"]["role"] == "editor"


def test_create_editor_prompts_for_the_password_twice(client, invoke_cli):
    invoke_cli(*CREATE_EDITOR, stdin="editor password\neditor password\n")

    assert log_in(client, password="editor password").status_code == 200


def test_new_editors_address_counts_as_verified(client, inbox, invoke_cli):
    invoke_cli(*CREATE_EDITOR, "--password-stdin", stdin="editor password\n")

    assert verify_code(client, receive_code(client, inbox)).json()["mustSetPassword"] is False


def test_create_editor_refuses_a_short_password(db, invoke_cli):
    result = invoke_cli(*CREATE_EDITOR, "--password-stdin", stdin="short\n")

    assert str(result.exception) == "Invalid password: String should have at least 8 characters"


def test_create_editor_promotes_a_verified_account(client, visitor, invoke_cli):
    invoke_cli(*CREATE_EDITOR)

    assert log_in(client).json()["user"]["role"] == "editor"


@pytest.mark.parametrize(
    "arguments", [CREATE_EDITOR, ["set-role", "--email", "visitor@example.org", "--role", "editor"]]
)
def test_unverified_account_cannot_become_an_editor(client, environment, arguments):
    sign_up(client)

    result = run_command(environment, *arguments)

    assert (result.returncode, result.stderr) == (
        1,
        "visitor@example.org is not verified: its owner must sign in with an e-mail code first\n",
    )


def test_set_role_demotes_an_editor(client, editor_headers, invoke_cli):
    invoke_cli("set-role", "--email", "editor@example.org", "--role", "visitor")

    assert client.get("/me", headers=editor_headers).json()["role"] == "visitor"


def test_set_role_names_an_unknown_address(db, invoke_cli):
    result = invoke_cli("set-role", "--email", "nobody@example.org", "--role", "editor")

    assert str(result.exception) == "No account has the address nobody@example.org"
