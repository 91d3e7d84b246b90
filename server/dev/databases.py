"""Creates development and temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from doorfolio.config import DatabaseSettings, DatabaseUrl
from doorfolio.database import create_database_engine
from doorfolio.migrate import upgrade_database

MAINTENANCE_DATABASE_NAME = "postgres"
TERMINATE_OWN_SESSIONS_STATEMENT = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = :name AND usename = current_user
""")


class DevDatabaseSettings(DatabaseSettings):
    database_url: DatabaseUrl = "postgresql://postgres@127.0.0.1:5432/doorfolio_dev"


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = make_url(database_url).database
    async with _connect_to_server(database_url) as connection:
        if name and name not in await connection.scalars(text("SELECT datname FROM pg_database")):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    await upgrade_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop that database on exit."""
    name = f"doorfolio_tmp_{secrets.token_hex(8)}"
    database_url = _replace_database_name(DevDatabaseSettings().database_url, name)
    try:
        asyncio.run(prepare_database(database_url))
        yield database_url
    finally:
        asyncio.run(_drop_database(database_url, name))


async def _drop_database(database_url: str, name: str) -> None:
    async with _connect_to_server(database_url) as connection:
        # DROP ... WITH (FORCE) needs a superuser whenever autovacuum is connected.
        await connection.execute(TERMINATE_OWN_SESSIONS_STATEMENT, {"name": name})
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    maintenance_url = _replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    engine = create_database_engine(maintenance_url, isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)
