from dataclasses import dataclass
from typing import Protocol

from walkie.adapters.clock import Clock
from walkie.cluster.interfaces import Store
from walkie.realtime.peers import Peers
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks


class StreamObserver(Protocol):
    """Learns of the streams of every node."""

    def handle_stream_start(self, stream: Stream) -> None: ...

    def handle_stream_end(self, stream: Stream) -> None: ...


@dataclass(frozen=True, kw_only=True)
class Node:
    """What all of one process's organisations depend on."""

    clock: Clock
    tasks: BackgroundTasks
    store: Store
    peers: Peers
    observer: StreamObserver
