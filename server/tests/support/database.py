import asyncio
import secrets
from contextlib import contextmanager
from urllib.parse import urlsplit

import asyncpg

from walkie.models import Base
from walkie.settings import DatabaseSettings


def get_database_url(database_name):
    """Return the URL of `database_name` on the PostgreSQL server that DATABASE_URL names."""
    parts = urlsplit(DatabaseSettings().database_url)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}"


async def execute_sql(database_url, statement):
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@contextmanager
def create_temporary_database():
    database_name = f"walkie_test_{secrets.token_hex(6)}"
    maintenance_url = get_database_url("postgres")
    asyncio.run(execute_sql(maintenance_url, f"CREATE DATABASE {database_name}"))
    try:
        asyncio.run(
            execute_sql(maintenance_url, f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        )
        yield get_database_url(database_name)
    finally:
        asyncio.run(execute_sql(maintenance_url, f"DROP DATABASE {database_name} WITH (FORCE)"))


async def delete_all_rows(database_url):
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    await execute_sql(database_url, "; ".join(statements))
