from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
import structlog
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

from walkie.services.events import EventPublisher, get_queued_events

CONNECT_TIMEOUT_S = 10
COMMIT_CALLBACKS_KEY = "commit_callbacks"
UNAVAILABLE_ERRORS = (OSError, SQLAlchemyError, asyncpg.PostgresError)

logger = structlog.get_logger()


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy does not pass on libpq parameters such as sslmode.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url, timeout=CONNECT_TIMEOUT_S),
        pool_size=20,
        # An overflow connection is closed after each use, and opening one costs a password hash.
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def call_after_commit(session: AsyncSession, callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction of `session` has committed. A rollback discards it."""
    session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


class Database:
    def __init__(self, database_url: str) -> None:
        self._engine = create_engine(database_url)
        self._create_session = async_sessionmaker(self._engine, expire_on_commit=False)
        self._publishers: list[EventPublisher] = []

    def add_publisher(self, publisher: EventPublisher) -> None:
        self._publishers.append(publisher)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Run one transaction, then publish the events that it queued. An exception discards both."""
        async with self._create_session.begin() as session:
            yield session
        for callback in session.info.get(COMMIT_CALLBACKS_KEY, ()):
            callback()
        for event in get_queued_events(session):
            for publisher in self._publishers:
                try:
                    await publisher.publish(event)
                except Exception:
                    # The transaction has committed, so the request must not be reported as failed.
                    logger.exception("event publication failed", event_type=type(event).__name__)

    async def close(self) -> None:
        await self._engine.dispose()
