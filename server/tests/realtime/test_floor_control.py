import asyncio

from tests.support.factories import add_member
from tests.support.sockets import hold_floor


async def test_grant_reaches_every_subscriber_and_is_marked_only_for_the_holder(
    team, clock, speaker, listener
):
    own_grant = await speaker.request_floor(team.channel_id, requestId="r1")

    assert own_grant == {
        "type": "floor.granted",
        "channelKey": team.channel_id,
        "holderId": team.member.id,
        "streamId": own_grant["streamId"],
        "grantedAt": clock.get_time_ms(),
        "expiresAt": clock.get_time_ms() + 60_000,
        "kind": "normal",
        "isOwn": True,
        "requestId": "r1",
    }
    assert await listener.receive("floor.granted") == own_grant | {"isOwn": False, "requestId": None}


async def test_second_request_is_busy(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    answer = await listener.request_floor(team.channel_id, requestId="r2")

    assert (answer["type"], answer["holderId"], answer["requestId"]) == ("floor.busy", team.member.id, "r2")


async def test_refused_request_is_not_granted_after_the_release(team, speaker, listener):
    await speaker.request_floor(team.channel_id)
    await listener.request_floor(team.channel_id)

    await speaker.release_floor(team.channel_id)

    assert await listener.drain("floor.granted") == []


async def test_concurrent_requests_have_one_winner(server, sockets, team):
    accounts = [await add_member(server, team.org_id) for _ in range(8)]
    clients = [await sockets.connect(account, team.org_id, team.channel_id) for account in accounts]

    await asyncio.gather(*(client.send("floor.request", channelKey=team.channel_id) for client in clients))

    grants = [grant for client in clients for grant in await client.drain("floor.granted")]
    assert sum(grant["isOwn"] for grant in grants) == 1


async def test_second_device_of_the_holder_is_busy(sockets, team, speaker):
    second_device = await sockets.connect(team.member, team.org_id, team.channel_id)
    await speaker.request_floor(team.channel_id)

    assert (await second_device.request_floor(team.channel_id))["type"] == "floor.busy"


async def test_repeated_request_repeats_the_grant_without_extending_it(team, clock, speaker):
    first_grant = await speaker.request_floor(team.channel_id)
    clock.advance(1000)

    assert await speaker.request_floor(team.channel_id) == first_grant


async def test_request_without_join_is_refused(sockets, team):
    client = await sockets.connect(team.member, team.org_id)

    answer = await client.request_floor(team.channel_id, requestId="r1")

    assert (answer["code"], answer["channelKey"], answer["requestId"]) == (
        "not_joined",
        team.channel_id,
        "r1",
    )


async def test_release_by_a_listener_does_nothing(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await listener.send("floor.release", channelKey=team.channel_id)

    assert await listener.drain("floor.released") == []


async def test_floor_survives_until_the_heartbeat_timeout(team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)

    clock.advance(2999)
    assert await listener.drain("floor.released") == []
    clock.advance(1)
    assert (await listener.receive("floor.released"))["reason"] == "heartbeat_timeout"


async def test_audio_renews_the_floor(team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)
    clock.advance(2000)
    await speaker.send_audio(team.channel_id, b"opus")
    await listener.receive("audio")

    clock.advance(2999)

    assert await listener.drain("floor.released") == []


async def test_acceptance_check_3_floor_is_released_and_logged_at_60_s(team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await hold_floor(speaker, clock, 60_000)

    assert (await listener.receive("floor.released"))["reason"] == "time_limit"
    assert (await listener.receive("transmission.logged"))["transmission"]["durationMs"] == 60_000


async def test_disconnect_releases_the_floor(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    speaker.websocket.transport.abort()

    assert (await listener.receive("floor.released"))["reason"] == "disconnected"


async def test_leaving_releases_the_floor(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await speaker.send("leave", channelKey=team.channel_id)

    assert (await listener.receive("floor.released"))["reason"] == "released"


async def test_timer_of_a_released_floor_does_not_end_the_next_grant(team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)
    clock.advance(2000)
    await speaker.release_floor(team.channel_id)
    await listener.request_floor(team.channel_id)

    clock.advance(2000)

    assert await speaker.drain("floor.released") == []
