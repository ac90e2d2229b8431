import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.direct_sessions import get_state, ring_user
from tests.support.factories import add_member
from walkie import jobs, limits
from walkie.cluster import create_backends
from walkie.errors import RateLimitedError


async def test_floor_race_across_nodes_has_one_winner(server, sockets, team):
    accounts = [await add_member(server, team.org_id) for _ in range(4)]
    clients = [await sockets.connect(account, team.org_id, team.channel_id) for account in accounts]

    for _ in range(20):
        await asyncio.gather(
            *(client.send("floor.request", channelKey=team.channel_id) for client in clients)
        )
        await asyncio.gather(*(client.exchange_heartbeat() for client in clients))
        grants = [await client.drain("floor.granted") for client in clients]

        (winner,) = [client for client, (grant,) in zip(clients, grants, strict=True) if grant["isOwn"]]
        assert len({grant["streamId"] for (grant,) in grants}) == 1
        await winner.release_floor(team.channel_id)


async def test_request_at_the_moment_of_a_release_is_granted(team, speaker, listener):
    for _ in range(20):
        await speaker.request_floor(team.channel_id)
        await listener.drain()

        await speaker.send("floor.release", channelKey=team.channel_id)
        await listener.receive("floor.released")
        await listener.send("floor.request", channelKey=team.channel_id)

        assert (await listener.receive("floor.granted", "floor.busy"))["type"] == "floor.granted"
        await listener.release_floor(team.channel_id)


async def test_node_that_starts_later_learns_the_presence_and_the_floor(server, sockets, team, speaker):
    await speaker.request_floor(team.channel_id)

    await server.stop_own_node()
    await server.start_own_node()
    await sockets.wait_until_idle()

    (channel,) = await team.member.list_items(f"/orgs/{team.org_id}/channels")
    assert (channel["onlineCount"], channel["holderId"]) == (1, team.member.id)


async def test_transmission_is_logged_by_one_node(sockets, team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await speaker.release_floor(team.channel_id)

    assert len(await listener.drain("transmission.logged")) == 1


async def test_location_reaches_a_watcher_on_another_node(team, speaker, listener):
    await speaker.send("loc", fixes=[{"lat": 45.1, "lng": 13.7, "accuracyM": 5}])

    assert [fix["userId"] for fix in (await listener.receive("loc"))["fixes"]] == [team.member.id]


async def test_ring_timeout_outlives_the_node_that_started_the_call(server, sockets, team, clock):
    direct_id = await ring_user(team.org_id, team.owner, team.member)
    await sockets.wait_until_idle()
    await server.stop_own_node()

    clock.advance(limits.DIRECT_RING_TIMEOUT)
    await server.peer.wait_until_idle()

    await server.start_own_node()
    assert await get_state(team.member, direct_id) == "missed"


async def test_rate_limit_counts_the_requests_of_all_nodes(server):
    limit = limits.RateLimit("requests", 10, timedelta(minutes=1))

    results = await asyncio.gather(
        *(node.context.rate_limiter.count_request(limit, "ann") for node in server.nodes * 10),
        return_exceptions=True,
    )

    assert (
        sorted(type(result).__name__ for result in results)
        == ["NoneType"] * 10 + [RateLimitedError.__name__] * 10
    )


@pytest.fixture
def job(monkeypatch):
    job = AsyncMock(__name__="test_job")
    monkeypatch.setitem(jobs.JOB_INTERVALS, job, timedelta(minutes=1))
    return job


async def run_job_on_every_node(server, job):
    stores = [create_backends(node.settings)[0] for node in server.nodes]
    await asyncio.gather(*(jobs.run_job_once(job, server.context, store) for store in stores))
    await asyncio.gather(*(store.close() for store in stores))


async def test_scheduled_job_runs_once_in_each_interval(server, clock, job):
    for _ in range(3):
        await run_job_on_every_node(server, job)
        clock.advance(timedelta(minutes=1))

    assert job.await_count == 3


async def test_scheduled_job_runs_without_redis(server, redis_server, job):
    await redis_server.kill()

    await run_job_on_every_node(server, job)

    assert job.await_count == len(server.nodes)
