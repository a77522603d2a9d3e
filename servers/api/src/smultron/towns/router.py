from typing import Annotated

from fastapi import APIRouter, Depends, Query

from smultron.auth.dependencies import authenticate_request
from smultron.core.database import DatabaseSession
from smultron.towns import service
from smultron.towns.schemas import Town

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["towns"], dependencies=[Depends(authenticate_request)])


@router.get("/towns")
async def search_towns(
    query: Annotated[str, Query(alias="q", min_length=1, max_length=MAX_QUERY_LENGTH)],
    db_session: DatabaseSession,
) -> list[Town]:
    """Return up to ten towns, best match first."""
    return [Town.model_validate(town) for town in await service.search_towns(db_session, query)]
