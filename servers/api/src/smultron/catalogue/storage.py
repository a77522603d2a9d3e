"""Reads and writes places in the row form that spreadsheets and the console share."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import subqueryload

from smultron.catalogue.rows import PLACE_ATTRIBUTES, PlaceRow
from smultron.places.models import Place, PlacePhoto
from smultron.places.serialization import read_hours


def convert_to_row(place: Place) -> PlaceRow:
    """`place.photo_links` must be loaded."""
    attributes = {name: getattr(place, name) for name in PLACE_ATTRIBUTES}
    if read_hours(place) is None:
        attributes["hours"] = None
    return PlaceRow(attributes, [link.photo_name for link in place.photo_links])


async def load_rows(db_session: AsyncSession) -> dict[str, PlaceRow]:
    """Return every place by id, including archived ones."""
    places = await db_session.scalars(
        select(Place)
        .options(subqueryload(Place.photo_links))
        .order_by(Place.county, Place.id)
        .execution_options(populate_existing=True)
    )
    return {place.id: convert_to_row(place) for place in places}


async def save_rows(db_session: AsyncSession, rows: Sequence[PlaceRow]) -> None:
    """Create or replace each row's place and photo order. Ratings are left as they are."""
    connection = await db_session.connection()
    upsert = insert(Place)
    await connection.execute(
        upsert.on_conflict_do_update(
            index_elements=[Place.id],
            set_={name: upsert.excluded[name] for name in PLACE_ATTRIBUTES if name != "id"},
        ),
        [row.attributes for row in rows],
    )

    await connection.execute(
        delete(PlacePhoto).where(PlacePhoto.place_id.in_([row.place_id for row in rows]))
    )
    links = [
        {"place_id": row.place_id, "photo_name": name, "position": position}
        for row in rows
        for position, name in enumerate(row.photo_names)
    ]
    if links:
        await connection.execute(insert(PlacePhoto), links)
