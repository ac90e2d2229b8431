"""The connections subscribed to one channel key."""

from collections import Counter
from collections.abc import Iterator

from walkie.realtime.connection import Connection


class Subscribers:
    def __init__(self) -> None:
        # Split by encoding so that the audio path serialises a frame only where it has listeners.
        self.binary_connections: set[Connection] = set()
        self.json_connections: set[Connection] = set()
        self._connection_counts: Counter[str] = Counter()

    def __iter__(self) -> Iterator[Connection]:
        yield from self.binary_connections
        yield from self.json_connections

    def __contains__(self, connection: Connection) -> bool:
        return connection in self._get_group(connection)

    def get_user_ids(self) -> list[str]:
        return list(self._connection_counts)

    def get_listener_ids(self) -> frozenset[str]:
        """Return the users with a connection that plays what it receives."""
        return frozenset(connection.user_id for connection in self if connection.is_on_duty)

    def get_user_count(self) -> int:
        return len(self._connection_counts)

    def add(self, connection: Connection) -> bool:
        """Add `connection`, and return whether it is its user's first."""
        self._get_group(connection).add(connection)
        self._connection_counts[connection.user_id] += 1
        return self._connection_counts[connection.user_id] == 1

    def remove(self, connection: Connection) -> bool:
        """Remove `connection`, and return whether it was its user's last."""
        self._get_group(connection).remove(connection)
        self._connection_counts[connection.user_id] -= 1
        if self._connection_counts[connection.user_id] > 0:
            return False
        del self._connection_counts[connection.user_id]
        return True

    def _get_group(self, connection: Connection) -> set[Connection]:
        return self.binary_connections if connection.is_binary else self.json_connections
