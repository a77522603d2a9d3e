"""The declarative base, the engine and database sessions."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, TypeVar

from fastapi import Depends
from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from smultron.core.settings import get_settings

POOL_TIMEOUT_SECONDS = 10
# libpq parameters. The timeouts turn a database host that has gone silent into an error.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 10_000,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "options": "-c timezone=UTC",
}

Result = TypeVar("Result")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True), str: Text}


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


def create_engine() -> AsyncEngine:
    return create_async_engine(
        get_database_url(),
        pool_size=get_settings().database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Exceptions are logged, and parameters contain personal data.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


@cache
def get_engine() -> AsyncEngine:
    """Return the engine that the requests of one server process share."""
    return create_engine()


def open_session() -> AsyncSession:
    """Return a session on the shared engine. Use it in `async with`; the caller commits."""
    return AsyncSession(get_engine(), expire_on_commit=False)


async def provide_session() -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Commit if the route returns; roll back if it raises."""
    async with open_session() as db_session:
        yield db_session
        await db_session.commit()


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]


def run_with_session(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Run `operation` from synchronous code (a command or a task), and commit if it returns."""

    async def run_operation() -> Result:
        # A connection pool cannot outlive its event loop, so each call has its own engine.
        engine = create_engine()
        try:
            async with AsyncSession(engine, expire_on_commit=False) as db_session:
                result = await operation(db_session)
                await db_session.commit()
                return result
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
