"""Start-up steps that entry points share. Each exits with the cause in place of a traceback."""

import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

import asyncpg
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from walkie.migration import list_revisions, migrate_database, read_current_revision
from walkie.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {' '.join(map(str, item['loc'])).upper()} {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings (see server/env.example):", *problems]))


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (OSError, DBAPIError, asyncpg.PostgresError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        sys.exit(f"Cannot use the database that DATABASE_URL names: {cause}")


def prepare_database(settings: DatabaseSettings) -> None:
    with exit_on_database_error():
        migrate_database(settings.database_url)


def require_current_schema(settings: DatabaseSettings) -> None:
    """Exit unless the schema is this release's. Migrating is the operator's step, after a backup."""
    with exit_on_database_error():
        revision = asyncio.run(read_current_revision(settings.database_url))
    known_revisions = list_revisions(settings.database_url)
    if revision == known_revisions[0]:
        return
    if revision is None or revision in known_revisions:
        sys.exit(
            f"The database that DATABASE_URL names is not migrated: expected revision {known_revisions[0]}, "
            f"got {revision or 'none'}. Run `npm run migrate` (python -m walkie.migrate)."
        )
    sys.exit(
        f"The database that DATABASE_URL names has revision {revision}, from a newer release. "
        "Run that release, or restore a backup."
    )
