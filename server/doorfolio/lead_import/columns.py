"""Maps the columns of a table to lead fields, and its rows to contacts."""

from collections import defaultdict
from collections.abc import Mapping

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.lead_import.contacts import RawContact
from doorfolio.lead_import.schemas import LeadImportColumn, LeadImportField
from doorfolio.lead_import.tables import Row, Table
from doorfolio.lead_import.vocabulary import CONTACT_FIELDS, NAME_FIELDS, recognize_headers


def map_columns(
    table: Table, column_fields: list[LeadImportField] | None
) -> list[LeadImportColumn]:
    """Give each column the agent's choice from column_fields, else what its header suggests."""
    column_count = max(len(row.cells) for row in [table.header, *table.rows])
    headers = [table.header.get_cell(index) for index in range(column_count)]
    fields = column_fields or recognize_headers(headers)
    if len(fields) != column_count:
        raise InvalidInputError({"columnFields": translate("Choose what each column holds.")})
    return [
        LeadImportColumn(header=header, sample_value=_find_sample_value(table, index), field=field)
        for index, (header, field) in enumerate(zip(headers, fields, strict=True))
    ]


def describe_mapping_error(columns: list[LeadImportColumn]) -> str | None:
    """Return why no row could become a lead under this mapping, or None if some could."""
    fields = {column.field for column in columns}
    if fields and fields.isdisjoint(NAME_FIELDS):
        return translate("Choose the column that holds the names.")
    if fields and fields.isdisjoint(CONTACT_FIELDS):
        return translate("Choose the column that holds the phone numbers or e-mail addresses.")
    return None


def convert_row(row: Row, columns: list[LeadImportColumn]) -> RawContact:
    values: defaultdict[LeadImportField, list[str]] = defaultdict(list)
    for column, cell in zip(columns, row.cells, strict=False):
        if cell:
            values[column.field].append(cell)
    return RawContact(
        row_number=row.number,
        name=_join_name(values),
        phone_texts=values[LeadImportField.PHONE],
        email_texts=values[LeadImportField.EMAIL],
        note_texts=values[LeadImportField.NOTES],
        area_code=_get_area_code(values[LeadImportField.AREA_CODE]),
        interest_text=" ".join(values[LeadImportField.INTEREST]),
        status_text=" ".join(values[LeadImportField.STATUS]),
    )


def _find_sample_value(table: Table, column_index: int) -> str:
    cells = (row.get_cell(column_index) for row in table.rows)
    return next((cell for cell in cells if cell), "")


def _get_area_code(area_codes: list[str]) -> str:
    """Return "" if the row's area codes differ, since any of them could belong to any phone."""
    return area_codes[0] if len(set(area_codes)) == 1 else ""


def _join_name(values: Mapping[LeadImportField, list[str]]) -> str:
    """A name column is the full name in some files and, as "Nome", the first name in others."""
    name = " ".join(values[LeadImportField.NAME])
    first_name = " ".join(values[LeadImportField.FIRST_NAME])
    last_name = " ".join(values[LeadImportField.LAST_NAME])
    is_full_name = bool(first_name) or name.endswith(f" {last_name}")
    if name and is_full_name:
        return name
    return " ".join([name or first_name, *values[LeadImportField.MIDDLE_NAME], last_name]).strip()
