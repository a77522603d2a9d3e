import asyncio
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

Value = TypeVar("Value")


@dataclass(frozen=True)
class _Entry(Generic[Value]):
    key: object
    value: Value
    load_start_time: float


class SingleValueCache(Generic[Value]):
    """Holds the value of the latest key. Concurrent requests share one load."""

    def __init__(self) -> None:
        self._entry: _Entry[Value] | None = None
        self._lock = asyncio.Lock()

    async def get_or_load(self, key: object, load: Callable[[], Awaitable[Value]]) -> Value:
        request_time = time.monotonic()
        async with self._lock:
            entry = self._entry
            # A load that began while this request waited is fresh, whichever key started it.
            if entry is None or (entry.key != key and entry.load_start_time <= request_time):
                load_start_time = time.monotonic()
                entry = self._entry = _Entry(key, await load(), load_start_time)
            return entry.value
