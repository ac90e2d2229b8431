import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

from walkie.database import create_engine
from walkie.models import Base
from walkie.settings import DatabaseSettings

MIGRATION_LOCK_ID = 7_100_001


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serialises server processes that start at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
