import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

from tests.support.redis_server import find_free_port


class DatabaseProxy:
    """A TCP proxy to PostgreSQL. `stop` and `start` look like a restart to whoever uses `url`."""

    def __init__(self, database_url):
        self._target = urlsplit(database_url)
        self._port = find_free_port()
        credentials, _, _ = self._target.netloc.rpartition("@")
        self.url = self._target._replace(netloc=f"{credentials}@127.0.0.1:{self._port}").geturl()
        self._writers = []

    async def start(self):
        self._server = await asyncio.start_server(self._serve_client, "127.0.0.1", self._port)

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _serve_client(self, client_reader, client_writer):
        self._writers.append(client_writer)
        reader, writer = await asyncio.open_connection(self._target.hostname, self._target.port or 5432)
        await asyncio.gather(_copy_stream(client_reader, writer), _copy_stream(reader, client_writer))


async def _copy_stream(reader, writer):
    with suppress(OSError):
        while (data := await reader.read(1 << 16)) and not writer.is_closing():
            writer.write(data)
    writer.close()
