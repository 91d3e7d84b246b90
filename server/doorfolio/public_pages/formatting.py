"""Property and agent values as text for clients, translated into the current locale."""

from decimal import Decimal

from babel import Locale
from babel.numbers import format_currency, format_decimal

from doorfolio.i18n import translate
from doorfolio.models import Property

NUMBER_BEFORE_STREET_COUNTRIES = {"AU", "CA", "FR", "GB", "IE", "IN", "NZ", "PH", "SG", "US", "ZA"}


def format_price(amount: Decimal, currency: str, locale: Locale) -> str:
    """Format `amount` for `locale`, without decimals if it is a whole number."""
    pattern = locale.currency_formats["standard"].pattern
    if amount == amount.to_integral_value():
        pattern = pattern.replace(".00", "")
    return format_currency(amount, currency, pattern, locale, currency_digits=False)


def format_area(area_m2: Decimal, locale: Locale) -> str:
    return f"{format_decimal(area_m2, locale=locale)}\N{NO-BREAK SPACE}m²"


def format_licence(licence_number: str) -> str:
    """Prefix `licence_number` with its label, unless it is empty or was typed with the label."""
    label = translate("Licence")
    if not licence_number or licence_number.casefold().startswith(label.casefold()):
        return licence_number
    return f"{label} {licence_number}"


def format_location(property_: Property) -> str:
    """Return the neighbourhood, city and state, which are always public."""
    return _join_parts(
        property_.address_neighbourhood, property_.address_city, property_.address_state
    )


def format_public_address(property_: Property, country_code: str) -> str:
    """Return the location, with street and postal code only if show_full_address is set."""
    if not property_.show_full_address:
        return format_location(property_)
    return _join_parts(
        format_street(property_, country_code),
        format_location(property_),
        property_.address_postal_code,
    )


def format_street(property_: Property, country_code: str) -> str:
    if country_code in NUMBER_BEFORE_STREET_COUNTRIES:
        return f"{property_.address_number} {property_.address_street}".strip()
    return _join_parts(property_.address_street, property_.address_number)


def _join_parts(*parts: str) -> str:
    return ", ".join(part for part in parts if part)
