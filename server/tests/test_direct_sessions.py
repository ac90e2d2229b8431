import asyncio
from collections import Counter

import pytest

from tests.support.direct_sessions import call_user, get_state, ring_user, start_active_session
from tests.support.factories import add_member
from walkie.services import direct_sessions


@pytest.fixture
async def ringing_id(team):
    """A call from the owner to the member."""
    return await ring_user(team.org_id, team.owner, team.member)


@pytest.fixture
async def active_id(team):
    """An accepted call from the owner to the member."""
    return await start_active_session(team.org_id, team.owner, team.member)


async def get_recent_list(team, account):
    return (await account.get(f"/orgs/{team.org_id}/direct-sessions")).json()


@pytest.mark.parametrize(
    ("role", "action", "expected_state"),
    [
        ("member", "accept", "active"),
        ("member", "decline", "declined"),
        ("member", "end", "declined"),
        ("owner", "end", "missed"),
    ],
)
async def test_action_on_a_ringing_call_is_idempotent(team, ringing_id, role, action, expected_state):
    responses = [await getattr(team, role).post(f"/direct-sessions/{ringing_id}/{action}") for _ in range(2)]

    assert [response.json()["state"] for response in responses] == [expected_state] * 2


@pytest.mark.parametrize("role", ["owner", "member"])
async def test_either_party_can_end_an_active_session(team, active_id, role):
    assert (await getattr(team, role).post(f"/direct-sessions/{active_id}/end")).json()["state"] == "ended"


async def test_caller_cannot_accept_their_own_call(team, ringing_id):
    assert (await team.owner.post(f"/direct-sessions/{ringing_id}/accept")).json()["code"] == "forbidden"


async def test_cancelled_call_cannot_be_accepted(team, ringing_id):
    await team.owner.post(f"/direct-sessions/{ringing_id}/end")

    response = await team.member.post(f"/direct-sessions/{ringing_id}/accept")

    assert response.json()["code"] == "direct_session_not_ringing"


async def test_call_to_oneself_is_refused(team):
    assert (await call_user(team.org_id, team.member, team.member)).status_code == 422


async def test_call_to_another_organisations_member_is_refused(team, free_team):
    assert (await call_user(team.org_id, team.member, free_team.member)).json()["code"] == "member_not_found"


async def test_repeated_call_returns_the_ringing_session(team, ringing_id):
    assert await ring_user(team.org_id, team.owner, team.member) == ringing_id


async def test_crossed_calls_become_one_active_session(team):
    direct_ids = await asyncio.gather(
        ring_user(team.org_id, team.owner, team.member), ring_user(team.org_id, team.member, team.owner)
    )

    assert direct_ids[0] == direct_ids[1]
    assert await get_state(team.owner, direct_ids[0]) == "active"


async def test_callee_in_another_session_is_busy(team, active_id):
    assert (await call_user(team.org_id, team.supervisor, team.member)).json()["code"] == "callee_busy"


async def test_caller_in_another_session_cannot_call(team, active_id):
    assert (await call_user(team.org_id, team.member, team.supervisor)).json()["code"] == "caller_busy"


async def test_concurrent_calls_leave_each_user_in_at_most_one_session(server, team):
    accounts = [team.owner, team.supervisor, team.member, await add_member(server, team.org_id)]

    async def call_and_accept(caller, callee):
        response = await call_user(
            team.org_id, caller, callee, "direct" if caller in accounts[2:] else "adminCall"
        )
        assert response.status_code in (201, 409)
        if response.status_code == 201:
            answer = await callee.post(f"/direct-sessions/{response.json()['id']}/accept")
            assert answer.status_code in (200, 403, 409)

    await asyncio.gather(
        *(
            call_and_accept(caller, callee)
            for caller in accounts
            for callee in accounts
            if caller is not callee
        )
    )

    async with server.context.database.begin() as session:
        open_sessions = await direct_sessions.list_open_sessions(session)
    assert set(Counter(user_id for row in open_sessions for user_id in row.party_ids).values()) == {1}


async def test_admin_call_rings_a_member_without_ending_their_session(team, active_id):
    admin_call_id = await ring_user(team.org_id, team.supervisor, team.member, "adminCall")

    assert [await get_state(team.member, key) for key in (active_id, admin_call_id)] == ["active", "ringing"]


async def test_accepting_an_admin_call_ends_the_ordinary_session(team, active_id):
    admin_call_id = await start_active_session(team.org_id, team.supervisor, team.member, "adminCall")

    assert [await get_state(team.member, key) for key in (active_id, admin_call_id)] == ["ended", "active"]


async def test_admin_call_does_not_interrupt_another_admin_call(team):
    await start_active_session(team.org_id, team.owner, team.member, "adminCall")

    response = await call_user(team.org_id, team.supervisor, team.member, "adminCall")

    assert response.json()["code"] == "callee_busy"


async def test_member_cannot_make_an_admin_call(team):
    assert (await call_user(team.org_id, team.member, team.owner, "adminCall")).json()["code"] == "forbidden"


async def test_admin_call_is_locked_on_the_free_plan(free_team):
    response = await call_user(free_team.org_id, free_team.owner, free_team.member, "adminCall")

    assert response.json()["code"] == "premium_required"


@pytest.mark.parametrize(("kind", "expected_state"), [("adminCall", "ended"), ("direct", "active")])
async def test_downgrade_ends_only_admin_calls(team, kind, expected_state):
    direct_id = await start_active_session(team.org_id, team.owner, team.member, kind)

    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    assert await get_state(team.member, direct_id) == expected_state


async def test_removing_a_party_ends_the_session(team, active_id):
    await team.owner.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    assert await get_state(team.owner, active_id) == "ended"


async def test_recent_list_is_newest_first_and_holds_only_own_sessions(team, clock, ringing_id):
    await team.member.post(f"/direct-sessions/{ringing_id}/decline")
    clock.advance(1000)
    newer_id = await ring_user(team.org_id, team.member, team.supervisor)

    assert [item["id"] for item in (await get_recent_list(team, team.member))["items"]] == [
        newer_id,
        ringing_id,
    ]
    assert [item["id"] for item in (await get_recent_list(team, team.owner))["items"]] == [ringing_id]


async def test_missed_call_counts_for_the_callee_only(team, ringing_id):
    await team.owner.post(f"/direct-sessions/{ringing_id}/end")

    recent_lists = [await get_recent_list(team, account) for account in (team.member, team.owner)]

    assert [recent_list["unseenMissedCount"] for recent_list in recent_lists] == [1, 0]


async def test_marking_as_seen_clears_the_count(team, ringing_id):
    await team.owner.post(f"/direct-sessions/{ringing_id}/end")

    await team.member.post(f"/orgs/{team.org_id}/direct-sessions/seen")

    assert (await get_recent_list(team, team.member))["unseenMissedCount"] == 0


async def test_export_holds_the_sessions_of_both_parties(team, active_id):
    exports = [(await account.get("/me/export")).json() for account in (team.owner, team.member)]

    assert [[row["id"] for row in export["records"]["directSessions"]] for export in exports] == [
        [active_id]
    ] * 2
