"""Fails if the models differ from the schema that the migrations build."""

import asyncio

from alembic import command
from sqlalchemy import Connection

from dev.databases import create_temporary_database
from doorfolio.database import open_standalone_transaction
from doorfolio.migrate import build_alembic_config


async def check_database(database_url: str) -> None:
    async with open_standalone_transaction(database_url) as session:
        connection = await session.connection()
        await connection.run_sync(_compare_with_models)


def _compare_with_models(connection: Connection) -> None:
    command.check(build_alembic_config(connection))


if __name__ == "__main__":
    with create_temporary_database() as temporary_database_url:
        asyncio.run(check_database(temporary_database_url))
