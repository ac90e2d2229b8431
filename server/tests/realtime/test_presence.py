from tests.support.factories import create_channel
from walkie.realtime.overview import OVERVIEW_INTERVAL_MS

OVERVIEW_TYPES = ("overview.channels", "overview.members")


async def start_watching(client):
    await client.send("watch", topics=["overview"])
    return await client.drain(*OVERVIEW_TYPES)


async def test_joined_lists_everyone_online(sockets, team, listener):
    client = await sockets.connect(team.member, team.org_id)

    assert set((await client.join(team.channel_id))["onlineUserIds"]) == {team.owner.id, team.member.id}


async def test_subscribers_are_told_of_an_arrival(team, listener, speaker):
    assert await listener.receive("presence") == {
        "type": "presence",
        "channelKey": team.channel_id,
        "userId": team.member.id,
        "isOnline": True,
        "onlineCount": 2,
    }


async def test_subscribers_are_told_of_a_disconnect(team, speaker, listener):
    await speaker.websocket.close()

    presence = await listener.receive("presence")
    assert (presence["userId"], presence["isOnline"], presence["onlineCount"]) == (team.member.id, False, 1)


async def test_second_device_of_a_user_does_not_change_presence(sockets, team, speaker, listener):
    second_device = await sockets.connect(team.member, team.org_id, team.channel_id)

    await second_device.send("leave", channelKey=team.channel_id)
    await second_device.receive("left")

    assert await listener.drain("presence") == []


async def test_repeated_join_subscribes_once(team, speaker, listener):
    await listener.join(team.channel_id)
    await speaker.request_floor(team.channel_id)

    await speaker.send_audio(team.channel_id, b"opus")
    await speaker.synchronise()

    assert len(await listener.drain("audio")) == 1


async def test_join_replaces_the_selected_channel(team, listener):
    await listener.join(team.private_channel_id)

    assert await listener.receive("left") == {
        "type": "left",
        "channelKey": team.channel_id,
        "reason": "replaced",
    }


async def test_refused_join_keeps_the_selected_channel(team, speaker):
    await speaker.join("ch_missing")

    assert (await speaker.request_floor(team.channel_id))["type"] == "floor.granted"


async def test_acceptance_check_4_private_channel_cannot_be_joined_by_its_id(team, speaker):
    answer = await speaker.join(team.private_channel_id)

    assert (answer["code"], answer["channelKey"]) == ("channel_not_found", team.private_channel_id)


async def test_channel_of_another_organisation_cannot_be_joined(free_team, listener):
    assert (await listener.join(free_team.channel_id))["code"] == "channel_not_found"


async def test_channel_created_after_connecting_can_be_joined(server, team, speaker):
    channel_id = await create_channel(server, team.org_id, "North")

    assert (await speaker.join(channel_id))["type"] == "joined"


async def test_overview_hides_private_channels_and_who_is_on_them(sockets, team, speaker):
    await sockets.connect(team.owner, team.org_id, team.private_channel_id)

    channels_event, members_event = await start_watching(speaker)

    assert channels_event["channels"] == [{"channelKey": team.channel_id, "onlineCount": 1, "holderId": None}]
    assert members_event["members"] == [
        {"userId": team.member.id, "channelKey": team.channel_id},
        {"userId": team.owner.id, "channelKey": None},
    ]


async def test_overview_coalesces_changes_and_sends_only_what_changed(team, clock, speaker, listener):
    await start_watching(speaker)
    await speaker.request_floor(team.channel_id)
    await speaker.release_floor(team.channel_id)
    await listener.request_floor(team.channel_id)

    clock.advance(OVERVIEW_INTERVAL_MS)

    (event,) = await speaker.drain(*OVERVIEW_TYPES)
    assert event["channels"] == [{"channelKey": team.channel_id, "onlineCount": 2, "holderId": team.owner.id}]


async def test_overview_stops_with_the_watch(team, clock, speaker, listener):
    await start_watching(speaker)
    await speaker.send("watch", topics=[])
    await speaker.request_floor(team.channel_id)

    clock.advance(OVERVIEW_INTERVAL_MS)

    assert await speaker.drain(*OVERVIEW_TYPES) == []
