from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from walkie.database import create_engine
from walkie.settings import SERVER_DIRECTORY


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    """Upgrade the schema to the newest revision. Starts an event loop, so call it outside of one."""
    command.upgrade(create_alembic_config(database_url), "head")


def list_revisions(database_url: str) -> list[str]:
    """Return the revisions that this release knows, newest first."""
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    return [script.revision for script in scripts.walk_revisions()]


async def read_current_revision(database_url: str) -> str | None:
    """Return the database's revision, or None if it was never migrated."""
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            return await connection.run_sync(
                lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
            )
    finally:
        await engine.dispose()
