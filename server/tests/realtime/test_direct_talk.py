import pytest

from tests.support.direct_sessions import get_state, ring_user, start_active_session
from tests.support.sockets import hold_floor


@pytest.fixture
async def direct_id(team, speaker, listener):
    """An active session from the owner to the member, which both sockets have joined."""
    direct_id = await start_active_session(team.org_id, team.owner, team.member)
    for client in (speaker, listener):
        await client.join(direct_id)
        await client.drain()
    return direct_id


async def list_states(client):
    return [event["session"]["state"] for event in await client.drain("direct.state")]


async def advance_clock(sockets, clock, duration_ms):
    clock.advance(duration_ms)
    await sockets.wait_until_idle()


async def test_acceptance_check_5_unanswered_call_is_missed_on_both_sides_after_30_s(
    sockets, team, clock, speaker, listener
):
    await ring_user(team.org_id, team.owner, team.member)

    await advance_clock(sockets, clock, 29_999)
    assert [await list_states(speaker), await list_states(listener)] == [["ringing"], ["ringing"]]
    await advance_clock(sockets, clock, 1)
    assert [await list_states(speaker), await list_states(listener)] == [["missed"], ["missed"]]


async def test_callee_who_connects_during_the_ring_is_rung(sockets, team):
    await ring_user(team.org_id, team.owner, team.member)

    assert await list_states(await sockets.connect(team.member, team.org_id)) == ["ringing"]


async def connect_to_new_organisation(sockets, account):
    organisation = (await account.post("/orgs", json={"name": "Sunday Riders"})).raise_for_status().json()
    return await sockets.connect(account, organisation["id"])


async def test_callee_is_rung_in_another_organisation(sockets, team):
    callee = await connect_to_new_organisation(sockets, team.member)

    await ring_user(team.org_id, team.owner, team.member)

    assert await list_states(callee) == ["ringing"]


async def test_callee_who_connects_to_another_organisation_during_the_ring_is_rung(sockets, team):
    await ring_user(team.org_id, team.owner, team.member)

    assert await list_states(await connect_to_new_organisation(sockets, team.member)) == ["ringing"]


async def test_ringing_session_cannot_be_joined(team, listener):
    assert (await listener.join(await ring_user(team.org_id, team.owner, team.member)))[
        "code"
    ] == "channel_not_found"


async def test_parties_hear_each_other(direct_id, speaker, listener):
    await speaker.request_floor(direct_id)

    await speaker.send_audio(direct_id, b"opus")

    assert (await listener.receive("audio"))["channelKey"] == direct_id


async def test_selected_channel_stays_joined_beside_the_session(team, direct_id, speaker):
    assert (await speaker.request_floor(team.channel_id))["type"] == "floor.granted"


async def test_supervisor_cannot_join_or_scan_the_session_of_others(sockets, team, direct_id):
    supervisor = await sockets.connect(team.supervisor, team.org_id)

    await supervisor.send("join", channelKey=direct_id)
    await supervisor.send("scan", channelKeys=[direct_id])

    assert [event.get("code") for event in await supervisor.drain()] == ["channel_not_found"] * 2


async def test_watching_supervisor_receives_nothing_of_a_session(sockets, team, clock, speaker, listener):
    supervisor = await sockets.connect(team.supervisor, team.org_id, team.channel_id)
    await supervisor.send("watch", topics=["overview"])
    await supervisor.drain()

    direct_id = await start_active_session(team.org_id, team.owner, team.member)
    await speaker.join(direct_id)
    await speaker.request_floor(direct_id)
    await speaker.send_audio(direct_id, b"secret")
    await hold_floor(speaker, clock, 1000)
    await team.member.post(f"/direct-sessions/{direct_id}/end")
    await advance_clock(sockets, clock, 1000)

    assert await supervisor.drain() == []


async def test_ending_the_session_cuts_its_audio(team, direct_id, speaker, listener):
    await speaker.request_floor(direct_id)

    await team.owner.post(f"/direct-sessions/{direct_id}/end")
    await speaker.send_audio(direct_id, b"opus")
    await speaker.synchronise()

    assert [event.get("reason") for event in await listener.drain("audio", "left")] == ["session_ended"]


async def test_session_ends_after_60_s_of_silence(sockets, clock, direct_id, listener):
    await advance_clock(sockets, clock, 59_999)
    assert await list_states(listener) == []
    await advance_clock(sockets, clock, 1)
    assert await list_states(listener) == ["ended"]


async def test_silence_counts_from_the_end_of_the_last_transmission(sockets, clock, direct_id, speaker):
    clock.advance(59_000)
    await speaker.request_floor(direct_id)
    await hold_floor(speaker, clock, 5000)
    await speaker.release_floor(direct_id)

    await advance_clock(sockets, clock, 59_999)
    assert await list_states(speaker) == []
    await advance_clock(sockets, clock, 1)
    assert await list_states(speaker) == ["ended"]


async def test_admin_call_is_granted_and_logged_as_such(team, listener):
    direct_id = await start_active_session(team.org_id, team.owner, team.member, "adminCall")
    await listener.join(direct_id)

    grant = await listener.request_floor(direct_id)
    await listener.release_floor(direct_id)
    await listener.receive("transmission.logged")

    (transmission,) = await team.member.list_items(f"/direct-sessions/{direct_id}/transmissions")
    assert (grant["kind"], transmission["kind"], transmission["directId"]) == (
        "adminCall",
        "adminCall",
        direct_id,
    )


async def test_deleting_an_account_ends_its_session_for_the_other_party(team, direct_id, listener):
    await team.member.delete("/me")

    assert await list_states(listener) == ["ended"]
    assert await team.owner.list_items(f"/orgs/{team.org_id}/direct-sessions") == []


async def test_ring_timeout_survives_a_restart(server, sockets, team, clock):
    direct_id = await ring_user(team.org_id, team.owner, team.member)
    clock.advance(20_000)

    await server.restart()
    await advance_clock(sockets, clock, 10_000)

    assert await get_state(team.member, direct_id) == "missed"


async def test_active_session_can_be_rejoined_after_a_restart(server, sockets, team, direct_id):
    await server.restart()

    client = await sockets.connect(team.member, team.org_id, direct_id)

    assert await list_states(client) == ["active"]


async def test_session_that_nobody_resumes_after_a_restart_ends(server, sockets, team, clock, direct_id):
    await server.restart()

    await advance_clock(sockets, clock, 60_000)

    assert await get_state(team.member, direct_id) == "ended"
