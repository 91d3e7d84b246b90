"""Validates the public enquiry form, and reports all of its errors at once."""

from doorfolio.enquiries.schemas import EnquirySubmission
from doorfolio.errors import InvalidInputError
from doorfolio.fields import MAX_NAME_LENGTH, MAX_NOTES_LENGTH, normalize_email
from doorfolio.i18n import translate
from doorfolio.models import Agent, Enquiry
from doorfolio.models.base import get_current_time
from doorfolio.phones import normalize_phone
from doorfolio.schemas import UNSTORABLE_CHARACTER_PATTERN


def parse_enquiry(agent: Agent, submission: EnquirySubmission) -> Enquiry:
    """Return an unsaved enquiry with normalized contact details, or raise InvalidInputError."""
    enquiry = Enquiry(
        agent_id=agent.id,
        name=submission.name.strip(),
        phone=normalize_phone(submission.phone, agent.country_code),
        email=normalize_email(submission.email),
        # A browser counts a line break as one character, and submits it as two.
        message=submission.message.replace("\r\n", "\n").strip(),
        created_at=get_current_time(),
    )
    field_errors = _find_contact_errors(enquiry, submission)
    if not enquiry.name:
        field_errors["name"] = translate("Enter your name.")
    if error := _find_text_error(enquiry.name, MAX_NAME_LENGTH):
        field_errors["name"] = error
    if error := _find_text_error(enquiry.message, MAX_NOTES_LENGTH):
        field_errors["message"] = error
    if field_errors:
        raise InvalidInputError(field_errors)
    return enquiry


def _find_contact_errors(enquiry: Enquiry, submission: EnquirySubmission) -> dict[str, str]:
    typed_phone, typed_email = submission.phone.strip(), submission.email.strip()
    field_errors = {}
    if not typed_phone and not typed_email:
        field_errors["phone"] = translate("Enter a phone number or an e-mail address.")
    if typed_phone and enquiry.phone is None:
        field_errors["phone"] = translate("Enter a valid phone number, including the area code.")
    if typed_email and enquiry.email is None:
        field_errors["email"] = translate("Enter a valid e-mail address.")
    return field_errors


def _find_text_error(text: str, max_length: int) -> str | None:
    if len(text) > max_length:
        return translate("Use at most {limit} characters.", limit=max_length)
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        return translate("This text has a character that can't be saved.")
    return None
