"""Reads the catalogue for the app."""

import asyncio
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import subqueryload

from smultron.core.errors import ApiError
from smultron.places.models import Place, PlacePhoto, PlaceTombstone
from smultron.places.schemas import CatalogueChanges
from smultron.places.serialization import serialize_place
from smultron.places.versions import read_version

# One extra query for any number of places; `selectinload` would issue one per 500.
WITH_PHOTOS = subqueryload(Place.photo_links).joinedload(PlacePhoto.photo, innerjoin=True)


async def get_listed_place(db_session: AsyncSession, place_id: str) -> Place:
    """Return the place, or raise a 404 ApiError if it is unknown or archived."""
    place = await db_session.get(Place, place_id)
    if place is None or place.is_archived:
        raise build_place_not_found_error(place_id)
    return place


def build_place_not_found_error(place_id: str) -> ApiError:
    detail = f"No listed place has the id {place_id!r}."
    return ApiError(404, "place_not_found", "This place is no longer listed.", detail)


async def read_changes(db_session: AsyncSession, since: datetime | None) -> CatalogueChanges:
    """Commit `db_session`, then read the rows and their cursor from one database snapshot."""
    await db_session.commit()
    await db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    version = await read_version(db_session)
    is_full_snapshot = version.requires_full_snapshot(since)

    query = select(Place).options(WITH_PHOTOS).order_by(Place.id)
    deleted_ids: Sequence[str] = []
    if is_full_snapshot:
        query = query.where(~Place.is_archived)
    else:
        query = query.where(Place.updated_at > since)
        tombstones = select(PlaceTombstone.place_id).where(PlaceTombstone.deleted_at > since)
        deleted_ids = (await db_session.scalars(tombstones)).all()
    places = (await db_session.scalars(query)).all()

    return CatalogueChanges(
        places=await asyncio.to_thread(
            lambda: [serialize_place(place) for place in places if not place.is_archived]
        ),
        removed_place_ids=[*deleted_ids, *(place.id for place in places if place.is_archived)],
        synced_at=version.updated_at,
        is_full_snapshot=is_full_snapshot,
    )
