import re
from datetime import timedelta

import pytest

from tests.support.factories import create_account, create_invite, join_organisation
from tests.support.server import get_error
from walkie import limits

INVALID = (403, "invite_invalid")


@pytest.fixture
async def invitee(server):
    return await create_account(server)


@pytest.fixture
async def code(team):
    return await create_invite(team.owner, team.org_id)


async def list_uses_left(account, org_id):
    return {item["code"]: item["usesLeft"] for item in await account.list_items(f"/orgs/{org_id}/invites")}


async def test_code_has_eight_characters_without_look_alikes(code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", code)


async def test_invitee_joins_with_the_role_of_the_invite(team, invitee):
    code = await create_invite(team.owner, team.org_id, role="supervisor", usesLeft=3)

    organisation = (await join_organisation(invitee, code)).json()

    assert (organisation["id"], organisation["role"]) == (team.org_id, "supervisor")
    assert await list_uses_left(team.owner, team.org_id) == {code: 2}


async def test_code_is_accepted_as_typed(invitee, code):
    assert (await join_organisation(invitee, f" {code[:4].lower()} - {code[4:]}\n")).status_code == 200


@pytest.mark.parametrize("unknown_code", ["", "SHORT", "ZZZZZZZZ", "%", "\x00"])
async def test_unknown_code_is_not_valid(invitee, unknown_code):
    assert get_error(await join_organisation(invitee, unknown_code)) == INVALID


async def test_invite_expires_after_seven_days(team, clock, invitee, code):
    clock.advance(timedelta(days=7))

    assert get_error(await join_organisation(invitee, code)) == INVALID
    assert await list_uses_left(team.owner, team.org_id) == {}


async def test_used_up_invite_is_not_valid(server, invitee, code):
    await join_organisation(await create_account(server), code)

    assert get_error(await join_organisation(invitee, code)) == INVALID


async def test_repeated_join_with_the_last_use_succeeds(invitee, code):
    await join_organisation(invitee, code)

    assert (await join_organisation(invitee, code)).status_code == 200


async def test_revoked_invite_is_not_valid(team, invitee, code):
    await team.supervisor.delete(f"/invites/{code}")

    assert get_error(await join_organisation(invitee, code)) == INVALID


async def test_current_member_keeps_their_role_and_uses_nothing_up(team):
    code = await create_invite(team.owner, team.org_id, role="supervisor")

    assert (await join_organisation(team.member, code)).json()["role"] == "member"
    assert await list_uses_left(team.owner, team.org_id) == {code: 1}


async def test_preview_names_the_organisation_and_uses_nothing_up(team, invitee, code):
    preview = (await invitee.get(f"/invites/{code.lower()}")).json()

    assert (preview["organisationName"], preview["isMember"]) == ("Test Couriers", False)
    assert await list_uses_left(team.owner, team.org_id) == {code: 1}


async def test_removed_member_needs_an_invite_from_after_the_removal(team, clock, code):
    clock.advance(1)
    await team.owner.delete(f"/orgs/{team.org_id}/members/{team.supervisor.id}")
    clock.advance(1)
    new_code = await create_invite(team.owner, team.org_id)

    assert get_error(await join_organisation(team.supervisor, code)) == INVALID
    assert (await join_organisation(team.supervisor, new_code)).json()["role"] == "member"


async def test_member_who_left_can_use_an_earlier_invite(team, code):
    await team.member.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    assert (await join_organisation(team.member, code)).status_code == 200


async def test_supervisor_cannot_read_a_code_that_grants_supervisor(team, code):
    await create_invite(team.owner, team.org_id, role="supervisor")

    assert await list_uses_left(team.supervisor, team.org_id) == {code: 1}


@pytest.mark.parametrize(("field", "value"), [("usesLeft", 0), ("usesLeft", 101), ("email", "ann@")])
async def test_invalid_value_is_reported_on_its_field(team, field, value):
    response = await team.owner.post("/invites", json={"orgId": team.org_id, field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


async def test_emailed_invite_is_refused_without_a_mail_server(team):
    response = await team.owner.post("/invites", json={"orgId": team.org_id, "email": "ann@example.com"})

    assert get_error(response) == (409, "mail_unavailable")


async def test_guessing_codes_blocks_only_the_guesser(server, invitee, code):
    for _ in range(limits.INVITE_ATTEMPTS_PER_USER.request_count):
        await join_organisation(invitee, "ZZZZZZZZ")

    assert get_error(await join_organisation(invitee, code)) == (429, "rate_limited")
    assert (await join_organisation(await create_account(server), code)).status_code == 200
