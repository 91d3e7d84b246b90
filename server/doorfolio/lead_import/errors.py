from babel.numbers import format_decimal

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import get_current_locale, translate

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200


class InvalidFileError(InvalidInputError):
    """The file as a whole cannot be imported."""

    def __init__(self, message: str) -> None:
        super().__init__({"file": message}, code="invalid_file")


class RowLimitError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__(
            translate(
                "An import takes up to {limit} rows. Split the file and import each part.",
                limit=format_decimal(MAX_ROW_COUNT, locale=get_current_locale().replace("-", "_")),
            )
        )


class ColumnLimitError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__(
            translate("An import takes up to {limit} columns.", limit=MAX_COLUMN_COUNT)
        )


class InvalidRowError(Exception):
    """One row cannot become a lead. The app shows `reason` beside the row number."""

    def __init__(self, reason: str) -> None:
        super().__init__("invalid_row")
        self.reason = reason


def enforce_row_limit(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RowLimitError
