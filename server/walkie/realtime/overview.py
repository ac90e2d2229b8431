"""Organisation-wide presence for the connections that watch the `overview` topic."""

from __future__ import annotations

from typing import TYPE_CHECKING

from walkie.adapters.clock import Clock, Timer
from walkie.realtime.codec import build_text_frame
from walkie.realtime.connection import Connection
from walkie.realtime.events import (
    ChannelOverview,
    ChannelOverviewEvent,
    MemberOverview,
    MemberOverviewEvent,
)

if TYPE_CHECKING:
    from walkie.realtime.organisation import LiveOrganisation

OVERVIEW_INTERVAL_MS = 250

SnapshotFrames = tuple[bytes, bytes]


class Overview:
    def __init__(self, organisation: LiveOrganisation, *, clock: Clock) -> None:
        self._organisation = organisation
        self._clock = clock
        self._sent_frames: dict[Connection, SnapshotFrames] = {}
        self._timer: Timer | None = None

    def add_watcher(self, connection: Connection) -> None:
        self._sent_frames[connection] = (b"", b"")
        self._send_changes([connection])

    def remove_watcher(self, connection: Connection) -> None:
        self._sent_frames.pop(connection, None)

    def schedule_update(self) -> None:
        if self._sent_frames and self._timer is None:
            self._timer = self._clock.call_later(OVERVIEW_INTERVAL_MS, self._update_watchers)

    def _update_watchers(self) -> None:
        self._timer = None
        self._send_changes(list(self._sent_frames))

    def _send_changes(self, watchers: list[Connection]) -> None:
        # Watchers who see the same channels share one serialisation.
        snapshots: dict[tuple[str, ...], SnapshotFrames] = {}
        for watcher in watchers:
            channel_keys = self._organisation.access.list_channel_ids(watcher.user_id)
            if channel_keys not in snapshots:
                snapshots[channel_keys] = (
                    build_text_frame(self._build_channels_event(channel_keys)),
                    build_text_frame(self._build_members_event(set(channel_keys))),
                )
            frames = snapshots[channel_keys]
            for frame, sent_frame in zip(frames, self._sent_frames[watcher], strict=True):
                if frame != sent_frame:
                    watcher.writer.write_control(frame)
            self._sent_frames[watcher] = frames

    def _build_channels_event(self, channel_keys: tuple[str, ...]) -> ChannelOverviewEvent:
        floors = self._organisation.floor_control.get_floors()
        return ChannelOverviewEvent(
            channels=[
                ChannelOverview(
                    channel_key=key,
                    online_count=self._organisation.get_online_count(key),
                    holder_id=floors[key].holder_id if key in floors else None,
                )
                for key in channel_keys
            ]
        )

    def _build_members_event(self, channel_keys: set[str]) -> MemberOverviewEvent:
        connections = self._organisation.connections
        selected_keys = {
            connection.user_id: connection.selected_key
            for connection in connections.list_all_connections()
            if connection.selected_key in channel_keys
        }
        return MemberOverviewEvent(
            members=[
                MemberOverview(user_id=user_id, channel_key=selected_keys.get(user_id))
                for user_id in connections.get_user_ids()
            ]
        )
