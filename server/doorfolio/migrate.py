"""Applies the Alembic revisions, which are installed beside this package."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, func, select

from doorfolio.database import AdvisoryLock, open_standalone_transaction


async def upgrade_database(database_url: str) -> None:
    """Apply every pending revision in one transaction. Concurrent calls run one at a time."""
    async with open_standalone_transaction(database_url) as session:
        await session.execute(select(func.pg_advisory_xact_lock(AdvisoryLock.MIGRATIONS.value)))
        connection = await session.connection()
        await connection.run_sync(_upgrade_to_head)


async def has_pending_migrations(database_url: str) -> bool:
    async with open_standalone_transaction(database_url) as session:
        connection = await session.connection()
        return await connection.run_sync(_is_behind_head)


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "migrations:")
    return config


def _upgrade_to_head(connection: Connection) -> None:
    command.upgrade(build_alembic_config(connection), "head")


def _is_behind_head(connection: Connection) -> bool:
    """A revision that this release does not know is newer than its head, so it is not behind."""
    scripts = ScriptDirectory.from_config(build_alembic_config(connection))
    earlier_revisions = {script.down_revision for script in scripts.walk_revisions()}
    return MigrationContext.configure(connection).get_current_revision() in earlier_revisions
