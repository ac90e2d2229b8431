"""The clock never advances here: revocation is complete by the time that the HTTP request returns."""

import pytest

from walkie.realtime import runtime
from walkie.realtime.events import CloseCode
from walkie.realtime.hub import ACCESS_RETRY_DELAY_MS


@pytest.fixture
async def private_sockets(sockets, team):
    """The owner's and the member's sockets on the private channel, to which the member has access."""
    await team.owner.put(f"/channels/{team.private_channel_id}/members/{team.member.id}")
    return [
        await sockets.connect(account, team.org_id, team.private_channel_id)
        for account in (team.owner, team.member)
    ]


async def revoke_private_access(team):
    (
        await team.owner.delete(f"/channels/{team.private_channel_id}/members/{team.member.id}")
    ).raise_for_status()


async def remove_member(team):
    (await team.owner.delete(f"/orgs/{team.org_id}/members/{team.member.id}")).raise_for_status()


async def test_listener_who_loses_access_hears_no_more_of_the_transmission(team, private_sockets):
    owner, member = private_sockets
    await owner.request_floor(team.private_channel_id)

    await revoke_private_access(team)
    await owner.send_audio(team.private_channel_id, b"secret")
    await owner.synchronise()

    assert await member.drain("audio", "left") == [
        {"type": "left", "channelKey": team.private_channel_id, "reason": "access_lost"}
    ]


async def test_speaker_who_loses_access_is_cut_off(team, private_sockets):
    owner, member = private_sockets
    await member.request_floor(team.private_channel_id)

    await revoke_private_access(team)
    await member.send_audio(team.private_channel_id, b"opus")
    await member.synchronise()

    assert [event.get("reason") for event in await owner.drain("audio", "floor.released")] == ["revoked"]


async def test_demoted_supervisor_leaves_private_channels(sockets, team):
    client = await sockets.connect(team.supervisor, team.org_id, team.private_channel_id)

    await team.owner.patch(f"/orgs/{team.org_id}/members/{team.supervisor.id}", json={"role": "member"})

    assert (await client.receive("left"))["reason"] == "access_lost"


async def test_removed_speaker_is_cut_off_and_disconnected(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await remove_member(team)

    assert [event["reason"] for event in await listener.drain("floor.released")] == ["revoked"]
    assert await speaker.wait_for_close_code() == CloseCode.NOT_A_MEMBER


async def test_sign_out_closes_only_that_sessions_socket(server, sockets, team, speaker):
    other_device = await sockets.connect(
        await server.sign_in(team.member.email), team.org_id, team.channel_id
    )

    await team.member.post("/auth/sign-out")

    assert await speaker.wait_for_close_code() == CloseCode.INVALID_SESSION
    assert (await other_device.request_floor(team.channel_id))["type"] == "floor.granted"


async def test_account_deleted_in_mid_transmission_is_signed_out_and_logged_anonymously(
    team, speaker, listener
):
    await speaker.request_floor(team.channel_id)

    (await team.member.delete("/me")).raise_for_status()

    assert (await listener.receive("transmission.logged"))["transmission"]["speakerId"] is None
    assert await speaker.wait_for_close_code() == CloseCode.INVALID_SESSION


async def test_deleted_channel_ends_its_transmission_and_subscriptions(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    await team.owner.delete(f"/channels/{team.channel_id}")

    assert [(await client.receive("left"))["reason"] for client in (speaker, listener)] == ["access_lost"] * 2


async def test_deleted_organisation_closes_its_sockets(team, speaker):
    await speaker.request_floor(team.channel_id)

    await team.owner.delete(f"/orgs/{team.org_id}")

    assert await speaker.wait_for_close_code() == CloseCode.NOT_A_MEMBER


async def test_failed_access_reload_is_retried(team, clock, speaker, monkeypatch):
    async def fail_to_load(session, *, org_id):
        raise ConnectionError("database is unreachable")

    with monkeypatch.context() as patch:
        patch.setattr(runtime, "load_access", fail_to_load)
        await remove_member(team)

    clock.advance(ACCESS_RETRY_DELAY_MS)

    assert await speaker.wait_for_close_code() == CloseCode.NOT_A_MEMBER
