"""Structured logs: one JSON object per line on standard error, with no personal data."""

import json
import logging
import traceback
from datetime import UTC, datetime

from doorfolio.database import DatabaseConnectionError
from doorfolio.mail import MailDeliveryError

# Other messages can quote user data: PostgreSQL's name the failing row, and SMTP's the recipient.
ERRORS_WITH_SAFE_MESSAGES = (DatabaseConnectionError, MailDeliveryError, OSError)
# A SQLSTATE, a violated constraint, and an SMTP reply code.
SAFE_ERROR_ATTRIBUTES = ("sqlstate", "constraint_name", "code")
MAX_CAUSE_COUNT = 5


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            **getattr(record, "request", {}),
        }
        if record.exc_info:
            entry["errors"] = [_describe_error(error) for error in _list_causes(record.exc_info[1])]
        return json.dumps(entry, default=str)


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"doorfolio": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}


def _list_causes(error: BaseException | None) -> list[BaseException]:
    """Return error and the chain of errors that caused it, outermost first."""
    causes: list[BaseException] = []
    while error is not None and len(causes) < MAX_CAUSE_COUNT:
        causes.append(error)
        error = error.__cause__ or error.__context__
    return causes


def _describe_error(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {"type": f"{type(error).__module__}.{type(error).__name__}"}
    if isinstance(error, ERRORS_WITH_SAFE_MESSAGES):
        description["message"] = str(error)
    for attribute in SAFE_ERROR_ATTRIBUTES:
        if value := getattr(error, attribute, None):
            description[attribute] = value
    description["frames"] = [
        f"{frame.filename}:{frame.lineno} in {frame.name}"
        for frame in traceback.extract_tb(error.__traceback__)
    ]
    return description
