"""Plan changes and the downgrade rule. Only the CLI and a job call these; no route does."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from doorfolio.auth.service import find_agent_by_email
from doorfolio.errors import NotFoundError
from doorfolio.models import Agent, PlanTier, Property, PropertyStatus
from doorfolio.models.base import get_current_time
from doorfolio.plans.service import get_plan_limits
from doorfolio.sync.versions import lock_agent, mark_changed


async def set_agent_plan(
    session: AsyncSession, email: str, tier: PlanTier, expires_at: datetime | None
) -> None:
    """Set the plan and settle any upgrade request, or raise NotFoundError for an unknown email."""
    agent = await find_agent_by_email(session, email)
    if agent is None:
        raise NotFoundError
    agent = await lock_agent(session, agent.id)
    agent.upgrade_requested_at = None
    if tier is PlanTier.FREE:
        await _downgrade_agent(session, agent)
    else:
        agent.plan = tier
        agent.plan_expires_at = expires_at
        mark_changed(session, agent, agent)


async def downgrade_expired_plans(session: AsyncSession) -> None:
    # PostgreSQL checks the condition again after locking, so a concurrent renewal is kept.
    expired_agents = await session.scalars(
        select(Agent)
        .where(Agent.plan_expires_at <= get_current_time())
        .with_for_update(key_share=True)
    )
    for agent in expired_agents:
        await _downgrade_agent(session, agent)


async def _downgrade_agent(session: AsyncSession, agent: Agent) -> None:
    """Keep the oldest active properties up to the free limit, and deactivate the others."""
    limits = await get_plan_limits(session, PlanTier.FREE)
    query = (
        select(Property)
        .filter_by(agent_id=agent.id, status=PropertyStatus.ACTIVE)
        .order_by(Property.created_at, Property.id)
        .offset(limits.max_properties)
        .options(raiseload(Property.photos))
    )
    surplus_properties = (await session.scalars(query)).all()
    for property_ in surplus_properties:
        property_.status = PropertyStatus.INACTIVE
    agent.plan = PlanTier.FREE
    agent.plan_expires_at = None
    mark_changed(session, agent, agent, *surplus_properties)
