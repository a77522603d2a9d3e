import asyncio

import pytest

from tests.support.errors import get_error


@pytest.fixture
async def sharing_client(create_user, sign_in):
    return await sign_in(await create_user(share_usage=True))


@pytest.fixture
def read_counts(run_command):
    async def read(*options):
        lines = (await run_command("usage", *options)).output.splitlines()
        return {name: int(count) for name, count in map(str.split, lines) if count != "0"}

    return read


def post_events(client, *names):
    return client.post("/usage-events", json={"events": [{"name": name} for name in names]})


async def test_counts_each_event(sharing_client, read_counts):
    await post_events(sharing_client, "app_opened", "place_opened", "place_opened")

    assert await read_counts() == {"app_opened": 1, "place_opened": 2}


async def test_concurrent_batches_add_up(sharing_client, read_counts):
    batches = [("app_opened", "search_used"), ("search_used", "app_opened")] * 5

    await asyncio.gather(*(post_events(sharing_client, *batch) for batch in batches))

    assert await read_counts() == {"app_opened": 10, "search_used": 10}


async def test_discards_events_while_sharing_is_off(client, read_counts):
    response = await post_events(client, "app_opened")

    assert (response.status_code, await read_counts()) == (204, {})


@pytest.mark.parametrize("event", [{"name": "visby"}, {"name": "search_used", "query": "Visby"}])
async def test_rejects_anything_beyond_an_allowed_name(sharing_client, event):
    response = await sharing_client.post("/usage-events", json={"events": [event]})

    assert get_error(response) == (422, "invalid_request")


async def test_the_days_option_limits_the_period(sql_connection, read_counts):
    sql_connection.execute(
        "INSERT INTO usage_counts (day, event_name, event_count)"
        " SELECT (now() AT TIME ZONE 'UTC')::date - age, 'app_opened', 1"
        " FROM generate_series(0, 9) AS age"
    )

    assert await read_counts("--days", "7") == {"app_opened": 7}
