"""The catalogue version: the cursor that clients sync from, and the key of in-process caches."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.places.models import CatalogueVersion

Value = TypeVar("Value")

# Every sync and town search runs this statement, so it is built once.
SELECT_VERSION = select(CatalogueVersion.updated_at, CatalogueVersion.reset_at)


@dataclass(frozen=True)
class Version:
    updated_at: datetime
    reset_at: datetime

    def requires_full_snapshot(self, since: datetime | None) -> bool:
        # A cursor from the future was issued before the database was restored from a backup.
        return since is None or not self.reset_at <= since <= self.updated_at


async def read_version(db_session: AsyncSession) -> Version:
    connection = await db_session.connection()
    return Version(*(await connection.execute(SELECT_VERSION)).one())


async def lock_catalogue(db_session: AsyncSession) -> None:
    """Exclude other writers until commit. Call it before reading rows in order to change them."""
    await db_session.execute(select(CatalogueVersion.id).with_for_update())


async def force_full_sync(db_session: AsyncSession) -> None:
    await db_session.execute(select(func.reset_catalogue_version()))


class VersionedCache(Generic[Value]):
    """Holds one value, which is loaded again once the catalogue version differs."""

    def __init__(self) -> None:
        self._entry: tuple[Version, Value] | None = None
        self._lock = asyncio.Lock()

    async def get_or_load(self, version: Version, load: Callable[[], Awaitable[Value]]) -> Value:
        """`load` runs after `version` was read, so its result is never older than `version`."""
        async with self._lock:
            if self._entry is None or self._entry[0] != version:
                self._entry = (version, await load())
            return self._entry[1]
