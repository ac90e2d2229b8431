"""Two nodes on one database and one Redis, in the test's event loop so that they share its clock."""

import asyncio
from contextlib import suppress
from uuid import uuid4

from tests.support.server import RunningServer
from walkie.services.events import ClientEvent

BARRIER_TIMEOUT_S = 30
BARRIER_REPEAT_INTERVAL_S = 0.5


class BarrierProbe:
    def __init__(self):
        self.barrier = ClientEvent({"type": "barrier", "id": uuid4().hex}, org_id="org_of_nobody")
        self.arrival = asyncio.Event()

    async def publish(self, event):
        if event == self.barrier:
            self.arrival.set()


class RunningCluster(RunningServer):
    """The node that answers HTTP requests, with a second node in `peer`."""

    def __init__(self, settings, adapters):
        super().__init__(settings, adapters)
        self.peer = RunningServer(settings, adapters)
        self.nodes = [self.peer, self]
        self._barrier_lock = asyncio.Lock()

    start_own_node = RunningServer.start
    stop_own_node = RunningServer.stop

    async def start(self):
        await super().start()
        await self.peer.start()
        # Nodes resynchronise when they first hear each other, which would repeat a client's pending events.
        await self.wait_until_idle()

    async def stop(self):
        await asyncio.gather(super().stop(), self.peer.stop())

    async def close(self):
        await super().close()
        await self.peer.release_resources()

    async def wait_until_idle(self):
        async with self._barrier_lock, asyncio.timeout(BARRIER_TIMEOUT_S):
            # A message can start work whose result is another message.
            for sender, receiver in [(self, self.peer), (self.peer, self)] * 2:
                await RunningServer.wait_until_idle(sender)
                await self._pass_barrier(sender, receiver)

    async def _pass_barrier(self, sender, receiver):
        """Return once `receiver` has handled all that `sender` has sent, and has finished the work."""
        probe = BarrierProbe()
        publishers = receiver.app.state.realtime.replication.publishers
        publishers.append(probe)
        # A barrier is lost while a node is still reconnecting to a restarted Redis.
        while not probe.arrival.is_set():
            await sender.app.state.realtime.replication.publish(probe.barrier)
            with suppress(TimeoutError):
                await asyncio.wait_for(probe.arrival.wait(), BARRIER_REPEAT_INTERVAL_S)
        publishers.remove(probe)
        await RunningServer.wait_until_idle(receiver)
