"""Turns Pydantic errors into field messages. Pydantic's own are technical and may quote input."""

import re
from collections.abc import Sequence

from pydantic_core import ErrorDetails

from doorfolio.i18n import translate

MAX_REPORTED_ERROR_COUNT = 30
# An unknown field's name comes from the client, so its length must be bounded.
MAX_FIELD_PATH_LENGTH = 64


def build_field_errors(errors: Sequence[ErrorDetails]) -> dict[str, str]:
    """Map each field path, such as `address.city`, to the message for its first error."""
    field_errors: dict[str, str] = {}
    for error in errors[:MAX_REPORTED_ERROR_COUNT]:
        field_errors.setdefault(_get_field_path(error), _describe_error(error))
    return field_errors


def _get_field_path(error: ErrorDetails) -> str:
    """Drop the request part (body, query, ...) and list indexes, which no form shows."""
    request_part, *segments = error["loc"]
    path = ".".join(segment for segment in segments if isinstance(segment, str))
    return path[:MAX_FIELD_PATH_LENGTH] or str(request_part)


def _describe_error(error: ErrorDetails) -> str:
    match error["type"], error.get("ctx", {}):
        case "value_error", {"error": validator_error}:
            return str(validator_error)
        case ("missing", _) | ("string_too_short" | "too_short", {"min_length": 1}):
            return translate("This field is required.")
        case "extra_forbidden", _:
            return translate("This field can't be set.")
        case "string_too_short", {"min_length": limit}:
            return translate("Use at least {limit} characters.", limit=limit)
        case "string_too_long", {"max_length": limit}:
            return translate("Use at most {limit} characters.", limit=limit)
        case "too_long", {"max_length": limit}:
            return translate("Choose at most {limit}.", limit=limit)
        case "greater_than_equal", {"ge": limit}:
            return translate("Enter {limit} or more.", limit=limit)
        case "less_than_equal", {"le": limit}:
            return translate("Enter {limit} or less.", limit=limit)
        case "decimal_max_places", {"decimal_places": limit}:
            return translate("Use at most {limit} decimal places.", limit=limit)
        case "enum", {"expected": quoted_values}:
            values = ", ".join(re.findall(r"'([^']+)'", quoted_values))
            return translate("Use one of these values: {values}.", values=values)
        case _:
            return _describe_wrong_type(error["type"])


def _describe_wrong_type(error_type: str) -> str:
    """Pydantic starts error_type with the expected type, as in int_type and int_parsing."""
    match error_type.partition("_")[0]:
        case "int":
            return translate("Enter a whole number.")
        case "decimal" | "float" | "finite":
            return translate("Enter a number.")
        case "string":
            return translate("Send this value as text.")
        case "bool":
            return translate("Use true or false.")
        case "list":
            return translate("Send this value as a list.")
        case "uuid":
            return translate("Send this value as a UUID.")
        case "date":
            return translate("Enter a date such as 2030-03-10.")
        case "datetime" | "timezone":
            return translate("Enter a time with its UTC offset, such as 2030-03-10T10:00-03:00.")
        case "json" | "model":
            return translate("Send a valid JSON object, with the content type application/json.")
        case _:
            return translate("This value isn't valid.")
