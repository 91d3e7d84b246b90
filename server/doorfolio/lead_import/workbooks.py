"""Reads the worksheet of an XLSX file that looks most like a list of leads."""

import re
import zlib
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from doorfolio.i18n import translate
from doorfolio.lead_import.errors import (
    MAX_COLUMN_COUNT,
    InvalidFileError,
    RowLimitError,
    enforce_row_limit,
)
from doorfolio.lead_import.tables import HEADER_SEARCH_ROW_COUNT, Table, build_table, score_table

MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
ROW_SCAN_BYTES = 16 * 1024 * 1024
# From the end of a row's first value or inline string to the end of that row.
FILLED_ROW_PATTERN = re.compile(rb"[^>](?:</v>|</t></is>).*?(?:</row>|\Z)", re.DOTALL)
MAX_WORKSHEET_ROW = 1_048_576
# Excel shows a number of 12 digits or more in scientific notation, with 6 significant digits.
MIN_SCIENTIFIC_NUMBER = 10**11
# openpyxl has no error type of its own for a damaged file: it lets these through.
DAMAGED_FILE_ERRORS = (
    BadZipFile,
    zlib.error,
    EOFError,
    OSError,
    RuntimeError,
    ParseError,
    LookupError,
    TypeError,
    ValueError,
)


def read_workbook(content: bytes) -> tuple[Table, list[str]]:
    """Return the table, and the names of the other non-empty worksheets."""
    try:
        _check_size(content)
        return _read_best_worksheet(content)
    except DAMAGED_FILE_ERRORS as error:
        message = translate("This spreadsheet can't be opened. Save it again as XLSX or CSV.")
        raise InvalidFileError(message) from error


def _check_size(content: bytes) -> None:
    """Refuse an oversized file early: openpyxl loads all its strings before the first row."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise RowLimitError
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                enforce_row_limit(_count_filled_rows(archive, name) - HEADER_SEARCH_ROW_COUNT)


def _count_filled_rows(archive: ZipFile, worksheet_name: str) -> int:
    """Return a lower bound, from the first ROW_SCAN_BYTES of the worksheet's XML."""
    with archive.open(worksheet_name) as file:
        return sum(1 for _ in FILLED_ROW_PATTERN.finditer(file.read(ROW_SCAN_BYTES)))


def _read_best_worksheet(content: bytes) -> tuple[Table, list[str]]:
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        scores = {sheet.title: score_table(_iterate_cells(sheet)) for sheet in workbook.worksheets}
        best_title = max(scores, key=lambda title: scores[title])
        skipped_titles = [title for title in scores if title != best_title and any(scores[title])]
        return build_table(_iterate_cells(workbook[best_title])), skipped_titles


def _iterate_cells(worksheet: Worksheet) -> Iterator[list[str]]:
    # Explicit bounds replace the stored dimensions, which some programs write incorrectly.
    for values in worksheet.iter_rows(
        max_row=MAX_WORKSHEET_ROW, max_col=MAX_COLUMN_COUNT + 1, values_only=True
    ):
        yield [_format_cell(value) for value in values] if any(values) else []


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, int | float) and _is_rounded_number(value):
        return f"{value:.5E}"
    # Excel escapes the carriage returns of pasted text, and openpyxl returns the escape.
    return str(value).replace("_x000D_", "")


def _is_rounded_number(number: float) -> bool:
    """Detect 5531990000000, which is what remains of a phone once saved as 5.53199E+12."""
    return number >= MIN_SCIENTIFIC_NUMBER and float(f"{number:.5E}") == number
