from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import AgentId, Base, create_enum_type, get_current_time
from doorfolio.models.enums import RecordType


class Tombstone(Base):
    """A deleted record. It is kept as long as the account, so that the id never returns."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "agent_id", "sync_version"),)

    agent_id: Mapped[AgentId] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(
        create_enum_type(RecordType, constraint_name="record_type"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    sync_version: Mapped[int] = mapped_column(BigInteger)
    # Set for a property, so that a visit booked offline before the deletion can still name it.
    property_title: Mapped[str | None]


class AppliedOperation(Base):
    """An Idempotency-Key whose operation has been committed."""

    __tablename__ = "applied_operations"

    agent_id: Mapped[AgentId] = mapped_column(primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class SyncCheckpoint(Base):
    """A random marker of one write.

    A cursor names the checkpoint that was current when it was issued. A database restored from
    an earlier backup lacks that row, even after its versions have passed the cursor's.
    """

    __tablename__ = "sync_checkpoints"

    agent_id: Mapped[AgentId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
