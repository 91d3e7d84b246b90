"""Writes one XLSX sheet to disk row by row, in constant memory."""

from collections.abc import Callable, Sequence
from datetime import date, datetime, time
from decimal import Decimal
from pathlib import Path
from typing import Generic, TypeAlias
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook

from doorfolio.i18n import use_locale
from doorfolio.models import Agent
from doorfolio.sync.reads import RecordT

COLUMN_WIDTH = 22
# Indexes of Excel's built-in formats. Both date formats follow the reader's region.
DATE_FORMAT = 14
DATE_TIME_FORMAT = 22
TEXT_FORMAT = 49

CellValue = str | int | Decimal | date | datetime | None
# Maps each header to the function that reads its cell from a record.
Columns: TypeAlias = dict[str, Callable[[RecordT], CellValue]]


class Spreadsheet(Generic[RecordT]):
    """Labels are in the language of `agent`, and times are in its time zone."""

    def __init__(self, path: Path, columns: Columns[RecordT], agent: Agent) -> None:
        self._columns = columns
        self._locale = agent.locale
        self._time_zone = ZoneInfo(agent.time_zone)
        self._row_count = 1
        self._workbook = Workbook(path, {"constant_memory": True, "tmpdir": path.parent})
        self._text_format = self._workbook.add_format({"num_format": TEXT_FORMAT})
        self._date_format = self._workbook.add_format({"num_format": DATE_FORMAT})
        self._date_time_format = self._workbook.add_format({"num_format": DATE_TIME_FORMAT})
        self._sheet = self._workbook.add_worksheet(path.stem)
        self._sheet.set_column(0, len(columns) - 1, COLUMN_WIDTH)
        self._sheet.freeze_panes(1, 1)
        self._sheet.write_row(0, 0, list(columns), self._workbook.add_format({"bold": True}))

    def append_records(self, records: Sequence[RecordT]) -> None:
        with use_locale(self._locale):
            for record in records:
                for column_index, read_cell in enumerate(self._columns.values()):
                    self._write_cell(column_index, read_cell(record))
                self._row_count += 1

    def close(self) -> None:
        """Assemble the file. It does not exist before this call."""
        self._workbook.close()

    def _write_cell(self, column_index: int, value: CellValue) -> None:
        cell = (self._row_count, column_index)
        match value:
            case str() if value:
                # Unlike write(), write_string() never makes a formula or a link of the text.
                self._sheet.write_string(*cell, value, self._text_format)
            case int() | Decimal():
                self._sheet.write_number(*cell, float(value))
            case datetime():
                local_time = value.astimezone(self._time_zone).replace(tzinfo=None)
                self._sheet.write_datetime(*cell, local_time, self._date_time_format)
            case date():
                midnight = datetime.combine(value, time.min)
                self._sheet.write_datetime(*cell, midnight, self._date_format)
