from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from smultron.core.database import DatabaseSession
from smultron.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db_session: DatabaseSession) -> Health:
    """Answer 200 if the database answers, and 503 otherwise."""
    await db_session.execute(select(1))
    return Health()


@router.head("/health", status_code=204)
async def probe_reachability() -> None:
    """Answer the app's network probe without a database query."""
