"""Create agents and the tables behind authentication."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("bio", sa.String(500), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=False),
        sa.Column("photo_storage_key", sa.Text(), nullable=True),
        sa.Column("theme_primary", sa.Text(), nullable=False),
        sa.Column("theme_accent", sa.Text(), nullable=False),
        sa.Column("theme_mode", sa.String(20), nullable=False),
        sa.Column("country_code", sa.String(2), nullable=False),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("locale", sa.String(20), nullable=False),
        sa.Column("plan", sa.String(20), nullable=False),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("upgrade_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("profile_version", sa.BigInteger(), nullable=False),
        sa.Column("sync_checkpoint_id", sa.Uuid(), nullable=True),
        sa.Column("lead_count", sa.Integer(), nullable=False),
        sa.Column("visit_count", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("slug ~ '^[a-z0-9-]{3,40}$'", name="slug_format"),
        sa.CheckConstraint("theme_accent ~* '^#[0-9a-f]{6}$'", name="theme_accent_format"),
        sa.CheckConstraint("theme_primary ~* '^#[0-9a-f]{6}$'", name="theme_primary_format"),
        sa.CheckConstraint("lead_count >= 0 AND visit_count >= 0", name="counts_not_negative"),
        sa.CheckConstraint("theme_mode IN ('light', 'dark')", name="theme_mode"),
        sa.CheckConstraint("locale IN ('en', 'pt-BR', 'es')", name="locale"),
        sa.CheckConstraint("plan IN ('free', 'premium')", name="plan"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
        sa.UniqueConstraint("slug"),
    )
    op.create_index("ix_agents_deletion_requested_at", "agents", ["deletion_requested_at"])
    op.create_index("ix_agents_photo_storage_key", "agents", ["photo_storage_key"])
    op.create_index("ix_agents_plan_expires_at", "agents", ["plan_expires_at"])

    op.create_table(
        "reserved_slugs",
        sa.Column("slug_hash", sa.Text(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("slug_hash"),
    )
    op.create_index("ix_reserved_slugs_agent_id", "reserved_slugs", ["agent_id"])

    op.create_table(
        "session_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index("ix_session_tokens_agent_id", "session_tokens", ["agent_id"])
    op.create_index("ix_session_tokens_last_used_at", "session_tokens", ["last_used_at"])

    op.create_table(
        "recovery_codes",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("agent_id"),
    )

    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        prefixes=["UNLOGGED"],
    )
    op.create_index("ix_rate_limit_counters_expires_at", "rate_limit_counters", ["expires_at"])


def downgrade() -> None:
    op.drop_table("rate_limit_counters")
    op.drop_table("recovery_codes")
    op.drop_table("session_tokens")
    op.drop_table("reserved_slugs")
    op.drop_table("agents")
