"""Stores each finished transmission, in the background."""

from datetime import UTC, datetime

import structlog
from sqlalchemy.exc import IntegrityError

from walkie import limits
from walkie.adapters.clock import Clock
from walkie.database import Database
from walkie.models import TransmissionKind
from walkie.realtime.events import FloorKind, TransmissionLoggedEvent
from walkie.realtime.floor import Floor, get_duration_ms
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks
from walkie.schemas.transmissions import TransmissionResponse
from walkie.services import broadcasts, transmissions
from walkie.services.events import ClientEvent, queue_event

LOGGED_KINDS = {
    FloorKind.NORMAL: TransmissionKind.NORMAL,
    FloorKind.SOS: TransmissionKind.NORMAL,
    FloorKind.BROADCAST: TransmissionKind.BROADCAST,
    FloorKind.ADMIN_CALL: TransmissionKind.ADMIN_CALL,
}

logger = structlog.get_logger()


class TransmissionLog:
    def __init__(self, *, database: Database, clock: Clock, tasks: BackgroundTasks) -> None:
        self._database = database
        self._clock = clock
        self._tasks = tasks

    def record_stream(self, stream: Stream) -> None:
        duration_ms = get_duration_ms(stream.floor, now_ms=self._clock.get_time_ms())
        if stream.floor.kind is FloorKind.BROADCAST and duration_ms < limits.BROADCAST_MIN_DURATION_MS:
            return
        # A member who heard only a part counts as having missed a broadcast.
        listener_ids = stream.initial_user_ids.intersection(stream.subscribers.get_listener_ids())
        self._tasks.start_task(
            self._store_transmission(stream.speaker.org_id, stream.floor, duration_ms, listener_ids)
        )

    async def _store_transmission(
        self, org_id: str, floor: Floor, duration_ms: int, listener_ids: frozenset[str]
    ) -> None:
        is_broadcast = floor.kind is FloorKind.BROADCAST
        try:
            async with self._database.begin() as session:
                transmission = await transmissions.record_transmission(
                    session,
                    org_id=org_id,
                    channel_id=None if is_broadcast or floor.is_direct else floor.channel_key,
                    direct_id=floor.channel_key if floor.is_direct else None,
                    speaker_id=floor.holder_id,
                    started_at=datetime.fromtimestamp(floor.granted_at_ms / 1000, UTC),
                    duration_ms=duration_ms,
                    kind=LOGGED_KINDS[floor.kind],
                )
                event = TransmissionLoggedEvent(
                    channel_key=floor.channel_key,
                    transmission=TransmissionResponse.model_validate(transmission),
                )
                queue_event(
                    session, ClientEvent(event.model_dump(mode="json"), org_id, channel_key=floor.channel_key)
                )
                if is_broadcast:
                    await broadcasts.record_delivery(
                        session, broadcast=transmission, listener_ids=listener_ids
                    )
        except IntegrityError:
            logger.info("transmission outlived its channel or organisation", channel_key=floor.channel_key)
