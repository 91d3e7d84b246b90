"""Reads of public rows: active properties, and agents who have not requested deletion."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from doorfolio.models import Agent, Property, PropertyStatus, Shortlist, TransactionType

IS_AGENT_PUBLIC = Agent.deletion_requested_at.is_(None)
IS_PROPERTY_ACTIVE = Property.status == PropertyStatus.ACTIVE

# Built once, because one of these is all the database work of a cached page.
VERSION_QUERY = select(Agent.id, Agent.sync_version, Agent.sync_checkpoint_id).where(
    IS_AGENT_PUBLIC
)
VERSION_BY_SLUG_QUERY = VERSION_QUERY.where(Agent.slug == bindparam("slug"))
VERSION_BY_TOKEN_QUERY = VERSION_QUERY.join(Shortlist).where(Shortlist.token == bindparam("token"))


class SiteVersion(NamedTuple):
    """Changes with every write to an account."""

    agent_id: UUID
    sync_version: int
    # A restored database repeats version numbers, but never a checkpoint.
    sync_checkpoint_id: UUID | None


async def find_site_version(engine: AsyncEngine, agent_slug: str) -> SiteVersion | None:
    async with engine.connect() as connection:
        row = (await connection.execute(VERSION_BY_SLUG_QUERY, {"slug": agent_slug})).first()
    return SiteVersion(*row) if row else None


async def find_shortlist_site_version(engine: AsyncEngine, token: str) -> SiteVersion | None:
    async with engine.connect() as connection:
        row = (await connection.execute(VERSION_BY_TOKEN_QUERY, {"token": token})).first()
    return SiteVersion(*row) if row else None


async def find_agent(session: AsyncSession, agent_slug: str) -> Agent | None:
    query = select(Agent).where(Agent.slug == agent_slug, IS_AGENT_PUBLIC)
    return await session.scalar(query)


async def find_property_by_slug(session: AsyncSession, agent: Agent, slug: str) -> Property | None:
    query = select(Property).where(_match_active_properties(agent), Property.slug == slug)
    return await session.scalar(query)


async def list_properties_by_id(
    session: AsyncSession, agent: Agent, property_ids: Sequence[UUID]
) -> list[Property]:
    """Return those of property_ids that are active, in the given order."""
    query = select(Property).where(_match_active_properties(agent), Property.id.in_(property_ids))
    properties = await session.scalars(query)
    return sorted(properties, key=lambda property_: property_ids.index(property_.id))


async def list_newest_properties(
    session: AsyncSession,
    agent: Agent,
    *,
    limit: int,
    offset: int = 0,
    transaction: TransactionType | None = None,
    excluded_id: UUID | None = None,
) -> Sequence[Property]:
    query = (
        select(Property)
        .where(_match_active_properties(agent), _match_transaction(transaction))
        .order_by(Property.published_at.desc(), Property.id)
        .offset(offset)
        .limit(limit)
    )
    if excluded_id:
        query = query.where(Property.id != excluded_id)
    return (await session.scalars(query)).all()


async def count_properties_by_filter(
    session: AsyncSession, agent: Agent
) -> dict[TransactionType | None, int]:
    """Return the number of active properties under each filter; None means no filter."""
    filters = (None, TransactionType.SALE, TransactionType.RENT)
    counts = [func.count().filter(_match_transaction(transaction)) for transaction in filters]
    row = (await session.execute(select(*counts).where(_match_active_properties(agent)))).one()
    return dict(zip(filters, row, strict=True))


async def find_shortlist(session: AsyncSession, token: str) -> tuple[Shortlist, Agent] | None:
    query = (
        select(Shortlist, Agent)
        .join(Agent)
        .where(Shortlist.token == token, ~Shortlist.is_revoked, IS_AGENT_PUBLIC)
    )
    return (await session.execute(query)).first()


def _match_active_properties(agent: Agent) -> ColumnElement[bool]:
    return and_(Property.agent_id == agent.id, IS_PROPERTY_ACTIVE)


def _match_transaction(transaction: TransactionType | None) -> ColumnElement[bool]:
    if transaction is None:
        return true()
    return Property.transaction.in_([transaction, TransactionType.BOTH])
