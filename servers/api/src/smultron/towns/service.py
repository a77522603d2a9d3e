"""Searches the gazetteer together with the towns that only the catalogue names."""

import asyncio
import csv
import time
from collections import defaultdict
from functools import cache, lru_cache
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.core.settings import SettingsError, get_settings
from smultron.places.cache import SingleValueCache
from smultron.places.models import Place
from smultron.towns.gazetteer import (
    BUNDLED_GAZETTEER_PATH,
    GazetteerTown,
    compute_distance_km,
    read_gazetteer,
)
from smultron.towns.search import TownIndex, build_search_key

# In the mountains, a place can be this far from the town that it is listed under.
MAX_PLACE_TO_TOWN_KM = 120
# A new place's town becomes searchable within this time. In between, a search runs no query.
REFRESH_INTERVAL_SECONDS = 30.0

_index_cache = SingleValueCache[TownIndex]()


async def search_towns(db_session: AsyncSession, query: str) -> list[GazetteerTown]:
    refresh_period = time.monotonic() // REFRESH_INTERVAL_SECONDS
    index = await _index_cache.get_or_load(refresh_period, lambda: _load_index(db_session))
    return index.search(query)


def check_gazetteer_setting() -> None:
    """Raise a SettingsError unless the configured file, if any, is a gazetteer."""
    path = get_settings().gazetteer_file
    if path is None:
        return
    try:
        _load_gazetteer(path)
    except (KeyError, TypeError, ValueError, csv.Error) as error:
        raise SettingsError(
            f"SMULTRON_GAZETTEER_FILE: {path} was not written by `smultron towns convert`."
        ) from error


def find_nearest_town(lat: float, lon: float) -> GazetteerTown:
    towns = _load_gazetteer(BUNDLED_GAZETTEER_PATH)
    return min(towns, key=lambda town: compute_distance_km(town.position, (lat, lon)))


def is_town_in_gazetteer(name: str, lat: float, lon: float, gazetteer_path: Path) -> bool:
    namesakes = _group_towns_by_key(gazetteer_path).get(build_search_key(name), [])
    return any(
        compute_distance_km(town.position, (lat, lon)) <= MAX_PLACE_TO_TOWN_KM for town in namesakes
    )


async def _load_index(db_session: AsyncSession) -> TownIndex:
    result = await db_session.execute(
        select(Place.town, func.avg(Place.lat), func.avg(Place.lon), Place.county)
        .where(~Place.is_archived)
        .group_by(Place.town, Place.county)
        .order_by(Place.town, Place.county)
    )
    catalogue_towns = [(name, lat, lon, county or "") for name, lat, lon, county in result]
    gazetteer_path = get_settings().gazetteer_file or BUNDLED_GAZETTEER_PATH
    return await asyncio.to_thread(_build_index, gazetteer_path, tuple(catalogue_towns))


# Most refreshes find the towns as they were.
@lru_cache(maxsize=1)
def _build_index(
    gazetteer_path: Path, catalogue_towns: tuple[tuple[str, float, float, str], ...]
) -> TownIndex:
    missing_towns = [
        GazetteerTown(name, lat, lon, county or find_nearest_town(lat, lon).county)
        for name, lat, lon, county in catalogue_towns
        if not is_town_in_gazetteer(name, lat, lon, gazetteer_path)
    ]
    return TownIndex(_load_gazetteer(gazetteer_path) + missing_towns)


@cache
def _load_gazetteer(path: Path) -> list[GazetteerTown]:
    return read_gazetteer(path)


@cache
def _group_towns_by_key(gazetteer_path: Path) -> dict[str, list[GazetteerTown]]:
    towns_by_key = defaultdict(list)
    for town in _load_gazetteer(gazetteer_path):
        towns_by_key[build_search_key(town.name)].append(town)
    return towns_by_key
