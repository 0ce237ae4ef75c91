import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from muras.accounts.commands import create_editor, set_account_role
from muras.app import create_api
from muras.backups.commands import run_backup, run_restore
from muras.errors import ApplicationError, StartupError
from muras.migration import SERVER_DIRECTORY, apply_migrations, check_database
from muras.settings import DatabaseSettings, Settings, load_settings
from muras.spreadsheets.commands import export_spreadsheet, import_spreadsheet
from muras.worker import run_worker

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

cli = typer.Typer(
    help="The Muras server. Settings come from the environment.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.command("worker")(run_worker)
cli.command("create-editor")(create_editor)
cli.command("set-role")(set_account_role)
cli.command("import")(import_spreadsheet)
cli.command("export")(export_spreadsheet)
cli.command("backup")(run_backup)
cli.command("restore")(run_restore)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    apply_migrations(load_settings(DatabaseSettings).database_url)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Run the API."""
    settings = load_settings(Settings)
    check_database(settings.database_url)
    uvicorn.run(
        "muras.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        backlog=4096,
        forwarded_allow_ips=settings.trusted_proxies,
        server_header=False,
        # Uvicorn's access log would record query strings, which hold visitors' coordinates.
        access_log=False,
        log_config=None,
        timeout_graceful_shutdown=15,
        ws="websockets-sansio",
        ws_max_size=1024,
        ws_per_message_deflate=False,
    )


@cli.command("openapi")
def write_openapi(output: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI file from which the app's client is generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output.write_text(f"{document}\n", encoding="utf-8")


def run_cli() -> None:
    try:
        cli(prog_name="python -m muras")
    except (StartupError, ApplicationError) as error:
        sys.exit(str(error))
