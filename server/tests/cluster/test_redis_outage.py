import signal

import pytest

from tests.support.polling import wait_until
from tests.support.server import get_error
from tests.support.sos import send_alert
from walkie.realtime.events import CloseCode
from walkie.realtime.floor_store import RENEWAL_INTERVAL_MS


@pytest.fixture
async def local_listener(sockets, team, listener):
    """The supervisor's socket on the speaker's node."""
    return await sockets.connect(team.supervisor, team.org_id, team.channel_id)


async def wait_for_audio(speaker, listener, channel_id):
    async def has_received_audio():
        await speaker.send_audio(channel_id, b"opus")
        await listener.exchange_heartbeat()
        return listener.take_events("audio")

    await wait_until(has_received_audio)


async def test_local_listener_does_not_wait_for_a_frozen_redis(
    redis_server, team, clock, speaker, local_listener
):
    await speaker.request_floor(team.channel_id)
    redis_server.process.send_signal(signal.SIGSTOP)

    for seq in range(5):
        clock.advance(RENEWAL_INTERVAL_MS)
        await speaker.send_audio(team.channel_id, b"opus", seq)
        assert (await local_listener.receive("audio"))["seq"] == seq

    redis_server.process.send_signal(signal.SIGCONT)


async def test_floor_request_without_redis_is_refused_with_its_cause(redis_server, team, speaker):
    await redis_server.kill()

    await speaker.send("floor.request", channelKey=team.channel_id, requestId="r1")

    error = await speaker.receive("error")
    assert (error["code"], error["requestId"]) == ("cluster_unavailable", "r1")


async def test_rate_limited_route_without_redis_answers_503(redis_server, team):
    await redis_server.kill()

    response = await team.member.post("/orgs/join", json={"code": "ABCDEFGH"})

    assert get_error(response) == (503, "cluster_unavailable")


async def test_transmission_survives_a_redis_restart(redis_server, team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await redis_server.kill()
    await redis_server.start()

    await wait_for_audio(speaker, listener, team.channel_id)
    clock.advance(RENEWAL_INTERVAL_MS)
    assert (await listener.request_floor(team.channel_id))["type"] == "floor.busy"


async def test_long_outage_ends_with_presence_and_audio_restored(redis_server, team, speaker, listener):
    await redis_server.kill()
    assert not (await listener.receive("presence"))["isOnline"]

    await redis_server.start()

    assert (await listener.receive("presence"))["isOnline"]
    await speaker.send("floor.request", channelKey=team.channel_id)
    await wait_for_audio(speaker, listener, team.channel_id)


async def test_sign_out_reaches_another_node_without_redis(redis_server, team, speaker):
    await redis_server.kill()

    (await team.member.post("/auth/sign-out")).raise_for_status()

    assert await speaker.wait_for_close_code() == CloseCode.INVALID_SESSION


async def test_removal_during_a_redis_restart_reaches_another_node(redis_server, team, speaker):
    await redis_server.kill()

    (await team.owner.delete(f"/orgs/{team.org_id}/members/{team.member.id}")).raise_for_status()
    await redis_server.start()

    assert await speaker.wait_for_close_code() == CloseCode.NOT_A_MEMBER


async def test_sos_reaches_a_supervisor_on_another_node_without_redis(redis_server, sockets, team):
    supervisor = await sockets.connect(team.supervisor, team.org_id)
    await redis_server.kill()

    alert = await send_alert(team)

    assert (await supervisor.receive("sos.state"))["alert"]["id"] == alert["id"]
