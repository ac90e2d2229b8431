"""The two interfaces through which nodes cooperate. A node is one server process."""

from collections.abc import Callable
from typing import Protocol, TypeVar

ResultT = TypeVar("ResultT")
Transform = Callable[[bytes | None], tuple[bytes, ResultT]]


class Store(Protocol):
    async def update_value(self, key: str, transform: Transform[ResultT], *, ttl_ms: int) -> ResultT:
        """Atomically replace the value of `key` by the first item of `transform`, and return the second.

        `transform` may run several times, and an exception from it leaves the value unchanged. `ttl_ms` only
        frees memory: no rule may depend on it. Raises ClusterUnavailableError if the store does not answer.
        """

    async def close(self) -> None: ...


class BrokerListener(Protocol):
    def handle_message(self, node_id: str, message: bytes) -> None: ...

    def handle_node_loss(self, node_id: str) -> None: ...

    def handle_gap(self) -> None:
        """Messages from other nodes may have been lost."""


class Broker(Protocol):
    """Carries messages to the other nodes, at most once and in the order of sending."""

    async def start(self, listener: BrokerListener) -> None: ...

    def send_message(self, message: bytes, node_id: str | None = None) -> None:
        """Queue `message` for `node_id`, or for every other node. Never waits and never raises."""

    async def flush(self) -> None:
        """Wait for the queued messages to leave this node, but only briefly."""

    async def close(self) -> None: ...
