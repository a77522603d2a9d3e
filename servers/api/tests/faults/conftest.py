"""A whole deployment: PostgreSQL, two API workers, Celery with its scheduler, and SMTP."""

import httpx
import pytest
from sqlalchemy import NullPool, make_url
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from smultron.accounts.models import User
from smultron.auth.sessions import start_session
from tests.faults.postgres import PostgresInstance
from tests.support.mailbox import Mailbox
from tests.support.processes import ApiProcess, ServerProcess

# The writes are spread over many users, so that none reaches the limit of 100 lists.
USER_COUNT = 100


@pytest.fixture(scope="module")
def postgres():
    with PostgresInstance() as instance:
        yield instance


@pytest.fixture(scope="module")
def smtp_server():
    with Mailbox() as server:
        yield server


@pytest.fixture(scope="module")
def server_environment(postgres, smtp_server):
    environment = {
        "DATABASE_URL": postgres.url,
        "SMULTRON_BROKER_URL": "",
        "SMULTRON_SMTP_PORT": str(smtp_server.port),
        "SMULTRON_RATE_LIMIT_MULTIPLIER": "1000",
    }
    with ServerProcess("smultron", "migrate", environment=environment) as migration:
        assert migration.process.wait() == 0
    return environment


@pytest.fixture(scope="module")
def celery_worker(server_environment, tmp_path_factory):
    schedule_path = tmp_path_factory.mktemp("celery") / "schedule"
    arguments = ["worker", "--concurrency=1", "--beat", f"--schedule={schedule_path}"]
    with ServerProcess(
        "celery", "--app=smultron.worker", *arguments, environment=server_environment
    ) as process:
        yield process


@pytest.fixture(scope="module")
async def api(server_environment, celery_worker):
    with ApiProcess(worker_count=2, environment=server_environment) as process:
        await process.wait_until_healthy()
        yield process


@pytest.fixture(scope="module")
async def api_clients(api, postgres):
    """One signed-in HTTP client per user."""
    url = make_url(postgres.url).set(drivername="postgresql+psycopg")
    async with AsyncSession(create_async_engine(url, poolclass=NullPool)) as db_session:
        users = [User(email=f"user{index}@example.com") for index in range(USER_COUNT)]
        db_session.add_all(users)
        await db_session.flush()
        tokens = [(await start_session(db_session, user)).session_token for user in users]
        await db_session.commit()

    # Without keep-alive, each request can reach either worker.
    limits = httpx.Limits(max_keepalive_connections=0)
    async with httpx.AsyncHTTPTransport(limits=limits) as transport:
        yield [
            httpx.AsyncClient(
                transport=transport,
                base_url=api.url,
                headers={"Authorization": f"Bearer {token}"},
                timeout=60,
            )
            for token in tokens
        ]
