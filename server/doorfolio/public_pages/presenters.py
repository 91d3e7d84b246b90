"""The public view of an agent and a property.

Templates receive only these objects and never a model, so they cannot print a private field.
"""

from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import quote
from uuid import UUID
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_date

from doorfolio import labels
from doorfolio.i18n import get_format_locale, translate, translate_plural
from doorfolio.media.keys import VARIANT_WIDTHS, build_media_url, get_variant_key
from doorfolio.models import Agent, Photo, Property, TransactionType
from doorfolio.public_pages import formatting
from doorfolio.urls import build_profile_url, build_property_url

# Links between pages are root-relative, so they work under every host name of the server.
RELATIVE_BASE_URL = ""


@dataclass(frozen=True)
class PublicAgent:
    name: str
    bio: str
    licence: str
    phone: str | None
    profile_path: str
    avatar_path: str | None


@dataclass(frozen=True)
class PublicPhoto:
    path: str
    srcset: str
    width: int
    height: int


@dataclass(frozen=True)
class Price:
    transaction: TransactionType
    amount: Decimal
    text: str

    @property
    def period(self) -> str:
        return translate("/month") if self.transaction is TransactionType.RENT else ""


@dataclass(frozen=True)
class Fact:
    icon: str
    value: str
    label: str


@dataclass(frozen=True)
class PublicProperty:
    id: UUID
    path: str
    title: str
    description: str
    type_label: str
    transaction_label: str
    location: str
    address: str
    prices: list[Price]
    sale_price_per_m2: str | None
    publication_date: str | None
    facts: list[Fact]
    photos: list[PublicPhoto]


def build_public_agent(agent: Agent) -> PublicAgent:
    photo_key = agent.photo_storage_key
    return PublicAgent(
        name=agent.name,
        bio=agent.bio,
        licence=formatting.format_licence(agent.licence_number),
        phone=agent.phone,
        profile_path=build_profile_url(RELATIVE_BASE_URL, agent.slug),
        avatar_path=_build_variant_path(photo_key, min(VARIANT_WIDTHS)) if photo_key else None,
    )


def build_public_property(property_: Property, agent: Agent) -> PublicProperty:
    locale = get_format_locale(agent)
    return PublicProperty(
        id=property_.id,
        path=build_property_url(RELATIVE_BASE_URL, agent.slug, property_.slug),
        title=property_.title,
        description=property_.description,
        type_label=labels.get_property_type_label(property_.property_type),
        transaction_label=labels.get_transaction_label(property_.transaction),
        location=formatting.format_location(property_),
        address=formatting.format_public_address(property_, agent.country_code),
        prices=list_prices(property_, locale),
        sale_price_per_m2=_format_sale_price_per_m2(property_, locale),
        publication_date=_format_publication_date(property_, agent),
        facts=list_facts(property_, locale),
        photos=[_build_public_photo(photo) for photo in property_.photos],
    )


def build_whatsapp_url(e164_phone: str, message: str) -> str:
    return f"https://wa.me/{e164_phone.removeprefix('+')}?text={quote(message, safe='')}"


def list_prices(property_: Property, locale: Locale) -> list[Price]:
    """Return the prices on offer, sale first, ignoring one left from another transaction type."""
    amounts = {
        TransactionType.SALE: property_.sale_price,
        TransactionType.RENT: property_.rent_price,
    }
    return [
        Price(transaction, amount, formatting.format_price(amount, property_.currency, locale))
        for transaction, amount in amounts.items()
        if amount and property_.transaction in (transaction, TransactionType.BOTH)
    ]


def list_facts(property_: Property, locale: Locale) -> list[Fact]:
    """Return the area and the room counts that are not zero."""
    facts = []
    if area := property_.area_m2:
        facts.append(Fact("area", formatting.format_area(area, locale), translate("Area")))
    if count := property_.bedrooms:
        facts.append(Fact("bedroom", str(count), translate_plural("Bedroom", "Bedrooms", count)))
    if count := property_.bathrooms:
        facts.append(Fact("bathroom", str(count), translate_plural("Bathroom", "Bathrooms", count)))
    if count := property_.parking:
        label = translate_plural("Parking space", "Parking spaces", count)
        facts.append(Fact("parking", str(count), label))
    return facts


def _format_sale_price_per_m2(property_: Property, locale: Locale) -> str | None:
    is_for_sale = property_.transaction is not TransactionType.RENT
    if not (is_for_sale and property_.sale_price and property_.area_m2):
        return None
    unit_price = property_.sale_price / property_.area_m2
    # Farmland can cost less than one currency unit per square metre.
    decimal_places = 0 if unit_price >= 100 else 2
    return formatting.format_price(round(unit_price, decimal_places), property_.currency, locale)


def _format_publication_date(property_: Property, agent: Agent) -> str | None:
    if property_.published_at is None:
        return None
    local_time = property_.published_at.astimezone(ZoneInfo(agent.time_zone))
    return format_date(local_time, "long", get_format_locale(agent))


def _build_public_photo(photo: Photo) -> PublicPhoto:
    candidates = [
        f"{_build_variant_path(photo.storage_key, width)} {width}w" for width in VARIANT_WIDTHS
    ]
    return PublicPhoto(
        path=build_media_url(RELATIVE_BASE_URL, photo.storage_key),
        srcset=", ".join(candidates),
        width=photo.width,
        height=photo.height,
    )


def _build_variant_path(storage_key: str, width: int) -> str:
    return build_media_url(RELATIVE_BASE_URL, get_variant_key(storage_key, width))
