"""The live state of one organisation that has open sockets on any node."""

from walkie.errors import DomainError
from walkie.realtime.access import OrganisationAccess
from walkie.realtime.connection import Connection, send_event
from walkie.realtime.events import (
    BROADCAST_KEY,
    JoinedEvent,
    LeaveReason,
    LeftEvent,
    PresenceEvent,
    ReadyEvent,
    ReleaseReason,
)
from walkie.realtime.floor_control import FloorControl
from walkie.realtime.node import Node
from walkie.realtime.overview import Overview
from walkie.realtime.peers import ConnectionState
from walkie.realtime.subscribers import Subscribers


class LiveOrganisation:
    def __init__(self, org_id: str, node: Node) -> None:
        self.node = node
        self.access = OrganisationAccess()
        self.connections = Subscribers()
        self.subscribers = {BROADCAST_KEY: self.connections}
        self.overview = Overview(self, clock=node.clock)
        self.floor_control = FloorControl(
            org_id, node=node, subscribers=self.subscribers, on_change=self.overview.schedule_update
        )

    def add_connection(self, connection: Connection) -> None:
        self.connections.add(connection)
        now_ms = self.node.clock.get_time_ms()
        connection.send_event(ReadyEvent(user_id=connection.user_id, server_time=now_ms))
        self.floor_control.send_current_grant(connection, BROADCAST_KEY)
        self.announce_connection(connection)

    def remove_connection(self, connection: Connection, reason: ReleaseReason) -> None:
        if connection not in self.connections:
            return
        connection.is_open = False
        self.floor_control.release_floor(connection, BROADCAST_KEY, reason)
        for channel_key in connection.get_subscribed_keys():
            self._remove_subscriber(connection, channel_key, reason)
        self.connections.remove(connection)
        self.overview.remove_watcher(connection)
        self.announce_connection(connection)

    def evict_connection(self, connection: Connection, error: DomainError) -> None:
        self.remove_connection(connection, ReleaseReason.REVOKED)
        connection.close_socket(error)

    def subscribe(self, connection: Connection, channel_key: str) -> None:
        """Subscribe `connection` if it is not yet, and send it the state of `channel_key`."""
        subscribers = self._ensure_subscribers(channel_key)
        if connection not in subscribers and subscribers.add(connection):
            self._handle_presence_change(channel_key, connection.user_id, cause=connection)
        connection.send_event(
            JoinedEvent(channel_key=channel_key, online_user_ids=subscribers.get_user_ids())
        )
        self.floor_control.send_current_grant(connection, channel_key)
        self.announce_connection(connection)

    def unsubscribe(self, connection: Connection, channel_key: str, reason: LeaveReason) -> None:
        is_voluntary = reason in (LeaveReason.REQUESTED, LeaveReason.REPLACED)
        release_reason = ReleaseReason.RELEASED if is_voluntary else ReleaseReason.REVOKED
        self._remove_subscriber(connection, channel_key, release_reason)
        connection.send_event(LeftEvent(channel_key=channel_key, reason=reason))
        self.announce_connection(connection)

    def announce_connection(self, connection: Connection) -> None:
        """Tell the other nodes and the overview that `connection` has changed."""
        self.node.peers.send_message(build_connection_state(connection))
        self.overview.schedule_update()

    def update_remote_connection(self, node_id: str, state: ConnectionState) -> None:
        previous_state = self.connections.remote_connections.get(state.id)
        for channel_key in previous_state.keys if previous_state else ():
            if channel_key not in state.keys and self.subscribers[channel_key].remove_remote(node_id, state):
                self._handle_presence_change(channel_key, state.user_id)
        for channel_key in state.keys:
            if self._ensure_subscribers(channel_key).put_remote(node_id, state):
                self._handle_presence_change(channel_key, state.user_id)
        self.overview.schedule_update()

    def get_online_count(self, channel_key: str) -> int:
        subscribers = self.subscribers.get(channel_key)
        return subscribers.get_user_count() if subscribers else 0

    def _ensure_subscribers(self, channel_key: str) -> Subscribers:
        if channel_key not in self.subscribers:
            # Another node's stream can briefly outlive the last known subscriber of its key.
            stream = self.floor_control.streams.get(channel_key)
            self.subscribers[channel_key] = stream.subscribers if stream else Subscribers()
        return self.subscribers[channel_key]

    def _remove_subscriber(self, connection: Connection, channel_key: str, reason: ReleaseReason) -> None:
        self.floor_control.release_floor(connection, channel_key, reason)
        if self.subscribers[channel_key].remove(connection):
            self._handle_presence_change(channel_key, connection.user_id)

    def _handle_presence_change(
        self, channel_key: str, user_id: str, *, cause: Connection | None = None
    ) -> None:
        if channel_key == BROADCAST_KEY:
            return
        subscribers = self.subscribers[channel_key]
        event = PresenceEvent(
            channel_key=channel_key,
            user_id=user_id,
            is_online=subscribers.get_connection_count(user_id) > 0,
            online_count=subscribers.get_user_count(),
        )
        send_event((other for other in subscribers if other is not cause), event)
        if event.online_count == 0:
            del self.subscribers[channel_key]


def build_connection_state(connection: Connection) -> ConnectionState:
    keys = (BROADCAST_KEY, *connection.get_subscribed_keys()) if connection.is_open else ()
    return ConnectionState(
        connection.id,
        connection.org_id,
        connection.user_id,
        connection.is_on_duty,
        connection.selected_key,
        keys,
    )
