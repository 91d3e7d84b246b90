"""Create every table."""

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

    op.create_table(
        "plan_limits",
        sa.Column("tier", sa.String(20), nullable=False),
        sa.Column("max_properties", sa.Integer(), nullable=False),
        sa.Column("max_photos_per_property", sa.Integer(), nullable=False),
        sa.Column("terms_text_by_language", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint("max_properties > 0 AND max_photos_per_property > 0", name="positive"),
        sa.CheckConstraint("tier IN ('free', 'premium')", name="tier"),
        sa.PrimaryKeyConstraint("tier"),
    )

    op.create_table(
        "offers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title_by_language", postgresql.JSONB(), nullable=False),
        sa.Column("price", sa.Numeric(precision=15, scale=2), nullable=False),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("period_months", sa.Integer(), nullable=False),
        sa.CheckConstraint("price > 0 AND period_months > 0", name="positive"),
        sa.PrimaryKeyConstraint("id"),
    )

    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.String(40), nullable=False),
        sa.Column("title", sa.String(80), nullable=False),
        sa.Column("description", sa.String(2000), nullable=False),
        sa.Column("property_type", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transaction", sa.String(20), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("rent_price", sa.Numeric(precision=15, scale=2), nullable=True),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("area_m2", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("bedrooms", sa.Integer(), nullable=False),
        sa.Column("bathrooms", sa.Integer(), nullable=False),
        sa.Column("parking", sa.Integer(), nullable=False),
        sa.Column("address_street", sa.Text(), nullable=False),
        sa.Column("address_number", sa.Text(), nullable=False),
        sa.Column("address_neighbourhood", sa.Text(), nullable=False),
        sa.Column("address_city", sa.Text(), nullable=False),
        sa.Column("address_state", sa.Text(), nullable=False),
        sa.Column("address_postal_code", sa.Text(), nullable=False),
        sa.Column("show_full_address", sa.Boolean(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("title <> ''", name="title_not_empty"),
        sa.CheckConstraint("bathrooms BETWEEN 0 AND 99", name="bathrooms_range"),
        sa.CheckConstraint("bedrooms BETWEEN 0 AND 99", name="bedrooms_range"),
        sa.CheckConstraint("parking BETWEEN 0 AND 99", name="parking_range"),
        sa.CheckConstraint(
            "sale_price >= 0 AND rent_price >= 0 AND area_m2 >= 0", name="amounts_not_negative"
        ),
        sa.CheckConstraint(
            "property_type IN ('apartment', 'house', 'land', 'commercial', 'other')",
            name="property_type",
        ),
        sa.CheckConstraint("status IN ('draft', 'active', 'inactive')", name="status"),
        sa.CheckConstraint("transaction IN ('sale', 'rent', 'both')", name="transaction"),
        sa.ForeignKeyConstraint(["agent_id"], ["agents.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("agent_id", "slug"),
    )
    op.create_index(
        "ix_properties_agent_id_status_published_at",
        "properties",
        ["agent_id", "status", "published_at"],
    )
    op.create_index(
        "ix_properties_agent_id_sync_version", "properties", ["agent_id", "sync_version"]
    )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.CheckConstraint("width > 0 AND height > 0", name="size_positive"),
        sa.ForeignKeyConstraint(["property_id"], ["properties.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("storage_key"),
    )
    op.create_index("ix_photos_property_id", "photos", ["property_id"])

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
    op.drop_table("sync_checkpoints")
    op.drop_table("applied_operations")
    op.drop_table("tombstones")
    op.drop_table("shortlists")
    op.drop_table("enquiries")
    op.drop_table("visits")
    op.drop_table("leads")
    op.drop_table("photos")
    op.drop_table("properties")
    op.drop_table("offers")
    op.drop_table("plan_limits")
    op.drop_table("rate_limit_counters")
    op.drop_table("recovery_codes")
    op.drop_table("session_tokens")
    op.drop_table("reserved_slugs")
    op.drop_table("agents")
