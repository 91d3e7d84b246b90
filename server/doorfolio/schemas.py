"""Base classes of request and response bodies: snake_case in Python, camelCase in JSON."""

import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from doorfolio.i18n import translate

# JSON can carry NUL and lone surrogates, and PostgreSQL can store neither.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class RequestModel(BaseModel):
    """A validator rejects a value with `ValueError(translate(...))`; the app shows that text."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", hide_input_in_errors=True)

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        for item in items:
            if isinstance(item, str) and UNSTORABLE_CHARACTER_PATTERN.search(item):
                raise ValueError(translate("This text has a character that can't be saved."))
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ResponseModel):
    code: str
    message: str
    field_errors: dict[str, str]
