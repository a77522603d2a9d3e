import pytest

from tests.lists.requests import LATER, build_list, fetch_list, get_place_ids, put_lists


async def test_does_not_return_the_lists_of_another_user(client, other_client):
    await put_lists(client, build_list())

    assert (await other_client.get("/lists")).json() == {"lists": []}


@pytest.mark.parametrize("fields", [{"place_ids": ["b"]}, {"deletedAt": LATER}])
async def test_same_id_does_not_change_the_list_of_another_user(client, other_client, fields):
    await put_lists(client, build_list(place_ids=["a"]))
    stored_list = await fetch_list(client)

    await put_lists(other_client, build_list(updatedAt=LATER, **fields))

    assert await fetch_list(client) == stored_list


async def test_same_id_does_not_reveal_the_list_of_another_user(client, other_client):
    await put_lists(client, build_list(place_ids=["a"], mutationId="shared"))

    result = await put_lists(other_client, build_list(baseRevision=0, mutationId="shared"))

    (trip_list,) = result["lists"]
    assert (trip_list["name"], trip_list["items"], trip_list["revision"]) == ("Summer", [], 1)


async def test_export_holds_only_the_lists_of_the_caller(client, other_client):
    await put_lists(client, build_list("mine", ["a"]))
    await put_lists(other_client, build_list("theirs", ["b"]))

    export = (await client.get("/account/export")).json()

    assert [get_place_ids(trip_list) for trip_list in export["lists"]] == [["a"]]


async def test_account_deletion_removes_only_its_own_lists(client, other_client, sql_connection):
    await put_lists(client, build_list("mine", ["a"]))
    await put_lists(other_client, build_list("theirs", ["b"]))

    await client.delete("/account")

    assert sql_connection.execute("SELECT id FROM trip_lists").fetchall() == [("theirs",)]
    assert sql_connection.execute("SELECT place_id FROM list_items").fetchall() == [("b",)]
