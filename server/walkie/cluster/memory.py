"""The backends of a node that runs alone."""

import asyncio

from walkie.cluster.interfaces import BrokerListener, ResultT, Transform


class MemoryStore:
    def __init__(self) -> None:
        self._values: dict[str, bytes] = {}
        self._timers: dict[str, asyncio.TimerHandle] = {}

    async def update_value(self, key: str, transform: Transform[ResultT], *, ttl_ms: int) -> ResultT:
        self._values[key], result = transform(self._values.get(key))
        if key in self._timers:
            self._timers[key].cancel()
        self._timers[key] = asyncio.get_running_loop().call_later(ttl_ms / 1000, self._delete_value, key)
        return result

    async def close(self) -> None:
        for timer in self._timers.values():
            timer.cancel()

    def _delete_value(self, key: str) -> None:
        del self._values[key], self._timers[key]


class MemoryBroker:
    """There is no other node to send to or to hear from."""

    async def start(self, listener: BrokerListener) -> None:
        pass

    def send_message(self, message: bytes, node_id: str | None = None) -> None:
        pass

    async def flush(self) -> None:
        pass

    async def close(self) -> None:
        pass
