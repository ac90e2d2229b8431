import base64
import json

import pytest

from walkie import limits


def build_audio_event(**fields):
    return json.dumps({"type": "audio", "channelKey": "ch_1", "seq": 0, "payload": "T2dn", **fields})


MALFORMED_MESSAGES = [
    ("", "Invalid JSON"),
    ("{", "Invalid JSON"),
    ("[" * 5000, "Invalid JSON"),
    ('{"type": "join", "channelKey": "\\ud800"}', "Invalid JSON"),
    ("[]", "object"),
    ("{}", "type"),
    ('{"type": "shout"}', "shout"),
    ('{"type": "join"}', "channelKey"),
    ('{"type": "join", "channelKey": 7}', "channelKey"),
    ('{"type": "join", "channelKey": "a\\u0000"}', "channelKey"),
    ('{"type": "floor.request", "channelKey": "ch_1", "kind": "broadcast"}', "kind"),
    (build_audio_event(seq=-1), "seq"),
    (build_audio_event(codec="mp3"), "codec"),
    (build_audio_event(payload="né"), "base64"),
    (build_audio_event(payload=base64.b64encode(bytes(912)).decode()), "got 912"),
    (b"", "binary message length"),
]


async def test_each_malformed_message_gets_an_error_and_the_transmission_continues(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    for message, expected_text in MALFORMED_MESSAGES:
        await speaker.websocket.send(message)
        error = await speaker.receive("error")
        assert error["code"] == "invalid_event"
        assert expected_text in error["message"]
    await speaker.send_audio(team.channel_id, b"opus")

    assert (await listener.receive("audio", "error", "floor.released"))["type"] == "audio"


async def test_oversized_message_closes_only_its_own_socket(team, speaker, listener):
    await speaker.websocket.send("x" * (limits.WEBSOCKET_MESSAGE_MAX_BYTES + 1))

    assert await speaker.wait_for_close_code() == 1009
    assert (await listener.request_floor(team.channel_id))["type"] == "floor.granted"


@pytest.fixture
async def limited_client(team, speaker):
    for _ in range(limits.SOCKET_EVENTS_PER_WINDOW):
        await speaker.send("watch", topics=[])
    await speaker.drain()
    return speaker


async def test_control_events_past_the_rate_limit_are_refused(team, limited_client):
    assert (await limited_client.join(team.channel_id))["code"] == "rate_limited"


async def test_rate_limit_ends_with_its_window(team, clock, limited_client):
    clock.advance(limits.SOCKET_WINDOW_S * 1000)

    assert (await limited_client.join(team.channel_id))["type"] == "joined"
