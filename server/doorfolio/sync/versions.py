"""Orders the writes to one account and numbers the rows that they change."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models import Agent, SyncCheckpoint, VersionedRow
from doorfolio.models.base import get_current_time


async def lock_agent(session: AsyncSession, agent_id: UUID) -> Agent:
    """Lock and reload the agent row, so that versions follow commit order.

    FOR NO KEY UPDATE does not block inserts that only reference the agent, such as statistics.
    """
    agent = await session.scalar(
        select(Agent)
        .where(Agent.id == agent_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if agent is None:
        raise NotFoundError
    return agent


def reserve_versions(session: AsyncSession, agent: Agent, version_count: int) -> range:
    """Return the account's next versions. The caller must hold the agent row lock."""
    first_version = agent.sync_version + 1
    if version_count > 0:
        agent.sync_version += version_count
        agent.sync_checkpoint_id = uuid4()
        session.add(SyncCheckpoint(agent_id=agent.id, id=agent.sync_checkpoint_id))
    return range(first_version, first_version + version_count)


def mark_changed(session: AsyncSession, agent: Agent, *rows: VersionedRow) -> None:
    """Give each row its own next version. The caller must hold the agent row lock."""
    versions = reserve_versions(session, agent, len(rows))
    for row, version in zip(rows, versions, strict=True):
        row.updated_at = get_current_time()
        if isinstance(row, Agent):
            row.profile_version = version
        else:
            row.sync_version = version
