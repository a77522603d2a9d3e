"""Everything that the server stores about one user, for "Download my data"."""

from datetime import UTC, datetime
from typing import Literal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts import models, schemas
from smultron.auth.models import UserSession
from smultron.core.schemas import ApiModel
from smultron.lists.reading import fetch_lists
from smultron.lists.schemas import TripList
from smultron.reviews.blocks import list_blocked_authors
from smultron.reviews.moderation import list_submitted_reports
from smultron.reviews.schemas import BlockedAuthor, Review, SubmittedReport
from smultron.reviews.service import list_own_reviews


class ExportedSession(ApiModel):
    created_at: datetime


class AccountExport(ApiModel):
    format_version: Literal[1] = 1
    exported_at: datetime
    account: schemas.User
    is_editor: bool
    sessions: list[ExportedSession]
    lists: list[TripList]
    reviews: list[Review]
    review_reports: list[SubmittedReport]
    blocked_authors: list[BlockedAuthor]


async def build_account_export(db_session: AsyncSession, user: models.User) -> AccountExport:
    sessions = await db_session.scalars(
        select(UserSession).where(UserSession.user_id == user.id).order_by(UserSession.created_at)
    )
    return AccountExport(
        exported_at=datetime.now(UTC),
        account=schemas.User.model_validate(user),
        is_editor=user.is_editor,
        sessions=[ExportedSession.model_validate(session) for session in sessions],
        lists=await fetch_lists(db_session, user.id),
        reviews=await list_own_reviews(db_session, user.id),
        review_reports=await list_submitted_reports(db_session, user.id),
        blocked_authors=await list_blocked_authors(db_session, user.id),
    )
