import asyncio

import pytest
from psycopg import sql

from smultron.core.database import Base
from tests.places.factories import create_place
from tests.support.errors import get_error
from tests.support.lists import put_list
from tests.support.settings import PASSWORD


@pytest.fixture
async def active_client(client, other_client, user, db_session, request_code):
    """A client whose user has a row in every table that can name a user."""
    await create_place(db_session, id="farm")
    await client.post("/places/farm/reviews", json={"rating": 1, "text": "My review"})
    other_review = await other_client.post("/places/farm/reviews", json={"rating": 5, "text": ""})
    other_user = await other_client.get("/account")
    await request_code("/auth/link", email=user.email)

    responses = [
        await client.post(f"/reviews/{other_review.json()['id']}/reports", json={"reason": "spam"}),
        await client.put(f"/blocked-authors/{other_user.json()['id']}"),
        await other_client.put(f"/blocked-authors/{user.id}"),
        await put_list(client, "summer", ["farm"]),
        await put_list(other_client, "winter", ["farm"]),
        await client.post("/auth/link", json={"email": user.email}),
    ]
    assert all(response.is_success for response in responses)
    return client


def find_tables_containing(connection, text):
    query = sql.SQL("SELECT EXISTS (SELECT FROM {} AS row WHERE strpos(row::text, %s) > 0)")
    return [
        table
        for table in Base.metadata.tables
        if connection.execute(query.format(sql.Identifier(table)), [text]).fetchone()[0]
    ]


async def test_the_export_holds_the_users_own_data(active_client, user):
    export = (await active_client.get("/account/export")).json()

    assert export["account"]["email"] == user.email
    assert [trip_list["name"] for trip_list in export["lists"]] == ["summer"]
    assert [review["text"] for review in export["reviews"]] == ["My review"]
    assert [len(export[key]) for key in ("sessions", "reviewReports", "blockedAuthors")] == [1] * 3


async def test_the_export_holds_no_secret_and_no_other_address(active_client):
    export = (await active_client.get("/account/export")).text

    assert "argon2" not in export
    assert "other@example.com" not in export


async def test_no_row_names_a_deleted_user(active_client, user, sql_connection):
    identifiers = [str(user.id), user.email, user.display_name, "My review", "summer"]
    assert all(find_tables_containing(sql_connection, text) for text in identifiers)

    await active_client.delete("/account")

    assert not any(find_tables_containing(sql_connection, text) for text in identifiers)


async def test_deletion_keeps_the_data_of_others(active_client, other_client):
    await active_client.delete("/account")

    export = (await other_client.get("/account/export")).json()

    assert (len(export["lists"]), len(export["reviews"])) == (1, 1)


async def test_deletion_ends_the_sessions_of_other_devices(
    client, issue_tokens, create_client, user
):
    tokens = await issue_tokens(user)
    other_device = create_client(tokens.session_token)

    await client.delete("/account")

    refresh = await other_device.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})
    assert get_error(await other_device.get("/account")) == (401, "unauthorized")
    assert get_error(refresh) == (401, "invalid_refresh_token")


async def test_the_same_details_fail_after_deletion(client, user):
    await client.delete("/account")

    response = await client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert get_error(response) == (401, "unknown_email")


async def test_writes_during_deletion_get_an_answer_and_leave_no_row(
    active_client, user, db_session, sql_connection
):
    await create_place(db_session, id="cafe")

    responses = await asyncio.gather(
        active_client.post("/places/cafe/reviews", json={"rating": 3, "text": ""}),
        put_list(active_client, "autumn"),
        active_client.patch("/account", json={"theme": "dark"}),
        active_client.delete("/account"),
    )

    assert max(response.status_code for response in responses) < 500
    assert find_tables_containing(sql_connection, str(user.id)) == []
