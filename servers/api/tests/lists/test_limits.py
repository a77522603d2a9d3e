import asyncio
import json

import pytest

from tests.lists.requests import NOON, build_list, get_names, get_rejections, put_lists


def build_lists(count):
    return [build_list(f"list-{index}") for index in range(count)]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": "  "}, "invalid_list_name"),
        ({"name": "x" * 61}, "invalid_list_name"),
        ({"name": "two\nlines"}, "invalid_list_name"),
        ({"place_ids": ["a", "a"]}, "duplicate_place"),
        ({"place_ids": [f"place-{index}" for index in range(51)]}, "list_full"),
    ],
)
async def test_rejects_one_list_and_stores_the_other(client, fields, expected_code):
    result = await put_lists(client, build_list("invalid", **fields), build_list("valid"))

    assert get_rejections(result) == {"invalid": expected_code}
    assert get_names(result) == {"valid": "Valid"}


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "../other"},
        {"name": "nul\x00"},
        {"name": "\ud800"},
        {"updatedAt": "2025-07-01T12:00:00"},
        {"departureAt": "0001-01-01T00:00:00+14:00"},
        {"items": [{"placeId": "a", "position": 0, "visitMinutes": -1}]},
    ],
)
async def test_refuses_a_malformed_request(client, fields):
    body = json.dumps({"lists": [build_list(**fields)]})

    response = await client.put(
        "/lists", content=body, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_refuses_a_repeated_list_id(client):
    response = await client.put("/lists", json={"lists": [build_list(), build_list()]})

    assert response.status_code == 422


async def test_counts_name_length_in_code_points(client):
    result = await put_lists(client, build_list(name="🍓" * 60))

    assert get_names(result) == {"summer": "🍓" * 60}


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_name"),
    [
        ("Summer", " summer ", "summer (2)"),
        ("Öland", "O\u0308LAND", "ÖLAND (2)"),
        ("Straße", "STRASSE", "STRASSE (2)"),
        ("x" * 60, "x" * 60, "x" * 56 + " (2)"),
    ],
)
async def test_adds_a_suffix_to_a_taken_name(client, first_name, second_name, expected_name):
    await put_lists(client, build_list("first", name=first_name))

    result = await put_lists(client, build_list("second", name=second_name))

    assert get_names(result) == {"first": first_name, "second": expected_name}


async def test_concurrent_lists_with_one_name_all_survive(client):
    await asyncio.gather(*(put_lists(client, item | {"name": "Trip"}) for item in build_lists(3)))

    names = get_names((await client.get("/lists")).json())
    assert sorted(names.values()) == ["Trip", "Trip (2)", "Trip (3)"]


async def test_exchanges_two_names_in_one_request(client):
    await put_lists(client, build_list("a"), build_list("b"))

    result = await put_lists(client, build_list("a", name="B"), build_list("b", name="A"))

    assert get_names(result) == {"a": "B", "b": "A"}


async def test_reuses_the_name_of_a_deleted_list(client):
    await put_lists(client, build_list("old"))

    result = await put_lists(
        client, build_list("new", name="Old"), build_list("old", deletedAt=NOON)
    )

    assert get_names(result) == {"new": "Old", "old": ""}


async def test_rejects_the_list_after_the_hundredth(client):
    result = await put_lists(client, *build_lists(101))

    assert get_rejections(result) == {"list-100": "list_limit_reached"}


async def test_accepts_an_edit_at_the_list_limit(client):
    await put_lists(client, *build_lists(100))

    result = await put_lists(client, build_list("list-0", ["a"]))

    assert get_rejections(result) == {}


async def test_deletion_makes_room_within_the_same_request(client):
    await put_lists(client, *build_lists(100))

    result = await put_lists(client, build_list("new"), build_list("list-0", deletedAt=NOON))

    assert get_rejections(result) == {}


async def test_accepts_the_largest_account_in_one_request(client):
    place_ids = [f"{index:064}" for index in range(50)]

    result = await put_lists(client, *(build_list(f"l{index}", place_ids) for index in range(100)))

    assert sum(len(trip_list["items"]) for trip_list in result["lists"]) == 5000
