"""The live state of one organisation that has open sockets."""

from walkie.adapters.clock import Clock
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
from walkie.realtime.floor_control import FloorControl, StreamObserver
from walkie.realtime.overview import Overview
from walkie.realtime.subscribers import Subscribers


class LiveOrganisation:
    def __init__(self, *, clock: Clock, observer: StreamObserver) -> None:
        self._clock = clock
        self.access = OrganisationAccess()
        self.connections = Subscribers()
        self.subscribers = {BROADCAST_KEY: self.connections}
        self.overview = Overview(self, clock=clock)
        self.floor_control = FloorControl(
            clock=clock,
            subscribers=self.subscribers,
            observer=observer,
            on_change=self.overview.schedule_update,
        )

    def add_connection(self, connection: Connection) -> None:
        self.connections.add(connection)
        connection.send_event(ReadyEvent(user_id=connection.user_id, server_time=self._clock.get_time_ms()))
        self.floor_control.send_current_grant(connection, BROADCAST_KEY)
        self.overview.schedule_update()

    def remove_connection(self, connection: Connection, reason: ReleaseReason) -> None:
        if connection not in self.connections:
            return
        connection.is_open = False
        self.floor_control.release_floor(connection, BROADCAST_KEY, reason)
        for channel_key in connection.get_subscribed_keys():
            self._remove_subscriber(connection, channel_key, reason)
        self.connections.remove(connection)
        self.overview.remove_watcher(connection)
        self.overview.schedule_update()

    def subscribe(self, connection: Connection, channel_key: str) -> None:
        """Subscribe `connection` if it is not yet, and send it the state of `channel_key`."""
        subscribers = self.subscribers.setdefault(channel_key, Subscribers())
        if connection not in subscribers and subscribers.add(connection):
            self._send_presence(connection, channel_key, is_online=True)
        connection.send_event(
            JoinedEvent(channel_key=channel_key, online_user_ids=subscribers.get_user_ids())
        )
        self.floor_control.send_current_grant(connection, channel_key)
        self.overview.schedule_update()

    def unsubscribe(self, connection: Connection, channel_key: str, reason: LeaveReason) -> None:
        is_voluntary = reason in (LeaveReason.REQUESTED, LeaveReason.REPLACED)
        release_reason = ReleaseReason.RELEASED if is_voluntary else ReleaseReason.REVOKED
        self._remove_subscriber(connection, channel_key, release_reason)
        connection.send_event(LeftEvent(channel_key=channel_key, reason=reason))
        self.overview.schedule_update()

    def get_online_count(self, channel_key: str) -> int:
        subscribers = self.subscribers.get(channel_key)
        return subscribers.get_user_count() if subscribers else 0

    def _remove_subscriber(self, connection: Connection, channel_key: str, reason: ReleaseReason) -> None:
        self.floor_control.release_floor(connection, channel_key, reason)
        if self.subscribers[channel_key].remove(connection):
            self._send_presence(connection, channel_key, is_online=False)
        if self.get_online_count(channel_key) == 0:
            del self.subscribers[channel_key]

    def _send_presence(self, connection: Connection, channel_key: str, *, is_online: bool) -> None:
        event = PresenceEvent(
            channel_key=channel_key,
            user_id=connection.user_id,
            is_online=is_online,
            online_count=self.get_online_count(channel_key),
        )
        subscribers = self.subscribers[channel_key]
        send_event((other for other in subscribers if other is not connection), event)
