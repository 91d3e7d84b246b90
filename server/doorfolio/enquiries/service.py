from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.enquiries.parsing import parse_enquiry
from doorfolio.enquiries.schemas import EnquirySubmission, EnquiryUpdate
from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import (
    Agent,
    Enquiry,
    Lead,
    LeadInterest,
    Property,
    PropertyStatus,
    TransactionType,
)
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation
from doorfolio.sync.quotas import QuotaError, reserve_quota
from doorfolio.sync.reads import find_record, list_records
from doorfolio.sync.versions import lock_agent, mark_changed


async def submit_enquiry(
    session: AsyncSession, agent_id: UUID, submission: EnquirySubmission
) -> Enquiry:
    """Store a visitor's enquiry under the lead with the same contact details, or a new lead."""
    agent = await lock_agent(session, agent_id)
    enquiry = parse_enquiry(agent, submission)
    property_ = await _find_published_property(session, agent_id, submission.property_id)
    lead = await _find_matching_lead(session, enquiry)
    if lead is None:
        lead = await _create_lead(session, agent, enquiry, _infer_interest(property_))
    enquiry.lead_id = lead.id
    if property_ is not None:
        _link_property(enquiry, lead, property_)
    session.add(enquiry)
    mark_changed(session, agent, lead, enquiry)
    await session.flush()
    return enquiry


async def update_enquiry(operation: Operation, enquiry_id: UUID, body: EnquiryUpdate) -> Enquiry:
    enquiry = await writes.get_target_record(operation, Enquiry, enquiry_id)
    return await writes.save_record(operation, enquiry, body, _apply_changes)


async def delete_enquiry(operation: Operation, enquiry_id: UUID) -> None:
    await writes.delete_record(operation, Enquiry, enquiry_id)


async def _apply_changes(_operation: Operation, enquiry: Enquiry, changes: writes.Changes) -> None:
    writes.assign_changes(enquiry, changes)


async def _find_published_property(
    session: AsyncSession, agent_id: UUID, property_id: UUID | None
) -> Property | None:
    """Accept an inactive property too: it may have been active when the visitor opened its page."""
    if property_id is None:
        return None
    property_ = await find_record(session, Property, agent_id, property_id)
    return property_ if property_ and property_.status is not PropertyStatus.DRAFT else None


async def _find_matching_lead(session: AsyncSession, enquiry: Enquiry) -> Lead | None:
    """Return the oldest lead with the enquiry's phone, else the oldest with its e-mail."""
    for column, value in ((Lead.phone, enquiry.phone), (Lead.email, enquiry.email)):
        if value is None:
            continue
        if leads := await list_records(session, Lead, enquiry.agent_id, column == value):
            return min(leads, key=lambda lead: lead.created_at)
    return None


async def _create_lead(
    session: AsyncSession, agent: Agent, enquiry: Enquiry, interest: LeadInterest
) -> Lead:
    try:
        reserve_quota(agent, Lead)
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


def _link_property(enquiry: Enquiry, lead: Lead, property_: Property) -> None:
    enquiry.property_id = property_.id
    enquiry.property_title = property_.title
    if property_.id not in lead.property_ids:
        # No edit time is stored, so a visitor never supersedes the agent's own offline edit.
        lead.property_ids = [*lead.property_ids, property_.id]
