from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models import (
    Lead,
    Property,
    PropertyStatus,
    Shortlist,
    ShortlistChoice,
    StoredAnswer,
    Tombstone,
)
from doorfolio.models.base import get_current_time
from doorfolio.shortlists.schemas import ShortlistCreate, ShortlistUpdate
from doorfolio.sync import writes
from doorfolio.sync.operations import Operation
from doorfolio.sync.references import resolve_property_ids, resolve_reference
from doorfolio.sync.versions import lock_agent, mark_changed


async def create_shortlist(operation: Operation, body: ShortlistCreate) -> Shortlist:
    shortlist = await writes.find_created_record(operation, Shortlist, body.id)
    if shortlist is None:
        shortlist = await writes.build_record(operation, Shortlist, body.id)
        shortlist.answers = []
    return await writes.save_record(operation, shortlist, body, _apply_changes)


async def update_shortlist(
    operation: Operation, shortlist_id: UUID, body: ShortlistUpdate
) -> Shortlist:
    shortlist = await writes.get_target_record(operation, Shortlist, shortlist_id)
    return await writes.save_record(operation, shortlist, body, _apply_changes)


async def delete_shortlist(operation: Operation, shortlist_id: UUID) -> None:
    await writes.delete_record(operation, Shortlist, shortlist_id)


async def record_answer(
    session: AsyncSession, token: str, property_id: UUID, choice: ShortlistChoice
) -> None:
    """Store the client's choice for one property, in place of any earlier one."""
    agent_id = await session.scalar(select(Shortlist.agent_id).where(Shortlist.token == token))
    if agent_id is None:
        raise NotFoundError
    agent = await lock_agent(session, agent_id)
    shortlist = await _find_answerable_shortlist(session, token, property_id)
    if shortlist is None or agent.deletion_requested_at is not None:
        raise NotFoundError
    new_answer = StoredAnswer(
        property_id=str(property_id), answer=choice, answered_at=get_current_time().isoformat()
    )
    other_answers = [
        answer for answer in shortlist.answers if UUID(answer["property_id"]) != property_id
    ]
    shortlist.answers = [*other_answers, new_answer]
    mark_changed(session, agent, shortlist)


def set_shortlist_properties(shortlist: Shortlist, property_ids: list[UUID]) -> None:
    """Replace the shortlist's properties, and drop the answers about those removed."""
    shortlist.property_ids = property_ids
    shortlist.answers = [
        answer for answer in shortlist.answers if UUID(answer["property_id"]) in property_ids
    ]


async def _apply_changes(
    operation: Operation, shortlist: Shortlist, changes: writes.Changes
) -> None:
    writes.assign_changes(shortlist, changes)
    if "lead_id" in changes:
        target = await resolve_reference(operation, Lead, shortlist.lead_id, "leadId")
        if isinstance(target, Tombstone):
            # Deleting the lead would have deleted this shortlist.
            raise writes.RecordDeletedError
    if "property_ids" in changes:
        property_ids = await resolve_property_ids(operation, shortlist.property_ids)
        set_shortlist_properties(shortlist, property_ids)


async def _find_answerable_shortlist(
    session: AsyncSession, token: str, property_id: UUID
) -> Shortlist | None:
    """Return the shortlist if its page currently shows the property."""
    is_property_active = exists().where(
        Property.id == property_id, Property.status == PropertyStatus.ACTIVE
    )
    return await session.scalar(
        select(Shortlist).where(
            Shortlist.token == token,
            ~Shortlist.is_revoked,
            Shortlist.property_ids.contains([property_id]),
            is_property_active,
        )
    )
