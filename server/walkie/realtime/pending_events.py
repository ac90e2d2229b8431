"""What a member must learn on connecting: alerts, calls, a move and missed broadcasts."""

from collections import deque
from collections.abc import Sequence

import structlog
from sqlalchemy import ARRAY, Text, any_, bindparam, select, union

from walkie.adapters.clock import Clock
from walkie.database import UNAVAILABLE_ERRORS, Database
from walkie.models import DirectSession, Membership, MissedBroadcast, PendingMove, SosAlert
from walkie.realtime.connection import Connection
from walkie.realtime.tasks import BackgroundTasks, CoalescingTask
from walkie.schemas.base import Schema
from walkie.services import broadcasts, channel_moves, direct_sessions, memberships, sos_visibility

BATCH_SIZE = 200
RETRY_DELAY_MS = 1000

_USER_IDS = any_(bindparam("user_ids", type_=ARRAY(Text)))
# Most users have nothing pending. One query for a batch finds the others, which keeps a mass reconnect cheap.
_USERS_WITH_PENDING_EVENTS = union(
    select(Membership.user_id)
    .join(SosAlert, SosAlert.org_id == Membership.org_id)
    .where(Membership.user_id == _USER_IDS, SosAlert.closed_at.is_(None)),
    select(DirectSession.user_a).where(DirectSession.user_a == _USER_IDS, DirectSession.ended_at.is_(None)),
    select(DirectSession.user_b).where(DirectSession.user_b == _USER_IDS, DirectSession.ended_at.is_(None)),
    select(PendingMove.user_id).where(PendingMove.user_id == _USER_IDS),
    select(MissedBroadcast.user_id).where(MissedBroadcast.user_id == _USER_IDS),
)

logger = structlog.get_logger()


class PendingEvents:
    def __init__(self, *, database: Database, clock: Clock, tasks: BackgroundTasks) -> None:
        self._database = database
        self._clock = clock
        self._queue: deque[Connection] = deque()
        self._delivery = CoalescingTask(self._serve_queue, tasks)

    def queue_connection(self, connection: Connection) -> None:
        self._queue.append(connection)
        self._delivery.request_run()

    async def _serve_queue(self) -> None:
        while self._queue:
            batch = [self._queue.popleft() for _ in range(min(BATCH_SIZE, len(self._queue)))]
            try:
                await self._serve_batch(batch)
            except UNAVAILABLE_ERRORS as error:
                logger.warning("pending events are unreadable", error=repr(error))
                self._queue.extend(connection for connection in batch if connection.is_open)
                self._clock.call_later(RETRY_DELAY_MS, self._delivery.request_run)
                return

    async def _serve_batch(self, batch: list[Connection]) -> None:
        async with self._database.begin() as session:
            parameters = {"user_ids": [connection.user_id for connection in batch]}
            user_ids = set(await session.scalars(_USERS_WITH_PENDING_EVENTS, parameters))
        for connection in batch:
            if connection.is_open and connection.user_id in user_ids:
                events = await self._load_events(connection)
                for event in events if connection.is_open else ():
                    connection.send_event(event)

    async def _load_events(self, connection: Connection) -> Sequence[Schema]:
        user_id, now = connection.user_id, self._clock.get_time()
        async with self._database.begin() as session:
            membership = await memberships.find_active_membership(
                session, org_id=connection.org_id, user_id=user_id
            )
            if membership is None:
                return []
            return [
                *await sos_visibility.load_pending_events(session, user_id=user_id, now=now),
                *await direct_sessions.load_pending_events(session, membership),
                *await channel_moves.load_pending_events(session, membership),
                *await broadcasts.load_pending_events(session, membership),
            ]
