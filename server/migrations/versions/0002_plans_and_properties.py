"""Create plan limits, offers, properties and photos."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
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


def downgrade() -> None:
    op.drop_table("photos")
    op.drop_table("properties")
    op.drop_table("offers")
    op.drop_table("plan_limits")
