"""Non-blocking writes of serialised WebSocket frames, straight to a socket's transport."""

import asyncio
import select
import socket
from collections.abc import Callable

# Without this limit the kernel accepts minutes of audio for a peer that has stopped reading.
MAX_UNSENT_KERNEL_BYTES = 2048
MAX_BUFFERED_CONTROL_BYTES = 1 << 20
AUDIO_WRITES_PER_CONGESTION_CHECK = 16


class FrameWriter:
    __slots__ = ("_file_descriptor", "_is_closing", "_transport", "_unchecked_write_count")

    def __init__(self, transport: asyncio.Transport, *, is_closing: Callable[[], bool]) -> None:
        tcp_socket = transport.get_extra_info("socket")
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NOTSENT_LOWAT, MAX_UNSENT_KERNEL_BYTES)
        self._transport = transport
        self._is_closing = is_closing
        self._file_descriptor: int = tcp_socket.fileno()
        self._unchecked_write_count = 0

    def write_control(self, frame: bytes) -> None:
        """Write `frame`, or disconnect a peer whose unread backlog has grown past the limit."""
        if self._is_closing():
            return
        if self._transport.get_write_buffer_size() > MAX_BUFFERED_CONTROL_BYTES:
            self._transport.abort()
        else:
            self._transport.write(frame)

    def write_audio(self, frame: bytes) -> None:
        """Write `frame`, or drop it while the peer reads too slowly."""
        if self._is_closing():
            return
        if self._unchecked_write_count >= AUDIO_WRITES_PER_CONGESTION_CHECK:
            if self._is_congested():
                return
            self._unchecked_write_count = 0
        self._unchecked_write_count += 1
        self._transport.write(frame)

    def _is_congested(self) -> bool:
        # The kernel is asked because a TLS transport reports nothing until the TCP transport
        # under it has buffered 64 KiB, which is about 15 s of audio.
        poller = select.poll()
        poller.register(self._file_descriptor, select.POLLOUT)
        return not poller.poll(0)
