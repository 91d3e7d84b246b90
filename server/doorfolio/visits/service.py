from datetime import datetime
from uuid import UUID

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import Lead, Property, Tombstone, Visit, VisitStatus
from doorfolio.models.base import get_current_time
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation
from doorfolio.sync.quotas import (
    release_visit_quota,
    reserve_visit_quota,
)
from doorfolio.sync.references import resolve_reference
from doorfolio.visits.schemas import VisitCreate, VisitUpdate


async def create_visit(operation: Operation, body: VisitCreate) -> Visit:
    visit = await writes.find_created_record(operation, Visit, body.id)
    if visit is None:
        _reject_past_start(body.start_at, operation.edited_at)
        reserve_visit_quota(operation.agent)
        visit = await writes.build_record(operation, Visit, body.id)
        visit.status = VisitStatus.SCHEDULED
    return await writes.save_record(operation, visit, body, _apply_changes)


async def update_visit(operation: Operation, visit_id: UUID, body: VisitUpdate) -> Visit:
    visit = await writes.get_target_record(operation, Visit, visit_id)
    return await writes.save_record(operation, visit, body, _apply_changes)


async def delete_visit(operation: Operation, visit_id: UUID) -> None:
    await writes.delete_record(operation, Visit, visit_id, _cascade_deletion)


def detach_deleted_property(visit: Visit, property_title: str | None) -> None:
    """Keep the title in place of the reference, and cancel the visit if it is still to come."""
    visit.property_id = None
    visit.property_title = property_title
    if visit.status is VisitStatus.SCHEDULED and visit.start_at > get_current_time():
        visit.status = VisitStatus.CANCELLED


def _reject_past_start(start_at: datetime, edited_at: datetime) -> None:
    """Compare with the edit time, so that a visit booked offline syncs after it has started."""
    if start_at < edited_at.replace(second=0, microsecond=0):
        raise InvalidInputError({"startAt": translate("A new visit can't start in the past.")})


async def _apply_changes(operation: Operation, visit: Visit, changes: writes.Changes) -> None:
    writes.assign_changes(visit, changes)
    if visit.property_id is None:
        # A deletion beats any edit, including one that schedules the visit again.
        detach_deleted_property(visit, visit.property_title)
    elif "property_id" in changes:
        await _link_property(operation, visit, visit.property_id)
    if "lead_id" in changes and visit.lead_id is not None:
        await _link_lead(operation, visit, visit.lead_id)


async def _link_property(operation: Operation, visit: Visit, property_id: UUID) -> None:
    target = await resolve_reference(operation, Property, property_id, "propertyId")
    if isinstance(target, Tombstone):
        detach_deleted_property(visit, target.property_title)
    else:
        visit.property_title = None


async def _link_lead(operation: Operation, visit: Visit, lead_id: UUID) -> None:
    target = await resolve_reference(operation, Lead, lead_id, "leadId")
    if isinstance(target, Tombstone):
        visit.lead_id = None


async def _cascade_deletion(operation: Operation, _visit: Visit) -> None:
    release_visit_quota(operation.agent)
