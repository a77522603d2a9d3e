import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.support.processes import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS

CLOSE_TRY_AGAIN_LATER = 1013


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_event(websocket)
    return websocket.close_code


@asynccontextmanager
async def subscribe(server, session_token):
    """Yield a ready connection. Like the app, retry while the server asks for that."""
    for _attempt in range(int(WAIT_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        async with connect(server.realtime_url, proxy=None) as websocket:
            await websocket.send(json.dumps({"sessionToken": session_token}))
            try:
                assert await receive_event(websocket) == {"type": "ready"}
            except ConnectionClosed:
                assert websocket.close_code == CLOSE_TRY_AGAIN_LATER
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                continue
            yield websocket
            return
    raise TimeoutError(f"{server.realtime_url} never became ready")
