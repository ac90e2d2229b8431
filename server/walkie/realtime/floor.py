"""The floor's rules, as pure functions.

The unit of state is one organisation's floors, keyed by channel key, because a broadcast changes
several of them at once. A store makes a request atomic by reading that mapping, calling
`decide_request` and writing the decision in one step.
"""

from collections.abc import Mapping
from dataclasses import dataclass

from walkie.realtime.events import BROADCAST_KEY, FloorKind, ReleaseReason

FLOOR_TIME_LIMIT_MS = 60_000
HEARTBEAT_TIMEOUT_MS = 3_000


@dataclass(frozen=True, slots=True)
class Floor:
    channel_key: str
    holder_id: str
    connection_id: str
    stream_id: int
    kind: FloorKind
    is_direct: bool
    granted_at_ms: int

    @property
    def expires_at_ms(self) -> int:
        return self.granted_at_ms + FLOOR_TIME_LIMIT_MS


@dataclass(frozen=True, slots=True)
class Release:
    floor: Floor
    reason: ReleaseReason


@dataclass(frozen=True, slots=True)
class Granted:
    """The candidate takes the floor after `releases` are applied."""

    releases: tuple[Release, ...]


@dataclass(frozen=True, slots=True)
class AlreadyHeld:
    floor: Floor


@dataclass(frozen=True, slots=True)
class Busy:
    blocking_floor: Floor


def decide_request(floors: Mapping[str, Floor], candidate: Floor) -> Granted | AlreadyHeld | Busy:
    """Decide whether `candidate` may be added to an organisation's `floors`."""
    current = floors.get(candidate.channel_key)
    if current and (current.connection_id, current.kind) == (
        candidate.connection_id,
        candidate.kind,
    ):
        return AlreadyHeld(current)

    releases = []
    for floor in floors.values():
        if floor.connection_id == candidate.connection_id:
            releases.append(Release(floor, ReleaseReason.RELEASED))
        elif _can_preempt(candidate, floor):
            releases.append(Release(floor, ReleaseReason.PREEMPTED))
        elif floor is current or _can_preempt(floor, candidate):
            return Busy(floor)
    return Granted(tuple(releases))


def get_deadline_ms(floor: Floor, *, renewed_at_ms: int) -> int:
    """Return the time at which `floor` ends unless its holder renews it."""
    return min(floor.expires_at_ms, renewed_at_ms + HEARTBEAT_TIMEOUT_MS)


def get_release_reason(floor: Floor, *, renewed_at_ms: int, now_ms: int) -> ReleaseReason | None:
    """Return why `floor` has ended by `now_ms`, or None while it is valid."""
    deadline_ms = get_deadline_ms(floor, renewed_at_ms=renewed_at_ms)
    if now_ms < deadline_ms:
        return None
    if deadline_ms == floor.expires_at_ms:
        return ReleaseReason.TIME_LIMIT
    return ReleaseReason.HEARTBEAT_TIMEOUT


def get_duration_ms(floor: Floor, *, now_ms: int) -> int:
    """Return the duration to log for `floor`, which a late timer cannot push past the limit."""
    return max(0, min(now_ms, floor.expires_at_ms) - floor.granted_at_ms)


def _can_preempt(floor: Floor, other: Floor) -> bool:
    if other.kind is not FloorKind.NORMAL or other.is_direct:
        return False
    if floor.channel_key == BROADCAST_KEY:
        return True
    return floor.kind is FloorKind.SOS and floor.channel_key == other.channel_key
