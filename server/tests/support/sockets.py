"""A socket client for tests. It orders events by round trips, so that no test has to sleep."""

import asyncio
import base64
import itertools
import json
import struct

from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from walkie.realtime.events import BINARY_SUBPROTOCOL

RECEIVE_TIMEOUT_S = 30


def build_binary_audio(stream_id, seq, *packets):
    return struct.pack(">IH", stream_id, seq) + b"".join(bytes([len(packet)]) + packet for packet in packets)


class SocketClient:
    """Binary messages appear as events of type "binary" with the bytes in "data"."""

    def __init__(self, websocket, server=None):
        self.websocket = websocket
        self._server = server
        self._unread_events = []

    async def send(self, event_type, **fields):
        await self.websocket.send(json.dumps({"type": event_type, **fields}))

    async def send_audio(self, channel_key, packet, seq=0):
        await self.send("audio", channelKey=channel_key, seq=seq, payload=base64.b64encode(packet).decode())

    async def receive(self, *event_types):
        """Remove and return the oldest unread event of one of `event_types`, waiting for it if necessary."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_S):
            while not (
                event := next((event for event in self._unread_events if event["type"] in event_types), None)
            ):
                message = await self.websocket.recv()
                is_text = isinstance(message, str)
                self._unread_events.append(
                    json.loads(message) if is_text else {"type": "binary", "data": message}
                )
        self._unread_events.remove(event)
        return event

    async def synchronise(self):
        """Return once the server has handled all that was sent, and all that it has written has arrived."""
        await self.exchange_heartbeat()
        if await self._wait_for_peers():
            await self.exchange_heartbeat()

    async def exchange_heartbeat(self):
        await self.send("heartbeat")
        await self.receive("heartbeat")

    async def drain(self, *event_types):
        """Remove every event sent so far, and return those of `event_types` (default: all)."""
        await self.synchronise()
        return self.take_events(*event_types)

    def take_events(self, *event_types):
        """Remove every event read so far, and return those of `event_types` (default: all)."""
        events, self._unread_events = self._unread_events, []
        return [event for event in events if not event_types or event["type"] in event_types]

    async def join(self, channel_key):
        await self.send("join", channelKey=channel_key)
        return await self._receive_answer("joined", "error")

    async def request_floor(self, channel_key, **fields):
        """Return the answer to a floor request, after discarding earlier grants."""
        await self.synchronise()
        self._unread_events = [event for event in self._unread_events if event["type"] != "floor.granted"]
        await self.send("floor.request", channelKey=channel_key, **fields)
        return await self._receive_answer("floor.granted", "floor.busy", "error")

    async def release_floor(self, channel_key):
        await self.send("floor.release", channelKey=channel_key)
        return await self._receive_answer("floor.released")

    async def wait_for_close_code(self):
        try:
            await self.receive()
        except ConnectionClosed as closure:
            return closure.rcvd.code

    async def _receive_answer(self, *event_types):
        answer = await self.receive(*event_types)
        await self._wait_for_peers()
        return answer

    async def _wait_for_peers(self):
        """Wait for the messages between the server's nodes, and return whether it has several."""
        has_peers = self._server is not None and len(self._server.nodes) > 1
        if has_peers:
            await self._server.wait_until_idle()
        return has_peers


class SocketFactory:
    """Connects each client to the next of the server's nodes."""

    def __init__(self, server):
        self._server = server
        self._nodes = itertools.cycle(server.nodes)
        self._websockets = []

    async def open(self, org_id, **options):
        """Complete the handshake only. `options` go to `websockets.connect`."""
        url = f"{next(self._nodes).ws_url}?orgId={org_id}"
        defaults = {"ssl": self._server.ssl_context, "proxy": None, "max_queue": None, "ping_interval": None}
        websocket = await connect(url, **defaults | options)
        self._websockets.append(websocket)
        return SocketClient(websocket, self._server)

    async def connect(self, account, org_id, channel_key=None, *, is_binary=False):
        """Return a client that has been sent its pending events, and has joined `channel_key` if given."""
        subprotocols = [BINARY_SUBPROTOCOL] if is_binary else None
        client = await self.open(org_id, additional_headers=account.headers, subprotocols=subprotocols)
        await client.receive("ready")
        await self.wait_until_idle()
        if channel_key:
            assert (await client.join(channel_key))["type"] == "joined"
        return client

    async def wait_until_idle(self):
        """Wait for the server's background database work."""
        await self._server.wait_until_idle()

    def close(self):
        for websocket in self._websockets:
            websocket.transport.abort()


async def hold_floor(client, clock, duration_ms):
    """Advance `clock` by `duration_ms` while `client` sends a heartbeat every second."""
    for elapsed_ms in range(0, duration_ms, 1000):
        await client.synchronise()
        clock.advance(min(1000, duration_ms - elapsed_ms))
