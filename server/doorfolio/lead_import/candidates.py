"""Validates raw contacts into the values of new leads."""

import re
import unicodedata
from dataclasses import dataclass

from doorfolio.fields import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, normalize_email
from doorfolio.i18n import translate
from doorfolio.lead_import.contacts import RawContact
from doorfolio.lead_import.errors import InvalidRowError
from doorfolio.lead_import.phone_cells import select_phone
from doorfolio.lead_import.schemas import InvalidImportRow
from doorfolio.lead_import.vocabulary import recognize_interest, recognize_status
from doorfolio.models import LeadInterest, LeadStatus

# Also separates the address in "Ana <ana@example.com>" and "mailto:ana@example.com".
EMAIL_SEPARATOR_PATTERN = re.compile(r"[,;:|/<>\n]")
# What accents become when Mac Roman, MS-DOS or UTF-8 text is decoded as Windows-1252.
MOJIBAKE_PATTERN = re.compile(r"[A-Za-z][\u201a\u2039ƒ„†‡‰¡¢£¤¥§\ufffd]|[a-z][ÆŽ]|Ã[©³º\xad]")


@dataclass(frozen=True)
class LeadCandidate:
    name: str
    phone: str | None
    email: str | None
    interest: LeadInterest
    status: LeadStatus
    notes: str


def validate_contacts(
    contacts: list[RawContact], country_code: str
) -> tuple[list[LeadCandidate], list[InvalidImportRow]]:
    candidates: list[LeadCandidate] = []
    invalid_rows: list[InvalidImportRow] = []
    for contact in contacts:
        try:
            candidates.append(_build_candidate(contact, country_code))
        except InvalidRowError as error:
            name = contact.name[:MAX_NAME_LENGTH]
            invalid_rows.append(
                InvalidImportRow(row_number=contact.row_number, name=name, reason=error.reason)
            )
    return candidates, invalid_rows


def _build_candidate(contact: RawContact, country_code: str) -> LeadCandidate:
    name = _normalize_name(contact.name)
    phone, other_phones = select_phone(contact, country_code)
    email, other_emails = _select_email(contact.email_texts)
    if phone is None and email is None:
        raise InvalidRowError(_describe_missing_contact(other_emails))
    interest = recognize_interest(contact.interest_text)
    status = recognize_status(contact.status_text)
    # A value that has no field of its own goes into the notes, so that nothing is dropped.
    note_lines = [*contact.note_texts, *other_phones, *other_emails]
    if interest is None:
        note_lines.append(contact.interest_text)
    if status is None:
        note_lines.append(contact.status_text)
    return LeadCandidate(
        name=name,
        phone=phone,
        email=email,
        interest=interest or LeadInterest.BUY,
        status=status or LeadStatus.NEW,
        notes=_join_notes(note_lines),
    )


def _normalize_name(text: str) -> str:
    name = " ".join(unicodedata.normalize("NFC", text).split())
    if not name:
        raise InvalidRowError(translate("The name is missing."))
    if MOJIBAKE_PATTERN.search(name):
        raise InvalidRowError(
            translate("The name's accents are damaged. Save the file as XLSX or CSV UTF-8.")
        )
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(
            translate("The name is longer than {limit} characters.", limit=MAX_NAME_LENGTH)
        )
    return name


def _select_email(cells: list[str]) -> tuple[str | None, list[str]]:
    """Return the first valid address, and the row's other addresses, valid or mistyped."""
    parts = [part.strip() for cell in cells for part in EMAIL_SEPARATOR_PATTERN.split(cell)]
    emails_by_text = {part: normalize_email(part) for part in parts if "@" in part or "." in part}
    selected_email = next((email for email in emails_by_text.values() if email), None)
    other_texts = [
        text for text, email in emails_by_text.items() if email is None or email != selected_email
    ]
    return selected_email, other_texts


def _describe_missing_contact(invalid_emails: list[str]) -> str:
    if invalid_emails:
        return translate(
            "{email} is not a valid e-mail address.", email=invalid_emails[0][:MAX_EMAIL_LENGTH]
        )
    return translate("A phone number or an e-mail address is missing.")


def _join_notes(note_lines: list[str]) -> str:
    notes = unicodedata.normalize("NFC", "\n".join(line for line in note_lines if line))
    if len(notes) > MAX_NOTES_LENGTH:
        raise InvalidRowError(
            translate("The notes are longer than {limit} characters.", limit=MAX_NOTES_LENGTH)
        )
    return notes
