"""The single-use codes that mailed links carry."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.auth.models import LinkCode, LinkPurpose
from smultron.auth.tokens import create_token, hash_token
from smultron.core.errors import ApiError

CODE_LIFETIMES: dict[LinkPurpose, timedelta] = {
    "confirmation": timedelta(hours=24),
    "sign_in": timedelta(minutes=15),
    "password_reset": timedelta(minutes=15),
    "account_deletion": timedelta(minutes=15),
}


async def create_code(db_session: AsyncSession, email: str, purpose: LinkPurpose) -> str:
    code = create_token()
    db_session.add(
        LinkCode(
            code_hash=hash_token(code),
            email=email,
            purpose=purpose,
            expires_at=func.now() + CODE_LIFETIMES[purpose],
        )
    )
    await db_session.flush()
    return code


async def redeem_code(
    db_session: AsyncSession, code: str, purposes: Collection[LinkPurpose]
) -> LinkCode:
    """Consume a code. One statement checks and deletes it, so only one caller can succeed."""
    link_code = await db_session.scalar(
        delete(LinkCode)
        .where(
            LinkCode.code_hash == hash_token(code),
            LinkCode.purpose.in_(purposes),
            LinkCode.expires_at > func.now(),
        )
        .returning(LinkCode)
    )
    if link_code is None:
        raise build_invalid_link_error()
    return link_code


async def delete_codes(db_session: AsyncSession, email: str) -> None:
    await db_session.execute(delete(LinkCode).where(LinkCode.email == email))


async def delete_expired_codes(db_session: AsyncSession) -> None:
    await db_session.execute(delete(LinkCode).where(LinkCode.expires_at <= func.now()))


def build_invalid_link_error() -> ApiError:
    return ApiError(
        401,
        "invalid_link",
        "This link has expired or has already been used.",
        "code is unknown, expired or already redeemed.",
    )
