from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.location.support import build_fix, get_marker, list_markers, upload_fixes
from walkie.jobs.maintenance import prune_location_fixes
from walkie.models import LatestFix, TrailFix
from walkie.schemas.location import LocationUpload


async def count_stored_fixes(server):
    async with server.context.database.begin() as session:
        return [
            await session.scalar(select(func.count()).select_from(model)) for model in (LatestFix, TrailFix)
        ]


def get_member_path(team):
    return f"/orgs/{team.org_id}/members/{team.member.id}"


ENDINGS = {
    "leaving": lambda team: team.member.delete(get_member_path(team)),
    "removal": lambda team: team.owner.delete(get_member_path(team)),
    "account deletion": lambda team: team.member.delete("/me"),
    "organisation deletion": lambda team: team.owner.delete(f"/orgs/{team.org_id}"),
}


@pytest.mark.parametrize("ending", ENDINGS)
async def test_end_of_membership_erases_the_fixes(server, team, clock, ending):
    await upload_fixes(team, build_fix(clock))

    (await ENDINGS[ending](team)).raise_for_status()

    assert await count_stored_fixes(server) == [0, 0]


async def test_upload_that_was_waiting_during_a_removal_is_discarded(server, team, clock):
    await ENDINGS["removal"](team)

    upload = LocationUpload(fixes=[build_fix(clock)])
    await server.context.location_writer.record_upload(upload, org_id=team.org_id, user_id=team.member.id)

    assert await count_stored_fixes(server) == [0, 0]


async def test_markers_stay_within_their_organisation(team, free_team, clock):
    await upload_fixes(team, build_fix(clock))

    assert await list_markers(free_team) == []


async def test_sign_out_labels_the_marker(team, clock):
    await upload_fixes(team, build_fix(clock))

    await team.member.post("/auth/sign-out")

    assert (await get_marker(team))["isSharing"] is False


async def test_supervisor_on_premium_sees_a_trail(team, clock):
    await upload_fixes(team, build_fix(clock))

    assert len(await team.supervisor.list_items(f"{get_member_path(team)}/trail")) == 1


async def test_member_cannot_see_another_trail(team):
    response = await team.member.get(f"/orgs/{team.org_id}/members/{team.owner.id}/trail")

    assert response.json()["code"] == "forbidden"


async def test_supervisor_on_the_free_plan_cannot_see_another_trail(free_team):
    response = await free_team.supervisor.get(f"{get_member_path(free_team)}/trail")

    assert response.json()["code"] == "premium_required"


async def test_job_prunes_fixes_after_24_hours(server, team, clock):
    await upload_fixes(team, build_fix(clock, age_s=60), build_fix(clock))
    clock.advance(timedelta(hours=24, seconds=-30))

    await prune_location_fixes(server.context)

    assert await count_stored_fixes(server) == [1, 1]


async def test_export_includes_the_trail(team, clock):
    await upload_fixes(team, build_fix(clock))

    records = (await team.member.get("/me/export")).json()["records"]

    assert [fix["lat"] for fix in records["trailFixes"]] == [45.27]
