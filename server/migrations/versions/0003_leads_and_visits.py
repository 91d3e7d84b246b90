"""Create leads, visits, enquiries and shortlists."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("interest", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("property_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notes", sa.String(5000), nullable=False),
        sa.Column("follow_up_on", sa.Date(), nullable=True),
        sa.Column("purchase_budget", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("rent_budget", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("property_types", postgresql.ARRAY(sa.String(20)), nullable=False),
        sa.Column("min_bedrooms", sa.Integer(), nullable=True),
        sa.Column("neighbourhoods", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("name <> ''", name="name_not_empty"),
        sa.CheckConstraint("phone ~ '^[+][1-9][0-9]+$'", name="phone_e164"),
        sa.CheckConstraint("min_bedrooms BETWEEN 0 AND 99", name="min_bedrooms_range"),
        sa.CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="has_contact"),
        sa.CheckConstraint(
            "purchase_budget >= 0 AND rent_budget >= 0", name="budgets_not_negative"
        ),
        sa.CheckConstraint("interest IN ('buy', 'rent', 'both')", name="interest"),
        sa.CheckConstraint(
            "status IN ('new', 'contacted', 'visiting', 'negotiating', 'won', 'lost')",
            name="status",
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_leads_agent_id_created_at_id", "leads", ["agent_id", "created_at", "id"])
    op.create_index("ix_leads_agent_id_email", "leads", ["agent_id", "email"])
    op.create_index("ix_leads_agent_id_phone", "leads", ["agent_id", "phone"])
    op.create_index("ix_leads_agent_id_sync_version", "leads", ["agent_id", "sync_version"])
    op.create_index("ix_leads_property_ids", "leads", ["property_ids"], postgresql_using="gin")

    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("property_title", sa.Text(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("notes", sa.String(5000), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_min BETWEEN 15 AND 480", name="duration_range"),
        sa.CheckConstraint(
            "status IN ('scheduled', 'done', 'cancelled', 'no_show')", name="status"
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_visits_agent_id_created_at_id", "visits", ["agent_id", "created_at", "id"])
    op.create_index("ix_visits_agent_id_sync_version", "visits", ["agent_id", "sync_version"])
    op.create_index("ix_visits_lead_id", "visits", ["lead_id"])
    op.create_index("ix_visits_property_id", "visits", ["property_id"])

    op.create_table(
        "enquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("property_title", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("message", sa.String(5000), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="has_contact"),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_enquiries_agent_id_created_at_id", "enquiries", ["agent_id", "created_at", "id"]
    )
    op.create_index("ix_enquiries_agent_id_sync_version", "enquiries", ["agent_id", "sync_version"])
    op.create_index("ix_enquiries_lead_id", "enquiries", ["lead_id"])
    op.create_index("ix_enquiries_property_id", "enquiries", ["property_id"])

    op.create_table(
        "shortlists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("property_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("answers", postgresql.JSONB(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token"),
    )
    op.create_index(
        "ix_shortlists_agent_id_created_at_id", "shortlists", ["agent_id", "created_at", "id"]
    )
    op.create_index(
        "ix_shortlists_agent_id_sync_version", "shortlists", ["agent_id", "sync_version"]
    )
    op.create_index("ix_shortlists_lead_id", "shortlists", ["lead_id"])
    op.create_index(
        "ix_shortlists_property_ids", "shortlists", ["property_ids"], postgresql_using="gin"
    )


def downgrade() -> None:
    op.drop_table("shortlists")
    op.drop_table("enquiries")
    op.drop_table("visits")
    op.drop_table("leads")
