"""Field types that several request and response bodies share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, TypeVar
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import list_currencies
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from doorfolio.i18n import match_locale, translate
from doorfolio.models import Language

MAX_NAME_LENGTH = 120
MAX_NOTES_LENGTH = 5000
MAX_EMAIL_LENGTH = 254
MAX_ID_COUNT = 1000
MAX_PRICE = 10**12
MAX_AREA = 10**9
MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)

CURRENCY_CODES = list_currencies()
TIME_ZONE_NAMES = available_timezones()

ItemT = TypeVar("ItemT")


def normalize_email(text: str) -> str | None:
    """Return text trimmed and in lower case, or None if it is not an e-mail address."""
    address = text.strip()
    # The email package decodes "=?" as an RFC 2047 encoded word, which would change the recipient.
    if len(address) > MAX_EMAIL_LENGTH or "=?" in address:
        return None
    try:
        return validate_email(address, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return None


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def _validate_email_address(text: str) -> str:
    address = normalize_email(text)
    if address is None:
        raise ValueError(translate("Enter a valid e-mail address."))
    return address


def _validate_country_code(country_code: str) -> str:
    if country_code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(translate("Choose a country from the list."))
    return country_code


def _validate_currency_code(currency: str) -> str:
    if currency not in CURRENCY_CODES:
        raise ValueError(translate("Choose a currency from the list."))
    return currency


def _validate_time_zone_name(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError(translate("Choose a time zone from the list."))
    return time_zone


def _convert_to_language(language_tag: str) -> Language:
    return match_locale(language_tag)


def _convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(translate("Check the year of this date."))
    return timestamp.astimezone(UTC)


def _reject_text(value: object) -> object:
    """Refuse numeric text, which is ambiguous: "150.000" is 150 or 150000 by country."""
    if isinstance(value, str):
        raise ValueError(translate("Enter a number."))
    return value


AgentSlug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{3,40}$")]
PersonName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH)]
# A service converts it to E.164, because that needs the agent's country.
PhoneText = Annotated[str, StringConstraints(max_length=50)]
EmailAddress = Annotated[
    str,
    AfterValidator(_validate_email_address),
    WithJsonSchema({"type": "string", "format": "email", "maxLength": MAX_EMAIL_LENGTH}),
]

CountryCode = Annotated[
    str, StringConstraints(to_upper=True), AfterValidator(_validate_country_code)
]
CurrencyCode = Annotated[
    str, StringConstraints(to_upper=True), AfterValidator(_validate_currency_code)
]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone_name)]
LocaleTag = Annotated[str, AfterValidator(_convert_to_language)]

Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
RoomCount = Annotated[int, Field(strict=True, ge=0, le=99)]
Price = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PRICE, decimal_places=2),
    BeforeValidator(_reject_text),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_PRICE}),
]
Area = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AREA, decimal_places=2),
    BeforeValidator(_reject_text),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_AREA}),
]
IdList = Annotated[list[UUID], Field(max_length=MAX_ID_COUNT), AfterValidator(remove_duplicates)]
# Pydantic would write a Decimal as a JSON string.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
