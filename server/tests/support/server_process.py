import asyncio
import os
import sys

from tests.support.redis_server import find_free_port
from walkie.settings import SERVER_DIRECTORY

START_TIMEOUT_S = 120


class ServerProcess:
    """The production entry point in a process of its own, on the real clock."""

    def __init__(self, settings):
        self._port = find_free_port()
        self._settings = settings
        self.ws_url = f"ws://127.0.0.1:{self._port}/ws"
        self.nodes = [self]
        self.ssl_context = None

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *exception_info):
        await self.kill()

    async def spawn(self):
        environment = {
            "DATABASE_URL": self._settings.database_url,
            "REDIS_URL": self._settings.redis_url or "",
            "SESSION_SECRET": self._settings.session_secret.get_secret_value(),
            "PUBLIC_URL": "https://walkie.example.com",
            "HOST": "127.0.0.1",
            "PORT": str(self._port),
            "LOG_LEVEL": "info",
        }
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "walkie.main"),
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stderr=asyncio.subprocess.PIPE,
        )

    async def start(self):
        await self.spawn()
        async with asyncio.timeout(START_TIMEOUT_S):
            await self.process.stderr.readuntil(b"running on")

    async def kill(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    async def wait_until_idle(self):
        """The background work of another process cannot be observed."""
