"""Query fragments that the review services share."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.auth.sessions import build_unauthorized_error
from smultron.reviews.models import Review

AUTHOR_LABEL = (
    select(User.display_name)
    .where(User.id == Review.user_id)
    .correlate(Review)
    .scalar_subquery()
    .label("author_label")
)

# The columns of `schemas.Review`.
SELECT_REVIEWS = select(*Review.__table__.columns, AUTHOR_LABEL)


async def try_lock_user_key(db_session: AsyncSession, user_id: uuid.UUID) -> bool:
    """Block the deletion of `user_id` until commit. Return False if it is already deleted."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    return await db_session.scalar(statement) is not None


async def lock_user_key(db_session: AsyncSession, user_id: uuid.UUID) -> None:
    """Lock the caller's row before an insert that refers to it, or raise a 401 ApiError.

    Account deletion locks the user first. An insert that locked it later, in its foreign key
    check, could deadlock with the deletion.
    """
    if not await try_lock_user_key(db_session, user_id):
        raise build_unauthorized_error(f"User {user_id} was deleted during the request.")
