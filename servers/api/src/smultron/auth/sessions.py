"""Sessions and their rotating tokens."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.auth.models import TokenPair, UserSession
from smultron.auth.tokens import create_token, hash_token
from smultron.core.errors import ApiError

SESSION_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
PASSWORD_RESET_WINDOW = timedelta(minutes=15)

SIGN_IN_AGAIN_MESSAGE = "Please sign in again."

# Every request runs this statement, so it is built once.
SELECT_BY_SESSION_TOKEN = (
    select(User, TokenPair.session_id, TokenPair.session_token_expires_at)
    .join(UserSession, UserSession.user_id == User.id)
    .join(TokenPair, TokenPair.session_id == UserSession.id)
    .where(
        TokenPair.session_token_hash == bindparam("token_hash"),
        TokenPair.session_token_expires_at > func.now(),
    )
)


@dataclass(frozen=True)
class IssuedTokens:
    session_id: uuid.UUID
    session_token: str
    refresh_token: str
    user: User
    can_reset_password: bool


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: uuid.UUID
    expires_at: datetime


async def start_session(
    db_session: AsyncSession, user: User, *, allow_password_reset: bool = False
) -> IssuedTokens:
    session = UserSession(
        user_id=user.id,
        password_reset_expires_at=(
            datetime.now(UTC) + PASSWORD_RESET_WINDOW if allow_password_reset else None
        ),
    )
    db_session.add(session)
    await db_session.flush()
    return await _issue_tokens(db_session, session, user, predecessor_id=None)


async def find_authentication(
    db_session: AsyncSession, session_token: str
) -> Authentication | None:
    result = await db_session.execute(
        SELECT_BY_SESSION_TOKEN, {"token_hash": hash_token(session_token)}
    )
    row = result.one_or_none()
    return Authentication(*row) if row else None


async def refresh_session(
    db_session: AsyncSession, refresh_token: str, user_id: uuid.UUID | None = None
) -> IssuedTokens:
    """Trade a refresh token for a new token pair.

    The token presented last can be presented again, because its response may have been lost, and
    so can each of its successors. Any other token of the session was copied: the session ends.

    A deleted account leaves no row to find by token, so the client names its `user_id` to learn
    that it must erase its local data.
    """
    result = await db_session.execute(
        select(TokenPair, UserSession, User)
        .join(UserSession, UserSession.id == TokenPair.session_id)
        .join(User, User.id == UserSession.user_id)
        .where(
            TokenPair.refresh_token_hash == hash_token(refresh_token),
            TokenPair.refresh_token_expires_at > func.now(),
        )
        .with_for_update(of=UserSession)
    )
    row = result.one_or_none()
    if row is None:
        if user_id is not None and await db_session.get(User, user_id) is None:
            raise ApiError(
                401, "account_deleted", "This account has been deleted.", "userId is unknown."
            )
        raise _build_refresh_error("refreshToken is unknown or expired.")

    pair, session, user = row
    if session.last_refreshed_pair_id not in (pair.id, pair.predecessor_id):
        await end_session(db_session, session.id)
        await db_session.commit()
        raise _build_refresh_error("refreshToken was superseded, so its session has been revoked.")

    session.last_refreshed_pair_id = pair.id
    return await _issue_tokens(db_session, session, user, predecessor_id=pair.id)


def can_reset_password(session: UserSession) -> bool:
    expires_at = session.password_reset_expires_at
    return expires_at is not None and expires_at > datetime.now(UTC)


async def end_session(db_session: AsyncSession, session_id: uuid.UUID) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.id == session_id))


async def end_other_sessions(db_session: AsyncSession, session: UserSession) -> None:
    await db_session.execute(
        delete(UserSession).where(
            UserSession.user_id == session.user_id, UserSession.id != session.id
        )
    )


async def delete_expired_sessions(db_session: AsyncSession) -> None:
    await db_session.execute(
        delete(TokenPair).where(TokenPair.refresh_token_expires_at <= func.now())
    )
    await db_session.execute(
        delete(UserSession).where(~exists().where(TokenPair.session_id == UserSession.id))
    )


def build_unauthorized_error(detail: str) -> ApiError:
    return ApiError(
        401, "unauthorized", SIGN_IN_AGAIN_MESSAGE, detail, {"WWW-Authenticate": "Bearer"}
    )


def _build_refresh_error(detail: str) -> ApiError:
    return ApiError(401, "invalid_refresh_token", SIGN_IN_AGAIN_MESSAGE, detail)


async def _issue_tokens(
    db_session: AsyncSession, session: UserSession, user: User, predecessor_id: uuid.UUID | None
) -> IssuedTokens:
    session_token = create_token()
    refresh_token = create_token()
    db_session.add(
        TokenPair(
            session_id=session.id,
            predecessor_id=predecessor_id,
            session_token_hash=hash_token(session_token),
            session_token_expires_at=func.now() + SESSION_TOKEN_LIFETIME,
            refresh_token_hash=hash_token(refresh_token),
            refresh_token_expires_at=func.now() + REFRESH_TOKEN_LIFETIME,
        )
    )
    await db_session.flush()
    return IssuedTokens(session.id, session_token, refresh_token, user, can_reset_password(session))
