from datetime import timedelta

START_LAT = 45.27
START_LNG = 13.71
METRES_PER_LATITUDE_DEGREE = 111_195


def get_lat(north_m):
    return START_LAT + north_m / METRES_PER_LATITUDE_DEGREE


def build_fix(clock, north_m=0, *, age_s=0, **fields):
    recorded_at = (clock.get_time() - timedelta(seconds=age_s)).isoformat()
    return {"lat": get_lat(north_m), "lng": START_LNG, "accuracyM": 6, "recordedAt": recorded_at, **fields}


async def upload_fixes(team, *fixes, account=None, **fields):
    response = await (account or team.member).post(
        f"/orgs/{team.org_id}/locations", json={"fixes": fixes, **fields}
    )
    return response.raise_for_status().json()


async def list_markers(team):
    return await team.owner.list_items(f"/orgs/{team.org_id}/locations")


async def get_marker(team):
    [marker] = await list_markers(team)
    return marker


async def list_trail_lats(team):
    trail = await team.member.list_items(f"/orgs/{team.org_id}/members/{team.member.id}/trail")
    return [fix["lat"] for fix in trail]
