"""A deletion request disables the account at once, and a job then removes its rows and files."""

from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.tokens import revoke_all_tokens
from doorfolio.database import run_after_commit
from doorfolio.models import Agent, Photo, Property
from doorfolio.models.base import get_current_time
from doorfolio.photos.files import delete_photo_files
from doorfolio.storage import MediaStorage
from doorfolio.sync.versions import lock_agent, mark_changed


async def request_account_deletion(session: AsyncSession, agent_id: UUID) -> None:
    """Sign-in, recovery and the public pages all ignore an agent with deletion_requested_at."""
    agent = await lock_agent(session, agent_id)
    agent.deletion_requested_at = get_current_time()
    mark_changed(session, agent, agent)
    await revoke_all_tokens(session, agent.id)


async def delete_requested_accounts(session: AsyncSession, storage: MediaStorage) -> None:
    """Foreign keys cascade from the agent row to every table but the hashes in reserved_slugs."""
    agents = await session.scalars(
        select(Agent).where(Agent.deletion_requested_at.is_not(None)).with_for_update()
    )
    for agent in agents:
        storage_keys = await _list_storage_keys(session, agent)
        run_after_commit(session, partial(delete_photo_files, storage, storage_keys))
        await session.delete(agent)


async def _list_storage_keys(session: AsyncSession, agent: Agent) -> list[str]:
    query = select(Photo.storage_key).join(Property).where(Property.agent_id == agent.id)
    storage_keys = list(await session.scalars(query))
    if agent.photo_storage_key is not None:
        storage_keys.append(agent.photo_storage_key)
    return storage_keys
