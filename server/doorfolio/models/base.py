"""The declarative base and the columns that several tables share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from doorfolio.models.enums import RecordType

# 15 significant digits survive the conversion to a JSON number unchanged.
PRICE_TYPE = Numeric(15, 2)

AgentId = Annotated[UUID, mapped_column(ForeignKey("agents.id", ondelete="CASCADE"))]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def create_enum_type(enum_class: type[StrEnum], *, constraint_name: str | None = None) -> Enum:
    """Store enum_class by value as text, with a CHECK constraint if constraint_name is given."""
    return Enum(
        enum_class,
        name=constraint_name,
        native_enum=False,
        create_constraint=constraint_name is not None,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


class VersionedRow(Base):
    """A row that devices cache and edit offline."""

    __abstract__ = True

    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Maps an attribute name to the ISO 8601 time of the edit that last set it.
    field_edit_times: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Record(VersionedRow):
    """A versioned row that belongs to one agent."""

    __abstract__ = True

    record_type: ClassVar[RecordType]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    agent_id: Mapped[AgentId] = mapped_column(sort_order=-1)
