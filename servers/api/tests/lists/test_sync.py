import asyncio
import json
from datetime import UTC, datetime

import psycopg

from tests.lists.requests import (
    EARLIER,
    LATER,
    NOON,
    build_list,
    fetch_list,
    get_place_ids,
    get_rejections,
    put_lists,
)


async def test_stores_every_field(client):
    trip_list = build_list(
        items=[{"placeId": "kalmar", "position": 0, "visitMinutes": 90}],
        departureAt="2030-07-06T07:30:00.000Z",
        createdAt=EARLIER,
        nameUpdatedAt="2025-07-01T10:00:00.001Z",
        orderUpdatedAt="2025-07-01T10:00:00.002Z",
        departureUpdatedAt="2025-07-01T10:00:00.003Z",
    )

    await put_lists(client, trip_list)

    assert await fetch_list(client) == trip_list | {"deletedAt": None, "revision": 1}


async def test_renumbers_positions_from_zero(client):
    items = [{"placeId": "last", "position": 70}, {"placeId": "first", "position": -3}]

    await put_lists(client, build_list(items=items))

    stored_items = (await fetch_list(client))["items"]
    assert [(item["placeId"], item["position"]) for item in stored_items] == [
        ("first", 0),
        ("last", 1),
    ]


async def test_later_write_replaces_the_items(client):
    await put_lists(client, build_list(place_ids=["a", "b", "c"]))

    result = await put_lists(client, build_list(place_ids=["c", "d", "a"], updatedAt=LATER))

    assert get_place_ids(result["lists"][0]) == ["c", "d", "a"]


async def test_earlier_write_is_rejected(client):
    await put_lists(client, build_list(place_ids=["a"]))

    result = await put_lists(client, build_list(place_ids=["b"], updatedAt=EARLIER))

    assert get_rejections(result) == {"summer": "outdated_update"}
    assert get_place_ids(await fetch_list(client)) == ["a"]


async def test_clamps_future_timestamps_to_the_server_clock(client):
    await put_lists(client, build_list(updatedAt="2999-01-01T00:00:00Z"))

    trip_list = await fetch_list(client)
    timestamps = [value for key, value in trip_list.items() if key.endswith("At") and value]
    assert max(map(datetime.fromisoformat, timestamps)) <= datetime.now(UTC)


async def test_leaves_an_omitted_list_untouched(client):
    await put_lists(client, build_list("summer", ["a"]))
    stored_list = await fetch_list(client)

    await put_lists(client, build_list("winter"))

    assert await fetch_list(client) == stored_list


async def test_rejects_an_outdated_base_revision(client):
    await put_lists(client, build_list(baseRevision=0))

    result = await put_lists(client, build_list(baseRevision=0, updatedAt=LATER))

    assert get_rejections(result) == {"summer": "revision_conflict"}


async def test_accepts_a_slow_clock_with_the_current_revision(client):
    await put_lists(client, build_list())

    await put_lists(client, build_list(place_ids=["a"], baseRevision=1, updatedAt=EARLIER))

    trip_list = await fetch_list(client)
    assert (get_place_ids(trip_list), trip_list["updatedAt"]) == (["a"], NOON)


async def test_accepts_one_of_several_concurrent_writes_to_a_revision(client):
    writes = [build_list(place_ids=[f"place-{index}"], baseRevision=0) for index in range(4)]

    results = await asyncio.gather(*(put_lists(client, write) for write in writes))

    assert sorted(len(result["rejectedLists"]) for result in results) == [0, 1, 1, 1]


async def test_does_not_apply_a_resent_mutation_after_another_write(client):
    addition = build_list(place_ids=["a"], baseRevision=0, mutationId="first")
    await put_lists(client, addition)
    await put_lists(client, build_list(baseRevision=1, mutationId="second"))

    result = await put_lists(client, addition)

    assert result["rejectedLists"] == []
    assert (result["lists"][0]["items"], result["lists"][0]["revision"]) == ([], 2)


async def test_tombstone_holds_no_content(client):
    await put_lists(client, build_list(place_ids=["a"], departureAt=LATER))

    await put_lists(client, build_list(place_ids=["a"], departureAt=LATER, deletedAt=NOON))

    expected = {"name": "", "items": [], "departureAt": None, "deletedAt": NOON}
    assert (await fetch_list(client)).items() >= expected.items()


async def test_unchanged_copy_does_not_restore_a_deleted_list(client):
    await put_lists(client, build_list(deletedAt=NOON))

    await put_lists(client, build_list(updatedAt=EARLIER))

    assert (await fetch_list(client))["deletedAt"] == NOON


async def test_later_edit_restores_a_deleted_list(client):
    await put_lists(client, build_list(deletedAt=NOON))

    await put_lists(client, build_list(place_ids=["a"], updatedAt=LATER))

    trip_list = await fetch_list(client)
    assert (trip_list["deletedAt"], get_place_ids(trip_list)) == (None, ["a"])


async def test_write_publishes_an_event_for_its_user(client, user, database):
    with psycopg.connect(database, autocommit=True) as listener:
        listener.execute("LISTEN smultron_events")

        await put_lists(client, build_list())

        (notification,) = listener.notifies(timeout=10, stop_after=1)
    assert json.loads(notification.payload) == {"type": "listsChanged", "userId": str(user.id)}
