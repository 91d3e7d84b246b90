"""Plan limits. The enforce_* functions require the agent row lock, so a race has one winner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import PlanLimitError
from doorfolio.models import Agent, PlanLimits, PlanTier, Property
from doorfolio.models.base import get_current_time


def get_effective_plan(agent: Agent) -> PlanTier:
    """Return the tier in force now, even if the downgrade job has not run since the expiry."""
    has_expired = agent.plan_expires_at is not None and agent.plan_expires_at <= get_current_time()
    return PlanTier.FREE if has_expired else agent.plan


async def get_plan_limits(session: AsyncSession, tier: PlanTier) -> PlanLimits:
    return await session.get_one(PlanLimits, tier)


async def list_plan_limits(session: AsyncSession) -> Sequence[PlanLimits]:
    return (await session.scalars(select(PlanLimits).order_by(PlanLimits.tier))).all()


async def update_plan_limits(
    session: AsyncSession,
    tier: PlanTier,
    *,
    max_properties: int | None,
    max_photos_per_property: int | None,
    terms_text_by_language: dict[str, str],
) -> PlanLimits:
    """A limit of None, or a language that is not in terms_text_by_language, keeps its value."""
    limits = await get_plan_limits(session, tier)
    if max_properties is not None:
        limits.max_properties = max_properties
    if max_photos_per_property is not None:
        limits.max_photos_per_property = max_photos_per_property
    limits.terms_text_by_language = limits.terms_text_by_language | terms_text_by_language
    return limits


async def enforce_property_limit(session: AsyncSession, agent: Agent) -> None:
    """Raise PlanLimitError if agent may not create another property."""
    limits = await get_plan_limits(session, get_effective_plan(agent))
    if await _count_properties(session, agent.id) >= limits.max_properties:
        raise PlanLimitError(code="property_limit", limit=limits.max_properties)


async def enforce_photo_limit(session: AsyncSession, agent: Agent, photo_count: int) -> None:
    """Raise PlanLimitError if a property that has photo_count photos may not have another."""
    limits = await get_plan_limits(session, get_effective_plan(agent))
    if photo_count >= limits.max_photos_per_property:
        raise PlanLimitError(code="photo_limit", limit=limits.max_photos_per_property)


async def enforce_activation_limit(session: AsyncSession, agent: Agent) -> None:
    """Raise PlanLimitError while agent has more properties than the plan allows."""
    limits = await get_plan_limits(session, get_effective_plan(agent))
    if await _count_properties(session, agent.id) > limits.max_properties:
        raise PlanLimitError(code="activation_limit", limit=limits.max_properties)


async def _count_properties(session: AsyncSession, agent_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(Property.agent_id == agent_id))
    return result.scalar_one()
