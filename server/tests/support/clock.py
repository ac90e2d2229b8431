import heapq
import itertools
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2030, 1, 7, 9, 0, tzinfo=UTC)


class ManualTimer:
    def __init__(self, callback):
        self.callback = callback
        self.is_cancelled = False

    def cancel(self):
        self.is_cancelled = True


class ManualClock:
    """A Clock that moves only in `advance`."""

    def __init__(self, start_time=START_TIME):
        self._start_time = start_time
        self._elapsed_ms = 0
        self._timers = []
        self._sequence = itertools.count()

    def get_time(self):
        return self._start_time + timedelta(milliseconds=self._elapsed_ms)

    def get_time_ms(self):
        return int(self._start_time.timestamp() * 1000 + self._elapsed_ms)

    def call_later(self, delay_ms, callback):
        timer = ManualTimer(callback)
        heapq.heappush(self._timers, (self._elapsed_ms + max(delay_ms, 0), next(self._sequence), timer))
        return timer

    def advance(self, duration):
        """Move forward by `duration` (milliseconds or a timedelta), firing each timer at its own due time."""
        duration_ms = duration // timedelta(milliseconds=1) if isinstance(duration, timedelta) else duration
        target_ms = self._elapsed_ms + duration_ms
        while self._timers and self._timers[0][0] <= target_ms:
            self._elapsed_ms, _, timer = heapq.heappop(self._timers)
            if not timer.is_cancelled:
                timer.callback()
        self._elapsed_ms = target_ms
