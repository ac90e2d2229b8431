import asyncio
import base64

import pytest
from websockets.asyncio.client import connect

from dev.server.scripted_member import member, phrases
from dev.server.stand_in import StandInServer
from tests.support.clock import ManualClock
from tests.support.sockets import SocketClient


@pytest.fixture
async def client(monkeypatch):
    """A client on the channel of a scripted member that neither pauses nor paces its speech."""
    monkeypatch.setattr(member, "RESPONSE_DELAY_S", 0)
    monkeypatch.setattr(member, "FRAME_DURATION_S", 0)
    stand_in = StandInServer(user_ids=["robin", "ann"], channel_ids=["yard"], clock=ManualClock())
    async with await stand_in.start(port=0) as server:
        url = f"ws://127.0.0.1:{server.sockets[0].getsockname()[1]}/ws"
        member_task = asyncio.create_task(
            member.run_scripted_member(url=url, token="robin", channel_id="yard")
        )
        headers = {"Authorization": "Bearer ann"}
        async with connect(url, additional_headers=headers, proxy=None, max_queue=None) as websocket:
            client = SocketClient(websocket)
            await client.join("yard")
            yield client
    await member_task


async def receive_packets(client):
    await client.receive("floor.released")
    return [base64.b64decode(frame["payload"]) for frame in await client.drain("audio")]


async def test_new_member_receives_the_greeting(client):
    assert await receive_packets(client) == phrases.read_packets(phrases.GREETING)


async def test_transmission_is_answered(client):
    await receive_packets(client)

    await client.request_floor("yard")
    await client.release_floor("yard")

    assert await receive_packets(client) == phrases.read_packets(phrases.REPLIES[0])
