"""The rate limits of one socket."""

from walkie import limits
from walkie.errors import RateLimitedError


class SocketLimits:
    """Counts a connection's traffic in fixed windows."""

    __slots__ = ("_audio_byte_count", "_event_count", "_message_count", "_window_start_ms")

    def __init__(self) -> None:
        self._start_window(0)

    def count_message(self, now_ms: int) -> None:
        """Count any message. This comes first, because it also starts each new window."""
        if not 0 <= now_ms - self._window_start_ms < limits.SOCKET_WINDOW_S * 1000:
            self._start_window(now_ms)
        self._message_count += 1
        if self._message_count > limits.SOCKET_MESSAGES_PER_WINDOW:
            raise MessageFloodError(f"{limits.SOCKET_MESSAGES_PER_WINDOW} messages")

    def count_event(self) -> None:
        self._event_count += 1
        if self._event_count > limits.SOCKET_EVENTS_PER_WINDOW:
            raise WindowLimitError(f"{limits.SOCKET_EVENTS_PER_WINDOW} events")

    def count_audio(self, byte_count: int) -> None:
        self._audio_byte_count += byte_count
        if self._audio_byte_count > limits.SOCKET_AUDIO_BYTES_PER_WINDOW:
            raise WindowLimitError(f"{limits.SOCKET_AUDIO_BYTES_PER_WINDOW} bytes of audio")

    def _start_window(self, now_ms: int) -> None:
        self._window_start_ms = now_ms
        self._message_count = self._event_count = self._audio_byte_count = 0


class WindowLimitError(RateLimitedError):
    def __init__(self, limit_text: str) -> None:
        super().__init__(
            f"the limit is {limit_text} in {limits.SOCKET_WINDOW_S} s", retry_after_s=limits.SOCKET_WINDOW_S
        )


class MessageFloodError(WindowLimitError):
    """Closes the socket, because answering each further message would cost as much as handling it."""
