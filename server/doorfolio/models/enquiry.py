from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Record
from doorfolio.models.enums import RecordType


class Enquiry(Record):
    """A message that a visitor sent from a public page."""

    __tablename__ = "enquiries"
    __table_args__ = (
        Index(None, "agent_id", "sync_version"),
        Index(None, "agent_id", "created_at", "id"),
        CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="has_contact"),
    )
    record_type = RecordType.ENQUIRY

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    # The title at submission time; it outlives the property.
    property_title: Mapped[str | None]
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    message: Mapped[str] = mapped_column(String(5000), default="")
    is_read: Mapped[bool] = mapped_column(default=False)
