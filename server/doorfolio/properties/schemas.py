from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, StrictBool, StringConstraints

from doorfolio.fields import (
    Area,
    CurrencyCode,
    DecimalNumber,
    IdList,
    OptionalText,
    Price,
    RoomCount,
    ShortText,
)
from doorfolio.media.keys import build_media_url
from doorfolio.models import Agent, Photo, Property, PropertyStatus, PropertyType, TransactionType
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.sync.pagination import RecordPage
from doorfolio.sync.writes import RecordCreate
from doorfolio.urls import build_property_url

Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
Description = OptionalText[Annotated[str, StringConstraints(max_length=2000)]]


class AddressUpdate(RequestModel):
    street: ShortText | MISSING = MISSING
    number: ShortText | MISSING = MISSING
    neighbourhood: ShortText | MISSING = MISSING
    city: ShortText | MISSING = MISSING
    state: ShortText | MISSING = MISSING
    postal_code: ShortText | MISSING = MISSING


class PropertyFields(RequestModel):
    description: Description | MISSING = MISSING
    property_type: PropertyType | MISSING = MISSING
    status: PropertyStatus | MISSING = MISSING
    transaction: TransactionType | MISSING | None = MISSING
    sale_price: Price | MISSING | None = MISSING
    rent_price: Price | MISSING | None = MISSING
    currency: CurrencyCode | MISSING = MISSING
    area_m2: Area | MISSING | None = MISSING
    bedrooms: RoomCount | MISSING = MISSING
    bathrooms: RoomCount | MISSING = MISSING
    parking: RoomCount | MISSING = MISSING
    address: AddressUpdate | MISSING = MISSING
    show_full_address: StrictBool | MISSING = MISSING


class PropertyCreate(PropertyFields, RecordCreate):
    title: Title


class PropertyUpdate(PropertyFields):
    title: Title | MISSING = MISSING
    photo_order: IdList | MISSING = MISSING


class Address(ResponseModel):
    street: str
    number: str
    neighbourhood: str
    city: str
    state: str
    postal_code: str


class PhotoResponse(ResponseModel):
    id: UUID
    storage_key: str
    url: str
    width: int
    height: int
    order: int
    # Pending and failed photos exist only on the device.
    upload_state: Literal["uploaded"] = "uploaded"


class PropertyResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    slug: str
    public_url: str
    title: str
    description: str
    property_type: PropertyType
    status: PropertyStatus
    transaction: TransactionType | None
    sale_price: DecimalNumber | None
    rent_price: DecimalNumber | None
    currency: str
    area_m2: DecimalNumber | None
    bedrooms: int
    bathrooms: int
    parking: int
    address: Address
    show_full_address: bool
    photos: list[PhotoResponse]
    created_at: datetime
    updated_at: datetime
    published_at: datetime | None


class PropertyPage(RecordPage[PropertyResponse]):
    pass


def build_photo_response(photo: Photo, base_url: str) -> PhotoResponse:
    return PhotoResponse(
        id=photo.id,
        storage_key=photo.storage_key,
        url=build_media_url(base_url, photo.storage_key),
        width=photo.width,
        height=photo.height,
        order=photo.order,
    )


def build_property_response(property_: Property, agent: Agent, base_url: str) -> PropertyResponse:
    return PropertyResponse(
        id=property_.id,
        agent_id=property_.agent_id,
        slug=property_.slug,
        public_url=build_property_url(base_url, agent.slug, property_.slug),
        title=property_.title,
        description=property_.description,
        property_type=property_.property_type,
        status=property_.status,
        transaction=property_.transaction,
        sale_price=property_.sale_price,
        rent_price=property_.rent_price,
        currency=property_.currency,
        area_m2=property_.area_m2,
        bedrooms=property_.bedrooms,
        bathrooms=property_.bathrooms,
        parking=property_.parking,
        address=_build_address(property_),
        show_full_address=property_.show_full_address,
        photos=[build_photo_response(photo, base_url) for photo in property_.photos],
        created_at=property_.created_at,
        updated_at=property_.updated_at,
        published_at=property_.published_at,
    )


def _build_address(property_: Property) -> Address:
    return Address(
        street=property_.address_street,
        number=property_.address_number,
        neighbourhood=property_.address_neighbourhood,
        city=property_.address_city,
        state=property_.address_state,
        postal_code=property_.address_postal_code,
    )
