"""The ring and silence timeouts of direct sessions."""

from datetime import timedelta

import structlog

from walkie import limits
from walkie.adapters.clock import Clock, Timer
from walkie.database import Database
from walkie.models import DirectSessionState
from walkie.realtime.tasks import BackgroundTasks
from walkie.schemas.direct_sessions import DirectSessionResponse, DirectStateEvent
from walkie.services import direct_sessions
from walkie.services.events import ClientEvent, DomainEvent

RETRY_DELAY = timedelta(seconds=2)

logger = structlog.get_logger()


class DirectTimeouts:
    """Keeps one timer for each ringing or silent session, by following `direct.state` events.

    Every node does so, which lets a timeout outlive any of them. The session's row lock admits one closure.
    """

    def __init__(self, *, database: Database, clock: Clock, tasks: BackgroundTasks) -> None:
        self._database = database
        self._clock = clock
        self._tasks = tasks
        self._timers: dict[str, Timer] = {}

    async def restore_timers(self) -> None:
        """Start the timeouts of the open sessions that have none, after a start or after lost events."""
        async with self._database.begin() as session:
            for direct_session in await direct_sessions.list_open_sessions(session):
                if direct_session.id not in self._timers:
                    self._track_session(DirectSessionResponse.model_validate(direct_session))

    async def publish(self, event: DomainEvent) -> None:
        if isinstance(event, ClientEvent) and event.event["type"] == "direct.state":
            self._track_session(DirectStateEvent.model_validate(event.event).session)

    def start_silence_timer(self, direct_id: str) -> None:
        self._start_timer(direct_id, DirectSessionState.ACTIVE, limits.DIRECT_SILENCE_TIMEOUT)

    def cancel_timer(self, direct_id: str) -> None:
        if timer := self._timers.pop(direct_id, None):
            timer.cancel()

    def cancel_timers(self) -> None:
        for direct_id in list(self._timers):
            self.cancel_timer(direct_id)

    def _track_session(self, direct_session: DirectSessionResponse) -> None:
        if direct_session.state is DirectSessionState.RINGING:
            delay = direct_session.created_at + limits.DIRECT_RING_TIMEOUT - self._clock.get_time()
            self._start_timer(direct_session.id, DirectSessionState.RINGING, delay)
        elif direct_session.state is DirectSessionState.ACTIVE:
            self.start_silence_timer(direct_session.id)
        else:
            self.cancel_timer(direct_session.id)

    def _start_timer(self, direct_id: str, state: DirectSessionState, delay: timedelta) -> None:
        self.cancel_timer(direct_id)
        self._timers[direct_id] = self._clock.call_later(
            delay.total_seconds() * 1000, lambda: self._handle_timeout(direct_id, state)
        )

    def _handle_timeout(self, direct_id: str, state: DirectSessionState) -> None:
        del self._timers[direct_id]
        self._tasks.start_task(self._close_session(direct_id, state))

    async def _close_session(self, direct_id: str, state: DirectSessionState) -> None:
        try:
            async with self._database.begin() as session:
                await direct_sessions.time_out_session(
                    session, direct_id=direct_id, expected_state=state, now=self._clock.get_time()
                )
        except Exception:
            logger.exception("direct session timeout failed", direct_id=direct_id)
            if direct_id not in self._timers:
                self._start_timer(direct_id, state, RETRY_DELAY)
