"""A PostgreSQL advisory lock that keeps processes which cannot hear each other off one database.

A process without Redis takes it exclusively. Processes with Redis share it.
"""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog

from walkie.database import CONNECT_TIMEOUT_S

PROCESS_LOCK_ID = 7_100_002
# Long enough for the previous process of a restart to finish its shutdown.
LOCK_TIMEOUT_S = 6
CHECK_INTERVAL_S = 0.5
# After a PostgreSQL restart, a running process has this long to retake its lock before a new one may.
RETAKE_PERIOD_S = 3
SERVER_SETTINGS = {
    "lock_timeout": f"{LOCK_TIMEOUT_S}s",
    # PostgreSQL would otherwise keep the lock of a machine that lost power for two hours.
    "tcp_keepalives_idle": "5",
    "tcp_keepalives_interval": "2",
    "tcp_keepalives_count": "3",
    "tcp_user_timeout": "11000",
}
CONNECTION_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError)

logger = structlog.get_logger()


class DatabaseInUseError(Exception):
    def __init__(self) -> None:
        super().__init__(
            "Another server process is using the database that DATABASE_URL names. Processes share audio, "
            "presence and the floor only through Redis: stop the other process, or set REDIS_URL for both."
        )


class ProcessLock:
    def __init__(self, database_url: str, *, is_shared: bool) -> None:
        self._database_url = database_url
        self._lock_function = "pg_advisory_lock_shared" if is_shared else "pg_advisory_lock"

    @asynccontextmanager
    async def hold(self, *, on_loss: Callable[[], None]) -> AsyncIterator[None]:
        """Hold the lock or raise DatabaseInUseError. Calls `on_loss` if another process takes it later."""
        await self._acquire(min_uptime_s=RETAKE_PERIOD_S)
        task = asyncio.create_task(self._keep_lock(on_loss))
        try:
            yield
        finally:
            task.cancel()
            self._connection.terminate()

    async def _acquire(self, *, min_uptime_s: float) -> None:
        self._connection = connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_S,
            command_timeout=CONNECT_TIMEOUT_S,
            server_settings=SERVER_SETTINGS,
        )
        try:
            await connection.execute(
                "SELECT pg_sleep_until(pg_postmaster_start_time() + make_interval(secs => $1))", min_uptime_s
            )
            await connection.execute(f"SELECT {self._lock_function}($1)", PROCESS_LOCK_ID)
        except CONNECTION_ERRORS as error:
            # An open connection must imply that the lock is held.
            connection.terminate()
            if isinstance(error, asyncpg.LockNotAvailableError):
                raise DatabaseInUseError from error
            raise

    async def _keep_lock(self, on_loss: Callable[[], None]) -> None:
        try:
            while True:
                await asyncio.sleep(CHECK_INTERVAL_S)
                if not await self._is_connected():
                    self._connection.terminate()
                    with suppress(*CONNECTION_ERRORS):
                        await self._acquire(min_uptime_s=0)
        except DatabaseInUseError as error:
            logger.error(str(error))
            on_loss()

    async def _is_connected(self) -> bool:
        try:
            await self._connection.execute("SELECT 1")
        except CONNECTION_ERRORS:
            return False
        return True
