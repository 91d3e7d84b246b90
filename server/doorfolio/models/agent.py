from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, VersionedRow, create_enum_type
from doorfolio.models.enums import Language, PlanTier, ThemeMode


class Agent(VersionedRow):
    """An account. Its sync_version is the latest version given to any row of the account."""

    __tablename__ = "agents"
    __table_args__ = (
        CheckConstraint("slug ~ '^[a-z0-9-]{3,40}$'", name="slug_format"),
        CheckConstraint("theme_primary ~* '^#[0-9a-f]{6}$'", name="theme_primary_format"),
        CheckConstraint("theme_accent ~* '^#[0-9a-f]{6}$'", name="theme_accent_format"),
        CheckConstraint("lead_count >= 0 AND visit_count >= 0", name="counts_not_negative"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored in lower case, so that the unique constraint ignores case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)

    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    bio: Mapped[str] = mapped_column(String(500), default="")
    phone: Mapped[str | None]
    licence_number: Mapped[str] = mapped_column(default="")
    photo_storage_key: Mapped[str | None] = mapped_column(index=True)

    theme_primary: Mapped[str] = mapped_column(default="#0A6FB0")
    theme_accent: Mapped[str] = mapped_column(default="#01E8AD")
    theme_mode: Mapped[ThemeMode] = mapped_column(
        create_enum_type(ThemeMode, constraint_name="theme_mode"), default=ThemeMode.LIGHT
    )

    country_code: Mapped[str] = mapped_column(String(2), default="US")
    currency: Mapped[str] = mapped_column(String(3), default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    locale: Mapped[Language] = mapped_column(
        create_enum_type(Language, constraint_name="locale"), default=Language.ENGLISH
    )

    plan: Mapped[PlanTier] = mapped_column(
        create_enum_type(PlanTier, constraint_name="plan"), default=PlanTier.FREE
    )
    plan_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    upgrade_requested_at: Mapped[datetime | None]

    # The version of the latest change to this row's own synced fields.
    profile_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # The latest SyncCheckpoint; null until the account's first write.
    sync_checkpoint_id: Mapped[UUID | None]
    # Maintained under the row lock, so that checking a cap does not count rows.
    lead_count: Mapped[int] = mapped_column(default=0)
    visit_count: Mapped[int] = mapped_column(default=0)


class ReservedSlug(Base):
    """A slug that an agent uses or once used. It outlives the account, with a null agent_id."""

    __tablename__ = "reserved_slugs"

    slug_hash: Mapped[str] = mapped_column(primary_key=True)
    agent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agents.id", ondelete="SET NULL"), index=True
    )
