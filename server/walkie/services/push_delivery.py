import asyncio
from datetime import timedelta
from functools import partial

from walkie.adapters.clock import Clock
from walkie.adapters.push_sender import PushMessage, PushSender
from walkie.database import Database
from walkie.models import Membership, OutgoingPush
from walkie.services import devices, memberships
from walkie.services.events import DomainEvent, PushQueued
from walkie.services.outbox import Outbox

RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (2, 5, 15, 30, 60))
SOS_RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (1, 2, 5, 10))
# Three times the gateway's timeout.
ATTEMPT_TIMEOUT = timedelta(seconds=15)


class PushDelivery:
    """Sends the outbox's pushes. SOS pushes have their own workers, so that they never wait for others."""

    def __init__(self, *, database: Database, clock: Clock, sender: PushSender | None) -> None:
        self._database = database
        self._clock = clock
        self._sender = sender
        create_outbox = partial(
            Outbox[OutgoingPush],
            database=database,
            clock=clock,
            model=OutgoingPush,
            deliver=self._deliver,
            attempt_timeout=ATTEMPT_TIMEOUT,
        )
        self._sos_outbox = create_outbox(
            condition=OutgoingPush.is_sos.is_(True), retry_delays=SOS_RETRY_DELAYS
        )
        self._outbox = create_outbox(condition=OutgoingPush.is_sos.is_(False), retry_delays=RETRY_DELAYS)
        database.add_publisher(self)

    async def publish(self, event: DomainEvent) -> None:
        if isinstance(event, PushQueued):
            (self._sos_outbox if event.is_sos else self._outbox).start_delivery()

    def start_delivery(self) -> None:
        self._sos_outbox.start_delivery()
        self._outbox.start_delivery()

    async def wait_until_idle(self) -> None:
        await asyncio.gather(self._sos_outbox.wait_until_idle(), self._outbox.wait_until_idle())

    async def close(self) -> None:
        await asyncio.gather(self._sos_outbox.close(), self._outbox.close())

    async def _deliver(self, push: OutgoingPush) -> None:
        if self._sender is None:
            return
        # Presence is not consulted: a socket can be half-open, or belong to another of the user's devices.
        # Recipients and tokens are read for each attempt, so that a retry respects a removal or a sign-out.
        async with self._database.begin() as session:
            member_ids = await session.scalars(
                memberships.ACTIVE_MEMBERSHIPS.with_only_columns(Membership.user_id).where(
                    Membership.org_id == push.org_id, Membership.user_id.in_(push.user_ids)
                )
            )
            user_ids = sorted(member_ids)
            user_devices = await devices.list_devices(
                session,
                user_ids=user_ids,
                excluded_session_ids=push.receipt_session_ids,
                now=self._clock.get_time(),
            )
        if user_ids:
            message = PushMessage(
                id=f"{push.subject_id}.{push.id}",
                title=push.title,
                body=push.body,
                priority=push.priority,
                data=push.data,
                devices=user_devices,
            )
            await self._sender.send(user_ids, message)
