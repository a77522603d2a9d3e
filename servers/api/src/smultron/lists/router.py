from fastapi import APIRouter

from smultron.auth.dependencies import CurrentUser
from smultron.core.database import DatabaseSession
from smultron.lists import reading, service
from smultron.lists.schemas import ListsResponse, ListsWrite, ListsWriteResult

# 100 full lists with the longest place ids take about 0.6 MB.
MAX_BODY_BYTES = 2 * 1024 * 1024

router = APIRouter(tags=["lists"])


@router.get("/lists")
async def get_lists(user: CurrentUser, db_session: DatabaseSession) -> ListsResponse:
    """Return all the caller's lists and tombstones."""
    return ListsResponse(lists=await reading.fetch_lists(db_session, user.id))


@router.put("/lists", max_body_size=MAX_BODY_BYTES)
async def put_lists(
    body: ListsWrite, user: CurrentUser, db_session: DatabaseSession
) -> ListsWriteResult:
    """Write the given lists, leave the others untouched, and return them all."""
    rejected_lists = await service.write_lists(db_session, user.id, body.lists)
    lists = await reading.fetch_lists(db_session, user.id)
    return ListsWriteResult(lists=lists, rejected_lists=rejected_lists)
