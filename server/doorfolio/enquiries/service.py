from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.enquiries.lead_assignment import assign_lead
from doorfolio.enquiries.parsing import parse_enquiry
from doorfolio.enquiries.schemas import EnquirySubmission, EnquiryUpdate
from doorfolio.models import Enquiry, Property, PropertyStatus
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation
from doorfolio.sync.reads import find_record, find_tombstone
from doorfolio.sync.versions import lock_agent


async def submit_enquiry(
    session: AsyncSession, agent_id: UUID, submission: EnquirySubmission
) -> Enquiry:
    """Store a visitor's enquiry under the lead with the same contact details, or a new lead."""
    agent = await lock_agent(session, agent_id)
    enquiry = parse_enquiry(agent, submission)
    if submission.property_id is not None:
        await _link_property(session, enquiry, submission.property_id)
    await assign_lead(session, agent, enquiry)
    return enquiry


async def update_enquiry(operation: Operation, enquiry_id: UUID, body: EnquiryUpdate) -> Enquiry:
    enquiry = await writes.get_target_record(operation, Enquiry, enquiry_id)
    return await writes.save_record(operation, enquiry, body, _apply_changes)


async def delete_enquiry(operation: Operation, enquiry_id: UUID) -> None:
    await writes.delete_record(operation, Enquiry, enquiry_id)


async def _apply_changes(_operation: Operation, enquiry: Enquiry, changes: writes.Changes) -> None:
    writes.assign_changes(enquiry, changes)


async def _link_property(session: AsyncSession, enquiry: Enquiry, property_id: UUID) -> None:
    """The property may have been deactivated or deleted since the visitor opened its page."""
    property_ = await find_record(session, Property, enquiry.agent_id, property_id)
    if property_ is not None and property_.status is not PropertyStatus.DRAFT:
        enquiry.property_id = property_.id
        enquiry.property_title = property_.title
    elif tombstone := await find_tombstone(session, Property, enquiry.agent_id, property_id):
        enquiry.property_title = tombstone.property_title
