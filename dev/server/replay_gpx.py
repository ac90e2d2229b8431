"""Replays a GPX track as a member of a running dev server: `npm run replay:gpx -- FILE`."""

import argparse
import time
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from pathlib import Path
from xml.etree import ElementTree

import httpx2

from dev.server.demo_data import COURIERS
from walkie.limits import LOCATION_BATCH_MAX_FIXES
from walkie.schemas.location import FixUpload, LocationUpload
from walkie.services.location_rules import Fix, get_distance_m
from walkie.services.location_storage import get_fix_values

GPX_ACCURACY_M = 5


def read_track(path: Path) -> list[Fix]:
    """Return the timed track points of a GPX file, oldest first, each with its speed from the one before."""
    fixes = [
        Fix(
            float(point.attrib["lat"]),
            float(point.attrib["lon"]),
            GPX_ACCURACY_M,
            None,
            None,
            None,
            datetime.fromisoformat(text),
        )
        for point in ElementTree.parse(path).iterfind(".//{*}trkpt")
        if (text := point.findtext("{*}time"))
    ]
    fixes = sorted({fix.recorded_at: fix for fix in fixes}.values(), key=lambda fix: fix.recorded_at)
    return fixes[:1] + [
        replace(
            end, speed_mps=get_distance_m(start, end) / (end.recorded_at - start.recorded_at).total_seconds()
        )
        for start, end in pairwise(fixes)
    ]


def upload_fixes(client: httpx2.Client, org_id: str, fixes: list[Fix], time_shift: timedelta) -> None:
    shifted_fixes = [replace(fix, recorded_at=fix.recorded_at + time_shift) for fix in fixes]
    upload = LocationUpload(fixes=[FixUpload(**get_fix_values(fix)) for fix in shifted_fixes])
    client.post(f"/orgs/{org_id}/locations", json=upload.model_dump(mode="json")).raise_for_status()


def replay_track(client: httpx2.Client, org_id: str, fixes: list[Fix], *, is_instant: bool) -> None:
    time_shift = datetime.now(UTC) - fixes[-1 if is_instant else 0].recorded_at
    batch_size = LOCATION_BATCH_MAX_FIXES if is_instant else 1
    for index in range(0, len(fixes), batch_size):
        batch = fixes[index : index + batch_size]
        time.sleep(max(0, (batch[-1].recorded_at + time_shift - datetime.now(UTC)).total_seconds()))
        upload_fixes(client, org_id, batch, time_shift)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument("--email", default="luis@example.com")
    parser.add_argument("--org-id", default=COURIERS.id)
    parser.add_argument("--server-url", default="http://127.0.0.1:8000")
    parser.add_argument(
        "--instant", action="store_true", help="upload the track at once, as if it had just ended"
    )
    arguments = parser.parse_args()

    try:
        fixes = read_track(arguments.file)
    except (OSError, ElementTree.ParseError, KeyError, ValueError) as error:
        parser.error(f"{arguments.file} is not a readable GPX file: {error}")
    if not fixes:
        parser.error(f"{arguments.file} has no track point with a time")

    with httpx2.Client(base_url=arguments.server_url, trust_env=False) as client:
        token = client.post("/auth/dev", json={"email": arguments.email}).raise_for_status().json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        user_id = client.get("/me").raise_for_status().json()["id"]
        replay_track(client, arguments.org_id, fixes, is_instant=arguments.instant)
        trail = (
            client.get(f"/orgs/{arguments.org_id}/members/{user_id}/trail").raise_for_status().json()["items"]
        )
    trail_positions = {(fix["lat"], fix["lng"]) for fix in trail}
    drawn_count = sum((fix.lat, fix.lng) in trail_positions for fix in fixes)
    print(f"{drawn_count} of {len(fixes)} points are in the trail of {arguments.email}")


if __name__ == "__main__":
    main()
