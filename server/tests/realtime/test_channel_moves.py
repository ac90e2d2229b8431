async def move_member(team, channel_id):
    return await team.supervisor.post(
        f"/orgs/{team.org_id}/members/{team.member.id}/move", json={"channelId": channel_id}
    )


async def list_moves_at_connect(sockets, team):
    client = await sockets.connect(team.member, team.org_id)
    return [event["channelKey"] for event in await client.drain("channel.moved")]


async def grant_private_access(team):
    await team.owner.put(f"/channels/{team.private_channel_id}/members/{team.member.id}")


async def test_only_the_member_is_told_who_moved_them(team, speaker, listener):
    await move_member(team, team.channel_id)

    assert await speaker.receive("channel.moved") == {
        "type": "channel.moved",
        "channelKey": team.channel_id,
        "movedBy": team.supervisor.id,
    }
    assert await listener.drain("channel.moved") == []


async def test_offline_member_gets_the_latest_move_at_connect(sockets, team):
    await grant_private_access(team)
    await move_member(team, team.channel_id)
    await move_member(team, team.private_channel_id)

    assert await list_moves_at_connect(sockets, team) == [team.private_channel_id]


async def test_acknowledged_move_is_not_repeated(sockets, team, speaker):
    await move_member(team, team.channel_id)

    await speaker.send("move.ack", channelKey=team.channel_id)
    await speaker.synchronise()
    await sockets.wait_until_idle()

    assert await list_moves_at_connect(sockets, team) == []


async def test_acknowledgement_of_an_older_move_keeps_the_newer_one(sockets, team, speaker):
    await move_member(team, team.channel_id)

    await speaker.send("move.ack", channelKey=team.private_channel_id)
    await speaker.synchronise()
    await sockets.wait_until_idle()

    assert await list_moves_at_connect(sockets, team) == [team.channel_id]


async def test_move_to_a_private_channel_needs_access_first(team):
    response = await move_member(team, team.private_channel_id)

    assert (response.status_code, response.json()["code"]) == (409, "channel_access_required")


async def test_pending_move_is_withheld_after_access_is_revoked(sockets, team):
    await grant_private_access(team)
    await move_member(team, team.private_channel_id)

    await team.owner.delete(f"/channels/{team.private_channel_id}/members/{team.member.id}")

    assert await list_moves_at_connect(sockets, team) == []


async def test_move_to_another_organisations_channel_is_refused(team, free_team):
    assert (await move_member(team, free_team.channel_id)).json()["code"] == "channel_not_found"


async def test_move_is_locked_on_the_free_plan(free_team):
    assert (await move_member(free_team, free_team.channel_id)).json()["code"] == "premium_required"
