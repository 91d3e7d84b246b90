"""What every file format is read into, before any value is validated."""

from dataclasses import dataclass, field

from doorfolio.lead_import.schemas import LeadImportColumn


@dataclass(frozen=True)
class RawContact:
    row_number: int
    name: str
    phone_texts: list[str]
    email_texts: list[str]
    note_texts: list[str]
    area_code: str = ""
    interest_text: str = ""
    status_text: str = ""


@dataclass(frozen=True)
class ContactFile:
    contacts: list[RawContact]
    # Empty for a vCard file, which needs no column mapping.
    columns: list[LeadImportColumn] = field(default_factory=list)
    skipped_sheet_names: list[str] = field(default_factory=list)
