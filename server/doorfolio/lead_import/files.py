"""Reads an uploaded file by its content, since names and media types from phones are unreliable."""

from charset_normalizer import from_bytes

from doorfolio.i18n import translate
from doorfolio.lead_import.columns import convert_row, map_columns
from doorfolio.lead_import.contacts import ContactFile
from doorfolio.lead_import.csv_files import read_csv
from doorfolio.lead_import.errors import InvalidFileError
from doorfolio.lead_import.schemas import LeadImportField
from doorfolio.lead_import.tables import Table
from doorfolio.lead_import.vcards import is_vcard, read_vcards
from doorfolio.lead_import.workbooks import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
# With every encoding allowed, charset_normalizer reads Windows-1252 "João" as "Joăo".
TEXT_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_contact_file(content: bytes, column_fields: list[LeadImportField] | None) -> ContactFile:
    if content.startswith(ZIP_SIGNATURE):
        table, skipped_sheet_names = read_workbook(content)
        return _convert_table(table, column_fields, skipped_sheet_names)
    text = _decode_text(content)
    if is_vcard(text):
        return ContactFile(read_vcards(text))
    return _convert_table(read_csv(text), column_fields, skipped_sheet_names=[])


def _decode_text(content: bytes) -> str:
    # A one-byte sample turns off the scoring that reads UTF-8 "NÚÑEZ" as Windows-1252.
    decoding = from_bytes(content, cp_isolation=TEXT_ENCODINGS, steps=1, chunk_size=1).best()
    if decoding is None or "\x00" in str(decoding):
        message = translate("This file can't be read. Save it as XLSX, CSV UTF-8 or vCard.")
        raise InvalidFileError(message)
    return str(decoding)


def _convert_table(
    table: Table, column_fields: list[LeadImportField] | None, skipped_sheet_names: list[str]
) -> ContactFile:
    columns = map_columns(table, column_fields)
    contacts = [convert_row(row, columns) for row in table.rows]
    return ContactFile(contacts, columns, skipped_sheet_names)
