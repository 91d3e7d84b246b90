from uuid import UUID

from doorfolio.enquiries.lead_assignment import assign_lead
from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.leads.schemas import LeadCreate, LeadUpdate
from doorfolio.models import Enquiry, Lead, Shortlist, Visit
from doorfolio.phones import parse_phone_field
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation
from doorfolio.sync.quotas import (
    release_lead_quota,
    reserve_lead_quota,
)
from doorfolio.sync.reads import list_records
from doorfolio.sync.references import resolve_property_ids
from doorfolio.sync.versions import mark_changed


async def create_lead(operation: Operation, body: LeadCreate) -> Lead:
    lead = await writes.find_created_record(operation, Lead, body.id)
    if lead is None:
        reserve_lead_quota(operation.agent)
        lead = await writes.build_record(operation, Lead, body.id)
    return await writes.save_record(operation, lead, body, _apply_changes)


async def update_lead(operation: Operation, lead_id: UUID, body: LeadUpdate) -> Lead:
    lead = await writes.get_target_record(operation, Lead, lead_id)
    return await writes.save_record(operation, lead, body, _apply_changes)


async def delete_lead(operation: Operation, lead_id: UUID) -> None:
    await writes.delete_record(operation, Lead, lead_id, _cascade_deletion)


async def _apply_changes(operation: Operation, lead: Lead, changes: writes.Changes) -> None:
    writes.assign_changes(lead, changes)
    if "phone" in changes:
        lead.phone = parse_phone_field(lead.phone, operation.agent.country_code)
    if "property_ids" in changes:
        lead.property_ids = await resolve_property_ids(operation, lead.property_ids)
    if lead.phone is None and lead.email is None:
        message = translate("Enter a phone number or an e-mail address.")
        raise InvalidInputError({"phone": message, "email": message})


async def _cascade_deletion(operation: Operation, lead: Lead) -> None:
    """Keep the lead's visits, and delete its enquiries and shortlists."""
    session, agent = operation.session, operation.agent
    visits = await list_records(session, Visit, agent.id, Visit.lead_id == lead.id)
    shortlists = await list_records(session, Shortlist, agent.id, Shortlist.lead_id == lead.id)
    for visit in visits:
        visit.lead_id = None
    mark_changed(session, agent, *visits)
    await writes.replace_with_tombstones(operation, *shortlists)
    release_lead_quota(agent)
    await _remove_enquiries(operation, lead)


async def _remove_enquiries(operation: Operation, lead: Lead) -> None:
    """An enquiry that arrived after an offline deletion is unseen, so it moves to another lead."""
    session, agent = operation.session, operation.agent
    enquiries = await list_records(session, Enquiry, agent.id, Enquiry.lead_id == lead.id)
    for enquiry in sorted(enquiries, key=lambda enquiry: enquiry.created_at):
        if enquiry.created_at > operation.edited_at:
            await assign_lead(session, agent, enquiry)
        else:
            await writes.replace_with_tombstones(operation, enquiry)
