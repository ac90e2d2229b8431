"""Uvicorn's WebSocket protocol with the two shortcuts that the audio path needs.

This is the only module that relies on Uvicorn's internals, and the reason for its pinned version.
"""

from collections.abc import Callable, Mapping
from typing import Any

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.frames import Frame
from websockets.http11 import Request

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

    def handle_bytes(self, event: Frame) -> None:
        # A message that is fragmented, or that follows a queued one, keeps its place in the queue.
        if self.on_binary_message is not None and event.fin and self.queue.empty():
            self.on_binary_message(bytes(event.data))
        else:
            super().handle_bytes(event)


def get_relay_protocol(scope: Mapping[str, Any]) -> RelayProtocol:
    protocol: RelayProtocol = scope["extensions"][_SCOPE_EXTENSION]["protocol"]
    return protocol
