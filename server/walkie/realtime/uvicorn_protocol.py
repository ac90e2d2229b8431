"""Uvicorn's WebSocket protocol with the audio path's shortcuts, and with bounds on a peer's memory.

This is the only module that relies on Uvicorn's internals, and the reason for its pinned version.
"""

from collections.abc import Callable, Mapping
from typing import Any

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame
from websockets.http11 import Request

from walkie.limits import WEBSOCKET_MESSAGE_MAX_FRAGMENTS
from walkie.realtime.frame_writer import MAX_BUFFERED_CONTROL_BYTES

_SCOPE_EXTENSION = "walkie.relay"


class RelayProtocol(WebSocketsSansIOProtocol):
    """Exposes the transport, and passes binary messages to `on_binary_message` once it is set.

    The ASGI receive queue costs a task switch and two `epoll_ctl` calls per message.
    """

    on_binary_message: Callable[[bytes], None] | None = None

    def handle_connect(self, event: Request) -> None:
        super().handle_connect(event)
        if not self.close_sent:
            self.scope["extensions"][_SCOPE_EXTENSION] = {"protocol": self}

    def discard_handshake(self) -> None:
        """Free the headers, which are 5 KiB of an idle connection's memory and include its token."""
        self.request.headers.clear()
        self.response.headers.clear()
        self.scope["headers"] = self.scope["subprotocols"] = ()

    def handle_bytes(self, event: Frame) -> None:
        # A message that is fragmented, or that follows a queued one, keeps its place in the queue.
        if self.on_binary_message is not None and event.fin and self.queue.empty():
            self.on_binary_message(bytes(event.data))
        else:
            super().handle_bytes(event)

    def handle_cont(self, event: Frame) -> None:
        # Empty fragments never reach the limit on a message's size.
        if len(self.frames) >= WEBSOCKET_MESSAGE_MAX_FRAGMENTS:
            self.transport.abort()
        else:
            super().handle_cont(event)

    def handle_ping(self) -> None:
        # Pongs would otherwise pile up for a peer that never reads.
        if self.transport.get_write_buffer_size() > MAX_BUFFERED_CONTROL_BYTES:
            self.transport.abort()
        else:
            super().handle_ping()

    def keepalive_timeout(self) -> None:
        super().keepalive_timeout()
        # Uvicorn's close waits for the write buffer to drain, which would keep a stalled peer online forever.
        self.transport.abort()

    async def run_asgi(self) -> None:
        await super().run_asgi()
        if not self.disconnected:
            self.loop.call_later(self.close_timeout, self.transport.abort)


def get_relay_protocol(scope: Mapping[str, Any]) -> RelayProtocol:
    protocol: RelayProtocol = scope["extensions"][_SCOPE_EXTENSION]["protocol"]
    return protocol
