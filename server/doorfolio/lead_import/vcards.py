import re
from io import StringIO

import vobject
from vobject.base import Component, ContentLine, VObjectError

from doorfolio.i18n import translate
from doorfolio.lead_import.contacts import RawContact
from doorfolio.lead_import.errors import MAX_ROW_COUNT, InvalidFileError, RowLimitError

CARD_START_PATTERN = re.compile(r"^BEGIN:VCARD", re.IGNORECASE | re.MULTILINE)
# A portrait is most of a card's size, and vobject cannot parse the form that Android writes.
PHOTO_PROPERTY_PATTERN = re.compile(r"^PHOTO[;:].*\n(?:[ \t].*\n)*", re.IGNORECASE | re.MULTILINE)


def is_vcard(text: str) -> bool:
    return CARD_START_PATTERN.match(text.lstrip()) is not None


def read_vcards(text: str) -> list[RawContact]:
    cards_text = "".join(line for line in StringIO(text, newline=None) if not line.isspace())
    if len(CARD_START_PATTERN.findall(cards_text)) > MAX_ROW_COUNT:
        raise RowLimitError
    contacts: list[RawContact] = []
    try:
        # allowQP joins the quoted-printable lines of vCard 2.1, which Android exports.
        for card in vobject.readComponents(
            PHOTO_PROPERTY_PATTERN.sub("", cards_text), allowQP=True
        ):
            contacts.append(_convert_card(card, card_number=len(contacts) + 1))
    except (VObjectError, ValueError, LookupError) as error:
        message = translate(
            "Contact {number} in this file is damaged. Export the contacts again.",
            number=len(contacts) + 1,
        )
        raise InvalidFileError(message) from error
    return contacts


def _convert_card(card: Component, card_number: int) -> RawContact:
    names = [*_get_values(card, "fn"), *_get_values(card, "n")]
    return RawContact(
        row_number=card_number,
        name=names[0] if names else "",
        phone_texts=_get_values(card, "tel"),
        email_texts=_get_values(card, "email"),
        note_texts=_get_values(card, "note"),
    )


def _get_values(card: Component, property_name: str) -> list[str]:
    lines = [line for line in card.contents.get(property_name, []) if isinstance(line, ContentLine)]
    values = [str(line.value).strip() for line in lines if not _is_fax_number(line)]
    return [value for value in values if value]


def _is_fax_number(line: ContentLine) -> bool:
    types = [*line.singletonparams, *line.params.get("TYPE", [])]
    return "FAX" in ",".join(types).upper()
