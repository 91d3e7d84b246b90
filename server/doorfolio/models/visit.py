from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Record, create_enum_type
from doorfolio.models.enums import RecordType, VisitStatus


class Visit(Record):
    __tablename__ = "visits"
    __table_args__ = (
        Index(None, "agent_id", "sync_version"),
        Index(None, "agent_id", "created_at", "id"),
        CheckConstraint("duration_min BETWEEN 15 AND 480", name="duration_range"),
    )
    record_type = RecordType.VISIT

    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    # Null until the property is deleted.
    property_title: Mapped[str | None]
    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="SET NULL"), index=True
    )
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    status: Mapped[VisitStatus] = mapped_column(
        create_enum_type(VisitStatus, constraint_name="status"), default=VisitStatus.SCHEDULED
    )
    notes: Mapped[str] = mapped_column(String(5000), default="")
