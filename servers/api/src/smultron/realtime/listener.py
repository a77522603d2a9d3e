"""Feeds a hub from PostgreSQL's LISTEN/NOTIFY, which reaches every server process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
import structlog

from smultron.core.database import CONNECTION_OPTIONS, get_database_url
from smultron.realtime.hub import Hub

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


@asynccontextmanager
async def run_hub() -> AsyncIterator[Hub]:
    hub = Hub()
    listener_task = asyncio.create_task(_listen_forever(hub))
    try:
        yield hub
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task


async def _listen_forever(hub: Hub) -> None:
    while True:
        try:
            await _listen_until_disconnected(hub)
        except psycopg.Error as error:
            logger.warning("realtime_listener_disconnected", error=str(error))
        hub.suspend()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(hub: Hub) -> None:
    url = get_database_url().set(drivername="postgresql").render_as_string(hide_password=False)
    async with await psycopg.AsyncConnection.connect(
        url, autocommit=True, application_name="smultron-realtime", **CONNECTION_OPTIONS
    ) as connection:
        await connection.execute("LISTEN smultron_events")
        hub.is_listening = True
        async for notification in connection.notifies():
            hub.dispatch_event(notification.payload)
