from fastapi import APIRouter

from smultron.auth.dependencies import CurrentUser
from smultron.core.database import DatabaseSession
from smultron.usage import service
from smultron.usage.schemas import UsageEventBatch

router = APIRouter(tags=["usage"])


@router.post("/usage-events", status_code=204)
async def record_usage_events(
    batch: UsageEventBatch, user: CurrentUser, db_session: DatabaseSession
) -> None:
    """Count the events. They are discarded while the account's shareUsage is false."""
    await service.record_events(db_session, user, batch.events)
