import asyncio
from datetime import datetime, timedelta

import pytest

from tests.location.support import build_fix, get_lat, get_marker, list_markers, list_trail_lats, upload_fixes
from tests.support.factories import add_member
from walkie.schemas.location import LocationFixResponse


def get_age(marker, clock):
    return clock.get_time() - datetime.fromisoformat(marker["recordedAt"])


async def test_uploaded_fix_becomes_the_marker(team, clock):
    await upload_fixes(team, build_fix(clock, speedMps=11.5, headingDeg=45, batteryLevel=0.78))

    assert await get_marker(team) == {
        "userId": team.member.id,
        "orgId": team.org_id,
        "lat": 45.27,
        "lng": 13.71,
        "accuracyM": 6,
        "speedMps": 11.5,
        "headingDeg": 45,
        "batteryLevel": 0.78,
        "recordedAt": "2030-01-07T09:00:00Z",
        "isLowAccuracy": False,
        "isSharing": True,
    }


@pytest.mark.parametrize(("accuracy_m", "expected"), [(100, False), (101, True)])
async def test_fix_worse_than_100_m_is_kept_and_marked(team, clock, accuracy_m, expected):
    await upload_fixes(team, build_fix(clock, accuracyM=accuracy_m))

    assert (await get_marker(team))["isLowAccuracy"] is expected


async def test_sentinel_values_become_null(team, clock):
    await upload_fixes(team, build_fix(clock, speedMps=-1, headingDeg=-1, batteryLevel=-1, accuracyM=0))

    marker = await get_marker(team)
    assert [marker[name] for name in ("speedMps", "headingDeg", "batteryLevel", "accuracyM")] == [None] * 4


async def test_unusable_fixes_do_not_fail_their_batch(team, clock):
    unusable_fields = [
        {"lat": 91},
        {"lng": "east"},
        {"lat": None},
        {"lat": 0, "lng": 0},
        {"accuracyM": -1},
        {"recordedAt": "yesterday"},
        {"recordedAt": "0001-01-01T00:00:00+14:00"},
    ]
    unusable_fixes = [*(build_fix(clock, **fields) for fields in unusable_fields), None, "fix"]

    result = await upload_fixes(team, *unusable_fixes, build_fix(clock, 50))

    assert result == {"acceptedCount": 1, "rejectedCount": len(unusable_fixes)}
    assert await list_trail_lats(team) == [get_lat(50)]


async def test_oversized_batch_is_refused(team, clock):
    response = await team.member.post(
        f"/orgs/{team.org_id}/locations", json={"fixes": [build_fix(clock)] * 1001}
    )

    assert response.status_code == 422


async def test_backlog_fills_the_trail_without_moving_the_marker(team, clock):
    await upload_fixes(team, build_fix(clock, 200))
    await upload_fixes(team, build_fix(clock, 100, age_s=60), build_fix(clock, 0, age_s=120))

    assert (await get_marker(team))["lat"] == get_lat(200)
    assert await list_trail_lats(team) == [get_lat(0), get_lat(100), get_lat(200)]


async def test_trail_fix_has_the_documented_shape(team, clock):
    await upload_fixes(team, build_fix(clock, speedMps=11.5, headingDeg=45, batteryLevel=0.78))

    trail = await team.member.list_items(f"/orgs/{team.org_id}/members/{team.member.id}/trail")

    assert trail == [LocationFixResponse.model_validate(await get_marker(team)).model_dump(mode="json")]


async def test_repeated_upload_is_stored_once(team, clock):
    await upload_fixes(team, build_fix(clock))
    await upload_fixes(team, build_fix(clock))

    assert await list_trail_lats(team) == [get_lat(0)]


@pytest.mark.parametrize("clock_error", [timedelta(days=-7168), timedelta(hours=-1), timedelta(days=400)])
async def test_sent_at_corrects_a_wrong_clock(team, clock, clock_error):
    device_now = clock.get_time() + clock_error
    fix = build_fix(clock, recordedAt=(device_now - timedelta(seconds=40)).isoformat())

    await upload_fixes(team, fix, sentAt=device_now.isoformat())

    assert get_age(await get_marker(team), clock) == timedelta(seconds=40)


async def test_fix_from_the_future_does_not_outrank_later_fixes(team, clock):
    await upload_fixes(team, build_fix(clock, recordedAt="9999-12-31T23:59:59Z"))
    clock.advance(5000)
    await upload_fixes(team, build_fix(clock, 200))

    assert (await get_marker(team))["lat"] == get_lat(200)


async def test_one_impossible_jump_does_not_move_the_marker(team, clock):
    await upload_fixes(team, build_fix(clock, age_s=60))
    await upload_fixes(team, build_fix(clock, 10_000))

    assert (await get_marker(team))["lat"] == get_lat(0)


async def test_sustained_movement_after_a_jump_moves_the_marker(team, clock):
    for north_m, age_s in [(0, 10), (10_000, 5), (10_020, 0)]:
        await upload_fixes(team, build_fix(clock, north_m, age_s=age_s))

    assert (await get_marker(team))["lat"] == get_lat(10_020)


async def test_trail_omits_an_unconfirmed_jump(team, clock):
    await upload_fixes(
        team, build_fix(clock, 0, age_s=10), build_fix(clock, 10_000, age_s=5), build_fix(clock, 20)
    )

    assert await list_trail_lats(team) == [get_lat(0), get_lat(20)]


async def test_marker_is_hidden_after_30_minutes(team, clock):
    await upload_fixes(team, build_fix(clock))
    clock.advance(timedelta(minutes=30))

    assert await list_markers(team) == []


async def test_stop_labels_the_marker_until_a_later_fix(team, clock):
    await upload_fixes(team, build_fix(clock, age_s=20))
    await upload_fixes(team, sharingStoppedAt=clock.get_time().isoformat())
    await upload_fixes(team, build_fix(clock, age_s=10))
    assert (await get_marker(team))["isSharing"] is False

    clock.advance(1000)
    await upload_fixes(team, build_fix(clock))
    assert (await get_marker(team))["isSharing"] is True


async def test_more_concurrent_uploads_than_database_connections_all_succeed(server, team, clock):
    accounts = [await add_member(server, team.org_id) for _ in range(25)]

    await asyncio.gather(*(upload_fixes(team, build_fix(clock), account=account) for account in accounts))

    assert {marker["userId"] for marker in await list_markers(team)} == {account.id for account in accounts}
