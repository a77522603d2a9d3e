"""Reads a user's lists without building an ORM object per item."""

import uuid

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.lists import schemas
from smultron.lists.models import ListItem, TripList

ITEM_JSON = func.json_build_object(
    *("placeId", ListItem.place_id),
    *("position", ListItem.position),
    *("visitMinutes", ListItem.visit_minutes),
)
ITEMS_JSON = (
    select(
        func.coalesce(
            func.json_agg(aggregate_order_by(ITEM_JSON, ListItem.position)), func.json_build_array()
        )
    )
    .where(ListItem.user_id == TripList.user_id, ListItem.list_id == TripList.id)
    .scalar_subquery()
    .label("items")
)
LIST_COLUMNS = [
    column for column in TripList.__table__.columns if column.name in schemas.TripList.model_fields
]

# One statement, so that a revision is never returned with another revision's items.
SELECT_LISTS = (
    select(*LIST_COLUMNS, ITEMS_JSON)
    .where(TripList.user_id == bindparam("user_id"))
    .order_by(TripList.created_at, TripList.id)
)


async def fetch_lists(db_session: AsyncSession, user_id: uuid.UUID) -> list[schemas.TripList]:
    """Return the user's lists and tombstones, oldest first."""
    rows = await db_session.execute(SELECT_LISTS, {"user_id": user_id})
    return [schemas.TripList.model_validate(row._asdict()) for row in rows]
