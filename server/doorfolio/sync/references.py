"""Resolves the ids in an edit that may have been made before a deletion."""

from uuid import UUID

from sqlalchemy import select

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import Property, RecordType, Tombstone
from doorfolio.sync.operations import Operation
from doorfolio.sync.reads import RecordT, find_record, find_tombstone


class UnknownReferenceError(InvalidInputError):
    """field_name holds an id that the agent never had."""

    def __init__(self, field_name: str) -> None:
        super().__init__({field_name: translate("We couldn't find what you chose. Choose again.")})


async def resolve_reference(
    operation: Operation, model: type[RecordT], record_id: UUID, field_name: str
) -> RecordT | Tombstone:
    """Return the referenced record, or its tombstone if it has been deleted."""
    session, agent_id = operation.session, operation.agent.id
    if record := await find_record(session, model, agent_id, record_id):
        return record
    if tombstone := await find_tombstone(session, model, agent_id, record_id):
        return tombstone
    raise UnknownReferenceError(field_name)


async def resolve_property_ids(operation: Operation, property_ids: list[UUID]) -> list[UUID]:
    """Return property_ids in order, without those of deleted properties."""
    if not property_ids:
        return []
    session, agent_id = operation.session, operation.agent.id
    stored_query = select(Property.id).where(
        Property.agent_id == agent_id, Property.id.in_(property_ids)
    )
    deleted_query = select(Tombstone.record_id).where(
        Tombstone.agent_id == agent_id,
        Tombstone.record_type == RecordType.PROPERTY,
        Tombstone.record_id.in_(property_ids),
    )
    missing_ids = set(property_ids).difference(await session.scalars(stored_query))
    if missing_ids and missing_ids.difference(await session.scalars(deleted_query)):
        raise UnknownReferenceError("propertyIds")
    return [property_id for property_id in property_ids if property_id not in missing_ids]
