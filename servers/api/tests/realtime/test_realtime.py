"""Writes go through the in-process app, so each event crosses from one process to another."""

import json

import pytest
from websockets.asyncio.client import connect

from tests.places.factories import create_place
from tests.support.lists import put_list
from tests.support.processes import ApiProcess
from tests.support.realtime import receive_close_code, receive_event, subscribe


@pytest.fixture(scope="module")
async def server(migrated_database):
    with ApiProcess() as process:
        await process.wait_until_healthy()
        yield process


@pytest.fixture
async def session_token(issue_tokens, user):
    return (await issue_tokens(user)).session_token


@pytest.fixture
async def websocket(server, session_token):
    async with subscribe(server, session_token) as connection:
        yield connection


async def test_announces_a_changed_place(websocket, db_session):
    await create_place(db_session)

    assert await receive_event(websocket) == {"type": "placesChanged"}


async def test_announces_a_review(websocket, db_session, client):
    await create_place(db_session, id="farm")
    await receive_event(websocket)

    await client.post("/places/farm/reviews", json={"rating": 4, "text": ""})

    events = [await receive_event(websocket) for _ in range(2)]
    assert {"type": "reviewsChanged", "placeId": "farm"} in events


async def test_announces_the_users_own_lists(websocket, client):
    await put_list(client, "summer")

    assert await receive_event(websocket) == {"type": "listsChanged"}


async def test_does_not_announce_the_lists_of_others(websocket, create_user, sign_in, db_session):
    await put_list(await sign_in(await create_user()), "summer")
    await create_place(db_session)

    assert await receive_event(websocket) == {"type": "placesChanged"}


async def test_ignores_a_malformed_notification(websocket, sql_connection, db_session):
    sql_connection.execute("NOTIFY smultron_events, 'not JSON'")
    await create_place(db_session)

    assert await receive_event(websocket) == {"type": "placesChanged"}


@pytest.mark.parametrize("message", ['{"sessionToken": "unknown"}', "{}", "not JSON", b"binary"])
async def test_refuses_a_first_message_without_a_valid_token(server, message):
    async with connect(server.realtime_url, proxy=None) as connection:
        await connection.send(message)

        assert await receive_close_code(connection) == 4401


async def test_sends_nothing_to_a_client_that_stays_silent(server, db_session):
    async with connect(server.realtime_url, proxy=None) as connection:
        await create_place(db_session)

        assert await receive_close_code(connection) == 4401


async def test_closes_after_an_unexpected_message(websocket):
    await websocket.send(json.dumps({"type": "hello"}))

    assert await receive_close_code(websocket) == 1008


async def test_closes_at_logout(websocket, create_client, session_token):
    await create_client(session_token).post("/auth/logout")

    assert await receive_close_code(websocket) == 4401


async def test_stays_open_when_another_device_logs_out(websocket, client, db_session):
    await client.post("/auth/logout")
    await create_place(db_session)

    assert await receive_event(websocket) == {"type": "placesChanged"}


async def test_closes_when_the_account_is_deleted(websocket, client):
    await client.delete("/account")

    assert await receive_close_code(websocket) == 4401


async def test_closes_when_the_token_expires(server, session_token, sql_connection):
    sql_connection.execute("UPDATE token_pairs SET session_token_expires_at = now() + '4 seconds'")

    async with subscribe(server, session_token) as connection:
        assert await receive_close_code(connection) == 4401
