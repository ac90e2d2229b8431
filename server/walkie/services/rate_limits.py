"""Sliding-window rate limits, counted across all nodes."""

import hashlib
import json
import math

from walkie.adapters.clock import Clock
from walkie.cluster.interfaces import Store
from walkie.errors import RateLimitedError
from walkie.limits import RateLimit


class RateLimiter:
    def __init__(self, store: Store, clock: Clock) -> None:
        self._store = store
        self._clock = clock

    async def count_request(self, limit: RateLimit, key: str) -> None:
        """Count one request by `key`, or raise RateLimitedError without counting it."""
        now_ms = self._clock.get_time_ms()
        window_ms = int(limit.window.total_seconds() * 1000)

        def add_request(value: bytes | None) -> tuple[bytes, None]:
            times_ms = [time_ms for time_ms in json.loads(value or b"[]") if time_ms > now_ms - window_ms]
            if len(times_ms) >= limit.request_count:
                raise RateLimitedError(
                    f"{limit.name} must be at most {limit.request_count} in {limit.window}",
                    retry_after_s=math.ceil((min(times_ms) + window_ms - now_ms) / 1000),
                )
            return json.dumps([*times_ms, now_ms]).encode(), None

        # `key` can be an email or IP address, which the store has no need to know.
        digest = hashlib.sha256(f"{limit.name}:{key}".encode()).hexdigest()
        await self._store.update_value(f"rate:{digest}", add_request, ttl_ms=window_ms)
