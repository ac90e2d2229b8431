"""One organisation's floors in the store that all nodes share, which gives a race exactly one winner.

Each floor is stored as a lease that its node renews. Leases therefore outlive neither a dead node nor a
failed write, and a store that has lost its data is refilled within one renewal.
"""

from collections import deque
from collections.abc import Callable, Iterable
from typing import NamedTuple

from pydantic import TypeAdapter

from walkie.adapters.clock import Clock
from walkie.cluster.interfaces import ResultT, Store
from walkie.realtime import floor as rules
from walkie.realtime.floor import Floor

RENEWAL_INTERVAL_MS = 1000
LEASE_DURATION_MS = 3500
STORE_TTL_MS = 60_000
ENDED_STREAM_MEMORY_COUNT = 64


class Lease(NamedTuple):
    floor: Floor
    expires_at_ms: int


Leases = dict[str, Lease]
_LEASES = TypeAdapter(Leases)


class FloorStore:
    def __init__(self, org_id: str, *, store: Store, clock: Clock) -> None:
        self._key = f"floors:{org_id}"
        self._store = store
        self._clock = clock
        self._ended_stream_ids: deque[int] = deque(maxlen=ENDED_STREAM_MEMORY_COUNT)

    def discard_floor(self, floor: Floor) -> None:
        """Drop the lease in this node's next update, so that a request right after a release is not busy."""
        self._ended_stream_ids.append(floor.stream_id)

    async def acquire_floor(self, candidate: Floor) -> Floor | None:
        """Store `candidate`, or return the floor that blocks it."""
        return await self._update_leases(lambda leases: self._add_lease(leases, candidate))

    async def renew_floors(self, list_floors: Callable[[], Iterable[Floor]]) -> dict[Floor, Floor]:
        """Renew this node's floors. Return those that were lost, each with the floor that replaced it."""

        def renew_leases(leases: Leases) -> dict[Floor, Floor]:
            blockers = {floor: self._add_lease(leases, floor) for floor in list_floors()}
            return {floor: blocker for floor, blocker in blockers.items() if blocker}

        return await self._update_leases(renew_leases)

    def _add_lease(self, leases: Leases, floor: Floor) -> Floor | None:
        match rules.decide_request({key: lease.floor for key, lease in leases.items()}, floor):
            case rules.Busy(blocking_floor):
                return blocking_floor
            case rules.Granted(releases):
                for release in releases:
                    del leases[release.floor.channel_key]
        leases[floor.channel_key] = Lease(floor, self._clock.get_time_ms() + LEASE_DURATION_MS)
        return None

    async def _update_leases(self, modify: Callable[[Leases], ResultT]) -> ResultT:
        def transform(value: bytes | None) -> tuple[bytes, ResultT]:
            now_ms = self._clock.get_time_ms()
            leases = {
                key: lease
                for key, lease in _LEASES.validate_json(value or b"{}").items()
                if lease.expires_at_ms > now_ms and lease.floor.stream_id not in self._ended_stream_ids
            }
            result = modify(leases)
            return _LEASES.dump_json(leases), result

        return await self._store.update_value(self._key, transform, ttl_ms=STORE_TTL_MS)
