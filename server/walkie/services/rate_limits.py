"""Sliding-window rate limits, counted in this process's memory."""

import math

from pyrate_limiter import InMemoryBucket, Rate, RateItem

from walkie.adapters.clock import Clock
from walkie.errors import RateLimitedError
from walkie.limits import RateLimit


class RateLimiter:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._buckets: dict[tuple[RateLimit, str], InMemoryBucket] = {}

    def count_request(self, limit: RateLimit, key: str) -> None:
        """Count one request by `key`, or raise RateLimitedError without counting it."""
        bucket = self._buckets.get((limit, key))
        if bucket is None:
            rate = Rate(limit.request_count, int(limit.window.total_seconds() * 1000))
            bucket = self._buckets[limit, key] = InMemoryBucket([rate])
        item = RateItem(key, int(self._clock.get_monotonic_ms()))
        if not bucket.put(item):
            wait_ms = bucket.waiting(item)
            assert isinstance(wait_ms, int)
            raise RateLimitedError(
                f"{limit.name} must be at most {limit.request_count} in {limit.window}",
                retry_after_s=math.ceil(wait_ms / 1000),
            )

    def delete_expired_counts(self) -> None:
        now_ms = int(self._clock.get_monotonic_ms())
        for bucket in self._buckets.values():
            bucket.leak(now_ms)
        self._buckets = {key: bucket for key, bucket in self._buckets.items() if bucket.count()}
