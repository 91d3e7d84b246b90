"""Decides which lead an enquiry belongs to. Callers must hold the agent row lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import Agent, Enquiry, Lead, LeadInterest, Property, TransactionType
from doorfolio.sync.quotas import QuotaError, reserve_lead_quota
from doorfolio.sync.reads import get_record, list_records
from doorfolio.sync.versions import mark_changed


async def assign_lead(session: AsyncSession, agent: Agent, enquiry: Enquiry) -> None:
    """Save enquiry under the lead with its contact details, or under a new lead.

    An enquiry that already has a lead is moved to another one.
    """
    property_ = None
    if enquiry.property_id is not None:
        property_ = await get_record(session, Property, agent.id, enquiry.property_id)
    lead = await _find_matching_lead(session, enquiry)
    if lead is None:
        lead = await _create_lead(session, agent, enquiry, _infer_interest(property_))
    if property_ is not None and property_.id not in lead.property_ids:
        # No edit time is stored, so a visitor never supersedes the agent's own offline edit.
        lead.property_ids = [*lead.property_ids, property_.id]

    enquiry.lead_id = lead.id
    session.add(enquiry)
    mark_changed(session, agent, lead, enquiry)
    await session.flush()


async def _find_matching_lead(session: AsyncSession, enquiry: Enquiry) -> Lead | None:
    """Return the oldest lead with the enquiry's phone, else the oldest with its e-mail."""
    for column, value in ((Lead.phone, enquiry.phone), (Lead.email, enquiry.email)):
        if value is None:
            continue
        leads = await list_records(session, Lead, enquiry.agent_id, column == value)
        if other_leads := [lead for lead in leads if lead.id != enquiry.lead_id]:
            return min(other_leads, key=lambda lead: lead.created_at)
    return None


async def _create_lead(
    session: AsyncSession, agent: Agent, enquiry: Enquiry, interest: LeadInterest
) -> Lead:
    try:
        reserve_lead_quota(agent)
    except QuotaError as error:
        # The error's own message addresses the agent, and this one is shown to a visitor.
        message = translate("This agent can't receive new enquiries right now.")
        raise InvalidInputError({"message": message}, code=error.code) from error
    lead = Lead(
        agent_id=agent.id,
        name=enquiry.name,
        phone=enquiry.phone,
        email=enquiry.email,
        interest=interest,
    )
    session.add(lead)
    await session.flush()
    return lead


def _infer_interest(property_: Property | None) -> LeadInterest:
    match property_.transaction if property_ else None:
        case TransactionType.SALE:
            return LeadInterest.BUY
        case TransactionType.RENT:
            return LeadInterest.RENT
        case _:
            return LeadInterest.BOTH
