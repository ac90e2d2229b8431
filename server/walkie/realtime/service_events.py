"""Socket events that services answer from the database, off the audio path."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Any

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.context import AppContext
from walkie.errors import DomainError, RateLimitedError
from walkie.models import Membership
from walkie.realtime import events
from walkie.realtime.connection import Connection
from walkie.realtime.errors import InternalError, build_error_event
from walkie.realtime.tasks import BackgroundTasks
from walkie.schemas.base import Schema
from walkie.schemas.location import LocationAcknowledgement, LocationRequest
from walkie.schemas.sos import SosRequest
from walkie.services import (
    broadcasts,
    channel_moves,
    direct_sessions,
    memberships,
    sos_alerts,
    sos_visibility,
)

# Both kinds of function run in a transaction, and return the events to send back once it has committed.
EventHandler = Callable[[AppContext, AsyncSession, Membership, Any], Awaitable[Sequence[Schema]]]
PendingEventLoader = Callable[[AsyncSession, Membership], Awaitable[Sequence[Schema]]]

logger = structlog.get_logger()


async def _acknowledge_move(
    context: AppContext, session: AsyncSession, membership: Membership, event: events.MoveAcknowledgement
) -> Sequence[Schema]:
    await channel_moves.acknowledge_move(session, membership=membership, channel_id=event.channel_key)
    return []


async def _create_sos_alert(
    context: AppContext, session: AsyncSession, membership: Membership, event: SosRequest
) -> Sequence[Schema]:
    """The answer is the `sos.state` that the service sends to all of the sender's sockets."""
    await sos_alerts.create_alert(
        session, context.presence, membership=membership, body=event, now=context.clock.get_time()
    )
    return []


EVENT_HANDLERS: dict[type[Schema], EventHandler] = {
    events.MoveAcknowledgement: _acknowledge_move,
    SosRequest: _create_sos_alert,
}

# What a member must learn on connecting.
PENDING_EVENT_LOADERS: tuple[PendingEventLoader, ...] = (
    direct_sessions.load_pending_events,
    channel_moves.load_pending_events,
    broadcasts.load_pending_events,
)


class ServiceQueue:
    """Runs one connection's database work in the background, in order."""

    def __init__(self, connection: Connection, *, context: AppContext, tasks: BackgroundTasks) -> None:
        self._connection = connection
        self._context = context
        self._tasks = tasks
        self._lock = asyncio.Lock()
        self._pending_count = 0

    def queue_pending_events(self) -> None:
        self._queue_operation(self._load_active_alerts)
        self._queue_operation(_load_pending_events)

    def queue_event(self, event: Schema) -> None:
        if self._pending_count >= limits.SOCKET_MAX_PENDING_EVENTS:
            raise RateLimitedError(f"{self._pending_count} earlier events are still pending", retry_after_s=1)
        if isinstance(event, LocationRequest):
            self._start_work(self._record_locations(event))
            return
        handler = EVENT_HANDLERS[type(event)]
        self._queue_operation(lambda session, membership: handler(self._context, session, membership, event))

    def _queue_operation(self, operation: PendingEventLoader) -> None:
        self._start_work(self._run_transaction(operation))

    def _start_work(self, work: Awaitable[Sequence[Schema]]) -> None:
        self._pending_count += 1
        self._tasks.start_task(self._send_replies(work))

    async def _run_transaction(self, operation: PendingEventLoader) -> Sequence[Schema]:
        async with self._lock, self._context.database.begin() as session:
            membership = await memberships.get_active_membership(
                session, org_id=self._connection.org_id, user_id=self._connection.user_id
            )
            return await operation(session, membership)

    async def _load_active_alerts(self, session: AsyncSession, membership: Membership) -> Sequence[Schema]:
        now = self._context.clock.get_time()
        return await sos_visibility.load_pending_events(session, user_id=membership.user_id, now=now)

    async def _record_locations(self, event: LocationRequest) -> Sequence[Schema]:
        """Fixes need no transaction here: the writer checks the memberships of a batch in one query."""
        await self._context.location_writer.record_upload(
            event, org_id=self._connection.org_id, user_id=self._connection.user_id
        )
        return [LocationAcknowledgement(request_id=event.request_id)] if event.request_id else []

    async def _send_replies(self, work: Awaitable[Sequence[Schema]]) -> None:
        connection = self._connection
        try:
            replies = await work
        except DomainError as error:
            replies = [build_error_event(error)]
        except Exception:
            logger.exception("socket event failed")
            replies = [build_error_event(InternalError("the event could not be processed"))]
        self._pending_count -= 1
        if connection.is_open:
            for reply in replies:
                connection.send_event(reply)


async def _load_pending_events(session: AsyncSession, membership: Membership) -> Sequence[Schema]:
    return [
        event for load_events in PENDING_EVENT_LOADERS for event in await load_events(session, membership)
    ]
