"""Converts phone numbers, as people type them, to E.164."""

import re

import phonenumbers

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate

BRAZIL_CALLING_CODE = 55
MEXICO_CALLING_CODE = 52
BRAZIL_EIGHT_DIGIT_MOBILE = re.compile(r"(?P<area_code>\d{2})(?P<subscriber>[6-9]\d{7})")
MEXICO_PREFIXED_MOBILE = re.compile(r"1(?P<national_number>\d{10})")
# "98888-777" is a nine-digit mobile that lacks a digit, not an eight-digit one.
BRAZIL_TRUNCATED_MOBILE = re.compile(r"\b9\d{4}\D\d{3}$")
TRAILING_LABEL_PATTERN = re.compile(r"(?<=\d)\D+$")
# phonenumbers drops a single letter, such as an O typed for a zero. An x starts an extension.
MISTYPED_DIGIT_PATTERN = re.compile(r"\d\W*[a-wyz]\W*\d", re.IGNORECASE)


def normalize_phone(text: str, country_code: str) -> str | None:
    """Return text in E.164, or None if it is not a valid number.

    country_code is the ISO 3166 region assumed for a number without a calling code.
    """
    # phonenumbers reads letters, such as those of "(WhatsApp)", as keypad digits.
    unlabeled_text = TRAILING_LABEL_PATTERN.sub("", " ".join(text.split()))
    if phonenumbers.is_alpha_number(unlabeled_text) or MISTYPED_DIGIT_PATTERN.search(text):
        return None
    try:
        number = phonenumbers.parse(unlabeled_text, country_code)
    except phonenumbers.NumberParseException:
        return None
    is_brazilian = number.country_code == BRAZIL_CALLING_CODE
    if is_brazilian and BRAZIL_TRUNCATED_MOBILE.search(unlabeled_text):
        return None
    _convert_legacy_mobile(number)
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_phone_field(text: str | None, country_code: str) -> str | None:
    """Return an optional phone field in E.164. Raise InvalidInputError for an invalid number."""
    if text is None or not text.strip():
        return None
    phone = normalize_phone(text, country_code)
    if phone is None:
        message = translate("Enter a valid phone number, including the area code.")
        raise InvalidInputError({"phone": message})
    return phone


def format_phone(e164_phone: str) -> str:
    number = phonenumbers.parse(e164_phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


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
