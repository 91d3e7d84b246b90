from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import PRICE_TYPE, Record, create_enum_type
from doorfolio.models.enums import LeadInterest, LeadStatus, PropertyType, RecordType


class Lead(Record):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "agent_id", "sync_version"),
        Index(None, "agent_id", "created_at", "id"),
        Index(None, "agent_id", "phone"),
        Index(None, "agent_id", "email"),
        Index(None, "property_ids", postgresql_using="gin"),
        CheckConstraint("name <> ''", name="name_not_empty"),
        CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="has_contact"),
        CheckConstraint("phone ~ '^[+][1-9][0-9]+$'", name="phone_e164"),
        CheckConstraint("purchase_budget >= 0 AND rent_budget >= 0", name="budgets_not_negative"),
        CheckConstraint("min_bedrooms BETWEEN 0 AND 99", name="min_bedrooms_range"),
    )
    record_type = RecordType.LEAD

    name: Mapped[str]
    phone: Mapped[str | None]
    # Stored in lower case, so that an equality look-up ignores case.
    email: Mapped[str | None]
    interest: Mapped[LeadInterest] = mapped_column(
        create_enum_type(LeadInterest, constraint_name="interest"), default=LeadInterest.BUY
    )
    status: Mapped[LeadStatus] = mapped_column(
        create_enum_type(LeadStatus, constraint_name="status"), default=LeadStatus.NEW
    )
    # An array instead of a link table, because sync treats the whole list as one field.
    property_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    notes: Mapped[str] = mapped_column(String(5000), default="")
    follow_up_on: Mapped[date | None]

    purchase_budget: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    rent_budget: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    property_types: Mapped[list[PropertyType]] = mapped_column(
        ARRAY(create_enum_type(PropertyType)), default=list
    )
    min_bedrooms: Mapped[int | None]
    neighbourhoods: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
