import asyncio
from collections.abc import Callable
from datetime import datetime, timedelta

from walkie.adapters.clock import SystemClock, Timer


class OffsetTimer:
    """An event-loop timer whose deadline can be moved earlier."""

    def __init__(
        self, delay_ms: float, callback: Callable[[], object], pending_timers: set["OffsetTimer"]
    ) -> None:
        self._callback = callback
        self._pending_timers = pending_timers
        self._handle = asyncio.get_running_loop().call_later(delay_ms / 1000, self._fire)
        pending_timers.add(self)

    def cancel(self) -> None:
        self._handle.cancel()
        self._pending_timers.discard(self)

    def advance(self, duration_ms: int) -> None:
        deadline = self._handle.when() - duration_ms / 1000
        self._handle.cancel()
        self._handle = asyncio.get_running_loop().call_at(deadline, self._fire)

    def _fire(self) -> None:
        self._pending_timers.discard(self)
        self._callback()


class OffsetClock(SystemClock):
    """Runs in real time, as the browsers do, plus an offset that `advance` increases."""

    def __init__(self) -> None:
        self._wall_offset_ms = 0
        self._pending_timers: set[OffsetTimer] = set()

    def get_time(self) -> datetime:
        return super().get_time() + timedelta(milliseconds=self._wall_offset_ms)

    def get_time_ms(self) -> int:
        return super().get_time_ms() + self._wall_offset_ms

    def call_later(self, delay_ms: float, callback: Callable[[], object]) -> Timer:
        return OffsetTimer(delay_ms, callback, self._pending_timers)

    def advance(self, duration_ms: int) -> None:
        self._wall_offset_ms += duration_ms
        for timer in self._pending_timers:
            timer.advance(duration_ms)

    def reset_wall_time(self) -> None:
        """Return to the system's date and time."""
        self._wall_offset_ms = 0
