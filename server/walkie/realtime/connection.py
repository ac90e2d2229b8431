"""The state of one authenticated socket."""

from __future__ import annotations

import uuid
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from typing import TYPE_CHECKING, Any

from walkie.errors import DomainError
from walkie.realtime.codec import build_text_frame
from walkie.realtime.frame_writer import FrameWriter
from walkie.schemas.base import Schema

if TYPE_CHECKING:
    from walkie.realtime.stream import Stream


@dataclass(eq=False, slots=True, kw_only=True)
class Connection:
    org_id: str
    user_id: str
    session_id: str
    is_binary: bool
    writer: FrameWriter
    close_socket: Callable[[DomainError], None]
    id: str = field(default_factory=lambda: uuid.uuid4().hex)
    is_open: bool = True
    is_on_duty: bool = True

    selected_key: str | None = None
    direct_key: str | None = None
    scan_keys: tuple[str, ...] = ()
    topics: tuple[str, ...] = ()
    stream: Stream | None = None

    def __post_init__(self) -> None:
        # A client of the plain JSON protocol receives `loc` without knowing about `watch`.
        if not self.is_binary:
            self.topics = ("loc",)

    def get_subscribed_keys(self) -> set[str]:
        """Return the keys that the client subscribed to, which exclude the broadcast key."""
        return {key for key in (self.selected_key, self.direct_key, *self.scan_keys) if key}

    def send_event(self, event: Schema) -> None:
        send_event([self], event)


def send_event(connections: Iterable[Connection], event: Schema | dict[str, Any]) -> None:
    """Serialise `event` once and write it to each of `connections`."""
    frame = build_text_frame(event)
    for connection in connections:
        connection.writer.write_control(frame)
