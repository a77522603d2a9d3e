import uuid
from datetime import timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.accounts.schemas import AccountUpdate, PasswordChange
from smultron.auth import links, sessions
from smultron.auth.models import UserSession
from smultron.auth.passwords import hash_password, verify_password
from smultron.core.errors import ApiError
from smultron.core.rate_limits import RateLimit, delete_counters, enforce_rate_limit
from smultron.mail import outbox

PASSWORD_CHANGES_PER_USER = RateLimit("password_changes_per_user", 10, timedelta(minutes=15))

logger = structlog.get_logger()


async def find_user(db_session: AsyncSession, email: str) -> User | None:
    return await db_session.scalar(select(User).where(User.email == email))


async def get_user(db_session: AsyncSession, email: str, *, missing_status: int = 404) -> User:
    user = await find_user(db_session, email)
    if user is None:
        raise ApiError(
            missing_status,
            "unknown_email",
            "There is no account with this email address.",
            f"No user has email={email!r}.",
        )
    return user


async def update_account(db_session: AsyncSession, user: User, update: AccountUpdate) -> None:
    await lock_user(db_session, user.id)
    for name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)


async def change_password(
    db_session: AsyncSession, user: User, session_id: uuid.UUID, change: PasswordChange
) -> None:
    """Set the password, and end the user's other sessions and unused links."""
    await enforce_rate_limit(db_session, PASSWORD_CHANGES_PER_USER, str(user.id))

    # The lock orders concurrent changes: the second one finds that its session has ended.
    await lock_user(db_session, user.id)
    session = await db_session.get(UserSession, session_id)
    if session is None:
        raise sessions.build_unauthorized_error("The session ended during the request.")

    if user.password_hash is not None and not sessions.can_reset_password(session):
        await _check_current_password(user.password_hash, change.current_password)

    user.password_hash = await hash_password(change.new_password)
    session.password_reset_expires_at = None
    # Deleting the codes waits for a redemption in progress, whose session then ends too.
    await links.delete_codes(db_session, user.email)
    await sessions.end_other_sessions(db_session, session)


async def delete_user(db_session: AsyncSession, user: User) -> None:
    """Delete the user. Foreign keys cascade to their sessions, lists and reviews."""
    await lock_user(db_session, user.id)
    await outbox.delete_mails(db_session, user.email)
    await links.delete_codes(db_session, user.email)
    await delete_counters(db_session, [user.email, str(user.id)])
    await db_session.execute(delete(User).where(User.id == user.id))
    # The operator repeats these deletions after restoring a backup.
    logger.info("account_deleted", user_id=str(user.id))


async def lock_user(db_session: AsyncSession, user_id: uuid.UUID) -> None:
    """Lock the user's row until commit and reload its `User`, or raise a 401 ApiError.

    Call it before locking any other row of that user, so that all writers lock in one order.
    """
    locked_user = await db_session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None:
        raise sessions.build_unauthorized_error(f"User {user_id} was deleted during the request.")


async def _check_current_password(password_hash: str, current_password: str | None) -> None:
    # These are 403 because the app treats a 401 as an expired session.
    if current_password is None:
        raise ApiError(
            403,
            "current_password_required",
            "Enter your current password, or request a new reset link.",
            "currentPassword is absent, and the session cannot reset the password.",
        )
    if not await verify_password(password_hash, current_password):
        raise ApiError(
            403, "wrong_password", "That password isn't right.", "currentPassword does not match."
        )
