import asyncio
import time
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Protocol


class Timer(Protocol):
    def cancel(self) -> None: ...


class Clock(Protocol):
    """The source of time and timers, so that tests control both."""

    def get_time(self) -> datetime: ...

    def get_time_ms(self) -> int:
        """Return the milliseconds since the Unix epoch."""

    def call_later(self, delay_ms: float, callback: Callable[[], object]) -> Timer: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)

    def get_time_ms(self) -> int:
        return time.time_ns() // 1_000_000

    def call_later(self, delay_ms: float, callback: Callable[[], object]) -> Timer:
        return asyncio.get_running_loop().call_later(delay_ms / 1000, callback)
