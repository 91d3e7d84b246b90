import csv
from collections.abc import Iterator

from doorfolio.i18n import translate
from doorfolio.lead_import.errors import ColumnLimitError, InvalidFileError
from doorfolio.lead_import.tables import Table, build_table, score_table
from doorfolio.lead_import.text_lines import open_text

DELIMITERS = ",;\t|"
# Below the csv module's field size limit, so that a wrong delimiter cannot exceed it.
DELIMITER_SAMPLE_LENGTH = 64_000
# Excel's last column. It can pad each row with empty cells up to there.
MAX_DELIMITER_COUNT = 16_384


def read_csv(text: str) -> Table:
    return build_table(_parse_rows(text, _detect_delimiter(text)))


def _detect_delimiter(text: str) -> str:
    """Choose by the header, because title lines and short rows defeat csv.Sniffer."""
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()
    return max(
        DELIMITERS, key=lambda delimiter: score_table(csv.reader(lines, delimiter=delimiter))
    )


def _parse_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    """Parse strictly, because an unclosed quotation mark would swallow the rows after it."""
    reader = csv.reader(
        _iterate_lines(text, delimiter), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        message = translate(
            "Row {row} has a quotation mark out of place. Correct it and try again.",
            row=row_number,
        )
        raise InvalidFileError(message) from error


def _iterate_lines(text: str, delimiter: str) -> Iterator[str]:
    """Refuse a line of millions of cells before the csv module allocates them."""
    for line in open_text(text):
        if line.count(delimiter) > MAX_DELIMITER_COUNT:
            raise ColumnLimitError
        yield line
