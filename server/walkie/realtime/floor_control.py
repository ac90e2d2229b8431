"""Applies the floor's rules to one organisation's connections: timers, streams and events.

Every node keeps a Stream for each of the organisation's floors, wherever its speaker is. The speaker's node
repeats its announcement, so the other nodes end a dead node's stream by the ordinary heartbeat timeout.
"""

import secrets
from collections.abc import Callable, Mapping
from contextlib import suppress

from walkie.adapters.clock import Timer
from walkie.errors import ClusterUnavailableError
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
from walkie.realtime.floor_store import RENEWAL_INTERVAL_MS, FloorStore
from walkie.realtime.node import Node
from walkie.realtime.peers import StreamAnnouncement, StreamEnd
from walkie.realtime.stream import Stream
from walkie.realtime.subscribers import Subscribers

STREAM_ID_BITS = 31


class FloorControl:
    def __init__(
        self,
        org_id: str,
        *,
        node: Node,
        subscribers: Mapping[str, Subscribers],
        on_change: Callable[[], None],
    ) -> None:
        self._org_id = org_id
        self._node = node
        self._subscribers = subscribers
        self._on_change = on_change
        self._store = FloorStore(org_id, store=node.store, clock=node.clock)
        self.streams: dict[str, Stream] = {}
        self._deadline_timers: dict[str, Timer] = {}
        self._renewal_timer: Timer | None = None

    def get_floors(self) -> dict[str, Floor]:
        return {key: stream.floor for key, stream in self.streams.items()}

    async def request_floor(
        self,
        connection: Connection,
        channel_key: str,
        *,
        authorise: Callable[[], FloorKind],
        request_id: str | None,
    ) -> None:
        """Answer a request. `authorise` returns the kind of floor that the connection may take, or raises."""
        candidate = Floor(
            channel_key=channel_key,
            holder_id=connection.user_id,
            connection_id=connection.id,
            # Random, so that ids need no coordination across restarts or processes.
            stream_id=secrets.randbits(STREAM_ID_BITS),
            kind=authorise(),
            is_direct=channel_key == connection.direct_key,
            granted_at_ms=self._node.clock.get_time_ms(),
        )
        decision = rules.decide_request(self.get_floors(), candidate)
        if isinstance(decision, rules.Granted):
            decision = await self._acquire_floor(candidate, authorise)
        match decision:
            case rules.Busy(blocking_floor):
                connection.send_event(_build_refusal(channel_key, blocking_floor, request_id))
            case rules.AlreadyHeld(floor):
                connection.send_event(_build_grant(floor, is_own=True, request_id=request_id))
            case rules.Granted():
                self._apply_releases(decision, candidate)
                connection.send_event(_build_grant(candidate, is_own=True, request_id=request_id))
                connection.stream = self._start_stream(candidate, connection)
                self._node.peers.send_message(StreamAnnouncement(self._org_id, candidate))
                self._schedule_renewal()

    def release_floor(self, connection: Connection, channel_key: str, reason: ReleaseReason) -> None:
        """Release the floor of `channel_key` if `connection` holds it."""
        if connection.stream and connection.stream.floor.channel_key == channel_key:
            self._end_floor(connection.stream.floor, reason)

    def send_current_grant(self, connection: Connection, channel_key: str) -> None:
        if stream := self.streams.get(channel_key):
            connection.send_event(_build_grant(stream.floor, is_own=stream.speaker is connection))

    def announce_streams(self) -> None:
        for floor in self._list_own_floors():
            self._node.peers.send_message(StreamAnnouncement(self._org_id, floor))

    def handle_announcement(self, floor: Floor) -> None:
        """Start or renew another node's stream. If it is blocked here, a later repetition starts it."""
        match rules.decide_request(self.get_floors(), floor):
            case rules.AlreadyHeld():
                self.streams[floor.channel_key].renewed_at_ms = self._node.clock.get_time_ms()
            case rules.Granted() as decision if floor.channel_key in self._subscribers:
                self._apply_releases(decision, floor)
                self._start_stream(floor, None)

    def end_stream(self, end: StreamEnd) -> None:
        floor = end.floor
        self._store.discard_floor(floor)
        stream = self.streams.get(floor.channel_key)
        if stream is None or stream.floor != floor:
            return
        del self.streams[floor.channel_key]
        self._deadline_timers.pop(floor.channel_key).cancel()
        send_event(stream.subscribers, _build_release(end))
        if stream.speaker:
            stream.speaker.stream = None
            self._node.peers.send_message(end)
            self._node.tasks.start_task(self._update_store())
        self._node.observer.handle_stream_end(stream)
        self._on_change()

    async def _acquire_floor(
        self, candidate: Floor, authorise: Callable[[], FloorKind]
    ) -> rules.Granted | rules.AlreadyHeld | rules.Busy:
        is_granted = False
        try:
            if blocking_floor := await self._store.acquire_floor(candidate):
                return rules.Busy(blocking_floor)
            # Access and the other floors may have changed while the store was awaited.
            authorise()
            decision = rules.decide_request(self.get_floors(), candidate)
            is_granted = isinstance(decision, rules.Granted)
            return decision
        finally:
            if not is_granted:
                self._store.discard_floor(candidate)

    def _apply_releases(self, decision: rules.Granted, successor: Floor) -> None:
        for release in decision.releases:
            is_preempted = release.reason is ReleaseReason.PREEMPTED
            self._end_floor(release.floor, release.reason, preemptor=successor if is_preempted else None)

    def _start_stream(self, floor: Floor, speaker: Connection | None) -> Stream:
        subscribers = self._subscribers[floor.channel_key]
        stream = self.streams[floor.channel_key] = Stream(
            floor=floor,
            speaker=speaker,
            subscribers=subscribers,
            renewed_at_ms=self._node.clock.get_time_ms(),
            initial_user_ids=subscribers.get_listener_ids() if speaker else frozenset(),
        )
        send_event((other for other in subscribers if other is not speaker), _build_grant(floor))
        self._schedule_deadline_check(stream)
        self._node.observer.handle_stream_start(stream)
        self._on_change()
        return stream

    def _schedule_deadline_check(self, stream: Stream) -> None:
        # A renewal only stores its time, so that a frame never has to reschedule a timer.
        deadline_ms = rules.get_deadline_ms(stream.floor, renewed_at_ms=stream.renewed_at_ms)
        self._deadline_timers[stream.floor.channel_key] = self._node.clock.call_later(
            deadline_ms - self._node.clock.get_time_ms(), lambda: self._check_deadline(stream)
        )

    def _check_deadline(self, stream: Stream) -> None:
        now_ms = self._node.clock.get_time_ms()
        if reason := rules.get_release_reason(
            stream.floor, renewed_at_ms=stream.renewed_at_ms, now_ms=now_ms
        ):
            self._end_floor(stream.floor, reason)
        else:
            self._schedule_deadline_check(stream)

    def _end_floor(self, floor: Floor, reason: ReleaseReason, *, preemptor: Floor | None = None) -> None:
        preempted_by, kind = (preemptor.holder_id, preemptor.kind) if preemptor else (None, None)
        self.end_stream(StreamEnd(self._org_id, floor, reason, preempted_by, kind))

    def _list_own_floors(self) -> list[Floor]:
        return [stream.floor for stream in self.streams.values() if stream.speaker]

    def _schedule_renewal(self) -> None:
        if self._renewal_timer is None:
            self._renewal_timer = self._node.clock.call_later(RENEWAL_INTERVAL_MS, self._renew_streams)

    def _renew_streams(self) -> None:
        self._renewal_timer = None
        if self._list_own_floors():
            self.announce_streams()
            self._node.tasks.start_task(self._update_store())
            self._schedule_renewal()

    async def _update_store(self) -> None:
        # While the store is unavailable, a transmission continues for this node's listeners.
        with suppress(ClusterUnavailableError):
            for floor, successor in (await self._store.renew_floors(self._list_own_floors)).items():
                self._end_floor(floor, ReleaseReason.PREEMPTED, preemptor=successor)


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


def _build_refusal(channel_key: str, blocking_floor: Floor, request_id: str | None) -> FloorBusyEvent:
    return FloorBusyEvent(
        channel_key=channel_key,
        holder_id=blocking_floor.holder_id,
        kind=blocking_floor.kind,
        request_id=request_id,
    )


def _build_release(end: StreamEnd) -> FloorReleasedEvent:
    return FloorReleasedEvent(
        channel_key=end.floor.channel_key,
        holder_id=end.floor.holder_id,
        stream_id=end.floor.stream_id,
        reason=end.reason,
        preempted_by=end.preempted_by,
        preempted_by_kind=end.preempted_by_kind,
    )
