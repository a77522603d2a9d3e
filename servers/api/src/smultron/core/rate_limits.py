"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import ipaddress
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base
from smultron.core.errors import ApiError
from smultron.core.settings import get_settings

# One subscriber controls a whole /64 network.
IPV6_CLIENT_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


async def enforce_rate_limit(db_session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count one attempt for `key`, and raise a 429 ApiError if it exceeds `limit`.

    Commits `db_session`, so that a request that fails later still counts. Call it before any write.
    """
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + limit.window
    result = await db_session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=_hash_key(key), limit_name=limit.name, attempt_count=1, expires_at=window_end
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash, RateLimitCounter.limit_name],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at, func.now())
    )
    attempt_count, expires_at, now = result.one()
    await db_session.commit()

    max_attempts = limit.max_attempts * get_settings().rate_limit_multiplier
    if attempt_count > max_attempts:
        raise ApiError(
            429,
            "rate_limited",
            "Too many attempts. Please wait a little and try again.",
            f"Rate limit {limit.name} allows {max_attempts} attempts per {limit.window}.",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def reset_rate_limit(db_session: AsyncSession, limit: RateLimit, key: str) -> None:
    await db_session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.key_hash == _hash_key(key), RateLimitCounter.limit_name == limit.name
        )
    )


async def delete_counters(db_session: AsyncSession, keys: list[str]) -> None:
    await db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(map(_hash_key, keys)))
    )


async def delete_expired_counters(db_session: AsyncSession) -> None:
    await db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now())
    )


async def get_client_key(request: Request) -> str:
    """Return the rate limit key of the caller: its IPv4 address or its IPv6 network."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientKey = Annotated[str, Depends(get_client_key)]


def _hash_key(key: str) -> bytes:
    return hashlib.sha256(key.encode()).digest()
