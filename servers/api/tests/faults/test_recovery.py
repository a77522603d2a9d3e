import asyncio
from contextlib import asynccontextmanager, closing
from itertools import cycle

import psutil
import psycopg
import pytest

from tests.faults.load import WriteLoad
from tests.support.errors import get_error
from tests.support.lists import put_list
from tests.support.processes import wait_until
from tests.support.realtime import receive_close_code, receive_event, subscribe

UNAVAILABLE = (503, "service_unavailable")
BROKER_POLL_INTERVAL_SECONDS = 1


@pytest.fixture
def list_load(api_clients):
    clients = cycle(api_clients)
    return WriteLoad(lambda key: put_list(next(clients), key))


@pytest.fixture
def registration_load(api_clients):
    return WriteLoad(
        lambda key: api_clients[0].post("/auth/register", json={"email": f"{key}@example.com"})
    )


@asynccontextmanager
async def database_outage(postgres):
    await asyncio.to_thread(postgres.crash)
    try:
        yield
    finally:
        await asyncio.to_thread(postgres.start)


def query_column(postgres, statement):
    with psycopg.connect(postgres.url) as connection:
        return {value for (value,) in connection.execute(statement)}


def find_lost_lists(postgres, load):
    return load.acknowledged_keys - query_column(postgres, "SELECT id FROM trip_lists")


async def find_lost_mails(postgres, smtp_server, load):
    await wait_until(lambda: not query_column(postgres, "SELECT id FROM outbox_mails"))
    expected_recipients = {f"{key}@example.com" for key in load.acknowledged_keys}
    return expected_recipients - set(smtp_server.list_recipients())


def list_workers(api):
    children = psutil.Process(api.process.pid).children()
    return [
        child
        for child in children
        if child.status() != psutil.STATUS_ZOMBIE and "--multiprocessing-fork" in child.cmdline()
    ]


async def test_a_database_crash_loses_no_write_and_answers_503(postgres, list_load):
    async with list_load:
        async with database_outage(postgres):
            await wait_until(lambda: len(list_load.errors) >= 10)
        await list_load.wait_for_more_writes()

    assert set(list_load.errors) == {UNAVAILABLE}
    assert find_lost_lists(postgres, list_load) == set()


async def test_a_database_crash_loses_no_mail(postgres, smtp_server, registration_load):
    async with registration_load:
        async with database_outage(postgres):
            await wait_until(lambda: len(registration_load.errors) >= 10)
        await registration_load.wait_for_more_writes()

    assert set(registration_load.errors) == {UNAVAILABLE}
    assert await find_lost_mails(postgres, smtp_server, registration_load) == set()


@pytest.mark.parametrize("broker_table", ["kombu_message", "kombu_queue"])
async def test_celery_survives_a_database_crash_during_a_broker_query(
    postgres, smtp_server, registration_load, broker_table
):
    blocked_queries = (
        f"SELECT pid FROM pg_locks WHERE NOT granted AND relation = '{broker_table}'::regclass"
    )
    initial_mail_count = len(smtp_server.messages)

    async with registration_load:
        await wait_until(lambda: len(smtp_server.messages) > initial_mail_count)
        with closing(psycopg.connect(postgres.url)) as connection:
            connection.execute(f"LOCK TABLE {broker_table}")
            await wait_until(lambda: len(query_column(postgres, blocked_queries)) >= 3)
            await asyncio.sleep(BROKER_POLL_INTERVAL_SECONDS)
            async with database_outage(postgres):
                await wait_until(lambda: registration_load.errors)
        await registration_load.wait_for_more_writes()

    assert await find_lost_mails(postgres, smtp_server, registration_load) == set()


async def test_a_database_outage_never_rejects_a_session(postgres, api_clients):
    client = api_clients[0]

    async with database_outage(postgres):
        responses = [
            await client.get("/health"),
            await client.get("/account"),
            await client.get("/places"),
            await client.post("/auth/refresh", json={"refreshToken": "any"}),
        ]

    assert {get_error(response) for response in responses} == {UNAVAILABLE}


async def test_live_updates_resume_after_a_database_crash(postgres, api, api_clients):
    client = api_clients[0]
    session_token = client.headers["Authorization"].removeprefix("Bearer ")
    async with subscribe(api, session_token) as websocket, database_outage(postgres):
        assert await receive_close_code(websocket) == 1012

    async with subscribe(api, session_token) as websocket:
        await put_list(client, "after-the-crash")

        assert await receive_event(websocket) == {"type": "listsChanged"}


async def test_a_killed_api_worker_loses_no_write_and_is_replaced(postgres, api, list_load):
    async with list_load:
        killed_worker = list_workers(api)[0]
        killed_worker.kill()
        await wait_until(lambda: len(set(list_workers(api)) - {killed_worker}) == 2)
        await list_load.wait_for_more_writes()

    assert set(list_load.errors) <= {"connection lost"}
    assert find_lost_lists(postgres, list_load) == set()


async def test_a_killed_celery_worker_loses_no_mail(
    postgres, celery_worker, smtp_server, registration_load
):
    async with registration_load:
        celery_worker.kill()
        await registration_load.wait_for_more_writes()
    celery_worker.start()

    assert registration_load.errors == []
    assert await find_lost_mails(postgres, smtp_server, registration_load) == set()


async def test_an_smtp_outage_loses_no_mail(postgres, smtp_server, registration_load):
    failed_mails = (
        "SELECT id FROM outbox_mails WHERE attempt_count > 0"
        " AND next_attempt_at < now() + interval '5 seconds'"
    )

    async with registration_load:
        smtp_server.stop()
        await wait_until(lambda: query_column(postgres, failed_mails))
    smtp_server.start()

    assert registration_load.errors == []
    assert await find_lost_mails(postgres, smtp_server, registration_load) == set()
