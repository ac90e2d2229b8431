from tests.support.factories import create_account, create_invite, join_organisation
from tests.support.server import get_error


async def get_roles(account, org_id):
    return {
        member["userId"]: member["role"] for member in await account.list_items(f"/orgs/{org_id}/members")
    }


async def test_creator_owns_a_free_organisation(server):
    account = await create_account(server)

    organisation = (await account.post("/orgs", json={"name": "  Riders "})).json()

    assert (organisation["name"], organisation["plan"], organisation["role"]) == ("Riders", "free", "owner")
    assert organisation["ownerId"] == account.id
    assert await account.list_items("/orgs") == [organisation]


async def test_blank_name_is_refused(team):
    assert get_error(await team.owner.post("/orgs", json={"name": " \n "})) == (422, "validation_failed")


async def test_list_holds_each_organisation_with_the_role_there(team, free_team, clock):
    clock.advance(1)
    await join_organisation(team.owner, await create_invite(free_team.owner, free_team.org_id))

    organisations = await team.owner.list_items("/orgs")

    assert [(item["id"], item["role"], item["memberCount"]) for item in organisations] == [
        (team.org_id, "owner", 3),
        (free_team.org_id, "member", 4),
    ]


async def test_update_changes_only_the_given_field(team):
    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    organisation = (await team.member.get(f"/orgs/{team.org_id}")).json()
    assert (organisation["name"], organisation["plan"]) == ("Test Couriers", "free")


async def test_transfer_makes_the_previous_owner_a_supervisor(team):
    response = await team.owner.post(f"/orgs/{team.org_id}/transfer", json={"userId": team.member.id})

    roles = await get_roles(team.owner, team.org_id)
    assert response.json()["ownerId"] == team.member.id
    assert (roles[team.member.id], roles[team.owner.id]) == ("owner", "supervisor")


async def test_transfer_to_oneself_changes_nothing(team):
    await team.owner.post(f"/orgs/{team.org_id}/transfer", json={"userId": team.owner.id})

    assert (await get_roles(team.owner, team.org_id))[team.owner.id] == "owner"


async def test_transfer_to_a_non_member_is_refused(team, free_team):
    response = await team.owner.post(f"/orgs/{team.org_id}/transfer", json={"userId": free_team.owner.id})

    assert get_error(response) == (404, "member_not_found")


async def test_deletion_removes_memberships_channels_and_invites(team):
    code = await create_invite(team.owner, team.org_id)

    await team.owner.delete(f"/orgs/{team.org_id}")

    assert await team.member.list_items("/orgs") == []
    assert (await team.member.get(f"/channels/{team.channel_id}")).status_code == 404
    assert get_error(await join_organisation(team.member, code)) == (403, "invite_invalid")


async def test_member_list_is_sorted_and_shows_who_is_online(team, sockets):
    await sockets.connect(team.supervisor, team.org_id)

    members = await team.member.list_items(f"/orgs/{team.org_id}/members")

    assert [(member["displayName"], member["isOnline"]) for member in members] == [
        ("Max Member", False),
        ("Olive Owner", False),
        ("Sue Supervisor", True),
    ]


async def test_promoted_member_sees_private_channels(team):
    await team.owner.patch(f"/orgs/{team.org_id}/members/{team.member.id}", json={"role": "supervisor"})

    assert (await team.member.get(f"/channels/{team.private_channel_id}")).status_code == 200


async def test_removed_member_disappears_from_both_lists(team):
    await team.supervisor.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    assert team.member.id not in await get_roles(team.owner, team.org_id)
    assert await team.member.list_items("/orgs") == []
