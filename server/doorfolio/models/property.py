from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorfolio.models.base import PRICE_TYPE, Base, Record, create_enum_type
from doorfolio.models.enums import PropertyStatus, PropertyType, RecordType, TransactionType


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("width > 0 AND height > 0", name="size_positive"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    # The photo with the lowest order is the cover.
    order: Mapped[int]


class Property(Record):
    __tablename__ = "properties"
    __table_args__ = (
        UniqueConstraint("agent_id", "slug"),
        Index(None, "agent_id", "sync_version"),
        Index(None, "agent_id", "status", "published_at"),
        CheckConstraint("title <> ''", name="title_not_empty"),
        CheckConstraint(
            "sale_price >= 0 AND rent_price >= 0 AND area_m2 >= 0", name="amounts_not_negative"
        ),
        CheckConstraint("bedrooms BETWEEN 0 AND 99", name="bedrooms_range"),
        CheckConstraint("bathrooms BETWEEN 0 AND 99", name="bathrooms_range"),
        CheckConstraint("parking BETWEEN 0 AND 99", name="parking_range"),
    )
    record_type = RecordType.PROPERTY

    slug: Mapped[str] = mapped_column(String(40))
    title: Mapped[str] = mapped_column(String(80))
    description: Mapped[str] = mapped_column(String(2000), default="")
    property_type: Mapped[PropertyType] = mapped_column(
        create_enum_type(PropertyType, constraint_name="property_type"),
        default=PropertyType.APARTMENT,
    )
    status: Mapped[PropertyStatus] = mapped_column(
        create_enum_type(PropertyStatus, constraint_name="status"), default=PropertyStatus.DRAFT
    )
    published_at: Mapped[datetime | None]

    transaction: Mapped[TransactionType | None] = mapped_column(
        create_enum_type(TransactionType, constraint_name="transaction")
    )
    sale_price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    rent_price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    currency: Mapped[str] = mapped_column(String(3))

    area_m2: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    bedrooms: Mapped[int] = mapped_column(default=0)
    bathrooms: Mapped[int] = mapped_column(default=0)
    parking: Mapped[int] = mapped_column(default=0)

    address_street: Mapped[str] = mapped_column(default="")
    address_number: Mapped[str] = mapped_column(default="")
    address_neighbourhood: Mapped[str] = mapped_column(default="")
    address_city: Mapped[str] = mapped_column(default="")
    address_state: Mapped[str] = mapped_column(default="")
    address_postal_code: Mapped[str] = mapped_column(default="")
    show_full_address: Mapped[bool] = mapped_column(default=False)

    photos: Mapped[list[Photo]] = relationship(
        order_by=Photo.order, lazy="selectin", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def photo_order(self) -> list[UUID]:
        return [photo.id for photo in self.photos]

    @photo_order.setter
    def photo_order(self, photo_ids: list[UUID]) -> None:
        """Ignore unknown ids and append omitted photos: the order may have been made offline."""
        index_by_id = {photo_id: index for index, photo_id in enumerate(photo_ids)}
        self.photos.sort(key=lambda photo: index_by_id.get(photo.id, len(photo_ids)))
        for index, photo in enumerate(self.photos):
            photo.order = index
