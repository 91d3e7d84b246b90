"""Field types that several request and response bodies share."""

import re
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

AGENT_SLUG_PATTERN = r"^[a-z0-9-]{3,40}$"
CURRENCY_CODES = list_currencies()
TIME_ZONE_NAMES = available_timezones()

ValueT = TypeVar("ValueT")


def normalize_email(text: str) -> str | None:
    """Return text trimmed and in lower-case ASCII, or None if it is not an e-mail address."""
    address = text.strip()
    # The email package decodes "=?" as an RFC 2047 encoded word, which would change the recipient.
    if len(address) > MAX_EMAIL_LENGTH or "=?" in address:
        return None
    try:
        # An accent before the "@" is a typing error, and most mail servers refuse it.
        parts = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return None
    return f"{parts.local_part}@{parts.ascii_domain}".lower()


def remove_duplicates(items: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(items))


def _validate_email_address(text: str) -> str:
    address = normalize_email(text)
    if address is None:
        raise ValueError(translate("Enter a valid e-mail address."))
    return address


def _validate_agent_slug(slug: str) -> str:
    if not re.fullmatch(AGENT_SLUG_PATTERN, slug):
        raise ValueError(
            translate(
                "Use 3 to 40 lowercase letters, numbers or hyphens, with no spaces or accents."
            )
        )
    return slug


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


def _convert_null_to_empty_text(value: object) -> object:
    return "" if value is None else value


def _convert_blank_text_to_null(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _reject_text(value: object) -> object:
    """Refuse numeric text, which is ambiguous: "150.000" is 150 or 150000 by country."""
    if isinstance(value, str):
        raise ValueError(translate("Enter a number."))
    return value


# A client may clear an optional field with either null or "".
OptionalText = Annotated[ValueT, BeforeValidator(_convert_null_to_empty_text)]
Nullable = Annotated[ValueT | None, BeforeValidator(_convert_blank_text_to_null)]

AgentSlug = Annotated[
    str,
    AfterValidator(_validate_agent_slug),
    WithJsonSchema({"type": "string", "pattern": AGENT_SLUG_PATTERN}),
]
PersonName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
ShortText = OptionalText[Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)]]
Notes = OptionalText[Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH)]]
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
