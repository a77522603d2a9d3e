"""Encodes the whole catalogue, once per version and process."""

import asyncio
import gzip
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from smultron.places.cache import SingleValueCache
from smultron.places.schemas import CatalogueChanges
from smultron.places.service import read_changes
from smultron.places.versions import Version

GZIP_LEVEL = 6


class SnapshotEncoder:
    """Syncs its own copy of the catalogue, as a client does.

    Every review creates a version. A new snapshot thus reads and serialises only what changed.
    """

    def __init__(self) -> None:
        self._json_by_place_id: dict[str, str] = {}
        self._synced_at: datetime | None = None

    async def encode_snapshot(self, db_session: AsyncSession) -> bytes:
        """Return gzipped `CatalogueChanges`. Calls must not overlap."""
        changes = await read_changes(db_session, self._synced_at)
        await db_session.commit()

        self._json_by_place_id = await asyncio.to_thread(self._merge_changes, changes)
        self._synced_at = changes.synced_at
        return await asyncio.to_thread(self._compress_snapshot, changes.synced_at)

    def _merge_changes(self, changes: CatalogueChanges) -> dict[str, str]:
        json_by_place_id = {} if changes.is_full_snapshot else dict(self._json_by_place_id)
        for place_id in changes.removed_place_ids:
            json_by_place_id.pop(place_id, None)
        return json_by_place_id | {place.id: place.model_dump_json() for place in changes.places}

    def _compress_snapshot(self, synced_at: datetime) -> bytes:
        empty_snapshot = CatalogueChanges(
            places=[], removed_place_ids=[], synced_at=synced_at, is_full_snapshot=True
        )
        places_json = ",".join(json for _, json in sorted(self._json_by_place_id.items()))
        body = empty_snapshot.model_dump_json().replace('"places":[]', f'"places":[{places_json}]')
        return gzip.compress(body.encode(), GZIP_LEVEL)


_encoder = SnapshotEncoder()
_snapshot_cache = SingleValueCache[bytes]()


async def get_gzipped_snapshot(db_session: AsyncSession, version: Version) -> bytes:
    """Commit `db_session`, then return the whole catalogue as gzipped JSON."""
    # Frees the connection for other routes while this request waits for the cache.
    await db_session.commit()
    return await _snapshot_cache.get_or_load(version, lambda: _encoder.encode_snapshot(db_session))
