"""Each test lowers one limit. The `team` fixture has 2 channels and 3 members of 1 organisation each."""

import asyncio

from tests.support.factories import create_account, create_invite, create_team, join_organisation
from tests.support.server import get_error
from walkie import limits


async def test_concurrent_requests_cannot_exceed_the_channel_limit(team, monkeypatch):
    monkeypatch.setattr(limits, "ORGANISATION_MAX_CHANNELS", 3)

    responses = await asyncio.gather(
        *(team.owner.post(f"/orgs/{team.org_id}/channels", json={"name": "New"}) for _ in range(3))
    )

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "channel_limit_reached")] * 2


async def test_full_organisation_refuses_an_invitee(server, team, monkeypatch):
    monkeypatch.setattr(limits, "ORGANISATION_MAX_MEMBERS", 3)
    code = await create_invite(team.owner, team.org_id)

    response = await join_organisation(await create_account(server), code)

    assert get_error(response) == (409, "member_limit_reached")


async def test_refused_invite_works_once_a_member_is_removed(server, team, monkeypatch):
    monkeypatch.setattr(limits, "ORGANISATION_MAX_MEMBERS", 3)
    code, invitee = await create_invite(team.owner, team.org_id), await create_account(server)
    await join_organisation(invitee, code)

    await team.owner.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    assert (await join_organisation(invitee, code)).status_code == 200


async def test_concurrent_requests_cannot_exceed_the_organisation_limit(team, monkeypatch):
    monkeypatch.setattr(limits, "USER_MAX_ORGANISATIONS", 2)

    responses = await asyncio.gather(*(team.member.post("/orgs", json={"name": "New"}) for _ in range(3)))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "organisation_limit_reached")] * 2


async def test_user_at_the_organisation_limit_cannot_join_another(server, team, monkeypatch):
    monkeypatch.setattr(limits, "USER_MAX_ORGANISATIONS", 1)
    other_team = await create_team(server)

    response = await join_organisation(team.member, await create_invite(other_team.owner, other_team.org_id))

    assert get_error(response) == (409, "organisation_limit_reached")
