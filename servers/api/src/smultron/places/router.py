import gzip
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import AwareDatetime

from smultron.auth.dependencies import authenticate_request
from smultron.core.database import DatabaseSession
from smultron.places import service
from smultron.places.schemas import CatalogueChanges
from smultron.places.snapshot import get_gzipped_snapshot
from smultron.places.versions import read_version

router = APIRouter(tags=["places"], dependencies=[Depends(authenticate_request)])


@router.get("/places", response_model=CatalogueChanges)
async def list_place_changes(
    request: Request,
    db_session: DatabaseSession,
    since: Annotated[
        AwareDatetime | None, Query(description="The `syncedAt` of the previous response.")
    ] = None,
) -> CatalogueChanges | Response:
    """Return what changed after `since`, or the whole catalogue."""
    version = await read_version(db_session)
    if since == version.updated_at:
        return CatalogueChanges(
            places=[], removed_place_ids=[], synced_at=version.updated_at, is_full_snapshot=False
        )
    if version.requires_full_snapshot(since):
        return _build_json_response(request, await get_gzipped_snapshot(db_session, version))
    return await service.read_changes(db_session, since)


def _build_json_response(request: Request, gzipped_body: bytes) -> Response:
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(gzipped_body), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(gzipped_body, media_type="application/json", headers=headers)
