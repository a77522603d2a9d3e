import asyncio
from itertools import count

from smultron.places.cache import SingleValueCache


def create_counting_loader():
    load_numbers = count(1)

    async def load():
        await asyncio.sleep(0.01)
        return next(load_numbers)

    return load


async def test_loads_once_per_key():
    cache, load = SingleValueCache(), create_counting_loader()

    assert [await cache.get_or_load(key, load) for key in "aab"] == [1, 1, 2]


async def test_waiting_requests_share_the_next_load():
    cache, load = SingleValueCache(), create_counting_loader()

    assert await asyncio.gather(*(cache.get_or_load(key, load) for key in "abcd")) == [1, 2, 2, 2]
