"""The `smultron` command line."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from smultron.accounts.cli import app as users_app
from smultron.app import create_api
from smultron.catalogue.cli import app as catalogue_app
from smultron.core.errors import ApiError
from smultron.core.logging import configure_logging
from smultron.core.migrations import upgrade_database
from smultron.core.settings import SettingsError
from smultron.towns.cli import app as towns_app
from smultron.usage.cli import app as usage_app

MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 10
# With the default of 5 seconds, a busy host kills its workers while they are still importing.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

app = typer.Typer(
    help="Run and administer the Smultron server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(users_app, name="users")
app.add_typer(usage_app)
app.add_typer(catalogue_app, name="catalogue")
app.add_typer(towns_app, name="towns")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the HTTP API."""
    configure_logging()
    uvicorn.run(
        "smultron.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    upgrade_database()


@app.command("openapi")
def export_openapi(
    output: Annotated[Path | None, typer.Option(help="Write to this file, not to stdout.")] = None,
) -> None:
    """Export the OpenAPI document."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    if output:
        output.write_text(document + "\n", encoding="utf-8")
    else:
        typer.echo(document)


def main() -> None:
    try:
        app()
    except (SettingsError, ApiError) as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {str(error.orig).splitlines()[0]}")
