import asyncio
import json
from dataclasses import dataclass

from tests.support.sockets import RECEIVE_TIMEOUT_S

GATEWAY_SECRET = "gateway-secret-of-at-least-32-characters"


@dataclass
class GatewayRequest:
    headers: dict[str, str]
    body: bytes

    @property
    def payload(self):
        return json.loads(self.body)


class PushGateway:
    """An HTTP server on loopback. It answers with `status`, or never while that is None."""

    def __init__(self):
        self.status = 200
        self.requests = []
        self.accepted_payloads = []
        self._request_added = asyncio.Condition()

    async def start(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        self.url = f"http://127.0.0.1:{self._server.sockets[0].getsockname()[1]}/push"

    def close(self):
        self._server.close()

    async def wait_for_requests(self, count):
        async with asyncio.timeout(RECEIVE_TIMEOUT_S), self._request_added:
            await self._request_added.wait_for(lambda: len(self.requests) >= count)

    async def _handle_connection(self, reader, writer):
        header_lines = (await reader.readuntil(b"\r\n\r\n")).decode().strip().split("\r\n")[1:]
        headers = {name.lower(): value for name, value in (line.split(": ", 1) for line in header_lines)}
        request = GatewayRequest(headers, await reader.readexactly(int(headers["content-length"])))
        status = self.status
        async with self._request_added:
            self.requests.append(request)
            if status == 200:
                self.accepted_payloads.append(request.payload)
            self._request_added.notify_all()
        if status is None:
            await reader.read()
        else:
            writer.write(f"HTTP/1.1 {status} Status\r\nContent-Length: 0\r\n\r\n".encode())
        writer.close()
