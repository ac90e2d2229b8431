"""Authenticates handshakes in batches. A transaction for each would double the cost of a mass reconnect."""

import asyncio

from pydantic import SecretStr

from walkie.adapters.clock import Clock
from walkie.database import Database
from walkie.errors import InvalidSessionError
from walkie.realtime.tasks import BackgroundTasks, CoalescingTask
from walkie.services import sessions


class Authenticator:
    def __init__(self, *, database: Database, clock: Clock, tasks: BackgroundTasks) -> None:
        self._database = database
        self._clock = clock
        self._waiters: list[tuple[str, asyncio.Future[bool]]] = []
        self._lookup = CoalescingTask(self._look_up_sessions, tasks)

    async def authenticate_token(self, token: str, secret: SecretStr) -> sessions.TokenClaims:
        claims = sessions.decode_token(token, secret=secret, now=self._clock.get_time())
        is_revoked: asyncio.Future[bool] = asyncio.get_running_loop().create_future()
        self._waiters.append((claims.session_id, is_revoked))
        self._lookup.request_run()
        # Shielded, so that a cancelled handshake cannot fail the rest of its batch.
        if await asyncio.shield(is_revoked):
            raise InvalidSessionError("session has been revoked")
        return claims

    async def _look_up_sessions(self) -> None:
        waiters, self._waiters = self._waiters, []
        try:
            async with self._database.begin() as session:
                session_ids = {session_id for session_id, _ in waiters}
                revoked_ids = await sessions.find_revoked_ids(session, session_ids=session_ids)
        except Exception as error:
            for _, is_revoked in waiters:
                is_revoked.set_exception(error)
        else:
            for session_id, is_revoked in waiters:
                is_revoked.set_result(session_id in revoked_ids)
