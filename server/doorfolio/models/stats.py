import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import AgentId, Base, create_enum_type, get_current_time
from doorfolio.models.enums import StatEventType, StatSource

PropertyId = Annotated[UUID, mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))]


class StatEvent(Base):
    __tablename__ = "stat_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    property_id: Mapped[PropertyId] = mapped_column(index=True)
    agent_id: Mapped[AgentId] = mapped_column(index=True)
    type: Mapped[StatEventType] = mapped_column(
        create_enum_type(StatEventType, constraint_name="type")
    )
    source: Mapped[StatSource] = mapped_column(
        create_enum_type(StatSource, constraint_name="source")
    )
    at: Mapped[datetime.datetime] = mapped_column(default=get_current_time, index=True)


class StatDaily(Base):
    """A property's event counts for one day in its agent's time zone."""

    __tablename__ = "stat_daily"
    __table_args__ = (
        CheckConstraint("views >= 0 AND clicks >= 0 AND shares >= 0", name="counts_not_negative"),
    )

    property_id: Mapped[PropertyId] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    views: Mapped[int] = mapped_column(default=0)
    clicks: Mapped[int] = mapped_column(default=0)
    shares: Mapped[int] = mapped_column(default=0)


class StatTotal(Base):
    """A property's all-time event counts, so that reading them does not grow with history."""

    __tablename__ = "stat_totals"

    property_id: Mapped[PropertyId] = mapped_column(primary_key=True)
    views: Mapped[int] = mapped_column(BigInteger, default=0)
    clicks: Mapped[int] = mapped_column(BigInteger, default=0)
    shares: Mapped[int] = mapped_column(BigInteger, default=0)


class ViewDeduplication(Base):
    """The last counted view of a property by the browser whose cookie holds visitor_id."""

    __tablename__ = "view_deduplications"

    property_id: Mapped[PropertyId] = mapped_column(primary_key=True)
    visitor_id: Mapped[UUID] = mapped_column(primary_key=True)
    viewed_at: Mapped[datetime.datetime] = mapped_column(index=True)
