import asyncio
from datetime import timedelta

import pytest
from fastapi import Request

from smultron.core.database import open_session
from smultron.core.errors import ApiError
from smultron.core.rate_limits import RateLimit, enforce_rate_limit, get_client_key

LIMIT = RateLimit("test", max_attempts=3, window=timedelta(minutes=1))

pytestmark = pytest.mark.usefixtures("database")


async def is_allowed(key="key"):
    async with open_session() as db_session:
        try:
            await enforce_rate_limit(db_session, LIMIT, key)
        except ApiError:
            return False
        return True


async def test_concurrent_attempts_share_one_count():
    assert sum(await asyncio.gather(*(is_allowed() for _ in range(20)))) == LIMIT.max_attempts


async def test_keys_are_counted_separately():
    await asyncio.gather(*(is_allowed() for _ in range(5)))

    assert await is_allowed("another key")


async def test_the_count_restarts_after_the_window(sql_connection):
    await asyncio.gather(*(is_allowed() for _ in range(5)))
    sql_connection.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert [await is_allowed() for _ in range(4)] == [True, True, True, False]


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
async def test_a_client_is_an_ipv4_address_or_an_ipv6_network(host, expected_key):
    assert await get_client_key(Request({"type": "http", "client": (host, 1)})) == expected_key
