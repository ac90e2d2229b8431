from datetime import timedelta

import pytest

from tests.support.factories import add_member, create_invite, join_organisation
from tests.support.server import get_error
from walkie.services import transmissions


async def list_names(account, org_id):
    return sorted(channel["name"] for channel in await account.list_items(f"/orgs/{org_id}/channels"))


def get_access_path(team, account):
    return f"/channels/{team.private_channel_id}/members/{account.id}"


@pytest.fixture
async def durations_ms(server, team):
    """Logs 22 transmissions, a second apart, and returns their durations from newest to oldest."""
    async with server.context.database.begin() as session:
        for index in range(22):
            await transmissions.record_transmission(
                session,
                org_id=team.org_id,
                channel_id=team.channel_id,
                speaker_id=team.member.id,
                started_at=server.clock.get_time() + timedelta(seconds=index),
                duration_ms=index,
            )
    return list(reversed(range(22)))


@pytest.mark.parametrize("name", ["", "   ", "a" * 31])
async def test_invalid_name_is_refused(team, name):
    response = await team.owner.post(f"/orgs/{team.org_id}/channels", json={"name": name, "isPrivate": False})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "name")


async def test_private_channel_is_listed_only_while_access_is_granted(team):
    assert await list_names(team.member, team.org_id) == ["Yard"]

    await team.supervisor.put(get_access_path(team, team.member))
    assert await list_names(team.member, team.org_id) == ["Leads", "Yard"]

    await team.supervisor.delete(get_access_path(team, team.member))
    assert await list_names(team.member, team.org_id) == ["Yard"]


async def test_channel_members_are_supervisors_and_those_with_access(server, team):
    await add_member(server, team.org_id, "No Access")
    await team.owner.put(get_access_path(team, team.member))

    members = await team.member.list_items(f"/channels/{team.private_channel_id}/members")

    assert [member["userId"] for member in members] == [team.member.id, team.owner.id, team.supervisor.id]


async def test_access_cannot_be_granted_to_a_non_member(team, free_team):
    assert get_error(await team.owner.put(get_access_path(team, free_team.member))) == (
        404,
        "member_not_found",
    )


async def test_access_of_a_supervisor_cannot_be_revoked(team):
    assert get_error(await team.owner.delete(get_access_path(team, team.supervisor))) == (
        409,
        "access_not_revocable",
    )


async def test_access_does_not_survive_leaving(team):
    await team.owner.put(get_access_path(team, team.member))
    await team.member.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    await join_organisation(team.member, await create_invite(team.owner, team.org_id))

    assert await list_names(team.member, team.org_id) == ["Yard"]


async def test_member_of_a_free_group_manages_their_own_private_channel(free_team):
    member, org_id = free_team.member, free_team.org_id
    channel = (await member.post(f"/orgs/{org_id}/channels", json={"name": "Mine", "isPrivate": True})).json()

    await member.patch(f"/channels/{channel['id']}", json={"name": " Renamed "})
    assert await list_names(member, org_id) == ["Renamed", "Yard"]

    await member.delete(f"/channels/{channel['id']}")
    assert await list_names(member, org_id) == ["Yard"]


async def test_dispatch_needs_the_premium_plan(free_team):
    response = await free_team.owner.patch(f"/channels/{free_team.channel_id}", json={"isDispatch": True})

    assert get_error(response) == (403, "premium_required")


async def test_dispatch_can_be_turned_off_after_a_downgrade(team):
    await team.owner.patch(f"/channels/{team.channel_id}", json={"isDispatch": True})
    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    response = await team.owner.patch(f"/channels/{team.channel_id}", json={"isDispatch": False})

    assert response.json()["isDispatch"] is False


async def test_channel_shows_who_is_online_and_talking(team, sockets):
    await sockets.connect(team.owner, team.org_id, team.channel_id)
    speaker = await sockets.connect(team.member, team.org_id, team.channel_id)
    await speaker.request_floor(team.channel_id)

    [channel] = await team.member.list_items(f"/orgs/{team.org_id}/channels")

    assert (channel["onlineCount"], channel["holderId"]) == (2, team.member.id)


async def test_log_holds_the_last_20_transmissions_newest_first(team, durations_ms):
    items = await team.member.list_items(f"/channels/{team.channel_id}/transmissions")

    assert [item["durationMs"] for item in items] == durations_ms[:20]


async def test_each_channel_shows_its_own_last_transmission(team, durations_ms):
    channels = await team.owner.list_items(f"/orgs/{team.org_id}/channels")

    last_transmissions = {channel["name"]: channel["lastTransmission"] for channel in channels}
    assert (last_transmissions["Yard"]["durationMs"], last_transmissions["Leads"]) == (durations_ms[0], None)
