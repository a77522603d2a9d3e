"""Shared fixtures. Each run creates a database of its own on the server at DATABASE_URL."""

import asyncio
import os
import uuid

import httpx
import psycopg
import pytest
from typer.testing import CliRunner

from smultron import cli
from smultron.accounts.models import User
from smultron.app import create_app
from smultron.auth.passwords import hash_password
from smultron.auth.sessions import start_session
from smultron.core.database import Base, get_engine, open_session
from smultron.core.migrations import upgrade_database
from smultron.core.settings import Settings, get_settings
from smultron.mail.delivery import send_due_mails
from tests.support.database import create_temporary_database, generate_database_url
from tests.support.mailbox import Mailbox
from tests.support.settings import PASSWORD, PUBLIC_URL, TEST_ENVIRONMENT

DATABASE_URL = generate_database_url()


@pytest.fixture(scope="session", autouse=True)
def environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(Settings.model_config, "env_file", None)
        for name in [name for name in os.environ if name.startswith("SMULTRON_")]:
            monkeypatch.delenv(name)
        for name, value in TEST_ENVIRONMENT.items():
            monkeypatch.setenv(name, value)
        monkeypatch.setenv("DATABASE_URL", DATABASE_URL)
        get_settings.cache_clear()
        yield


@pytest.fixture
def override_settings(monkeypatch):
    """Return a function that replaces settings for one test."""

    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture(scope="session")
async def migrated_database(environment):
    """Create and migrate the database, and return its URL."""
    with create_temporary_database(DATABASE_URL):
        upgrade_database()
        yield DATABASE_URL
        await get_engine().dispose()


@pytest.fixture(scope="session")
def sql_connection(migrated_database):
    """A synchronous psycopg connection in autocommit mode."""
    with psycopg.connect(migrated_database, autocommit=True) as connection:
        yield connection


@pytest.fixture
def database(migrated_database, sql_connection):
    """Return the database's URL, and empty its tables afterwards."""
    yield migrated_database
    statements = [
        f"DELETE FROM {table.name}"
        for table in reversed(Base.metadata.sorted_tables)
        if table.name != "catalogue_version"
    ]
    # TRUNCATE is far slower. The second pass removes the tombstones that the first one wrote.
    sql_connection.execute(";".join(statements * 2))
    # Without tombstones, only a reset removes the places from the cached snapshot.
    sql_connection.execute("SELECT reset_catalogue_version()")


@pytest.fixture
async def db_session(database):
    """A session of the test's own. Commit it before a request that reads its rows."""
    async with open_session() as session:
        yield session


@pytest.fixture(scope="session")
def app(environment):
    return create_app()


@pytest.fixture
def create_client(app, database):
    """Return a function that builds an HTTP client, optionally with a session token."""

    def create(session_token=None, client_host="127.0.0.1"):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app, client=(client_host, 50000)),
            base_url=PUBLIC_URL,
            headers={"Authorization": f"Bearer {session_token}"} if session_token else {},
        )

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
def create_user(database, password_hash):
    """Return a function that commits a user whose password is PASSWORD."""

    async def create(**values):
        defaults = {
            "email": f"{uuid.uuid4().hex[:8]}@example.com",
            "display_name": "Test Traveller",
            "password_hash": password_hash,
        }
        async with open_session() as session:
            user = User(**(defaults | values))
            session.add(user)
            await session.commit()
            return user

    return create


@pytest.fixture
def issue_tokens(database):
    """Return a function that starts a session for a user and returns its tokens."""

    async def issue(user):
        async with open_session() as session:
            tokens = await start_session(session, user)
            await session.commit()
            return tokens

    return issue


@pytest.fixture
def sign_in(create_client, issue_tokens):
    """Return a function that builds a client with a new session of a user."""

    async def create_signed_in_client(user):
        return create_client((await issue_tokens(user)).session_token)

    return create_signed_in_client


@pytest.fixture
async def user(create_user):
    return await create_user(email="traveller@example.com")


@pytest.fixture
async def client(sign_in, user):
    """A client that is signed in as `user`."""
    return await sign_in(user)


@pytest.fixture
async def other_client(create_user, sign_in):
    """A client that is signed in as a second user."""
    return await sign_in(await create_user(email="other@example.com", display_name="Other"))


@pytest.fixture
def mailbox(override_settings):
    with Mailbox() as smtp_server:
        override_settings(smtp_port=smtp_server.port)
        yield smtp_server


@pytest.fixture
def deliver_mail(database, mailbox):
    """Return a function that does the work of Celery's sweep."""

    async def deliver():
        async with open_session() as session:
            await send_due_mails(session)

    return deliver


@pytest.fixture
def request_code(anonymous_client, deliver_mail, mailbox):
    """Return a function that posts to a route that sends a link, and returns the link's code."""

    async def request(path, **body):
        response = await anonymous_client.post(path, json=body)
        assert response.status_code == 202
        await deliver_mail()
        return mailbox.get_last_code()

    return request


@pytest.fixture
def run_command(database):
    """Return a function that runs the `smultron` command line."""

    async def run(*arguments, stdin=None):
        # Commands start an event loop, so they need a thread of their own.
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, input=stdin)

    return run


@pytest.fixture
def photo_directory(override_settings, tmp_path):
    """Store processed photos in the test's temporary directory."""
    override_settings(photo_directory=tmp_path)
    return tmp_path
