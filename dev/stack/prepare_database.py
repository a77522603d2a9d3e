"""Create the database that DATABASE_URL names, migrate it, and run each seed step once.

With --recreate, an existing database is dropped first.
"""

import json
import runpy
import sys
from collections.abc import Callable
from functools import partial
from pathlib import Path

try:
    import psycopg
    from psycopg import sql
    from sqlalchemy import URL
    from sqlalchemy.ext.asyncio import AsyncSession

    from smultron import cli
    from smultron.accounts.models import User
    from smultron.auth.passwords import hash_password
    from smultron.core.database import get_database_url, run_with_session
    from smultron.core.migrations import upgrade_database
    from smultron.core.settings import PROJECT_DIRECTORY
except ModuleNotFoundError as error:
    sys.exit(f"The server's package {error.name} is missing. Run: poetry -C servers/api install")

DEV_DIRECTORY = Path(__file__).resolve().parents[1]


def connect_to_server(database_url: URL) -> psycopg.Connection:
    server_url = database_url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {server_url} ({reason}). "
            "Start it, or set DATABASE_URL=postgresql://user:password@host:5432/postgres."
        )


def import_catalogue() -> None:
    places_directory = PROJECT_DIRECTORY / "content" / "places"
    if exit_code := cli.app(["catalogue", "import", str(places_directory)], standalone_mode=False):
        sys.exit(exit_code)


async def create_accounts(db_session: AsyncSession) -> None:
    for account in json.loads((DEV_DIRECTORY / "accounts.json").read_text(encoding="utf-8")):
        db_session.add(
            User(
                email=account["email"],
                password_hash=await hash_password(account["password"]),
                display_name=account["displayName"],
                is_editor=account["isEditor"],
            )
        )


def list_seed_steps() -> dict[str, Callable[[], object]]:
    return {
        "catalogue": import_catalogue,
        "accounts": partial(run_with_session, create_accounts),
    } | {
        path.stem: partial(runpy.run_path, str(path), run_name="__main__")
        for path in sorted(DEV_DIRECTORY.glob("seed/*.py"))
    }


def prepare_database(server: psycopg.Connection, database_name: str, *, recreate: bool) -> None:
    identifier = sql.Identifier(database_name)
    if recreate:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))

    # The database's comment lists the completed seed steps, which keeps them out of the schema.
    row = server.execute(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
        [database_name],
    ).fetchone()
    if row is None:
        server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    completed_steps = row[0].split() if row and row[0] else []

    upgrade_database()

    for step_name, run_step in list_seed_steps().items():
        if step_name not in completed_steps:
            print(f"Seeding {database_name}: {step_name}", flush=True)
            run_step()
            completed_steps.append(step_name)
            comment = sql.SQL("COMMENT ON DATABASE {} IS {}")
            server.execute(comment.format(identifier, " ".join(completed_steps)))


if __name__ == "__main__":
    url = get_database_url()
    with connect_to_server(url) as connection:
        try:
            prepare_database(connection, str(url.database), recreate="--recreate" in sys.argv)
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(
                f"The role {connection.info.user} cannot create the database {url.database}. "
                f"As a superuser, run: ALTER ROLE {connection.info.user} CREATEDB"
            )
