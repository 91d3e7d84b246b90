"""The write path that every record type shares.

A service supplies only the rules of its own type. Replays, last write wins per field,
tombstones and versions are handled here.
"""

from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import exists, select

from doorfolio.errors import ConflictError, NotFoundError
from doorfolio.i18n import translate
from doorfolio.models import Agent, Property, Record, Tombstone, VersionedRow
from doorfolio.schemas import RequestModel
from doorfolio.sync.operations import Operation, finish_operation
from doorfolio.sync.reads import RecordT, find_record, find_tombstone
from doorfolio.sync.versions import mark_changed, reserve_versions

# Maps a model attribute to its new value. The request schema has checked each value's type.
Changes = dict[str, Any]

RowT = TypeVar("RowT", bound=Agent | Record)


class RecordCreate(RequestModel):
    """The base of a create body. A device sends its own id, to reference the record offline."""

    id: UUID = Field(default_factory=uuid4, exclude=True)


class RecordDeletedError(NotFoundError):
    """A deletion superseded the operation."""

    def __init__(self) -> None:
        super().__init__()
        self.code = "record_deleted"


class IdConflictError(ConflictError):
    """The record id or the idempotency key belongs to another record."""

    def __init__(self) -> None:
        super().__init__({"id": translate("This couldn't be saved. Create it again.")})


async def find_created_record(
    operation: Operation, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier attempt of this create stored, if there was one."""
    # A replayed create without a client id arrives with a newly generated record_id.
    return await _find_target_record(operation, model, operation.replayed_record_id or record_id)


async def get_target_record(operation: Operation, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await _find_target_record(operation, model, record_id)
    if record is None:
        raise NotFoundError
    return record


async def build_record(operation: Operation, model: type[RecordT], record_id: UUID) -> RecordT:
    """Return an empty record for save_record to fill and insert."""
    is_key_used = operation.replayed_record_id is not None
    is_id_used = await operation.session.scalar(select(exists().where(model.id == record_id)))
    if is_key_used or is_id_used:
        raise IdConflictError
    return model(id=record_id, agent_id=operation.agent.id, field_edit_times={})


async def save_record(
    operation: Operation,
    row: RowT,
    body: RequestModel,
    apply_changes: Callable[[Operation, RowT, Changes], Awaitable[None]],
) -> RowT:
    """Merge body into a new or stored row, keeping each field that a later edit has set.

    apply_changes assigns the other fields and validates the merged row.
    """
    if _is_replay(operation, row.id) or _is_repeated_create(operation, row, body):
        return row
    changes = {
        name: value
        for name, value in _flatten_body(body).items()
        if not _has_later_edit(row, name, operation.edited_at)
    }
    if changes:
        # A query in apply_changes must not flush a row that has not been validated yet.
        with operation.session.no_autoflush:
            await apply_changes(operation, row, changes)
        edit_times = dict.fromkeys(changes, operation.edited_at.isoformat())
        row.field_edit_times = row.field_edit_times | edit_times
        operation.session.add(row)
        mark_changed(operation.session, operation.agent, row)
    await finish_operation(operation, row.id)
    return row


def assign_changes(row: VersionedRow, changes: Changes) -> None:
    for name, value in changes.items():
        setattr(row, name, value)


async def delete_record(
    operation: Operation,
    model: type[RecordT],
    record_id: UUID,
    cascade_deletion: Callable[[Operation, RecordT], Awaitable[None]] | None = None,
) -> None:
    """Delete a record, after cascade_deletion has updated whatever depends on it."""
    if _is_replay(operation, record_id):
        return
    record = await get_target_record(operation, model, record_id)
    if cascade_deletion is not None:
        await cascade_deletion(operation, record)
        await operation.session.flush()
    await replace_with_tombstones(operation, record)
    await finish_operation(operation, record_id)


async def replace_with_tombstones(operation: Operation, *records: Record) -> None:
    versions = reserve_versions(operation.session, operation.agent, len(records))
    for record, version in zip(records, versions, strict=True):
        await operation.session.delete(record)
        operation.session.add(
            Tombstone(
                agent_id=record.agent_id,
                record_type=record.record_type,
                record_id=record.id,
                sync_version=version,
                property_title=record.title if isinstance(record, Property) else None,
            )
        )


async def _find_target_record(
    operation: Operation, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Raise RecordDeletedError for a deleted id: a deletion beats any edit and any later create."""
    session, agent_id = operation.session, operation.agent.id
    record = await find_record(session, model, agent_id, record_id)
    if record is None and await find_tombstone(session, model, agent_id, record_id):
        raise RecordDeletedError
    return record


def _is_replay(operation: Operation, record_id: UUID) -> bool:
    """Return whether the idempotency key was already applied, which must be to record_id."""
    if operation.replayed_record_id not in (None, record_id):
        raise IdConflictError
    return operation.replayed_record_id == record_id


def _is_repeated_create(operation: Operation, row: VersionedRow, body: RequestModel) -> bool:
    """Without an idempotency key, a create is recognized by its id, which is already stored."""
    is_keyless_create = operation.idempotency_key is None and isinstance(body, RecordCreate)
    return is_keyless_create and row in operation.session


def _flatten_body(body: RequestModel) -> Changes:
    """Return the sent fields by attribute name, where address.city becomes address_city."""
    changes: Changes = {}
    for name, value in body.model_dump().items():
        if isinstance(value, dict):
            changes |= {f"{name}_{part_name}": part for part_name, part in value.items()}
        else:
            changes[name] = value
    return changes


def _has_later_edit(row: VersionedRow, name: str, edited_at: datetime) -> bool:
    stored_time = row.field_edit_times.get(name)
    return stored_time is not None and datetime.fromisoformat(stored_time) > edited_at
