"""Opaque positions in a record list and in an account's change history."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self
from uuid import UUID

from pydantic import BaseModel, NonNegativeInt

from doorfolio.errors import InvalidInputError
from doorfolio.fields import Timestamp
from doorfolio.i18n import translate


class Cursor(BaseModel):
    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(text))
        except ValueError as error:
            message = translate("This list couldn't be loaded. Load it again from the start.")
            raise InvalidInputError({"cursor": message}) from error


class ListCursor(Cursor):
    """The sort key of the last record on the previous page."""

    created_at: Timestamp
    id: UUID


class SyncCursor(Cursor):
    """The last version delivered, and the account's checkpoint when it was delivered."""

    version: NonNegativeInt
    checkpoint_id: UUID | None
