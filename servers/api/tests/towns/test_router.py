import pytest

from tests.places.factories import create_place


async def search_towns(client, query):
    return (await client.get("/towns", params={"q": query})).json()


async def test_returns_the_position_and_county(client):
    town = (await search_towns(client, "visby"))[0]

    assert town == {"name": "Visby", "lat": 57.6409, "lon": 18.296, "county": "Gotland"}


@pytest.mark.parametrize("query", ["", "x" * 101])
async def test_rejects_an_empty_or_overlong_query(client, query):
    assert (await search_towns(client, query))["code"] == "invalid_request"


async def test_finds_a_town_that_only_a_new_place_names(client, db_session):
    await search_towns(client, "bullerbyn")
    await create_place(db_session, town="Bullerbyn", lat=57.62, lon=15.57)

    assert await search_towns(client, "bullerbyn") == [
        {"name": "Bullerbyn", "lat": 57.62, "lon": 15.57, "county": "Jönköping"}
    ]


async def test_a_place_does_not_duplicate_a_known_town(client, db_session):
    await create_place(db_session, town="Borgholm")

    assert len(await search_towns(client, "borgholm")) == 1
