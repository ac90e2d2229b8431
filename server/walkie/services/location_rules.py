"""Pure rules for location fixes: clock correction and the jump filter."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from walkie.limits import TRAIL_RETENTION

EARTH_RADIUS_M = 6_371_008.8
# A smaller difference between `sentAt` and the server's clock is network delay, not a wrong clock.
MAX_TRANSIT_DELAY = timedelta(seconds=10)
# A receiver that reacquires satellites corrects itself by hundreds of metres; that is not a jump.
MIN_JUMP_M = 1000.0
MAX_GROUND_SPEED_MPS = 90.0
REPORTED_SPEED_MARGIN = 1.5


# Fix and Track are not frozen, because that makes them five times slower to create, once per trail fix.
@dataclass(slots=True)
class Fix:
    lat: float
    lng: float
    accuracy_m: float | None
    speed_mps: float | None
    heading_deg: float | None
    battery_level: float | None
    recorded_at: datetime


@dataclass(slots=True)
class Track:
    """The accepted position of a member, and the last jump away from it that no fix has confirmed yet."""

    latest: Fix | None = None
    suspect: Fix | None = None


def get_distance_m(start: Fix, end: Fix) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def get_clock_offset(*, sent_at: datetime | None, newest_at: datetime | None, now: datetime) -> timedelta:
    """Return what to add to a batch's times to put them on the server's clock, none of them after `now`."""
    offset = timedelta() if sent_at is None else now - sent_at
    if abs(offset) <= MAX_TRANSIT_DELAY:
        offset = timedelta()
    return offset if newest_at is None else min(offset, now - newest_at)


def correct_fix_times(fixes: Sequence[Fix], *, sent_at: datetime | None, now: datetime) -> list[Fix]:
    """Return `fixes` on the server's clock, oldest first, without those older than the trail.

    Fixes dated after the batch was sent come from a clock that was ahead, and are moved back as a group, so
    that they neither outrank later fixes nor drag the correctly dated ones along.
    """
    device_now = sent_at or now
    corrected: list[Fix] = []
    for is_ahead in (False, True):
        group = [fix for fix in fixes if (fix.recorded_at - device_now > MAX_TRANSIT_DELAY) == is_ahead]
        newest_at = max((fix.recorded_at for fix in group), default=None)
        offset = get_clock_offset(sent_at=sent_at, newest_at=newest_at, now=now)
        corrected += [
            replace(fix, recorded_at=fix.recorded_at + offset)
            for fix in group
            if now - fix.recorded_at - offset < TRAIL_RETENTION
        ]
    return sorted(corrected, key=lambda fix: fix.recorded_at)


def correct_stop_time(stopped_at: datetime, *, sent_at: datetime | None, now: datetime) -> datetime:
    """Return the time at which sharing stopped, on the server's clock."""
    offset = get_clock_offset(sent_at=sent_at, newest_at=stopped_at, now=now)
    return now - min(now - stopped_at - offset, TRAIL_RETENTION)


def is_reachable(start: Fix, end: Fix) -> bool:
    speed_mps = max(MAX_GROUND_SPEED_MPS, (end.speed_mps or 0) * REPORTED_SPEED_MARGIN)
    elapsed_s = (end.recorded_at - start.recorded_at).total_seconds()
    uncertainty_m = MIN_JUMP_M + (start.accuracy_m or 0) + (end.accuracy_m or 0)
    return get_distance_m(start, end) <= uncertainty_m + speed_mps * elapsed_s


def advance_track(track: Track, fix: Fix) -> Track:
    """Apply `fix`. An impossible jump moves the position only once a later fix agrees with it."""
    if track.latest is None:
        return Track(latest=fix)
    if fix.recorded_at < track.latest.recorded_at:
        return track
    if is_reachable(track.latest, fix):
        return Track(latest=fix)
    if track.suspect and fix.recorded_at > track.suspect.recorded_at and is_reachable(track.suspect, fix):
        return Track(latest=fix)
    return Track(latest=track.latest, suspect=fix)


def remove_jumps(fixes: Iterable[Fix]) -> list[Fix]:
    """Return `fixes` (oldest first) without the jumps that no later fix confirmed."""
    track = Track()
    trail: list[Fix] = []
    for fix in fixes:
        previous, track = track, advance_track(track, fix)
        if track.latest is not fix:
            continue
        if previous.latest and previous.suspect and not is_reachable(previous.latest, fix):
            trail.append(previous.suspect)
        trail.append(fix)
    return trail
