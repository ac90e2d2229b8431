"""Start-up steps that entry points share. Each exits with the cause in place of a traceback."""

import sys
from typing import TypeVar

import asyncpg
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from walkie.migration import migrate_database
from walkie.settings import Settings

SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {' '.join(map(str, item['loc'])).upper()} {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings (see server/env.example):", *problems]))


def prepare_database(settings: Settings) -> None:
    try:
        migrate_database(settings.database_url)
    except (OSError, DBAPIError, asyncpg.PostgresError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        sys.exit(f"Cannot migrate the database that DATABASE_URL names: {cause}")
