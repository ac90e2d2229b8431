import pytest

from tests.support.factories import add_member, create_channel
from tests.support.sockets import hold_floor


@pytest.fixture
async def sender(sockets, team):
    return await sockets.connect(team.supervisor, team.org_id)


async def send_broadcast(sender, clock, duration_ms):
    await sender.request_floor("broadcast")
    await hold_floor(sender, clock, duration_ms)
    await sender.release_floor("broadcast")


async def test_acceptance_check_8_members_of_three_channels_each_hear_a_broadcast_once(
    server, sockets, team, sender
):
    clients = []
    for name in ("North", "South", "East"):
        channel_id = await create_channel(server, team.org_id, name)
        clients.append(await sockets.connect(await add_member(server, team.org_id), team.org_id, channel_id))
    await sender.request_floor("broadcast")

    await sender.send_audio("broadcast", b"opus")
    await sender.synchronise()

    assert [[frame["channelKey"] for frame in await client.drain("audio")] for client in clients] == [
        ["broadcast"]
    ] * 3


async def test_other_organisations_do_not_hear_a_broadcast(sockets, free_team, sender):
    non_member = await sockets.connect(free_team.member, free_team.org_id)
    await sender.request_floor("broadcast")

    await sender.send_audio("broadcast", b"opus")
    await sender.synchronise()

    assert await non_member.drain() == []


async def test_member_who_connects_during_a_broadcast_gets_its_grant(sockets, team, sender):
    await sender.request_floor("broadcast")

    client = await sockets.connect(team.member, team.org_id)

    assert (await client.receive("floor.granted"))["kind"] == "broadcast"


async def test_preempted_holder_is_told_who_and_why(team, sender, speaker):
    await speaker.request_floor(team.channel_id)

    await sender.request_floor("broadcast")

    release = await speaker.receive("floor.released")
    assert (release["reason"], release["preemptedBy"]) == ("preempted", team.supervisor.id)
    assert release["preemptedByKind"] == "broadcast"


async def test_channels_are_busy_during_a_broadcast(team, sender, speaker):
    await sender.request_floor("broadcast")

    answer = await speaker.request_floor(team.channel_id)

    assert (answer["type"], answer["holderId"], answer["kind"]) == (
        "floor.busy",
        team.supervisor.id,
        "broadcast",
    )


async def test_second_broadcast_is_busy(sender, listener):
    await sender.request_floor("broadcast")

    assert (await listener.request_floor("broadcast"))["type"] == "floor.busy"


async def test_acceptance_check_7_broadcast_is_locked_on_the_free_plan(sockets, free_team):
    client = await sockets.connect(free_team.owner, free_team.org_id)

    assert (await client.request_floor("broadcast"))["code"] == "premium_required"


async def test_downgrade_ends_a_live_broadcast(team, sender):
    await sender.request_floor("broadcast")

    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    assert (await sender.receive("floor.released"))["reason"] == "revoked"


async def test_upgrade_unlocks_broadcast_on_an_open_socket(sockets, free_team):
    client = await sockets.connect(free_team.owner, free_team.org_id)

    await free_team.owner.patch(f"/orgs/{free_team.org_id}", json={"plan": "premium"})

    assert (await client.request_floor("broadcast"))["type"] == "floor.granted"


async def test_report_names_the_members_who_were_offline(team, clock, sender, listener):
    await send_broadcast(sender, clock, 5000)

    report = await sender.receive("broadcast.report")
    assert (report["durationMs"], report["recipientCount"], report["deliveredCount"]) == (5000, 2, 1)
    assert report["missedUserIds"] == [team.member.id]


async def test_member_who_heard_only_the_end_is_reported_as_missed(sockets, team, clock, sender, listener):
    await sender.request_floor("broadcast")
    clock.advance(2000)
    await sockets.connect(team.member, team.org_id)

    await sender.release_floor("broadcast")

    assert (await sender.receive("broadcast.report"))["missedUserIds"] == [team.member.id]


async def test_offline_member_learns_of_a_broadcast_once(sockets, team, clock, sender):
    await send_broadcast(sender, clock, 5000)
    await sender.receive("broadcast.report")

    first_client = await sockets.connect(team.member, team.org_id)
    second_client = await sockets.connect(team.member, team.org_id)

    (broadcast,) = (await first_client.receive("broadcast.missed"))["broadcasts"]
    assert (broadcast["senderId"], broadcast["durationMs"]) == (team.supervisor.id, 5000)
    assert await second_client.drain("broadcast.missed") == []


async def test_broadcast_is_in_a_channels_log(team, clock, sender):
    await send_broadcast(sender, clock, 1000)
    await sender.receive("broadcast.report")

    transmissions = await team.member.list_items(f"/channels/{team.channel_id}/transmissions")

    assert [transmission["kind"] for transmission in transmissions] == ["broadcast"]


async def test_broadcast_under_1_s_is_neither_logged_nor_reported(sockets, clock, sender):
    await send_broadcast(sender, clock, 999)
    await sockets.wait_until_idle()

    assert await sender.drain("transmission.logged", "broadcast.report") == []


async def test_off_duty_member_is_reported_as_missed(sockets, team, clock, sender, listener):
    member = await sockets.connect(team.member, team.org_id)
    await member.send("duty", isOnDuty=False)
    await member.synchronise()

    await send_broadcast(sender, clock, 5000)

    assert (await sender.receive("broadcast.report"))["missedUserIds"] == [team.member.id]
