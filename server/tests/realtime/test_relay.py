import base64

import pytest
from sqlalchemy import event
from sqlalchemy.engine import Engine

from tests.support.sockets import build_binary_audio


@pytest.fixture
async def binary_speaker(sockets, team):
    return await sockets.connect(team.member, team.org_id, team.channel_id, is_binary=True)


@pytest.fixture
async def binary_listener(sockets, team):
    return await sockets.connect(team.supervisor, team.org_id, team.channel_id, is_binary=True)


async def test_json_frame_carries_the_holders_id_whatever_the_client_claims(team, speaker, listener):
    grant = await speaker.request_floor(team.channel_id)

    await speaker.send("audio", channelKey=team.channel_id, speakerId="u_other", seq=118, payload="T2dn")

    assert await listener.receive("audio") == {
        "type": "audio",
        "channelKey": team.channel_id,
        "speakerId": team.member.id,
        "streamId": grant["streamId"],
        "seq": 118,
        "codec": "opus",
        "sampleRate": 16000,
        "payload": "T2dn",
    }


async def test_binary_listener_hears_a_json_speaker(team, speaker, binary_listener):
    grant = await speaker.request_floor(team.channel_id)

    await speaker.send_audio(team.channel_id, b"opus", seq=7)

    assert (await binary_listener.receive("binary"))["data"] == build_binary_audio(
        grant["streamId"], 7, b"opus"
    )


async def test_json_listener_hears_each_packet_of_a_binary_message(team, binary_speaker, listener):
    grant = await binary_speaker.request_floor(team.channel_id)

    await binary_speaker.websocket.send(build_binary_audio(grant["streamId"], 4, b"one", b"two"))

    frames = [await listener.receive("audio"), await listener.receive("audio")]
    assert [(frame["seq"], base64.b64decode(frame["payload"])) for frame in frames] == [
        (4, b"one"),
        (5, b"two"),
    ]


async def test_last_frames_arrive_before_the_release(team, binary_speaker, binary_listener):
    grant = await binary_speaker.request_floor(team.channel_id)
    messages = [build_binary_audio(grant["streamId"], seq, b"opus") for seq in range(10)]

    for message in messages:
        await binary_speaker.websocket.send(message)
        await binary_speaker.send("heartbeat")
    await binary_speaker.release_floor(team.channel_id)

    events = await binary_listener.drain("binary", "floor.released")
    assert [event.get("data", event["type"]) for event in events] == [*messages, "floor.released"]


async def test_fragmented_binary_message_is_relayed_whole(team, binary_speaker, binary_listener):
    grant = await binary_speaker.request_floor(team.channel_id)
    message = build_binary_audio(grant["streamId"], 0, b"opus")

    await binary_speaker.websocket.send([message[:3], message[3:]])

    assert (await binary_listener.receive("binary"))["data"] == message


async def test_speaker_does_not_hear_itself(team, speaker):
    await speaker.request_floor(team.channel_id)

    await speaker.send_audio(team.channel_id, b"opus")

    assert await speaker.drain("audio") == []


async def test_late_joiner_gets_the_grant_and_then_the_rest(sockets, team, speaker):
    await speaker.request_floor(team.channel_id)
    await speaker.send_audio(team.channel_id, b"early", seq=0)
    await speaker.synchronise()
    late_joiner = await sockets.connect(team.owner, team.org_id, team.channel_id)

    await speaker.send_audio(team.channel_id, b"late", seq=1)
    await speaker.synchronise()

    events = await late_joiner.drain("floor.granted", "audio")
    assert [(event["type"], event.get("seq")) for event in events] == [("floor.granted", None), ("audio", 1)]


async def test_frame_from_a_listener_is_refused(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await listener.send_audio(team.channel_id, b"opus")

    assert (await listener.receive("error"))["code"] == "floor_not_held"
    assert await speaker.drain("audio") == []


async def test_holders_stream_id_is_refused_from_another_connection(team, speaker, binary_listener):
    grant = await speaker.request_floor(team.channel_id)

    await binary_listener.websocket.send(build_binary_audio(grant["streamId"], 0, b"opus"))

    assert (await binary_listener.receive("error"))["code"] == "floor_not_held"
    assert await speaker.drain("audio") == []


async def test_frame_of_an_earlier_grant_is_refused(team, binary_speaker, listener):
    earlier_grant = await binary_speaker.request_floor(team.channel_id)
    await binary_speaker.release_floor(team.channel_id)
    await binary_speaker.request_floor(team.channel_id)

    await binary_speaker.websocket.send(build_binary_audio(earlier_grant["streamId"], 9, b"opus"))

    assert (await binary_speaker.receive("error"))["code"] == "floor_not_held"
    assert await listener.drain("audio") == []


async def test_member_on_another_channel_receives_nothing(sockets, team, speaker):
    other_listener = await sockets.connect(team.owner, team.org_id, team.private_channel_id)
    await speaker.request_floor(team.channel_id)

    await speaker.send_audio(team.channel_id, b"opus")
    await speaker.release_floor(team.channel_id)
    await sockets.wait_until_idle()

    assert await other_listener.drain() == []


async def test_grant_and_audio_make_no_database_query(team, speaker, listener):
    statements = []

    def record_statement(connection, cursor, statement, *other_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        await speaker.request_floor(team.channel_id)
        await speaker.send_audio(team.channel_id, b"opus")
        await listener.receive("audio")
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)

    assert statements == []
