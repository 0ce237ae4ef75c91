from muras.settings import Settings, load_settings
from tests.processes import find_free_port, run_command


def get_failure_line(environment, command="serve", **variables):
    result = run_command({**environment, **variables}, command)
    assert result.returncode == 1
    [line] = result.stderr.splitlines()
    return line


def test_missing_setting_is_named(environment):
    line = get_failure_line(environment, MAIL_FROM="")

    assert line == "Missing or invalid settings: MAIL_FROM (Field required)"


def test_short_secret_is_named_without_its_value(environment):
    line = get_failure_line(environment, JWT_SECRET="hunter2")

    assert "JWT_SECRET" in line
    assert "hunter2" not in line


def test_unreachable_database_is_named_without_its_password(environment):
    url = f"postgresql://muras:hunter2@127.0.0.1:{find_free_port()}/muras"

    line = get_failure_line(environment, "migrate", DATABASE_URL=url)

    assert line.startswith("Cannot connect to PostgreSQL at DATABASE_URL")
    assert "hunter2" not in line


def test_database_without_migrations_names_the_command(environment, empty_database_url):
    line = get_failure_line(environment, DATABASE_URL=empty_database_url)

    assert line.endswith("run `python -m muras migrate`")


def test_cors_origins_are_a_comma_separated_list(environment, monkeypatch):
    variables = {**environment, "CORS_ORIGINS": "https://a.example, https://b.example"}
    for name, value in variables.items():
        monkeypatch.setenv(name, value)

    assert load_settings(Settings).cors_origins == ["https://a.example", "https://b.example"]
