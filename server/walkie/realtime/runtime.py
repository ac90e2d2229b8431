"""Connects the hub, which knows no database, to this application's database and to the other nodes."""

import structlog

from walkie import metrics
from walkie.adapters.clock import Clock
from walkie.cluster.interfaces import Broker, Store
from walkie.database import UNAVAILABLE_ERRORS, Database
from walkie.realtime.access import OrganisationAccess, load_access
from walkie.realtime.authenticator import Authenticator
from walkie.realtime.direct_timeouts import DirectTimeouts
from walkie.realtime.hub import Hub
from walkie.realtime.node import Node
from walkie.realtime.peers import Peers
from walkie.realtime.pending_events import PendingEvents
from walkie.realtime.replication import Replication
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks, CoalescingTask
from walkie.realtime.transmission_log import TransmissionLog
from walkie.services import sessions
from walkie.services.events import SessionsRevoked

RESYNCHRONISATION_RETRY_DELAY_MS = 1000

logger = structlog.get_logger()


class RealtimeRuntime:
    def __init__(self, *, database: Database, clock: Clock, store: Store, broker: Broker) -> None:
        self._database = database
        self._clock = clock
        self._broker = broker
        self.tasks = BackgroundTasks()
        node = Node(clock=clock, tasks=self.tasks, store=store, peers=Peers(broker), observer=self)
        self.hub = Hub(node, load_access=self._load_access)
        self.authenticator = Authenticator(database=database, clock=clock, tasks=self.tasks)
        self.pending_events = PendingEvents(database=database, clock=clock, tasks=self.tasks)
        self._transmission_log = TransmissionLog(database=database, clock=clock, tasks=self.tasks)
        self._direct_timeouts = DirectTimeouts(database=database, clock=clock, tasks=self.tasks)
        self._resynchronisation = CoalescingTask(self._resynchronise, self.tasks)
        local_publishers = (self._direct_timeouts, self.hub)
        self.replication = Replication(
            hub=self.hub,
            broker=broker,
            publishers=local_publishers,
            on_gap=self._resynchronisation.request_run,
        )
        for publisher in (self.replication, *local_publishers):
            database.add_publisher(publisher)

    async def start(self) -> None:
        await self._broker.start(self.replication)
        await self._direct_timeouts.restore_timers()

    async def stop(self) -> None:
        await self.tasks.wait_until_idle()
        await self._transmission_log.close()
        await self._broker.close()
        await self.tasks.wait_until_idle()
        self._direct_timeouts.cancel_timers()

    def handle_stream_start(self, stream: Stream) -> None:
        if stream.floor.is_direct:
            self._direct_timeouts.cancel_timer(stream.floor.channel_key)

    def handle_stream_end(self, stream: Stream) -> None:
        if stream.floor.is_direct:
            self._direct_timeouts.start_silence_timer(stream.floor.channel_key)
        if stream.speaker:
            metrics.TRANSMISSIONS.labels(stream.floor.kind.value).inc()
            self._transmission_log.record_stream(stream.speaker.org_id, stream)

    async def _load_access(self, org_id: str) -> OrganisationAccess:
        async with self._database.begin() as session:
            return await load_access(session, org_id=org_id)

    async def _resynchronise(self) -> None:
        """Read from the database what the lost events of other nodes would have told this one."""
        try:
            await self.hub.reload_all_access()
            session_ids = {connection.session_id for connection in self.hub.list_connections()}
            async with self._database.begin() as session:
                revoked_ids = await sessions.find_revoked_ids(session, session_ids=session_ids)
            await self.hub.publish(SessionsRevoked(revoked_ids))
            await self._direct_timeouts.restore_timers()
        except UNAVAILABLE_ERRORS as error:
            logger.warning("resynchronisation failed", error=repr(error))
            self._clock.call_later(RESYNCHRONISATION_RETRY_DELAY_MS, self._resynchronisation.request_run)
        else:
            for connection in self.hub.list_connections():
                self.pending_events.queue_connection(connection)
