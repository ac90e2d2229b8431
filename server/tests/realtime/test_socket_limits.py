import json
from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.sockets import build_binary_audio
from walkie import limits
from walkie.realtime.events import CloseCode

LARGEST_PACKETS = [bytes(255)] * 5


@pytest.fixture
async def flooding_holder(sockets, team, listener):
    """A holder that has sent twice the audio of one window."""
    client = await sockets.connect(team.member, team.org_id, team.channel_id, is_binary=True)
    grant = await client.request_floor(team.channel_id)
    message = build_binary_audio(grant["streamId"], 0, *LARGEST_PACKETS)
    for _ in range(2 * limits.SOCKET_AUDIO_BYTES_PER_WINDOW // len(message)):
        await client.websocket.send(message)
    return client


async def test_audio_past_the_limit_is_refused_with_its_cause(flooding_holder):
    error = await flooding_holder.receive("error")

    assert (error["code"], error["message"]) == ("rate_limited", "the limit is 262144 bytes of audio in 10 s")


async def test_audio_past_the_limit_is_not_relayed(team, flooding_holder, listener):
    await flooding_holder.synchronise()
    await listener.drain()

    await flooding_holder.send_audio(team.channel_id, b"opus")
    await flooding_holder.synchronise()

    assert await listener.drain("audio") == []


async def test_message_flood_closes_the_socket_and_frees_its_floor(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    with suppress(ConnectionClosed):
        for _ in range(limits.SOCKET_MESSAGES_PER_WINDOW):
            await speaker.send("floor.release", channelKey="ch_other")

    assert (await speaker.receive("error"))["code"] == "rate_limited"
    assert await speaker.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER
    assert (await listener.receive("floor.released"))["reason"] == "revoked"


async def test_deeply_nested_field_is_refused(speaker):
    await speaker.send("heartbeat", extra=json.loads("[" * 250 + "]" * 250))

    assert "recursion limit" in (await speaker.receive("error"))["message"]


async def test_endless_empty_fragments_close_the_socket(speaker):
    async def send_fragments():
        await speaker.websocket.send([b""] * (limits.WEBSOCKET_MESSAGE_MAX_FRAGMENTS + 1))
        await speaker.receive("error")

    with pytest.raises(ConnectionClosed):
        await send_fragments()


async def test_socket_past_a_members_limit_is_refused(sockets, team):
    for _ in range(limits.SOCKETS_PER_MEMBER):
        await sockets.connect(team.member, team.org_id)

    client = await sockets.open(team.org_id, additional_headers=team.member.headers)

    assert (await client.receive("error"))["code"] == "too_many_connections"
    assert await client.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER
