"""Each race runs several times at once, so that its requests interleave in different orders."""

import asyncio

from tests.support.factories import create_account, create_invite, create_team, join_organisation
from walkie.models import Membership, MembershipStatus, Organisation, Role

RACE_COUNT = 6


async def run_races(server, create_requests):
    """Return the sorted statuses of each race."""
    teams = [await create_team(server) for _ in range(RACE_COUNT)]
    races = [
        asyncio.gather(*create_requests(team)[:: 1 if index % 2 else -1]) for index, team in enumerate(teams)
    ]
    return [
        sorted(response.status_code for response in responses) for responses in await asyncio.gather(*races)
    ]


async def assert_each_organisation_has_its_owner(server):
    owners = {
        (membership.org_id, membership.user_id)
        for membership in await server.list_rows(Membership)
        if membership.role is Role.OWNER and membership.status is MembershipStatus.ACTIVE
    }
    assert owners == {(row.id, row.owner_id) for row in await server.list_rows(Organisation)}


def transfer_ownership(team, account):
    return team.owner.post(f"/orgs/{team.org_id}/transfer", json={"userId": account.id})


async def test_invite_cannot_be_overspent(server, team):
    code = await create_invite(team.owner, team.org_id, usesLeft=3)
    invitees = [await create_account(server) for _ in range(12)]

    responses = await asyncio.gather(*(join_organisation(invitee, code) for invitee in invitees))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [403] * 9
    assert len(await team.owner.list_items(f"/orgs/{team.org_id}/members")) == 6


async def test_repeated_join_uses_the_invite_once(server, team):
    code = await create_invite(team.owner, team.org_id, usesLeft=5)
    invitee = await create_account(server)

    responses = await asyncio.gather(*(join_organisation(invitee, code) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert (await team.owner.list_items(f"/orgs/{team.org_id}/invites"))[0]["usesLeft"] == 4


async def test_only_one_of_two_transfers_succeeds(server):
    results = await run_races(
        server,
        lambda team: [transfer_ownership(team, team.member), transfer_ownership(team, team.supervisor)],
    )

    assert results == [[200, 403]] * RACE_COUNT
    await assert_each_organisation_has_its_owner(server)


async def test_transfer_and_departure_of_the_new_owner_exclude_each_other(server):
    def create_requests(team):
        departure = team.member.delete(f"/orgs/{team.org_id}/members/{team.member.id}")
        return [transfer_ownership(team, team.member), departure]

    results = await run_races(server, create_requests)

    assert [result for result in results if result not in ([200, 409], [204, 404])] == []
    await assert_each_organisation_has_its_owner(server)


async def test_transfer_and_removal_of_the_new_owner_exclude_each_other(server):
    def create_requests(team):
        removal = team.supervisor.delete(f"/orgs/{team.org_id}/members/{team.member.id}")
        return [transfer_ownership(team, team.member), removal]

    results = await run_races(server, create_requests)

    assert [result for result in results if result not in ([200, 403], [204, 404])] == []
    await assert_each_organisation_has_its_owner(server)


async def test_transfer_and_account_deletion_of_the_new_owner_exclude_each_other(server):
    results = await run_races(
        server, lambda team: [transfer_ownership(team, team.member), team.member.delete("/me")]
    )

    assert [result for result in results if result not in ([200, 409], [204, 404])] == []
    await assert_each_organisation_has_its_owner(server)


async def test_organisation_creation_and_account_deletion_exclude_each_other(server):
    results = await run_races(
        server, lambda team: [team.member.post("/orgs", json={"name": "New"}), team.member.delete("/me")]
    )

    assert [result for result in results if result not in ([201, 409], [204, 401])] == []
    await assert_each_organisation_has_its_owner(server)
