"""Create the statistics tables."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "stat_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(20), nullable=False),
        sa.Column("source", sa.String(20), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("type IN ('view', 'click', 'share')", name="type"),
        sa.CheckConstraint("source IN ('profile', 'direct', 'app')", name="source"),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_stat_events_agent_id", "stat_events", ["agent_id"])
    op.create_index("ix_stat_events_at", "stat_events", ["at"])
    op.create_index("ix_stat_events_property_id", "stat_events", ["property_id"])

    op.create_table(
        "stat_daily",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("views", sa.Integer(), nullable=False),
        sa.Column("clicks", sa.Integer(), nullable=False),
        sa.Column("shares", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "views >= 0 AND clicks >= 0 AND shares >= 0", name="counts_not_negative"
        ),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id", "date"),
    )

    op.create_table(
        "stat_totals",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("views", sa.BigInteger(), nullable=False),
        sa.Column("clicks", sa.BigInteger(), nullable=False),
        sa.Column("shares", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id"),
    )

    op.create_table(
        "view_deduplications",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("property_id", "visitor_id"),
    )
    op.create_index("ix_view_deduplications_viewed_at", "view_deduplications", ["viewed_at"])


def downgrade() -> None:
    op.drop_table("view_deduplications")
    op.drop_table("stat_totals")
    op.drop_table("stat_daily")
    op.drop_table("stat_events")
