"""Durable delivery with retries, for any table that extends OutboxEntry."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import timedelta
from typing import Generic, TypeVar

import structlog
from sqlalchemy import ColumnElement, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import metrics
from walkie.adapters.clock import Clock
from walkie.database import Database, call_after_commit
from walkie.models import OutboxEntry

CONCURRENT_DELIVERY_COUNT = 4
ATTEMPT_TIMEOUT = timedelta(minutes=2)
CLOSE_TIMEOUT_S = 5

EntryT = TypeVar("EntryT", bound=OutboxEntry)

logger = structlog.get_logger()


class Outbox(Generic[EntryT]):
    """Calls `deliver` at least once for each entry, until it raises no exception or the entry expires.

    `retry_delays` holds the delay after each failed attempt; the last one repeats. An entry whose process
    stopped in the middle of an attempt becomes due again after `attempt_timeout`. `condition` selects the
    entries of this outbox when several share a table.
    """

    def __init__(
        self,
        *,
        database: Database,
        clock: Clock,
        model: type[EntryT],
        deliver: Callable[[EntryT], Awaitable[None]],
        retry_delays: Sequence[timedelta],
        attempt_timeout: timedelta = ATTEMPT_TIMEOUT,
        condition: ColumnElement[bool] | None = None,
    ) -> None:
        self._database = database
        self._clock = clock
        self._model = model
        self._deliver = deliver
        self._retry_delays = retry_delays
        self._attempt_timeout = attempt_timeout
        self._condition = true() if condition is None else condition
        self._semaphore = asyncio.Semaphore(CONCURRENT_DELIVERY_COUNT)
        self._tasks: set[asyncio.Task[None]] = set()

    def add_entry(self, session: AsyncSession, entry: EntryT, *, lifetime: timedelta) -> None:
        """Store `entry` in the transaction of its cause, and attempt delivery as soon as that commits."""
        entry.next_attempt_at = self._clock.get_time()
        entry.expires_at = entry.next_attempt_at + lifetime
        session.add(entry)
        call_after_commit(session, self.start_delivery)

    def start_delivery(self) -> None:
        """Deliver the due entries in the background. A scheduled job calls this for the retries."""
        # A task that still waits for the semaphore will find every entry that is due by then.
        if len(self._tasks) > 2 * CONCURRENT_DELIVERY_COUNT:
            return
        task = asyncio.create_task(self._deliver_due_entries())
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self, timeout_s: float | None = None) -> None:
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=timeout_s)

    async def close(self) -> None:
        await self.wait_until_idle(CLOSE_TIMEOUT_S)
        for task in self._tasks:
            task.cancel()
        await self.wait_until_idle()

    async def _deliver_due_entries(self) -> None:
        async with self._semaphore:
            try:
                while entry := await self._claim_due_entry():
                    await self._attempt_delivery(entry)
            except Exception:
                logger.exception("outbox is unreadable", table=self._model.__tablename__)

    async def _claim_due_entry(self) -> EntryT | None:
        model = self._model
        now = self._clock.get_time()
        async with self._database.begin() as session:
            entry = await session.scalar(
                select(model)
                .where(model.next_attempt_at <= now, self._condition)
                .order_by(model.next_attempt_at, model.id)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if entry is not None:
                entry.attempt_count += 1
                entry.next_attempt_at = now + self._attempt_timeout
        return entry

    async def _attempt_delivery(self, entry: EntryT) -> None:
        log = logger.bind(table=self._model.__tablename__, entry_id=entry.id, attempt=entry.attempt_count)
        if entry.expires_at <= self._clock.get_time():
            log.error("outbox entry expired undelivered")
        else:
            try:
                await self._deliver(entry)
            except Exception as error:
                # The error's text can quote the recipient, so only its type is logged.
                log.warning("delivery failed", error_type=type(error).__name__)
                metrics.FAILED_DELIVERIES.labels(self._model.__tablename__).inc()
                await self._schedule_retry(entry)
                return
        async with self._database.begin() as session:
            await session.execute(delete(self._model).where(self._model.id == entry.id))

    async def _schedule_retry(self, entry: EntryT) -> None:
        delay = self._retry_delays[min(entry.attempt_count, len(self._retry_delays)) - 1]
        async with self._database.begin() as session:
            await session.execute(
                update(self._model)
                .where(self._model.id == entry.id)
                .values(next_attempt_at=self._clock.get_time() + delay)
            )
