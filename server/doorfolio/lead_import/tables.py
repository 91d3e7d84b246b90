"""Separates the header of a CSV file or worksheet from its title lines and its data."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice, takewhile

from doorfolio.lead_import.errors import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    ColumnLimitError,
    enforce_row_limit,
)
from doorfolio.lead_import.schemas import LeadImportField
from doorfolio.lead_import.vocabulary import recognize_headers

HEADER_SEARCH_ROW_COUNT = 20
MIN_HEADER_FIELD_COUNT = 2
CONTACT_DETAIL_PATTERN = re.compile(r"\w@\w|\d{3}[ .-]?\d{3}")


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    header: Row
    rows: list[Row]


EMPTY_HEADER = Row(number=0, cells=[])


def build_table(cell_rows: Iterable[Sequence[str]]) -> Table:
    """Read no further than the row limit, so that an oversized file is refused quickly."""
    rows = list(islice(_iterate_rows(cell_rows), HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
    header = _find_header(rows[:HEADER_SEARCH_ROW_COUNT])
    data_rows = [row for row in rows if row.number > header.number]
    enforce_row_limit(len(data_rows))
    # Lists that were pasted together repeat the header.
    return Table(header, [row for row in data_rows if row.cells != header.cells])


def score_table(cell_rows: Iterable[Sequence[str]]) -> tuple[int, int]:
    """Rank one reading of a file, such as a delimiter or a worksheet, by its likeliest header."""
    first_rows = islice(_iterate_rows(cell_rows), HEADER_SEARCH_ROW_COUNT)
    scores = [(_count_header_fields(row), _count_filled_cells(row)) for row in first_rows]
    return max(scores, default=(0, 0))


def _iterate_rows(cell_rows: Iterable[Sequence[str]]) -> Iterator[Row]:
    """Yield the non-empty rows, numbered as a spreadsheet program shows them."""
    for row_number, raw_cells in enumerate(cell_rows, start=1):
        cells = [cell.strip() for cell in raw_cells]
        while cells and not cells[-1]:
            cells.pop()
        if len(cells) > MAX_COLUMN_COUNT:
            raise ColumnLimitError
        if cells:
            yield Row(row_number, cells)


def _find_header(rows: list[Row]) -> Row:
    """Return the row with the most known headers, else the fullest one above the data."""
    best_row = max(rows, key=_count_header_fields, default=EMPTY_HEADER)
    if _count_header_fields(best_row) >= MIN_HEADER_FIELD_COUNT:
        return best_row
    leading_rows = takewhile(lambda row: not _has_contact_details(row), rows)
    return max(leading_rows, key=_count_filled_cells, default=EMPTY_HEADER)


def _has_contact_details(row: Row) -> bool:
    return any(CONTACT_DETAIL_PATTERN.search(cell) for cell in row.cells)


def _count_header_fields(row: Row) -> int:
    return len(set(recognize_headers(row.cells)) - {LeadImportField.IGNORE})


def _count_filled_cells(row: Row) -> int:
    return sum(1 for cell in row.cells if cell)
