"""`WS /realtime`. The first message is `{"sessionToken": …}`, since a URL ends up in logs."""

import asyncio
import json
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from smultron.auth.schemas import Token
from smultron.auth.sessions import Authentication, find_authentication
from smultron.core.database import open_session
from smultron.core.errors import DATABASE_OUTAGE_ERRORS
from smultron.core.schemas import ApiModel
from smultron.realtime.hub import CLOSE_UNAUTHORIZED, Hub, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 5
READY_MESSAGE = json.dumps({"type": "ready"})

router = APIRouter()


class AuthenticationMessage(ApiModel):
    session_token: Token


@router.websocket("/realtime")
async def stream_events(websocket: WebSocket) -> None:
    hub: Hub = websocket.state.hub
    await websocket.accept()

    with suppress(WebSocketDisconnect):
        session_token = await _receive_session_token(websocket)
        authentication = await _authenticate(session_token)

        with hub.subscribe(
            str(authentication.user.id), str(authentication.session_id)
        ) as subscription:
            # The session can have ended just before the subscription began.
            await _authenticate(session_token)
            subscription.add_message(READY_MESSAGE)
            await _forward_messages(websocket, subscription, authentication.expires_at)


async def _receive_session_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").session_token
    except (TimeoutError, ValidationError):
        raise WebSocketException(CLOSE_UNAUTHORIZED, "Expected a sessionToken message.") from None


async def _authenticate(session_token: str) -> Authentication:
    try:
        async with open_session() as db_session:
            authentication = await find_authentication(db_session, session_token)
    except DATABASE_OUTAGE_ERRORS:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None

    if authentication is None:
        raise WebSocketException(CLOSE_UNAUTHORIZED, "sessionToken is unknown or expired.")
    return authentication


async def _forward_messages(
    websocket: WebSocket, subscription: Subscription, expires_at: datetime
) -> None:
    expiry_timer = asyncio.get_running_loop().call_later(
        (expires_at - datetime.now(UTC)).total_seconds(), subscription.close, CLOSE_UNAUTHORIZED
    )
    # The client has nothing more to send, so its next message or its disconnect ends the stream.
    receive_task = asyncio.create_task(websocket.receive())
    receive_task.add_done_callback(lambda _: subscription.close(status.WS_1008_POLICY_VIOLATION))

    try:
        while (close_code := subscription.close_code) is None:
            for message in await subscription.wait_for_messages():
                if subscription.close_code is None:
                    await websocket.send_text(message)
        if not (receive_task.done() and receive_task.result()["type"] == "websocket.disconnect"):
            await websocket.close(close_code)
    finally:
        expiry_timer.cancel()
        receive_task.cancel()
