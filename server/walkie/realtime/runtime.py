"""Connects the hub, which knows no database, to the one of this application."""

from walkie import metrics
from walkie.adapters.clock import Clock
from walkie.database import Database
from walkie.realtime.access import OrganisationAccess, load_access
from walkie.realtime.direct_timeouts import DirectTimeouts
from walkie.realtime.hub import Hub
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks
from walkie.realtime.transmission_log import TransmissionLog


class RealtimeRuntime:
    def __init__(self, *, database: Database, clock: Clock) -> None:
        self._database = database
        self.tasks = BackgroundTasks()
        self.hub = Hub(clock=clock, tasks=self.tasks, load_access=self._load_access, observer=self)
        self._transmission_log = TransmissionLog(database=database, clock=clock, tasks=self.tasks)
        self._direct_timeouts = DirectTimeouts(database=database, clock=clock, tasks=self.tasks)
        database.add_publisher(self._direct_timeouts)
        database.add_publisher(self.hub)

    async def start(self) -> None:
        await self._direct_timeouts.restore_timers()

    async def stop(self) -> None:
        await self.tasks.wait_until_idle()
        self._direct_timeouts.cancel_timers()

    def handle_stream_start(self, stream: Stream) -> None:
        if stream.floor.is_direct:
            self._direct_timeouts.cancel_timer(stream.floor.channel_key)

    def handle_stream_end(self, stream: Stream) -> None:
        metrics.TRANSMISSIONS.labels(stream.floor.kind.value).inc()
        if stream.floor.is_direct:
            self._direct_timeouts.start_silence_timer(stream.floor.channel_key)
        self._transmission_log.record_stream(stream)

    async def _load_access(self, org_id: str) -> OrganisationAccess:
        async with self._database.begin() as session:
            return await load_access(session, org_id=org_id)
