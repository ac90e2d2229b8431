import asyncio
import socket

START_TIMEOUT_S = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


class RedisServer:
    """A throwaway `redis-server` on a loopback port. It keeps no data across a restart."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        self.process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""),
            cwd=self._directory,
            stdout=asyncio.subprocess.PIPE,
        )
        async with asyncio.timeout(START_TIMEOUT_S):
            await self.process.stdout.readuntil(b"Ready to accept connections")

    async def kill(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()
