"""Create the tables that record deletions, applied operations and checkpoints."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "tombstones",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.String(20), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("property_title", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "record_type IN ('agent', 'property', 'lead', 'visit', 'enquiry', 'shortlist')",
            name="record_type",
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("agent_id", "record_type", "record_id"),
    )
    op.create_index(
        "ix_tombstones_agent_id_sync_version", "tombstones", ["agent_id", "sync_version"]
    )

    op.create_table(
        "applied_operations",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("agent_id", "idempotency_key"),
    )
    op.create_index("ix_applied_operations_created_at", "applied_operations", ["created_at"])

    op.create_table(
        "sync_checkpoints",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("agent_id", "id"),
    )
    op.create_index("ix_sync_checkpoints_created_at", "sync_checkpoints", ["created_at"])


def downgrade() -> None:
    op.drop_table("sync_checkpoints")
    op.drop_table("applied_operations")
    op.drop_table("tombstones")
