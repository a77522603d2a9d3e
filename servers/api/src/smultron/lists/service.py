"""Stores lists last-write-wins. docs/sync.md describes the protocol."""

import uuid
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.service import lock_user
from smultron.lists import rules
from smultron.lists.models import ListItem, TripList
from smultron.lists.schemas import (
    RejectedList,
    RejectionCode,
    TripListWrite,
    truncate_to_milliseconds,
)

REMEMBERED_MUTATION_COUNT = 500

REJECTION_MESSAGES: dict[RejectionCode, str] = {
    "revision_conflict": "This list was changed on another device.",
    "outdated_update": "A newer version of this list is already saved.",
    "invalid_list_name": f"A list name needs 1 to {rules.MAX_NAME_LENGTH} characters on one line.",
    "duplicate_place": "A place can be in a list only once.",
    "list_full": f"A list holds up to {rules.MAX_PLACES_PER_LIST} places.",
    "list_limit_reached": f"You can have up to {rules.MAX_LISTS_PER_USER} lists.",
}


async def write_lists(
    db_session: AsyncSession, user_id: uuid.UUID, writes: Sequence[TripListWrite]
) -> list[RejectedList]:
    """Apply each acceptable write, and return the others. The caller commits."""
    # Names and the list limit span several rows, so one user's writes run one at a time.
    await lock_user(db_session, user_id)
    lists_by_id = await _load_lists(db_session, user_id)
    now = truncate_to_milliseconds(datetime.now(UTC))
    applied_writes = []
    rejected_lists = []

    # Deletions go first, because they make room for the other lists of the same request.
    for write in sorted(writes, key=lambda write: write.deleted_at is None):
        stored = lists_by_id.get(write.id)
        if stored and write.mutation_id in stored.recent_mutation_ids:
            continue

        code = _find_conflict(write, stored, now) or _find_violation(write, lists_by_id.values())
        if code:
            rejected_lists.append(
                RejectedList(id=write.id, code=code, message=REJECTION_MESSAGES[code])
            )
            continue

        trip_list = lists_by_id[write.id] = stored or _create_list(user_id, write, now)
        _apply_content(trip_list, write)
        _apply_version(trip_list, write, now)
        db_session.add(trip_list)
        applied_writes.append(write)

    _assign_unique_names([item for item in lists_by_id.values() if item.deleted_at is None])
    await db_session.flush()
    await _replace_items(db_session, user_id, applied_writes)
    return rejected_lists


async def _load_lists(db_session: AsyncSession, user_id: uuid.UUID) -> dict[str, TripList]:
    trip_lists = await db_session.scalars(
        select(TripList)
        .where(TripList.user_id == user_id)
        .order_by(TripList.created_at, TripList.id)
        .execution_options(populate_existing=True)
    )
    return {trip_list.id: trip_list for trip_list in trip_lists}


async def _replace_items(
    db_session: AsyncSession, user_id: uuid.UUID, writes: Sequence[TripListWrite]
) -> None:
    list_ids = [write.id for write in writes]
    await db_session.execute(
        delete(ListItem).where(ListItem.user_id == user_id, ListItem.list_id.in_(list_ids))
    )

    rows = [
        {
            "user_id": user_id,
            "list_id": write.id,
            "place_id": item.place_id,
            "position": position,
            "visit_minutes": item.visit_minutes,
        }
        for write in writes
        if write.deleted_at is None
        for position, item in enumerate(sorted(write.items, key=lambda item: item.position))
    ]
    if rows:
        # Without `render_nulls`, each change between null and a number starts a new statement.
        await db_session.execute(insert(ListItem).execution_options(render_nulls=True), rows)


def _find_conflict(
    write: TripListWrite, stored: TripList | None, now: datetime
) -> RejectionCode | None:
    if write.base_revision is not None:
        stored_revision = stored.revision if stored else 0
        return None if write.base_revision == stored_revision else "revision_conflict"
    if stored and min(write.updated_at, now) < stored.updated_at:
        return "outdated_update"
    return None


def _find_violation(write: TripListWrite, user_lists: Iterable[TripList]) -> RejectionCode | None:
    if write.deleted_at is not None:
        return None
    if not rules.is_valid_name(rules.normalize_name(write.name)):
        return "invalid_list_name"
    if len({item.place_id for item in write.items}) < len(write.items):
        return "duplicate_place"
    if len(write.items) > rules.MAX_PLACES_PER_LIST:
        return "list_full"

    other_count = sum(other.id != write.id and other.deleted_at is None for other in user_lists)
    return "list_limit_reached" if other_count >= rules.MAX_LISTS_PER_USER else None


def _create_list(user_id: uuid.UUID, write: TripListWrite, now: datetime) -> TripList:
    return TripList(
        user_id=user_id,
        id=write.id,
        created_at=min(write.created_at or write.updated_at, now),
        updated_at=min(write.updated_at, now),
        revision=0,
        recent_mutation_ids=[],
    )


def _apply_content(trip_list: TripList, write: TripListWrite) -> None:
    """Copy the name and departure. A changed name has no `name_key` until one is assigned."""
    is_deleted = write.deleted_at is not None

    trip_list.name = "" if is_deleted else rules.normalize_name(write.name)
    if trip_list.name_key != rules.get_name_key(trip_list.name):
        trip_list.name_key = None
    trip_list.departure_at = None if is_deleted else write.departure_at


def _apply_version(trip_list: TripList, write: TripListWrite, now: datetime) -> None:
    """Copy the timestamps of `write`, clamped to `now` so that a fast clock locks nobody out."""
    trip_list.updated_at = max(trip_list.updated_at, min(write.updated_at, now))
    trip_list.name_updated_at = min(write.name_updated_at or write.updated_at, now)
    trip_list.order_updated_at = min(write.order_updated_at or write.updated_at, now)
    trip_list.departure_updated_at = min(write.departure_updated_at or write.updated_at, now)
    trip_list.deleted_at = write.deleted_at and min(write.deleted_at, now)

    trip_list.revision += 1
    if write.mutation_id:
        mutation_ids = [*trip_list.recent_mutation_ids, write.mutation_id]
        trip_list.recent_mutation_ids = mutation_ids[-REMEMBERED_MUTATION_COUNT:]


def _assign_unique_names(live_lists: Sequence[TripList]) -> None:
    """Give each changed name a key. A list that already had its name keeps it."""
    taken_keys = {trip_list.name_key for trip_list in live_lists if trip_list.name_key}
    for trip_list in live_lists:
        if trip_list.name_key is None:
            trip_list.name = rules.choose_unique_name(trip_list.name, taken_keys)
            trip_list.name_key = rules.get_name_key(trip_list.name)
            taken_keys.add(trip_list.name_key)
