import asyncio
import json
from datetime import UTC, datetime, timedelta

import psycopg
import pytest

from smultron.core.settings import get_settings
from smultron.places.versions import force_full_sync
from tests.places.factories import create_photo, create_place


async def fetch_changes(client, since=None):
    response = await client.get("/places", params={"since": since} if since else {})
    assert response.status_code == 200
    return response.json()


async def get_cursor(client):
    return (await fetch_changes(client))["syncedAt"]


def list_ids(changes):
    return [place["id"] for place in changes["places"]]


async def test_first_sync_is_a_full_snapshot_without_archived_places(client, db_session):
    await create_place(db_session, "listed")
    await create_place(db_session, "archived", is_archived=True)

    changes = await fetch_changes(client)

    assert (list_ids(changes), changes["isFullSnapshot"]) == (["listed"], True)


async def test_omits_missing_translations(client, db_session):
    await create_place(db_session, description_en="Apples.", description_sv="Äpplen.")

    [place] = (await fetch_changes(client))["places"]

    assert (place["description"], place["tip"]) == ({"en": "Apples.", "sv": "Äpplen."}, {})


async def test_lists_photos_in_the_editors_order(client, db_session):
    await create_photo(db_session, "a", credit="Second")
    await create_photo(db_session, "b", credit="First")
    await create_place(db_session, photo_names=["b", "a"])

    [place] = (await fetch_changes(client))["places"]

    assert [photo["credit"] for photo in place["photos"]] == ["First", "Second"]


async def test_serves_plain_json_to_a_client_without_gzip(client, db_session):
    await create_place(db_session, "farm")

    response = await client.get("/places", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert list_ids(response.json()) == ["farm"]


async def test_unchanged_sync_is_empty(client, db_session):
    await create_place(db_session)
    cursor = await get_cursor(client)

    assert await fetch_changes(client, cursor) == {
        "places": [],
        "removedPlaceIds": [],
        "syncedAt": cursor,
        "isFullSnapshot": False,
    }


@pytest.mark.parametrize(
    ("statement", "expected_ids", "expected_removed_ids"),
    [
        ("UPDATE places SET name = 'New' WHERE id = 'farm'", ["farm"], []),
        ("UPDATE places SET review_count = 1 WHERE id = 'farm'", ["farm"], []),
        ("UPDATE places SET name = name", [], []),
        ("UPDATE places SET is_archived = true WHERE id = 'farm'", [], ["farm"]),
        ("UPDATE places SET id = 'renamed' WHERE id = 'farm'", ["renamed"], ["farm"]),
        ("DELETE FROM places WHERE id = 'farm'", [], ["farm"]),
        ("UPDATE photos SET credit = 'New'", ["farm"], []),
        ("DELETE FROM photos", ["farm"], []),
        ("INSERT INTO place_photos VALUES ('other', 'red-barn', 0)", ["other"], []),
    ],
)
async def test_syncs_a_direct_database_change(
    client, db_session, sql_connection, statement, expected_ids, expected_removed_ids
):
    await create_photo(db_session, "red-barn")
    await create_place(db_session, "farm", photo_names=["red-barn"])
    await create_place(db_session, "other")
    cursor = await get_cursor(client)

    sql_connection.execute(statement)

    changes = await fetch_changes(client, cursor)
    assert (list_ids(changes), changes["removedPlaceIds"]) == (expected_ids, expected_removed_ids)


async def test_a_recreated_place_is_not_reported_as_removed(client, db_session, sql_connection):
    await create_place(db_session, "farm")
    cursor = await get_cursor(client)
    sql_connection.execute("DELETE FROM places")
    db_session.expunge_all()
    await create_place(db_session, "farm")

    changes = await fetch_changes(client, cursor)

    assert (list_ids(changes), changes["removedPlaceIds"]) == (["farm"], [])


async def test_full_snapshot_follows_a_change(client, db_session, sql_connection):
    await create_place(db_session)
    await fetch_changes(client)

    sql_connection.execute("UPDATE places SET name = 'New'")

    assert (await fetch_changes(client))["places"][0]["name"] == "New"


async def test_serves_more_concurrent_first_syncs_than_pooled_connections(client, db_session):
    await create_place(db_session, "farm")
    request_count = 4 * get_settings().database_pool_size

    responses = await asyncio.gather(*(client.get("/places") for _ in range(request_count)))

    assert {response.status_code for response in responses} == {200}


async def test_cursor_does_not_skip_a_late_commit(client, db_session, database):
    await create_place(db_session, "late")
    with psycopg.connect(database) as slow_writer:
        slow_writer.execute("UPDATE places SET name = 'Late'")
        cursor_during_write = await get_cursor(client)

    assert list_ids(await fetch_changes(client, cursor_during_write)) == ["late"]


async def test_cursor_does_not_skip_a_transaction_that_began_earlier(client, db_session, database):
    await create_place(db_session, "late")
    with psycopg.connect(database) as slow_writer:
        slow_writer.execute("SELECT now()")
        await create_place(db_session, "early")
        cursor = await get_cursor(client)
        slow_writer.execute("UPDATE places SET name = 'Late' WHERE id = 'late'")

    assert list_ids(await fetch_changes(client, cursor)) == ["late"]


async def test_a_cursor_from_the_future_gets_a_full_snapshot(client, db_session):
    await create_place(db_session, "farm")

    changes = await fetch_changes(client, (datetime.now(UTC) + timedelta(days=1)).isoformat())

    assert (list_ids(changes), changes["isFullSnapshot"]) == (["farm"], True)


async def test_a_forced_resync_sends_one_full_snapshot(client, db_session):
    cursor = await get_cursor(client)
    await force_full_sync(db_session)
    await db_session.commit()

    first = await fetch_changes(client, cursor)
    second = await fetch_changes(client, first["syncedAt"])

    assert (first["isFullSnapshot"], second["isFullSnapshot"]) == (True, False)


async def test_truncation_forces_a_full_snapshot(client, db_session, sql_connection):
    await create_place(db_session)
    cursor = await get_cursor(client)

    sql_connection.execute("TRUNCATE places CASCADE")

    changes = await fetch_changes(client, cursor)
    assert (changes["places"], changes["isFullSnapshot"]) == ([], True)


async def test_malformed_hours_sync_as_unknown(client, db_session):
    await create_place(db_session, hours={"weekly": "always"})

    assert (await fetch_changes(client))["places"][0]["hours"] is None


async def test_a_transaction_notifies_once(db_session, database, sql_connection):
    await create_place(db_session, "first")
    await create_place(db_session, "second")
    with psycopg.connect(database, autocommit=True) as listener:
        listener.execute("LISTEN smultron_events")

        sql_connection.execute("UPDATE places SET popularity = 5")

        events = [json.loads(event.payload) for event in listener.notifies(timeout=0.3)]
    assert events == [{"type": "placesChanged"}]


@pytest.mark.parametrize("since", ["yesterday", "2027-01-11T10:00:00"])
async def test_rejects_a_malformed_cursor(client, since):
    assert (await client.get("/places", params={"since": since})).status_code == 422


@pytest.mark.parametrize("since", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_an_extreme_cursor_gets_a_full_snapshot(client, since):
    assert (await fetch_changes(client, since))["isFullSnapshot"] is True
