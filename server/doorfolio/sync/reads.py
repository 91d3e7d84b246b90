"""Record look-ups. Each is scoped to one agent, so another agent's record does not exist."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models import Record, Tombstone

RecordT = TypeVar("RecordT", bound=Record)


async def find_record(
    session: AsyncSession, model: type[RecordT], agent_id: UUID, record_id: UUID
) -> RecordT | None:
    return await session.scalar(select(model).filter_by(id=record_id, agent_id=agent_id))


async def get_record(
    session: AsyncSession, model: type[RecordT], agent_id: UUID, record_id: UUID
) -> RecordT:
    record = await find_record(session, model, agent_id, record_id)
    if record is None:
        raise NotFoundError
    return record


async def list_records(
    session: AsyncSession, model: type[RecordT], agent_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[RecordT]:
    records = await session.scalars(select(model).where(model.agent_id == agent_id, *conditions))
    return records.all()


async def find_tombstone(
    session: AsyncSession, model: type[Record], agent_id: UUID, record_id: UUID
) -> Tombstone | None:
    return await session.get(Tombstone, (agent_id, model.record_type, record_id))
