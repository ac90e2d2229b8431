async def test_logged_event_equals_the_stored_transmission(team, clock, speaker, listener):
    await speaker.request_floor(team.channel_id)
    clock.advance(1500)
    await speaker.release_floor(team.channel_id)

    transmission = (await listener.receive("transmission.logged"))["transmission"]

    assert (transmission["speakerId"], transmission["durationMs"]) == (team.member.id, 1500)
    assert await team.owner.list_items(f"/channels/{team.channel_id}/transmissions") == [transmission]


async def test_transmission_that_a_shutdown_ends_is_logged(server, team, clock, speaker):
    await speaker.request_floor(team.channel_id)
    clock.advance(700)

    await server.restart()

    transmissions = await team.owner.list_items(f"/channels/{team.channel_id}/transmissions")
    assert [transmission["durationMs"] for transmission in transmissions] == [700]


async def test_channel_list_shows_the_online_count_and_the_speaker(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    (channel,) = await team.member.list_items(f"/orgs/{team.org_id}/channels")

    assert (channel["onlineCount"], channel["holderId"]) == (2, team.member.id)
