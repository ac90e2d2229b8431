import base64

import pytest

from tests.support.factories import create_channel


@pytest.fixture
async def dispatch_ids(server, team):
    return [
        await create_channel(server, team.org_id, f"Route {index}", is_dispatch=True) for index in range(5)
    ]


async def scan_channels(client, channel_ids):
    """Return the answers as (type, channelKey, error code or leave reason)."""
    await client.send("scan", channelKeys=channel_ids)
    events = await client.drain("joined", "left", "error")
    return [
        (event["type"], event["channelKey"], event.get("code") or event.get("reason")) for event in events
    ]


async def test_four_dispatch_channels_can_be_scanned_beside_the_selected_one(listener, dispatch_ids):
    assert await scan_channels(listener, dispatch_ids[:4]) == [
        ("joined", key, None) for key in dispatch_ids[:4]
    ]


async def test_five_channels_are_refused(listener, dispatch_ids):
    assert await scan_channels(listener, dispatch_ids) == [("error", None, "scan_limit_exceeded")]


async def test_ordinary_channel_is_refused_without_failing_the_others(team, listener, dispatch_ids):
    assert await scan_channels(listener, [team.private_channel_id, dispatch_ids[0]]) == [
        ("error", team.private_channel_id, "not_dispatch_channel"),
        ("joined", dispatch_ids[0], None),
    ]


async def test_private_dispatch_channel_needs_access(server, team, speaker):
    channel_id = await create_channel(server, team.org_id, "Vault", is_dispatch=True, is_private=True)

    assert await scan_channels(speaker, [channel_id]) == [("error", channel_id, "channel_not_found")]


async def test_scan_is_locked_on_the_free_plan(server, sockets, free_team):
    channel_id = await create_channel(server, free_team.org_id, "Route", is_dispatch=True)
    client = await sockets.connect(free_team.owner, free_team.org_id)

    assert await scan_channels(client, [channel_id]) == [("error", channel_id, "premium_required")]


async def test_scan_replaces_the_previous_set(listener, dispatch_ids):
    await scan_channels(listener, dispatch_ids[:2])

    assert await scan_channels(listener, dispatch_ids[1:3]) == [
        ("left", dispatch_ids[0], "requested"),
        ("joined", dispatch_ids[2], None),
    ]


async def test_scanned_channel_stays_subscribed_when_another_is_selected(team, listener, dispatch_ids):
    await listener.join(dispatch_ids[0])
    await scan_channels(listener, dispatch_ids[:1])

    await listener.join(team.channel_id)

    assert await listener.drain("left") == []


async def test_scanner_can_reply_on_a_scanned_channel(listener, dispatch_ids):
    await scan_channels(listener, dispatch_ids[:1])

    assert (await listener.request_floor(dispatch_ids[0]))["type"] == "floor.granted"


async def test_simultaneous_scanned_channels_arrive_as_separate_streams(
    sockets, team, listener, dispatch_ids
):
    await scan_channels(listener, dispatch_ids[:2])
    expected_frames = []
    for account, channel_id in zip((team.member, team.supervisor), dispatch_ids, strict=False):
        client = await sockets.connect(account, team.org_id, channel_id)
        grant = await client.request_floor(channel_id)
        await client.send_audio(channel_id, channel_id.encode())
        await client.synchronise()
        expected_frames.append(
            (channel_id, grant["streamId"], base64.b64encode(channel_id.encode()).decode())
        )

    frames = await listener.drain("audio")

    assert [(frame["channelKey"], frame["streamId"], frame["payload"]) for frame in frames] == expected_frames
    assert frames[0]["streamId"] != frames[1]["streamId"]


async def test_downgrade_stops_the_scan_and_keeps_the_selected_channel(team, listener, dispatch_ids):
    await scan_channels(listener, dispatch_ids[:1])

    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    assert await listener.drain("left") == [
        {"type": "left", "channelKey": dispatch_ids[0], "reason": "scan_unavailable"}
    ]


async def test_channel_that_stops_being_dispatch_leaves_the_scan(team, listener, dispatch_ids):
    await scan_channels(listener, dispatch_ids[:1])

    await team.owner.patch(f"/channels/{dispatch_ids[0]}", json={"isDispatch": False})

    assert (await listener.receive("left"))["reason"] == "scan_unavailable"
