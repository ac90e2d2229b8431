"""The subscribers of one channel key: this node's connections, and those on other nodes."""

from collections import Counter
from collections.abc import Iterator

from walkie.realtime.connection import Connection
from walkie.realtime.peers import ConnectionState


class Subscribers:
    def __init__(self) -> None:
        # Split by encoding so that the audio path serialises a frame only where it has listeners.
        self.binary_connections: set[Connection] = set()
        self.json_connections: set[Connection] = set()
        self.remote_connections: dict[str, ConnectionState] = {}
        self.peer_connection_counts: Counter[str] = Counter()
        self._user_connection_counts: Counter[str] = Counter()

    def __iter__(self) -> Iterator[Connection]:
        yield from self.binary_connections
        yield from self.json_connections

    def __contains__(self, connection: Connection) -> bool:
        return connection in self._get_group(connection)

    def list_all_connections(self) -> list[Connection | ConnectionState]:
        return [*self.remote_connections.values(), *self]

    def get_user_ids(self) -> list[str]:
        return list(self._user_connection_counts)

    def get_listener_ids(self) -> frozenset[str]:
        """Return the users with a connection that plays what it receives."""
        return frozenset(
            connection.user_id for connection in self.list_all_connections() if connection.is_on_duty
        )

    def get_user_count(self) -> int:
        return len(self._user_connection_counts)

    def get_connection_count(self, user_id: str) -> int:
        return self._user_connection_counts[user_id]

    def add(self, connection: Connection) -> bool:
        """Add `connection`, and return whether it is its user's first."""
        self._get_group(connection).add(connection)
        return _increment_count(self._user_connection_counts, connection.user_id)

    def remove(self, connection: Connection) -> bool:
        """Remove `connection`, and return whether it was its user's last."""
        self._get_group(connection).remove(connection)
        return _decrement_count(self._user_connection_counts, connection.user_id)

    def put_remote(self, node_id: str, state: ConnectionState) -> bool:
        """Add or update a connection on another node, and return whether it is its user's new first."""
        is_known = state.id in self.remote_connections
        self.remote_connections[state.id] = state
        if is_known:
            return False
        _increment_count(self.peer_connection_counts, node_id)
        return _increment_count(self._user_connection_counts, state.user_id)

    def remove_remote(self, node_id: str, state: ConnectionState) -> bool:
        """Remove a connection on another node, and return whether it was its user's last."""
        del self.remote_connections[state.id]
        _decrement_count(self.peer_connection_counts, node_id)
        return _decrement_count(self._user_connection_counts, state.user_id)

    def _get_group(self, connection: Connection) -> set[Connection]:
        return self.binary_connections if connection.is_binary else self.json_connections


def _increment_count(counts: Counter[str], key: str) -> bool:
    counts[key] += 1
    return counts[key] == 1


def _decrement_count(counts: Counter[str], key: str) -> bool:
    counts[key] -= 1
    if counts[key] == 0:
        del counts[key]
    return key not in counts
