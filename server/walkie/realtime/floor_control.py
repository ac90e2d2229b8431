"""Applies the floor's rules to one organisation's connections: timers, streams and events."""

import secrets
from collections.abc import Callable, Mapping
from typing import Protocol

from walkie.adapters.clock import Clock, Timer
from walkie.realtime import floor as rules
from walkie.realtime.connection import Connection, send_event
from walkie.realtime.events import (
    FloorBusyEvent,
    FloorGrantedEvent,
    FloorKind,
    FloorReleasedEvent,
    ReleaseReason,
)
from walkie.realtime.floor import Floor
from walkie.realtime.stream import Stream
from walkie.realtime.subscribers import Subscribers

STREAM_ID_BITS = 31


class StreamObserver(Protocol):
    def handle_stream_start(self, stream: Stream) -> None: ...

    def handle_stream_end(self, stream: Stream) -> None: ...


class FloorControl:
    def __init__(
        self,
        *,
        clock: Clock,
        subscribers: Mapping[str, Subscribers],
        observer: StreamObserver,
        on_change: Callable[[], None],
    ) -> None:
        self._clock = clock
        self._subscribers = subscribers
        self._observer = observer
        self._on_change = on_change
        self._streams: dict[str, Stream] = {}
        self._timers: dict[str, Timer] = {}

    def get_floors(self) -> dict[str, Floor]:
        return {key: stream.floor for key, stream in self._streams.items()}

    def request_floor(
        self,
        connection: Connection,
        channel_key: str,
        *,
        kind: FloorKind,
        request_id: str | None,
    ) -> None:
        candidate = Floor(
            channel_key=channel_key,
            holder_id=connection.user_id,
            connection_id=connection.id,
            # Random, so that ids need no coordination across restarts or processes.
            stream_id=secrets.randbits(STREAM_ID_BITS),
            kind=kind,
            is_direct=channel_key == connection.direct_key,
            granted_at_ms=self._clock.get_time_ms(),
        )
        match rules.decide_request(self.get_floors(), candidate):
            case rules.Busy(blocking_floor):
                connection.send_event(
                    FloorBusyEvent(
                        channel_key=channel_key,
                        holder_id=blocking_floor.holder_id,
                        kind=blocking_floor.kind,
                        request_id=request_id,
                    )
                )
            case rules.AlreadyHeld(floor):
                connection.send_event(_build_grant(floor, is_own=True, request_id=request_id))
            case rules.Granted(releases):
                for release in releases:
                    is_preempted = release.reason is ReleaseReason.PREEMPTED
                    self._end_stream(
                        self._streams[release.floor.channel_key],
                        release.reason,
                        preemptor=candidate if is_preempted else None,
                    )
                self._start_stream(connection, candidate, request_id)

    def release_floor(self, connection: Connection, channel_key: str, reason: ReleaseReason) -> None:
        """Release the floor of `channel_key` if `connection` holds it."""
        if connection.stream and connection.stream.floor.channel_key == channel_key:
            self._end_stream(connection.stream, reason)

    def send_current_grant(self, connection: Connection, channel_key: str) -> None:
        if stream := self._streams.get(channel_key):
            connection.send_event(_build_grant(stream.floor, is_own=stream.speaker is connection))

    def _start_stream(self, speaker: Connection, floor: Floor, request_id: str | None) -> None:
        subscribers = self._subscribers[floor.channel_key]
        stream = Stream(
            floor=floor,
            speaker=speaker,
            subscribers=subscribers,
            renewed_at_ms=floor.granted_at_ms,
            initial_user_ids=subscribers.get_listener_ids(),
        )
        speaker.stream = self._streams[floor.channel_key] = stream
        speaker.send_event(_build_grant(floor, is_own=True, request_id=request_id))
        send_event((other for other in subscribers if other is not speaker), _build_grant(floor))
        self._check_deadline(stream)
        self._observer.handle_stream_start(stream)
        self._on_change()

    def _check_deadline(self, stream: Stream) -> None:
        # A renewal only stores its time, so that a frame never has to reschedule a timer.
        now_ms = self._clock.get_time_ms()
        floor, renewed_at_ms = stream.floor, stream.renewed_at_ms
        if reason := rules.get_release_reason(floor, renewed_at_ms=renewed_at_ms, now_ms=now_ms):
            self._end_stream(stream, reason)
            return
        delay_ms = rules.get_deadline_ms(floor, renewed_at_ms=renewed_at_ms) - now_ms
        self._timers[floor.channel_key] = self._clock.call_later(
            delay_ms, lambda: self._check_deadline(stream)
        )

    def _end_stream(self, stream: Stream, reason: ReleaseReason, *, preemptor: Floor | None = None) -> None:
        floor = stream.floor
        del self._streams[floor.channel_key]
        self._timers.pop(floor.channel_key).cancel()
        stream.speaker.stream = None
        event = FloorReleasedEvent(
            channel_key=floor.channel_key,
            holder_id=floor.holder_id,
            stream_id=floor.stream_id,
            reason=reason,
            preempted_by=preemptor.holder_id if preemptor else None,
            preempted_by_kind=preemptor.kind if preemptor else None,
        )
        send_event(stream.subscribers, event)
        self._observer.handle_stream_end(stream)
        self._on_change()


def _build_grant(floor: Floor, *, is_own: bool = False, request_id: str | None = None) -> FloorGrantedEvent:
    return FloorGrantedEvent(
        channel_key=floor.channel_key,
        holder_id=floor.holder_id,
        stream_id=floor.stream_id,
        granted_at=floor.granted_at_ms,
        expires_at=floor.expires_at_ms,
        kind=floor.kind,
        is_own=is_own,
        request_id=request_id,
    )
