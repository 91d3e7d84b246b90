"""Agent slugs stay reserved for good, so that an old link never opens someone else's page."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import ConflictError
from doorfolio.i18n import translate
from doorfolio.models import ReservedSlug


class SlugTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__({"slug": translate("This link is already taken.")}, code="slug_taken")


async def is_slug_available(session: AsyncSession, slug: str, agent_id: UUID | None) -> bool:
    """Return whether slug has never been used, or only by the agent with agent_id."""
    reservation = await session.get(ReservedSlug, _hash_slug(slug))
    return reservation is None or (agent_id is not None and reservation.agent_id == agent_id)


async def reserve_slug(session: AsyncSession, agent_id: UUID, slug: str) -> None:
    """Reserve slug for a stored agent. Of concurrent callers, all but one get SlugTakenError."""
    await session.execute(
        insert(ReservedSlug)
        .values(slug_hash=_hash_slug(slug), agent_id=agent_id)
        .on_conflict_do_nothing()
    )
    if not await is_slug_available(session, slug, agent_id):
        raise SlugTakenError


def _hash_slug(slug: str) -> str:
    return sha256(slug.encode()).hexdigest()
