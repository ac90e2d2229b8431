"""Routes one connection's messages to the module that handles them."""

from collections.abc import Callable
from functools import partial

from walkie.errors import DomainError
from walkie.realtime import codec, events, stream, subscriptions
from walkie.realtime.connection import Connection
from walkie.realtime.errors import NotJoinedError, build_error_event
from walkie.realtime.hub import HubEntry
from walkie.realtime.socket_limits import MessageFloodError, SocketLimits
from walkie.schemas.base import Schema


class Dispatcher:
    def __init__(
        self, connection: Connection, entry: HubEntry, *, on_service_event: Callable[[Schema], None]
    ) -> None:
        self._connection = connection
        self._organisation = entry.organisation
        self._access_loader = entry.access_loader
        self._clock = entry.organisation.node.clock
        self._peers = entry.organisation.node.peers
        self._on_service_event = on_service_event
        self._limits = SocketLimits()

    def handle_binary(self, message: bytes) -> None:
        now_ms = self._clock.get_time_ms()
        try:
            self._limits.count_message(now_ms)
            self._limits.count_audio(len(message))
            stream.relay_binary_message(self._connection, message, peers=self._peers, now_ms=now_ms)
        except DomainError as error:
            self._handle_error(error)

    async def handle_text(self, text: str) -> None:
        event = None
        try:
            self._limits.count_message(self._clock.get_time_ms())
            event = codec.parse_client_event(text)
            if _needs_current_access(event):
                await self._access_loader.refresh_access()
            if self._connection.is_open:
                await self._handle_event(event)
        except DomainError as error:
            self._handle_error(error, event)

    async def _handle_event(self, event: Schema) -> None:
        connection = self._connection
        match event:
            case events.AudioFrame():
                self._limits.count_audio(len(event.payload))
                stream.relay_json_frame(
                    connection, event, peers=self._peers, now_ms=self._clock.get_time_ms()
                )
            case events.HeartbeatEvent():
                if connection.stream:
                    connection.stream.renewed_at_ms = self._clock.get_time_ms()
                connection.send_event(event)
            case events.FloorReleaseRequest():
                self._organisation.floor_control.release_floor(
                    connection, event.channel_key, events.ReleaseReason.RELEASED
                )
            case _:
                self._limits.count_event()
                await self._handle_rate_limited_event(event)

    async def _handle_rate_limited_event(self, event: Schema) -> None:
        organisation, connection = self._organisation, self._connection
        match event:
            case events.FloorRequest():
                await organisation.floor_control.request_floor(
                    connection,
                    event.channel_key,
                    authorise=partial(self._authorise_floor_request, event),
                    request_id=event.request_id,
                )
            case events.JoinRequest():
                subscriptions.join_channel(organisation, connection, event.channel_key)
            case events.LeaveRequest():
                subscriptions.leave_channel(organisation, connection, event.channel_key)
            case events.ScanRequest():
                subscriptions.set_scan_channels(organisation, connection, event.channel_keys)
            case events.DutyRequest():
                connection.is_on_duty = event.is_on_duty
                organisation.announce_connection(connection)
            case events.WatchRequest():
                connection.topics = tuple(set(event.topics))
                if "overview" in connection.topics:
                    organisation.overview.add_watcher(connection)
                else:
                    organisation.overview.remove_watcher(connection)
            case _:
                self._on_service_event(event)

    def _authorise_floor_request(self, event: events.FloorRequest) -> events.FloorKind:
        organisation, connection = self._organisation, self._connection
        if connection not in organisation.subscribers.get(event.channel_key, ()):
            raise NotJoinedError(f"channelKey {event.channel_key} must be joined before floor.request")
        return organisation.access.resolve_floor_kind(
            connection.user_id, event.channel_key, is_sos=event.kind == "sos"
        )

    def _handle_error(self, error: DomainError, event: Schema | None = None) -> None:
        if not self._connection.is_open:
            return
        if isinstance(error, MessageFloodError):
            self._organisation.evict_connection(self._connection, error)
            return
        self._connection.send_event(
            build_error_event(
                error,
                channel_key=getattr(event, "channel_key", None),
                request_id=getattr(event, "request_id", None),
            )
        )


def _needs_current_access(event: Schema) -> bool:
    """The client may have learnt of a new channel, right or alert before this node has reloaded it."""
    if isinstance(event, events.FloorRequest):
        return event.kind == "sos" or event.channel_key == events.BROADCAST_KEY
    return isinstance(event, events.JoinRequest | events.ScanRequest)
