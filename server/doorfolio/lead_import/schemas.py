from enum import StrEnum

from doorfolio.schemas import ResponseModel


class LeadImportField(StrEnum):
    """What a column of the imported file holds."""

    NAME = "name"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    PHONE = "phone"
    AREA_CODE = "areaCode"
    EMAIL = "email"
    INTEREST = "interest"
    STATUS = "status"
    NOTES = "notes"
    IGNORE = "ignore"


class LeadImportColumn(ResponseModel):
    header: str
    sample_value: str
    field: LeadImportField


class LeadImportSample(ResponseModel):
    name: str
    phone: str | None
    email: str | None


class InvalidImportRow(ResponseModel):
    row_number: int
    name: str
    reason: str


class LeadImportReport(ResponseModel):
    new_count: int
    duplicate_count: int
    invalid_rows: list[InvalidImportRow]
    sample_leads: list[LeadImportSample]
    columns: list[LeadImportColumn]
    mapping_error: str | None
    skipped_sheet_names: list[str]
