"""What link previews and search engines read: Open Graph values and schema.org JSON-LD."""

from collections.abc import Sequence
from dataclasses import dataclass

from doorfolio import labels
from doorfolio.i18n import get_format_locale, translate
from doorfolio.media.keys import build_media_url, get_preview_key
from doorfolio.models import Agent, Property, PropertyType, TransactionType
from doorfolio.public_pages import formatting
from doorfolio.public_pages.presenters import Fact, Price, list_facts, list_prices
from doorfolio.public_pages.schemas import ProfileFilter
from doorfolio.urls import build_profile_url, build_property_url

JsonObject = dict[str, object]

SCHEMA_TYPES = {PropertyType.APARTMENT: "Apartment", PropertyType.HOUSE: "House"}
# UN/CEFACT unit codes, which schema.org uses.
SQUARE_METRE_CODE = "MTK"
MONTH_CODE = "MON"


@dataclass(frozen=True)
class PageMetadata:
    title: str
    description: str
    url: str | None = None
    image_url: str | None = None
    structured_data: JsonObject | None = None
    is_indexable: bool = False


def build_profile_metadata(
    agent: Agent, properties: Sequence[Property], profile_filter: ProfileFilter, base_url: str
) -> PageMetadata:
    default_description = translate("Properties for sale and for rent by {name}.", name=agent.name)
    image_key = agent.photo_storage_key or _find_cover_key(properties)
    return PageMetadata(
        title=f"{agent.name} · {translate('Real estate agent')}",
        description=agent.bio or default_description,
        url=build_profile_url(base_url, agent.slug) + profile_filter.build_query_string(),
        image_url=_build_preview_url(base_url, image_key),
        structured_data=_describe_agent(agent, base_url),
        is_indexable=True,
    )


def build_property_metadata(agent: Agent, property_: Property, base_url: str) -> PageMetadata:
    locale = get_format_locale(agent)
    url = build_property_url(base_url, agent.slug, property_.slug)
    prices = list_prices(property_, locale)
    summary_parts = [
        *map(_summarize_price, prices),
        formatting.format_location(property_),
        *map(_summarize_fact, list_facts(property_, locale)),
    ]
    return PageMetadata(
        title=property_.title,
        description=" · ".join(summary_parts),
        url=url,
        image_url=_build_preview_url(base_url, _find_cover_key([property_])),
        structured_data={
            "@type": "RealEstateListing",
            "name": property_.title,
            "description": property_.description,
            "url": url,
            "datePosted": property_.published_at and property_.published_at.isoformat(),
            "image": [build_media_url(base_url, photo.storage_key) for photo in property_.photos],
            "offers": [_describe_offer(price, property_.currency) for price in prices],
            "about": _describe_accommodation(property_, agent.country_code),
            "provider": _describe_agent(agent, base_url),
        },
        is_indexable=True,
    )


def build_shortlist_metadata(
    agent: Agent, properties: Sequence[Property], path: str, base_url: str
) -> PageMetadata:
    return PageMetadata(
        title=translate("Properties picked for you"),
        description=translate(
            "Mark the ones you like, and {name} will see your answers.", name=agent.name
        ),
        url=base_url + path,
        image_url=_build_preview_url(base_url, _find_cover_key(properties)),
    )


def _find_cover_key(properties: Sequence[Property]) -> str | None:
    return next((photo.storage_key for property_ in properties for photo in property_.photos), None)


def _build_preview_url(base_url: str, storage_key: str | None) -> str | None:
    return build_media_url(base_url, get_preview_key(storage_key)) if storage_key else None


def _summarize_price(price: Price) -> str:
    return f"{labels.get_transaction_label(price.transaction)}: {price.text}{price.period}"


def _summarize_fact(fact: Fact) -> str:
    return fact.value if fact.icon == "area" else f"{fact.value} {fact.label.lower()}"


def _describe_agent(agent: Agent, base_url: str) -> JsonObject:
    return _omit_empty_values(
        {
            "@type": "RealEstateAgent",
            "name": agent.name,
            "url": build_profile_url(base_url, agent.slug),
            "telephone": agent.phone,
            "image": agent.photo_storage_key and build_media_url(base_url, agent.photo_storage_key),
        }
    )


def _describe_offer(price: Price, currency: str) -> JsonObject:
    amount = {"price": float(price.amount), "priceCurrency": currency}
    if price.transaction is TransactionType.SALE:
        return {"@type": "Offer", **amount}
    return {
        "@type": "Offer",
        **amount,
        "businessFunction": "http://purl.org/goodrelations/v1#LeaseOut",
        "priceSpecification": {"@type": "UnitPriceSpecification", **amount, "unitCode": MONTH_CODE},
    }


def _describe_accommodation(property_: Property, country_code: str) -> JsonObject:
    return {
        "@type": SCHEMA_TYPES.get(property_.property_type, "Accommodation"),
        "address": _describe_address(property_, country_code),
        "floorSize": {
            "@type": "QuantitativeValue",
            "value": float(property_.area_m2 or 0),
            "unitCode": SQUARE_METRE_CODE,
        },
        "numberOfBedrooms": property_.bedrooms,
        "numberOfBathroomsTotal": property_.bathrooms,
    }


def _describe_address(property_: Property, country_code: str) -> JsonObject:
    address: JsonObject = {
        "@type": "PostalAddress",
        "addressLocality": property_.address_city,
        "addressRegion": property_.address_state,
    }
    if property_.show_full_address:
        address["streetAddress"] = formatting.format_street(property_, country_code)
        address["postalCode"] = property_.address_postal_code
    return _omit_empty_values(address)


def _omit_empty_values(json_object: JsonObject) -> JsonObject:
    return {key: value for key, value in json_object.items() if value}
