"""The catalogue version: the cursor that clients sync from."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.places.models import CatalogueVersion

# Every sync runs this statement, so it is built once.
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
