"""A block removes one author's reviews from one user's pages. The author is not told."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.core.errors import ApiError
from smultron.reviews import schemas
from smultron.reviews.models import AuthorBlock
from smultron.reviews.queries import lock_user_key, try_lock_user_key


async def block_author(
    db_session: AsyncSession, *, blocker_id: uuid.UUID, author_id: uuid.UUID
) -> None:
    if author_id == blocker_id:
        raise ApiError(
            400,
            "cannot_block_self",
            "You can't block yourself.",
            f"authorId {author_id} is the caller's id.",
        )
    await lock_user_key(db_session, blocker_id)
    if not await try_lock_user_key(db_session, author_id):
        raise ApiError(
            404,
            "author_not_found",
            "This author no longer has an account.",
            f"No user has id {author_id}.",
        )

    await db_session.execute(
        insert(AuthorBlock)
        .values(blocker_id=blocker_id, author_id=author_id)
        .on_conflict_do_nothing()
    )


async def unblock_author(
    db_session: AsyncSession, *, blocker_id: uuid.UUID, author_id: uuid.UUID
) -> None:
    await db_session.execute(
        delete(AuthorBlock).where(
            AuthorBlock.blocker_id == blocker_id, AuthorBlock.author_id == author_id
        )
    )


async def list_blocked_authors(
    db_session: AsyncSession, blocker_id: uuid.UUID
) -> list[schemas.BlockedAuthor]:
    rows = await db_session.execute(
        select(User.id, User.display_name, AuthorBlock.created_at)
        .join(AuthorBlock, AuthorBlock.author_id == User.id)
        .where(AuthorBlock.blocker_id == blocker_id)
        .order_by(AuthorBlock.created_at.desc())
    )
    return [
        schemas.BlockedAuthor(user_id=user_id, author_label=display_name, blocked_at=blocked_at)
        for user_id, display_name, blocked_at in rows
    ]
