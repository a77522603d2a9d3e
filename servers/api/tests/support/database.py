import os
import uuid
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# Without DATABASE_URL, libpq's defaults and the PG* variables select the role and the port.
SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres"


def build_database_url(database_name):
    url = make_url(SERVER_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def generate_database_url():
    """Return the URL of a database that does not exist yet, on the server at DATABASE_URL."""
    return build_database_url(f"smultron_temporary_{uuid.uuid4().hex[:12]}")


@contextmanager
def create_temporary_database(database_url):
    name = sql.Identifier(make_url(database_url).database)
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
        try:
            yield
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))
