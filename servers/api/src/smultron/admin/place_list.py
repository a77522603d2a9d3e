"""Searches, filters and pages the console's list of places."""

import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.catalogue.rows import DESCRIPTION_COLUMNS, TIP_COLUMNS
from smultron.core.schemas import SafeText
from smultron.photos.models import Photo
from smultron.places.hours import ALWAYS_OPEN
from smultron.places.models import Place, PlacePhoto
from smultron.places.service import WITH_PHOTOS
from smultron.towns.search import build_search_key

PAGE_SIZE = 50
MAX_HOURS_AGE = timedelta(days=365)

ListFilter = Literal[
    "listed", "untranslated", "unknown_hours", "stale_hours", "no_photograph", "archived"
]

IS_UNTRANSLATED = or_(
    *(func.coalesce(getattr(Place, name), "") == "" for name in DESCRIPTION_COLUMNS + TIP_COLUMNS)
)
HAS_STALE_HOURS = (Place.hours != ALWAYS_OPEN.model_dump(mode="json")) & (
    Place.hours_checked_at.is_(None) | (Place.hours_checked_at < func.now() - MAX_HOURS_AGE)
)
HAS_PHOTOGRAPH = Place.photo_links.any(PlacePhoto.photo.has(~Photo.is_illustration))

FILTERS: dict[ListFilter, tuple[str, ColumnElement[bool]]] = {
    "listed": ("All listed", ~Place.is_archived),
    "untranslated": ("Missing translations", ~Place.is_archived & IS_UNTRANSLATED),
    "unknown_hours": ("Unknown hours", ~Place.is_archived & Place.hours.is_(None)),
    "stale_hours": ("Stale hours", ~Place.is_archived & HAS_STALE_HOURS),
    "no_photograph": ("Only illustrations", ~Place.is_archived & ~HAS_PHOTOGRAPH),
    "archived": ("Archived", Place.is_archived.is_(True)),
}


class ListQuery(BaseModel):
    q: SafeText = ""
    category: SafeText = ""
    county: SafeText = ""
    filter: ListFilter = "listed"
    page: int = Field(default=1, ge=1)


@dataclass(frozen=True)
class ListedPlace:
    place: Place
    is_untranslated: bool
    has_stale_hours: bool


@dataclass(frozen=True)
class PlacePage:
    rows: list[ListedPlace]
    counts_by_filter: dict[ListFilter, int]
    page_number: int
    page_count: int


async def load_page(db_session: AsyncSession, query: ListQuery) -> PlacePage:
    conditions = []
    if query.category:
        conditions.append(Place.category == query.category)
    if query.county:
        conditions.append(Place.county == query.county)
    if query.q.strip():
        conditions.append(Place.id.in_(await _search_place_ids(db_session, query.q)))

    counts = await db_session.execute(
        select(*(func.count().filter(condition) for _, condition in FILTERS.values()))
        .select_from(Place)
        .where(*conditions)
    )
    counts_by_filter = dict(zip(FILTERS, counts.one(), strict=True))
    page_count = max(math.ceil(counts_by_filter[query.filter] / PAGE_SIZE), 1)
    page_number = min(query.page, page_count)

    rows = await db_session.execute(
        select(Place, IS_UNTRANSLATED, HAS_STALE_HOURS.is_(True))
        .where(FILTERS[query.filter][1], *conditions)
        .options(WITH_PHOTOS)
        .order_by(func.lower(Place.name), Place.id)
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    )
    return PlacePage([ListedPlace(*row) for row in rows], counts_by_filter, page_number, page_count)


async def _search_place_ids(db_session: AsyncSession, text: str) -> list[str]:
    word_keys = [build_search_key(word) for word in text.split()]
    matching_ids = []
    for row in await db_session.execute(select(Place.id, Place.name, Place.town)):
        place_key = " ".join(map(build_search_key, row))
        if all(word_key in place_key for word_key in word_keys):
            matching_ids.append(row.id)
    return matching_ids
