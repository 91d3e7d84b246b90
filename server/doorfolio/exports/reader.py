"""Reads one account for its export."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass

from sqlalchemy import select

from doorfolio.database import SessionFactory
from doorfolio.exports.columns import NamesById
from doorfolio.models import Agent, Lead, Property
from doorfolio.sync.pagination import PageRequest, load_page
from doorfolio.sync.reads import RecordT


@dataclass(frozen=True)
class AccountReader:
    """Each read has its own short session, so a slow download holds no database connection."""

    session_factory: SessionFactory
    agent: Agent

    async def read_batches(self, model: type[RecordT]) -> AsyncIterator[Sequence[RecordT]]:
        page = PageRequest()
        while True:
            async with self.session_factory() as session:
                records, next_cursor = await load_page(session, model, self.agent.id, page)
            if records:
                yield records
            if next_cursor is None:
                return
            page = PageRequest(cursor=next_cursor)

    async def read_property_titles(self) -> NamesById:
        query = select(Property.id, Property.title).where(Property.agent_id == self.agent.id)
        async with self.session_factory() as session:
            return {row.id: row.title for row in await session.execute(query)}

    async def read_lead_names(self) -> NamesById:
        """Return all names at once. The cap on an account's leads bounds their memory."""
        query = select(Lead.id, Lead.name).where(Lead.agent_id == self.agent.id)
        async with self.session_factory() as session:
            return {row.id: row.name for row in await session.execute(query)}
