"""Pages through the rows and tombstones of one account in version order."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import ColumnElement, and_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import (
    Agent,
    Enquiry,
    Lead,
    Property,
    Record,
    Shortlist,
    SyncCheckpoint,
    Tombstone,
    Visit,
)
from doorfolio.sync.cursors import SyncCursor

SYNC_PAGE_SIZE = 1000
SYNCED_MODELS: Sequence[type[Record | Tombstone]] = (
    Property,
    Lead,
    Visit,
    Enquiry,
    Shortlist,
    Tombstone,
)

SyncedRowT = TypeVar("SyncedRowT", bound=Record | Tombstone)


@dataclass
class SyncPage:
    next_cursor: SyncCursor
    has_more: bool
    reset: bool
    includes_agent: bool
    properties: Sequence[Property]
    leads: Sequence[Lead]
    visits: Sequence[Visit]
    enquiries: Sequence[Enquiry]
    shortlists: Sequence[Shortlist]
    tombstones: Sequence[Tombstone]


async def load_changes(session: AsyncSession, agent: Agent, cursor: SyncCursor | None) -> SyncPage:
    """Return the next changes after cursor, or the first ones if it is missing or unknown.

    No lock is needed. Every version up to agent.sync_version is committed, and a row that changes
    during the read moves above that bound, where the next request finds it.
    """
    known_cursor = cursor if cursor and await _is_cursor_known(session, agent, cursor) else None
    first_version = known_cursor.version + 1 if known_cursor else 1
    versions = await _select_page_versions(session, agent, first_version)
    last_version = versions.stop - 1
    return SyncPage(
        next_cursor=SyncCursor(version=last_version, checkpoint_id=agent.sync_checkpoint_id),
        has_more=last_version < agent.sync_version,
        reset=cursor is not None and known_cursor is None,
        includes_agent=known_cursor is None or agent.profile_version in versions,
        properties=await _load_rows(session, Property, agent, versions),
        leads=await _load_rows(session, Lead, agent, versions),
        visits=await _load_rows(session, Visit, agent, versions),
        enquiries=await _load_rows(session, Enquiry, agent, versions),
        shortlists=await _load_rows(session, Shortlist, agent, versions),
        tombstones=await _load_rows(session, Tombstone, agent, versions),
    )


async def _is_cursor_known(session: AsyncSession, agent: Agent, cursor: SyncCursor) -> bool:
    """Return whether cursor belongs to this database's history of the account."""
    if cursor.version > agent.sync_version:
        return False
    if cursor.checkpoint_id in (None, agent.sync_checkpoint_id):
        return True
    return await session.get(SyncCheckpoint, (agent.id, cursor.checkpoint_id)) is not None


async def _select_page_versions(session: AsyncSession, agent: Agent, first_version: int) -> range:
    """Return the versions from first_version that hold up to SYNC_PAGE_SIZE rows.

    Edits leave gaps in the versions, so a fixed-width range would give many near-empty pages.
    """
    remaining_versions = range(first_version, agent.sync_version + 1)
    if len(remaining_versions) <= SYNC_PAGE_SIZE:
        return remaining_versions
    version_queries = [
        select(model.sync_version)
        .where(_match_versions(model, agent, remaining_versions))
        .order_by(model.sync_version)
        .limit(SYNC_PAGE_SIZE + 1)
        for model in SYNCED_MODELS
    ]
    next_page_version = await session.scalar(
        union_all(*version_queries).order_by("sync_version").offset(SYNC_PAGE_SIZE).limit(1)
    )
    return range(first_version, next_page_version or remaining_versions.stop)


async def _load_rows(
    session: AsyncSession, model: type[SyncedRowT], agent: Agent, versions: range
) -> Sequence[SyncedRowT]:
    if not versions:
        return []
    rows = await session.scalars(select(model).where(_match_versions(model, agent, versions)))
    return rows.all()


def _match_versions(model: type[SyncedRowT], agent: Agent, versions: range) -> ColumnElement[bool]:
    return and_(model.agent_id == agent.id, model.sync_version.between(versions[0], versions[-1]))
