"""Reads vCard files with vobject's line parser.

vobject.readComponents also builds every address, photo and label, which takes several times longer.
"""

import re
from collections.abc import Iterator

from vobject.base import ContentLine, VObjectError, getLogicalLines, textLineToContentLine
from vobject.vcard import NameBehavior, VCardTextBehavior

from doorfolio.i18n import translate
from doorfolio.lead_import.contacts import RawContact
from doorfolio.lead_import.errors import MAX_COLUMN_COUNT, InvalidFileError, enforce_row_limit
from doorfolio.lead_import.text_lines import open_text

CARD_START_PATTERN = re.compile(r"BEGIN:VCARD", re.IGNORECASE)
BLANK_LINE_PATTERN = re.compile(r"(?>\r\n|\r|\n)[ \t]*(?=[\r\n])")
PROPERTY_NAME_PATTERN = re.compile(r"(?:[\w-]+\.)?(?P<name>[\w-]+)[;:]")
USED_PROPERTY_NAMES = {"FN", "N", "TEL", "EMAIL", "NOTE"}

# Pairs of a property name and its line, which is parsed only if its value is needed.
Card = list[tuple[str, str]]


def is_vcard(text: str) -> bool:
    return CARD_START_PATTERN.match(text.lstrip()) is not None


def read_vcards(text: str) -> list[RawContact]:
    enforce_row_limit(sum(1 for _ in CARD_START_PATTERN.finditer(text)))
    contacts: list[RawContact] = []
    try:
        for card in _iterate_cards(text):
            contacts.append(_convert_card(card, card_number=len(contacts) + 1))
    except (VObjectError, ValueError, LookupError) as error:
        message = translate(
            "Contact {number} in this file is damaged. Export the contacts again.",
            number=len(contacts) + 1,
        )
        raise InvalidFileError(message) from error
    return contacts


def _iterate_cards(text: str) -> Iterator[Card]:
    # A vCard 2.1 can contain another one, which describes the contact's assistant.
    open_cards: list[Card] = []
    for property_name, line in _iterate_named_lines(text):
        if property_name == "BEGIN":
            open_cards.append([])
        elif property_name == "END":
            card = open_cards.pop()
            if not open_cards:
                yield card
        elif property_name in USED_PROPERTY_NAMES:
            open_cards[-1].append((property_name, line))
            if len(open_cards[-1]) > MAX_COLUMN_COUNT:
                raise ValueError(f"A card has more than {MAX_COLUMN_COUNT} values")
    if open_cards:
        raise ValueError("A card has no END line")


def _iterate_named_lines(text: str) -> Iterator[tuple[str, str]]:
    # A blank line would end a folded value early.
    stream = open_text(BLANK_LINE_PATTERN.sub("", text.lstrip()))
    # allowQP joins the quoted-printable lines of vCard 2.1, which Android exports.
    for line, _ in getLogicalLines(stream, allowQP=True):
        name_match = PROPERTY_NAME_PATTERN.match(line)
        if name_match is None:
            raise ValueError("A line has no property name")
        yield name_match["name"].upper(), line


def _convert_card(card: Card, card_number: int) -> RawContact:
    names = _decode_values(card, "FN") or _decode_values(card, "N")
    return RawContact(
        row_number=card_number,
        name=names[0] if names else "",
        phone_texts=_decode_values(card, "TEL"),
        email_texts=_decode_values(card, "EMAIL"),
        note_texts=_decode_values(card, "NOTE"),
    )


def _decode_values(card: Card, property_name: str) -> list[str]:
    lines = [textLineToContentLine(line) for name, line in card if name == property_name]
    values = [_decode_value(line) for line in lines if not _is_fax_number(line)]
    return [value for value in values if value]


def _decode_value(line: ContentLine) -> str:
    if line.name == "N":
        NameBehavior.transformToNative(line)
    else:
        VCardTextBehavior.decode(line)
    # Quoted-printable text can hold NUL, which PostgreSQL rejects.
    return str(line.value).replace("\x00", "").strip()


def _is_fax_number(line: ContentLine) -> bool:
    types = [*line.singletonparams, *line.params.get("TYPE", [])]
    return "FAX" in ",".join(types).upper()
