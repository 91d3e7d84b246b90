"""Finds the phone numbers in the cells of one imported row."""

import re

import phonenumbers

from doorfolio.i18n import translate
from doorfolio.lead_import.contacts import RawContact
from doorfolio.lead_import.errors import InvalidRowError
from doorfolio.phones import normalize_phone

MAX_QUOTED_LENGTH = 40
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[eE]\+?\d")
# A numeric cell is saved as "5531988887777.0" or "5531988887777,00".
ZERO_FRACTION_PATTERN = re.compile(r"(?<=\d{7})[.,]00?$")
GROUPED_NUMBER_PATTERN = re.compile(r"\d{1,3}(?:,\d{3})+")
# Google Contacts joins values with " ::: ". A slash after a short prefix is part of one number.
PHONE_SEPARATOR_PATTERN = re.compile(r":::|[,;|\n]|(?<=[\d\s.()-]{8})/|\s(?:or|ou|o|e|y)\s")


def select_phone(contact: RawContact, country_code: str) -> tuple[str | None, list[str]]:
    """Return the lead's phone in E.164, a mobile if there is one, and the row's other numbers.

    Raise InvalidRowError if the row has numbers and none is valid. A lead saved without its phone
    would count as already present when the corrected file is imported.
    """
    texts = [text for cell in contact.phone_texts for text in _split_cell(cell)]
    if not texts:
        return None, []
    phones_by_text = {text: _parse_phone(text, contact.area_code, country_code) for text in texts}
    phones = [phone for phone in phones_by_text.values() if phone]
    if not phones:
        raise InvalidRowError(_describe_invalid_phone(texts[0]))
    selected_phone = phones[0] if len(phones) == 1 else max(phones, key=_is_mobile)
    other_texts = [text for text, phone in phones_by_text.items() if phone != selected_phone]
    return selected_phone, other_texts


def _split_cell(cell: str) -> list[str]:
    """Return the parts of cell that hold digits, which leaves out "n/a" and "#DIV/0!"."""
    if SCIENTIFIC_NOTATION_PATTERN.search(cell):
        return [cell]
    text = ZERO_FRACTION_PATTERN.sub("", cell)
    if GROUPED_NUMBER_PATTERN.fullmatch(text):
        return [text.replace(",", "")]
    return [
        part.strip() for part in PHONE_SEPARATOR_PATTERN.split(text) if re.search(r"\d\d", part)
    ]


def _parse_phone(text: str, area_code: str, country_code: str) -> str | None:
    if SCIENTIFIC_NOTATION_PATTERN.search(text):
        return None
    if area_code and (phone := normalize_phone(f"{area_code} {text}", country_code)):
        return phone
    return normalize_phone(text, country_code)


def _is_mobile(phone: str) -> bool:
    return (
        phonenumbers.number_type(phonenumbers.parse(phone)) == phonenumbers.PhoneNumberType.MOBILE
    )


def _describe_invalid_phone(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.search(text):
        return translate(
            "The spreadsheet shortened this phone number to {phone}. "
            "Format the column as text and type the number again.",
            phone=text[:MAX_QUOTED_LENGTH],
        )
    return translate(
        "{phone} is not a valid phone number. Check the area code.", phone=text[:MAX_QUOTED_LENGTH]
    )
