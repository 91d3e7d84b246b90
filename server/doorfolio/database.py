"""PostgreSQL connections and transactions."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from enum import IntEnum
from functools import partial
from typing import Literal
from urllib.parse import urlsplit

import asyncpg
from sqlalchemy import event, select
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 5
# Shorter than the app's request timeout, so an overloaded server answers 503 in time.
POOL_TIMEOUT_SECONDS = 12
AFTER_COMMIT_CALLBACKS_KEY = "after_commit_callbacks"

SessionFactory = async_sessionmaker[AsyncSession]

logger = logging.getLogger(__name__)


class AdvisoryLock(IntEnum):
    """Keys of the PostgreSQL advisory locks that coordinate server processes."""

    MIGRATIONS = 1
    JOBS = 2


class DatabaseConnectionError(Exception):
    """No connection could be opened. The message omits the credentials in database_url."""

    def __init__(self, database_url: str, cause: Exception) -> None:
        url = urlsplit(database_url)
        address = url.netloc.rpartition("@")[2] + url.path
        reason = str(cause) or type(cause).__name__
        super().__init__(
            f"Cannot connect to PostgreSQL at {address} ({reason}). "
            "Start it, or change DATABASE_URL."
        )


def create_database_engine(
    database_url: str,
    *,
    pool_size: int = 1,
    isolation_level: Literal["READ COMMITTED", "AUTOCOMMIT"] = "READ COMMITTED",
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, because SQLAlchemy does not translate `sslmode`.
        async_creator=partial(_open_connection, database_url),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection, named=True)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and rolls back on an exception."""
    async with session_factory() as session:
        yield session
        await session.commit()
    await _run_after_commit_callbacks(session)


@asynccontextmanager
async def open_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Like open_transaction, on a connection of its own. For commands and scripts."""
    engine = create_database_engine(database_url)
    try:
        async with open_transaction(create_session_factory(engine)) as session:
            yield session
    finally:
        await engine.dispose()


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Run callback once open_transaction has committed session, and never after a rollback."""
    session.info.setdefault(AFTER_COMMIT_CALLBACKS_KEY, []).append(callback)


async def ping_database(engine: AsyncEngine) -> None:
    async with engine.connect() as connection:
        await connection.execute(select(1))


async def _run_after_commit_callbacks(session: AsyncSession) -> None:
    for callback in session.info.pop(AFTER_COMMIT_CALLBACKS_KEY, []):
        try:
            await callback()
        except Exception:
            # The write is committed, so the caller must still report success.
            logger.exception("After-commit callback failed")


async def _open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseConnectionError(database_url, error) from error


def _reject_closed_connection(connection_record: ConnectionPoolEntry, **_: object) -> None:
    """Make the pool replace a dropped connection, without the round trip of pool_pre_ping."""
    connection = connection_record.driver_connection
    if connection is not None and connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")
