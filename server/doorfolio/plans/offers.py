"""Premium offers and upgrade requests, which the operator settles by invoice."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import InvalidInputError, NotFoundError
from doorfolio.i18n import DEFAULT_LOCALE, translate
from doorfolio.mail import Mail
from doorfolio.models import Agent, Offer
from doorfolio.models.base import get_current_time
from doorfolio.sync.versions import lock_agent, mark_changed


async def list_offers(session: AsyncSession) -> Sequence[Offer]:
    return (await session.scalars(select(Offer).order_by(Offer.period_months, Offer.id))).all()


async def get_offer(session: AsyncSession, offer_id: str) -> Offer:
    offer = await session.get(Offer, offer_id)
    if offer is None:
        raise InvalidInputError({"offerId": translate("This offer is no longer available.")})
    return offer


async def save_offer(session: AsyncSession, offer: Offer) -> None:
    """Insert offer, or replace the row that has its id."""
    await session.merge(offer)


async def delete_offer(session: AsyncSession, offer_id: str) -> None:
    if await session.scalar(delete(Offer).filter_by(id=offer_id).returning(Offer.id)) is None:
        raise NotFoundError


async def record_upgrade_request(session: AsyncSession, agent_id: UUID) -> Agent:
    """Mark the upgrade as pending. The plan changes only when the operator sets it."""
    agent = await lock_agent(session, agent_id)
    agent.upgrade_requested_at = get_current_time()
    mark_changed(session, agent, agent)
    return agent


async def list_agents_awaiting_upgrade(session: AsyncSession) -> Sequence[Agent]:
    query = (
        select(Agent)
        .where(Agent.upgrade_requested_at.is_not(None), Agent.deletion_requested_at.is_(None))
        .order_by(Agent.upgrade_requested_at)
    )
    return (await session.scalars(query)).all()


def build_upgrade_mail(agent: Agent, offer: Offer, billing_email: str) -> Mail:
    """The recipient is the operator, so the text is in English, like the CLI."""
    lines = [
        f"Agent: {agent.name}",
        f"E-mail: {agent.email}",
        f"Country and language: {agent.country_code}, {agent.locale}",
        f"Offer: {offer.title_by_language[DEFAULT_LOCALE]} ({offer.id})",
        f"Price: {offer.price} {offer.currency}",
        f"Period in months: {offer.period_months}",
        "",
        "Reply to send the invoice. Once it is paid, run `doorfolio set-plan`.",
    ]
    return Mail(
        recipient=billing_email,
        subject=f"Upgrade request from {agent.name}",
        body="\n".join(lines),
        reply_to=agent.email,
    )
