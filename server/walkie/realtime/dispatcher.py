"""Routes one connection's messages to the module that handles them."""

from collections.abc import Callable

from walkie import limits
from walkie.adapters.clock import Clock
from walkie.errors import DomainError, RateLimitedError
from walkie.realtime import codec, events, stream, subscriptions
from walkie.realtime.connection import Connection
from walkie.realtime.errors import NotJoinedError, build_error_event
from walkie.realtime.hub import HubEntry
from walkie.schemas.base import Schema


class Dispatcher:
    def __init__(
        self,
        connection: Connection,
        entry: HubEntry,
        *,
        clock: Clock,
        on_service_event: Callable[[Schema], None],
    ) -> None:
        self._connection = connection
        self._organisation = entry.organisation
        self._access_loader = entry.access_loader
        self._clock = clock
        self._on_service_event = on_service_event
        self._window_start_ms = 0
        self._window_event_count = 0

    def handle_binary(self, message: bytes) -> None:
        try:
            stream.relay_binary_message(self._connection, message, now_ms=self._clock.get_time_ms())
        except DomainError as error:
            self._send_error(error)

    async def handle_text(self, text: str) -> None:
        event = None
        try:
            event = codec.parse_client_event(text)
            if isinstance(event, events.JoinRequest | events.ScanRequest):
                # The client may have learnt of a new channel before this process has reloaded it.
                await self._access_loader.refresh_access()
            if self._connection.is_open:
                self._handle_event(event)
        except DomainError as error:
            self._send_error(error, event)

    def _handle_event(self, event: Schema) -> None:
        connection = self._connection
        match event:
            case events.AudioFrame():
                stream.relay_json_frame(connection, event, now_ms=self._clock.get_time_ms())
            case events.HeartbeatEvent():
                if connection.stream:
                    connection.stream.renewed_at_ms = self._clock.get_time_ms()
                connection.send_event(event)
            case events.FloorReleaseRequest():
                self._organisation.floor_control.release_floor(
                    connection, event.channel_key, events.ReleaseReason.RELEASED
                )
            case _:
                self._count_rate_limited_event()
                self._handle_rate_limited_event(event)

    def _handle_rate_limited_event(self, event: Schema) -> None:
        organisation, connection = self._organisation, self._connection
        match event:
            case events.FloorRequest():
                self._request_floor(event)
            case events.JoinRequest():
                subscriptions.join_channel(organisation, connection, event.channel_key)
            case events.LeaveRequest():
                subscriptions.leave_channel(organisation, connection, event.channel_key)
            case events.ScanRequest():
                subscriptions.set_scan_channels(organisation, connection, event.channel_keys)
            case events.DutyRequest():
                connection.is_on_duty = event.is_on_duty
            case events.WatchRequest():
                connection.topics = tuple(set(event.topics))
                if "overview" in connection.topics:
                    organisation.overview.add_watcher(connection)
                else:
                    organisation.overview.remove_watcher(connection)
            case _:
                self._on_service_event(event)

    def _request_floor(self, event: events.FloorRequest) -> None:
        organisation, connection = self._organisation, self._connection
        if connection not in organisation.subscribers.get(event.channel_key, ()):
            raise NotJoinedError(f"channelKey {event.channel_key} must be joined before floor.request")
        kind = organisation.access.resolve_floor_kind(
            connection.user_id, event.channel_key, is_sos=event.kind == "sos"
        )
        organisation.floor_control.request_floor(
            connection, event.channel_key, kind=kind, request_id=event.request_id
        )

    def _count_rate_limited_event(self) -> None:
        now_ms = self._clock.get_time_ms()
        if now_ms - self._window_start_ms >= limits.SOCKET_EVENT_WINDOW_S * 1000:
            self._window_start_ms, self._window_event_count = now_ms, 0
        self._window_event_count += 1
        if self._window_event_count > limits.SOCKET_EVENTS_PER_WINDOW:
            raise RateLimitedError(
                f"the limit is {limits.SOCKET_EVENTS_PER_WINDOW} events in {limits.SOCKET_EVENT_WINDOW_S} s",
                retry_after_s=limits.SOCKET_EVENT_WINDOW_S,
            )

    def _send_error(self, error: DomainError, event: Schema | None = None) -> None:
        if not self._connection.is_open:
            return
        self._connection.send_event(
            build_error_event(
                error,
                channel_key=getattr(event, "channel_key", None),
                request_id=getattr(event, "request_id", None),
            )
        )
