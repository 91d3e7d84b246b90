"""The context of one write request from a device."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import Agent, AppliedOperation
from doorfolio.models.base import get_current_time
from doorfolio.sync.versions import lock_agent


@dataclass(frozen=True)
class Operation:
    """A write in progress. Its session holds the lock on the agent row."""

    session: AsyncSession
    agent: Agent
    edited_at: datetime
    idempotency_key: UUID | None
    # The record that an earlier request with idempotency_key wrote; None unless this is a replay.
    replayed_record_id: UUID | None


async def begin_operation(
    session: AsyncSession,
    agent_id: UUID,
    idempotency_key: UUID | None = None,
    edited_at: datetime | None = None,
) -> Operation:
    """Lock the agent row, look up idempotency_key and clamp edited_at to the current time."""
    agent = await lock_agent(session, agent_id)
    applied_operation = None
    if idempotency_key is not None:
        applied_operation = await session.get(AppliedOperation, (agent_id, idempotency_key))
    current_time = get_current_time()
    return Operation(
        session=session,
        agent=agent,
        edited_at=min(edited_at or current_time, current_time),
        idempotency_key=idempotency_key,
        replayed_record_id=applied_operation.record_id if applied_operation else None,
    )


async def finish_operation(operation: Operation, record_id: UUID) -> None:
    """Store the idempotency key in the same transaction as the write, and flush both."""
    if operation.idempotency_key is not None:
        operation.session.add(
            AppliedOperation(
                agent_id=operation.agent.id,
                idempotency_key=operation.idempotency_key,
                record_id=record_id,
            )
        )
    await operation.session.flush()
