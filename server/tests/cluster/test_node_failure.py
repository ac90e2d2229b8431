"""The holder's node is a process of its own. The survivors' clock starts at the real time."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clock import ManualClock
from tests.support.server_process import ServerProcess
from tests.support.sockets import SocketFactory


@pytest.fixture
def clock():
    return ManualClock(datetime.now(UTC))


@pytest.fixture
async def holder_node(settings):
    async with ServerProcess(settings) as process:
        yield process


@pytest.fixture
async def remote_listener(holder_node, sockets, team, clock):
    """The owner's socket, which has heard a holder on `holder_node`."""
    client = await sockets.connect(team.owner, team.org_id, team.channel_id)
    holder = await SocketFactory(holder_node).connect(team.member, team.org_id, team.channel_id)
    clock.advance(datetime.now(UTC) - clock.get_time())
    await holder.request_floor(team.channel_id)
    await holder.send_audio(team.channel_id, b"opus")
    await client.receive("audio")
    await client.receive("presence")
    return client


async def test_killing_the_holders_node_frees_the_floor_within_4_s(holder_node, team, clock, remote_listener):
    await holder_node.kill()
    kill_time = datetime.now(UTC)
    await remote_listener.synchronise()

    clock.advance(kill_time + timedelta(seconds=4) - clock.get_time())

    assert [event["reason"] for event in await remote_listener.drain("floor.released")] == [
        "heartbeat_timeout"
    ]
    assert (await remote_listener.request_floor(team.channel_id))["type"] == "floor.granted"


async def test_members_of_a_killed_node_go_offline(holder_node, team, remote_listener):
    await holder_node.kill()

    presence = await remote_listener.receive("presence")
    assert (presence["userId"], presence["isOnline"], presence["onlineCount"]) == (team.member.id, False, 1)
