"""The connections and clients that one server process shares between requests and jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from doorfolio.config import Settings
from doorfolio.database import SessionFactory, create_database_engine, create_session_factory
from doorfolio.mail import MailSender
from doorfolio.storage import MediaStorage, create_media_storage


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: SessionFactory
    # Runs single statements outside the request's transaction. It has its own pool, so a
    # request that already holds a connection cannot deadlock while it waits for a second one.
    autocommit_engine: AsyncEngine
    storage: MediaStorage
    mail_sender: MailSender


@asynccontextmanager
async def open_resources(settings: Settings, mail_sender: MailSender) -> AsyncIterator[Resources]:
    pool_size = settings.database_pool_size
    engine = create_database_engine(settings.database_url, pool_size=pool_size)
    autocommit_engine = create_database_engine(
        settings.database_url, pool_size=pool_size, isolation_level="AUTOCOMMIT"
    )
    try:
        yield Resources(
            settings=settings,
            session_factory=create_session_factory(engine),
            autocommit_engine=autocommit_engine,
            storage=create_media_storage(settings.media_storage_url),
            mail_sender=mail_sender,
        )
    finally:
        await engine.dispose()
        await autocommit_engine.dispose()
