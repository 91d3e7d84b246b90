"""Converts phone numbers, as people type them, to E.164."""

import re

import phonenumbers

BRAZIL_CALLING_CODE = 55
MEXICO_CALLING_CODE = 52
BRAZIL_EIGHT_DIGIT_MOBILE = re.compile(r"(?P<area_code>\d{2})(?P<subscriber>[6-9]\d{7})")
MEXICO_PREFIXED_MOBILE = re.compile(r"1(?P<national_number>\d{10})")


def normalize_phone(text: str, country_code: str) -> str | None:
    """Return text in E.164, or None if it is not a valid number.

    country_code is the ISO 3166 region assumed for a number without a calling code.
    """
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        return None
    _convert_legacy_mobile(number)
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _convert_legacy_mobile(number: phonenumbers.PhoneNumber) -> None:
    """Add Brazil's ninth digit or drop Mexico's 1: WhatsApp still shows the retired forms."""
    digits = str(number.national_number)
    if number.country_code == BRAZIL_CALLING_CODE and (
        match := BRAZIL_EIGHT_DIGIT_MOBILE.fullmatch(digits)
    ):
        number.national_number = int(f"{match['area_code']}9{match['subscriber']}")
    if number.country_code == MEXICO_CALLING_CODE and (
        match := MEXICO_PREFIXED_MOBILE.fullmatch(digits)
    ):
        number.national_number = int(match["national_number"])
