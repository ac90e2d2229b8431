"""Stores each finished transmission in the background, and keeps it in memory while the database is down."""

from collections import deque
from dataclasses import dataclass
from datetime import UTC, datetime

import structlog
from sqlalchemy.exc import IntegrityError

from walkie import limits
from walkie.adapters.clock import Clock, Timer
from walkie.database import UNAVAILABLE_ERRORS, Database
from walkie.models import TransmissionKind
from walkie.models.transmission import generate_transmission_id
from walkie.realtime.events import FloorKind, TransmissionLoggedEvent
from walkie.realtime.floor import Floor, get_duration_ms
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks
from walkie.schemas.transmissions import TransmissionResponse
from walkie.services import broadcasts, transmissions
from walkie.services.events import ClientEvent, queue_event

RETRY_DELAY_MS = 1000
MAX_UNSTORED_ENTRIES = 10_000
LOGGED_KINDS = {
    FloorKind.NORMAL: TransmissionKind.NORMAL,
    FloorKind.SOS: TransmissionKind.NORMAL,
    FloorKind.BROADCAST: TransmissionKind.BROADCAST,
    FloorKind.ADMIN_CALL: TransmissionKind.ADMIN_CALL,
}

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class LogEntry:
    # Chosen in advance, so that a retry after an unacknowledged commit adds no second row.
    id: str
    org_id: str
    floor: Floor
    duration_ms: int
    listener_ids: frozenset[str]


class TransmissionLog:
    def __init__(self, *, database: Database, clock: Clock, tasks: BackgroundTasks) -> None:
        self._database = database
        self._clock = clock
        self._tasks = tasks
        self._unstored_entries: deque[LogEntry] = deque(maxlen=MAX_UNSTORED_ENTRIES)
        self._retry_timer: Timer | None = None

    def record_stream(self, org_id: str, stream: Stream) -> None:
        duration_ms = get_duration_ms(stream.floor, now_ms=self._clock.get_time_ms())
        if stream.floor.kind is FloorKind.BROADCAST and duration_ms < limits.BROADCAST_MIN_DURATION_MS:
            return
        # A member who heard only a part counts as having missed a broadcast.
        listener_ids = stream.initial_user_ids.intersection(stream.subscribers.get_listener_ids())
        entry = LogEntry(generate_transmission_id(), org_id, stream.floor, duration_ms, listener_ids)
        self._tasks.start_task(self._store_entries(deque([entry])))

    async def close(self) -> None:
        await self._retry_entries()
        if self._unstored_entries:
            logger.error("transmissions were not logged", count=len(self._unstored_entries))

    async def _store_entries(self, entries: deque[LogEntry]) -> None:
        while entries:
            try:
                await self._store_entry(entries[0])
            except IntegrityError:
                logger.info("transmission is logged already, or outlived its channel", id=entries[0].id)
            except UNAVAILABLE_ERRORS as error:
                logger.warning("transmission log is unwritable", error=repr(error))
                self._unstored_entries.extend(entries)
                self._retry_timer = self._retry_timer or self._clock.call_later(
                    RETRY_DELAY_MS, lambda: self._tasks.start_task(self._retry_entries())
                )
                return
            entries.popleft()

    async def _retry_entries(self) -> None:
        entries = self._unstored_entries.copy()
        self._unstored_entries.clear()
        self._retry_timer = None
        await self._store_entries(entries)

    async def _store_entry(self, entry: LogEntry) -> None:
        floor = entry.floor
        is_broadcast = floor.kind is FloorKind.BROADCAST
        async with self._database.begin() as session:
            transmission = await transmissions.record_transmission(
                session,
                transmission_id=entry.id,
                org_id=entry.org_id,
                channel_id=None if is_broadcast or floor.is_direct else floor.channel_key,
                direct_id=floor.channel_key if floor.is_direct else None,
                speaker_id=floor.holder_id,
                started_at=datetime.fromtimestamp(floor.granted_at_ms / 1000, UTC),
                duration_ms=entry.duration_ms,
                kind=LOGGED_KINDS[floor.kind],
            )
            event = TransmissionLoggedEvent(
                channel_key=floor.channel_key, transmission=TransmissionResponse.model_validate(transmission)
            )
            queue_event(
                session,
                ClientEvent(event.model_dump(mode="json"), entry.org_id, channel_key=floor.channel_key),
            )
            if is_broadcast:
                await broadcasts.record_delivery(
                    session, broadcast=transmission, listener_ids=entry.listener_ids
                )
