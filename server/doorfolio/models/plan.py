from decimal import Decimal

from sqlalchemy import CheckConstraint, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import PRICE_TYPE, Base, create_enum_type
from doorfolio.models.enums import PlanTier


class PlanLimits(Base):
    __tablename__ = "plan_limits"
    __table_args__ = (
        CheckConstraint("max_properties > 0 AND max_photos_per_property > 0", name="positive"),
    )

    tier: Mapped[PlanTier] = mapped_column(
        create_enum_type(PlanTier, constraint_name="tier"), primary_key=True
    )
    max_properties: Mapped[int]
    max_photos_per_property: Mapped[int]
    terms_text_by_language: Mapped[dict[str, str]] = mapped_column(JSONB)


class Offer(Base):
    """A premium subscription that an agent can request."""

    __tablename__ = "offers"
    __table_args__ = (CheckConstraint("price > 0 AND period_months > 0", name="positive"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    title_by_language: Mapped[dict[str, str]] = mapped_column(JSONB)
    price: Mapped[Decimal] = mapped_column(PRICE_TYPE)
    currency: Mapped[str] = mapped_column(String(3))
    period_months: Mapped[int]
