"""A demo member that greets whoever joins its channel and answers whoever talks, over the real protocol."""

import asyncio
import itertools
import json
import ssl
from contextlib import suppress
from typing import Any

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed
from websockets.typing import Subprotocol

from dev.server.scripted_member import phrases
from walkie.realtime import events
from walkie.realtime.codec import AudioBatch, encode_binary_audio

FRAME_DURATION_S = 0.02
RESPONSE_DELAY_S = 1.0


class ScriptedMember:
    def __init__(self, websocket: ClientConnection, *, channel_id: str) -> None:
        self._websocket = websocket
        self._channel_id = channel_id
        self._replies = itertools.cycle(phrases.REPLIES)
        self._user_id = ""
        # Reloading the page rejoins the channel, and should not repeat the greeting.
        self._greeted_user_ids: set[str] = set()
        self._phrase_name = phrases.GREETING
        self._task: asyncio.Task[None] | None = None

    async def handle_messages(self) -> None:
        """Return when the socket closes."""
        try:
            await self._websocket.send(events.JoinRequest(channel_key=self._channel_id).model_dump_json())
            async for message in self._websocket:
                if isinstance(message, str):
                    self._handle_event(json.loads(message))
        finally:
            self._replace_task(None)

    def _handle_event(self, event: dict[str, Any]) -> None:
        if event["type"] == "ready":
            self._user_id = event["userId"]
            self._greeted_user_ids.add(self._user_id)
        if event.get("channelKey") != self._channel_id:
            return
        match event:
            case {"type": "joined", "onlineUserIds": user_ids}:
                self._greet_users(set(user_ids))
            case {"type": "presence", "isOnline": True, "userId": user_id}:
                self._greet_users({user_id})
            case {"type": "floor.granted", "isOwn": True, "streamId": stream_id}:
                self._replace_task(asyncio.create_task(self._transmit_phrase(stream_id)))
            case {"type": "floor.granted"}:
                self._replace_task(None)
            case {"type": "floor.released", "holderId": holder_id} if holder_id != self._user_id:
                self._schedule_phrase(next(self._replies))
            case {"type": "floor.released"}:
                self._replace_task(None)

    def _greet_users(self, user_ids: set[str]) -> None:
        is_idle = self._task is None or self._task.done()
        if is_idle and not user_ids <= self._greeted_user_ids:
            self._schedule_phrase(phrases.GREETING)
        self._greeted_user_ids |= user_ids

    def _schedule_phrase(self, phrase_name: str) -> None:
        self._phrase_name = phrase_name
        self._replace_task(asyncio.create_task(self._request_floor()))

    def _replace_task(self, task: asyncio.Task[None] | None) -> None:
        if self._task:
            self._task.cancel()
        self._task = task

    async def _request_floor(self) -> None:
        await asyncio.sleep(RESPONSE_DELAY_S)
        await self._websocket.send(events.FloorRequest(channel_key=self._channel_id).model_dump_json())

    async def _transmit_phrase(self, stream_id: int) -> None:
        loop = asyncio.get_running_loop()
        start_time_s = loop.time()
        for seq, packet in enumerate(phrases.read_packets(self._phrase_name)):
            await asyncio.sleep(start_time_s + seq * FRAME_DURATION_S - loop.time())
            await self._websocket.send(encode_binary_audio(AudioBatch(stream_id, seq, [packet])))
        await self._websocket.send(events.FloorReleaseRequest(channel_key=self._channel_id).model_dump_json())


async def run_scripted_member(
    *,
    url: str,
    token: str,
    channel_id: str,
    ssl_context: ssl.SSLContext | None = None,
) -> None:
    """Connect to `url`, which includes `orgId`, and stay on the channel until the socket closes."""
    async with connect(
        url,
        additional_headers={"Authorization": f"Bearer {token}"},
        subprotocols=[Subprotocol(events.BINARY_SUBPROTOCOL)],
        ssl=ssl_context,
        proxy=None,
    ) as websocket:
        with suppress(ConnectionClosed):
            await ScriptedMember(websocket, channel_id=channel_id).handle_messages()
