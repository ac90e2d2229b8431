import asyncio
from contextlib import suppress
from typing import cast
from weakref import WeakValueDictionary

from redis.exceptions import WatchError

from walkie.cluster.interfaces import ResultT, Transform
from walkie.cluster.redis_client import REDIS_ERRORS, REDIS_TIMEOUT_S, create_redis_client
from walkie.errors import ClusterUnavailableError


class RedisStore:
    def __init__(self, redis_url: str, prefix: str) -> None:
        self._redis = create_redis_client(redis_url)
        self._prefix = prefix
        # One node's updates of a key take turns, so that only other nodes can make a transaction retry.
        self._locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    async def update_value(self, key: str, transform: Transform[ResultT], *, ttl_ms: int) -> ResultT:
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_S), self._locks.setdefault(key, asyncio.Lock()):
                while True:
                    with suppress(WatchError):
                        return await self._run_transaction(self._prefix + key, transform, ttl_ms)
        except REDIS_ERRORS as error:
            raise ClusterUnavailableError("Redis does not answer") from error

    async def close(self) -> None:
        await self._redis.aclose()

    async def _run_transaction(self, key: str, transform: Transform[ResultT], ttl_ms: int) -> ResultT:
        async with self._redis.pipeline() as pipeline:
            await pipeline.watch(key)
            value, result = transform(cast(bytes | None, await pipeline.get(key)))
            pipeline.multi()  # type: ignore[no-untyped-call]
            await pipeline.set(key, value, px=ttl_ms)
            await pipeline.execute()
        return result
