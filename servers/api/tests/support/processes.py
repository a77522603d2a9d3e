"""Real server processes, for tests that need sockets, several workers or a crash."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx

PROGRAM_DIRECTORY = Path(sys.executable).parent
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


async def wait_until(is_satisfied):
    """Poll a synchronous or asynchronous predicate."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        result = is_satisfied()
        if await result if asyncio.iscoroutine(result) else result:
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{is_satisfied.__name__} was false for {WAIT_TIMEOUT_SECONDS} seconds")


class ServerProcess:
    """A program of the server's virtual environment, in a process group of its own."""

    def __init__(self, program, *arguments, environment):
        self.command = [PROGRAM_DIRECTORY / program, *arguments]
        self.environment = {"SMULTRON_LOG_LEVEL": "WARNING", **os.environ, **environment}

    def start(self):
        self.process = subprocess.Popen(self.command, env=self.environment, process_group=0)

    def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()


class ApiProcess(ServerProcess):
    def __init__(self, *, worker_count=1, environment=None):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.realtime_url = f"ws://127.0.0.1:{port}/realtime"
        super().__init__(
            "smultron",
            "serve",
            f"--port={port}",
            f"--workers={worker_count}",
            environment={"SMULTRON_DATABASE_POOL_SIZE": "3", **(environment or {})},
        )

    async def wait_until_healthy(self):
        async with httpx.AsyncClient(base_url=self.url, trust_env=False) as client:

            async def is_healthy():
                with suppress(httpx.TransportError):
                    return (await client.get("/health")).is_success

            await wait_until(is_healthy)
