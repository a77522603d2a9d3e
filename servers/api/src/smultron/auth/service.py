"""Sign-in by password and by link, and the requests for those links."""

import uuid
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.accounts.service import find_user, get_user, lock_user
from smultron.auth import links
from smultron.auth.models import LinkPurpose
from smultron.auth.passwords import verify_password
from smultron.auth.sessions import IssuedTokens, start_session
from smultron.core.errors import ApiError
from smultron.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from smultron.core.schemas import DEFAULT_LANGUAGE, Language
from smultron.mail.outbox import add_mail

# The limits per client are higher, because a campsite or a mobile network shares one address.
LOGINS_PER_EMAIL = RateLimit("logins_per_email", 10, timedelta(minutes=15))
LOGINS_PER_CLIENT = RateLimit("logins_per_client", 100, timedelta(minutes=15))
MAILS_PER_EMAIL = RateLimit("mails_per_email", 5, timedelta(minutes=15))
MAILS_PER_CLIENT = RateLimit("mails_per_client", 30, timedelta(minutes=15))
REDEMPTIONS_PER_CLIENT = RateLimit("redemptions_per_client", 100, timedelta(minutes=15))

SIGN_IN_PURPOSES: tuple[LinkPurpose, ...] = ("confirmation", "sign_in", "password_reset")


async def verify_credentials(
    db_session: AsyncSession, *, email: str, password: str, client_key: str
) -> User:
    """Return the user with this normalized `email` and `password`, or raise an ApiError."""
    await enforce_rate_limit(db_session, LOGINS_PER_CLIENT, client_key)
    await enforce_rate_limit(db_session, LOGINS_PER_EMAIL, email)

    user = await get_user(db_session, email, missing_status=401)
    verified_hash = user.password_hash
    # Return the connection to the pool while the hash is computed.
    await db_session.commit()
    if verified_hash is None or not await verify_password(verified_hash, password):
        raise _build_wrong_password_error()

    # A password change in the meantime ended all sessions, and must not be followed by a new one.
    await lock_user(db_session, user.id)
    if user.password_hash != verified_hash:
        raise _build_wrong_password_error()

    await reset_rate_limit(db_session, LOGINS_PER_EMAIL, email)
    return user


async def sign_in_with_password(
    db_session: AsyncSession, *, email: str, password: str, client_key: str
) -> IssuedTokens:
    user = await verify_credentials(
        db_session, email=email, password=password, client_key=client_key
    )
    return await start_session(db_session, user)


async def sign_in_with_link(
    db_session: AsyncSession, *, code: str, client_key: str
) -> IssuedTokens:
    await enforce_rate_limit(db_session, REDEMPTIONS_PER_CLIENT, client_key)
    link_code = await links.redeem_code(db_session, code, SIGN_IN_PURPOSES)

    if link_code.purpose == "confirmation":
        await db_session.execute(
            insert(User).values(email=link_code.email).on_conflict_do_nothing()
        )
    user = await find_user(db_session, link_code.email)
    if user is None:
        raise links.build_invalid_link_error()

    return await start_session(
        db_session, user, allow_password_reset=link_code.purpose == "password_reset"
    )


async def request_registration(
    db_session: AsyncSession, *, email: str, language: Language | None, client_key: str
) -> uuid.UUID:
    await _enforce_mail_limits(db_session, email, client_key)
    return await add_registration_mail(db_session, email, language)


async def add_registration_mail(
    db_session: AsyncSession, email: str, language: Language | None
) -> uuid.UUID:
    """Queue a confirmation, or a sign-in link if the address has an account. Return its id."""
    user = await find_user(db_session, email)
    if user is None:
        return await add_mail(db_session, email, "confirmation", language or DEFAULT_LANGUAGE)
    return await add_mail(db_session, email, "sign_in", language or _get_mail_language(user))


async def request_link(
    db_session: AsyncSession,
    *,
    email: str,
    purpose: LinkPurpose,
    language: Language | None,
    client_key: str,
) -> uuid.UUID:
    """Queue a link for an existing account, and return the mail's id."""
    await _enforce_mail_limits(db_session, email, client_key)
    user = await get_user(db_session, email)
    return await add_mail(db_session, email, purpose, language or _get_mail_language(user))


async def _enforce_mail_limits(db_session: AsyncSession, email: str, client_key: str) -> None:
    await enforce_rate_limit(db_session, MAILS_PER_CLIENT, client_key)
    await enforce_rate_limit(db_session, MAILS_PER_EMAIL, email)


def _get_mail_language(user: User) -> Language:
    return DEFAULT_LANGUAGE if user.language == "system" else user.language


def _build_wrong_password_error() -> ApiError:
    return ApiError(401, "wrong_password", "That password isn't right.", "password does not match.")
