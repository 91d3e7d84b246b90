"""Runs the revisions on the caller's connection or, under the alembic command, on DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from doorfolio.config import DatabaseSettings
from doorfolio.database import create_database_engine
from doorfolio.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
