"""Concurrent writers that record what the server acknowledged."""

import asyncio
import uuid

import httpx

from tests.support.errors import get_error
from tests.support.processes import wait_until

WRITER_COUNT = 4
WRITES_PER_PHASE = 12
PAUSE_SECONDS = 0.05


class WriteLoad:
    """Calls `send_write(key)` with unique keys until the `async with` block ends."""

    def __init__(self, send_write):
        self.send_write = send_write
        self.acknowledged_keys = set()
        self.errors = []
        self._is_running = True

    async def __aenter__(self):
        self._writers = [asyncio.create_task(self._write_repeatedly()) for _ in range(WRITER_COUNT)]
        await self.wait_for_more_writes()
        return self

    async def __aexit__(self, *_exception):
        self._is_running = False
        await asyncio.gather(*self._writers)

    async def wait_for_more_writes(self):
        expected_count = len(self.acknowledged_keys) + WRITES_PER_PHASE
        await wait_until(lambda: len(self.acknowledged_keys) >= expected_count)

    async def _write_repeatedly(self):
        while self._is_running:
            key = uuid.uuid4().hex
            try:
                response = await self.send_write(key)
            except httpx.TransportError:
                self.errors.append("connection lost")
            else:
                if response.is_success:
                    self.acknowledged_keys.add(key)
                else:
                    self.errors.append(get_error(response))
            await asyncio.sleep(PAUSE_SECONDS)
