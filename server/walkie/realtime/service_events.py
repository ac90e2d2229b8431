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
    channel_moves,
    memberships,
    sos_alerts,
)

# A handler runs in a transaction, and returns the events to send back once it has committed.
EventHandler = Callable[[AppContext, AsyncSession, Membership, Any], Awaitable[Sequence[Schema]]]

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


class ServiceQueue:
    """Runs one connection's database work in the background, in order."""

    def __init__(self, connection: Connection, *, context: AppContext, tasks: BackgroundTasks) -> None:
        self._connection = connection
        self._context = context
        self._tasks = tasks
        self._lock = asyncio.Lock()
        self._pending_count = 0

    def queue_event(self, event: Schema) -> None:
        if self._pending_count >= limits.SOCKET_MAX_PENDING_EVENTS:
            raise RateLimitedError(f"{self._pending_count} earlier events are still pending", retry_after_s=1)
        work = (
            self._record_locations(event) if isinstance(event, LocationRequest) else self._run_handler(event)
        )
        self._pending_count += 1
        self._tasks.start_task(self._send_replies(work))

    async def _run_handler(self, event: Schema) -> Sequence[Schema]:
        async with self._lock, self._context.database.begin() as session:
            membership = await memberships.get_active_membership(
                session, org_id=self._connection.org_id, user_id=self._connection.user_id
            )
            return await EVENT_HANDLERS[type(event)](self._context, session, membership, event)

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
