"""Routes each event to the WebSocket connections of one server process."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

import structlog
from fastapi import status

CLOSE_UNAUTHORIZED = 4401
MAX_PENDING_MESSAGES = 1000

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscription:
    """The messages that one connection has yet to send, or the code to close it with."""

    user_id: str
    session_id: str
    close_code: int | None = None
    # A dict keeps the order and merges duplicates, such as those of a large import.
    _pending_messages: dict[str, None] = field(default_factory=dict)
    _has_update: asyncio.Event = field(default_factory=asyncio.Event)

    def add_message(self, message: str) -> None:
        if len(self._pending_messages) >= MAX_PENDING_MESSAGES:
            self.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        self._pending_messages[message] = None
        self._has_update.set()

    def close(self, code: int) -> None:
        self.close_code = self.close_code or code
        self._has_update.set()

    async def wait_for_messages(self) -> list[str]:
        """Wait until there is a message or a close code, and remove and return the messages."""
        await self._has_update.wait()
        self._has_update.clear()
        messages = list(self._pending_messages)
        self._pending_messages.clear()
        return messages


class Hub:
    def __init__(self) -> None:
        self.is_listening = False
        self._subscriptions_by_user: dict[str, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: str, session_id: str) -> Iterator[Subscription]:
        subscription = Subscription(user_id, session_id)
        if not self.is_listening:
            subscription.close(status.WS_1013_TRY_AGAIN_LATER)

        user_subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user[user_id]

    def dispatch_event(self, payload: str) -> None:
        """Handle the JSON payload of one database notification."""
        try:
            event = json.loads(payload)
        except ValueError:
            event = None

        match event:
            case {"type": "placesChanged"} | {"type": "reviewsChanged", "placeId": str()}:
                message = json.dumps(event)
                for subscription in self._list_subscriptions():
                    subscription.add_message(message)
            case {"type": "listsChanged", "userId": str(user_id)}:
                for subscription in self._subscriptions_by_user.get(user_id, ()):
                    subscription.add_message(json.dumps({"type": "listsChanged"}))
            case {"type": "sessionEnded", "userId": str(user_id), "sessionId": str(session_id)}:
                for subscription in self._subscriptions_by_user.get(user_id, ()):
                    if subscription.session_id == session_id:
                        subscription.close(CLOSE_UNAUTHORIZED)
            case _:
                logger.warning("unknown_realtime_event", payload=payload)

    def suspend(self) -> None:
        """Close all connections because events are being missed. Clients reconnect and sync."""
        self.is_listening = False
        for subscription in self._list_subscriptions():
            subscription.close(status.WS_1012_SERVICE_RESTART)

    def _list_subscriptions(self) -> Iterator[Subscription]:
        for user_subscriptions in self._subscriptions_by_user.values():
            yield from user_subscriptions
