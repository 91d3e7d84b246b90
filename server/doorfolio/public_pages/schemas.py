"""Input of the public pages: query parameters and form fields."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Annotated, Self
from urllib.parse import urlencode
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from doorfolio.enquiries.schemas import EnquirySubmission
from doorfolio.models import ShortlistChoice, TransactionType

TRANSACTION_FILTERS = {"sale": TransactionType.SALE, "rent": TransactionType.RENT}


def normalize_path_segment(text: str) -> str:
    """Undo what typing or pasting does to a slug or token: capitals and trailing punctuation."""
    return re.sub(r"[^a-z0-9-]", "", text.lower())


PathSegment = Annotated[str, AfterValidator(normalize_path_segment)]


@dataclass(frozen=True)
class ProfileFilter:
    transaction: TransactionType | None = None
    page_number: int = 1

    @classmethod
    def parse_query(cls, parameters: Mapping[str, str]) -> Self:
        """Read `transaction` and `page`. A malformed value is ignored, so the link still opens."""
        page = parameters.get("page", "")
        return cls(
            transaction=TRANSACTION_FILTERS.get(parameters.get("transaction", "")),
            page_number=int(page) if re.fullmatch(r"[1-9][0-9]{0,3}", page) else 1,
        )

    def build_query_string(self) -> str:
        parameters: dict[str, str | int] = {}
        if self.transaction:
            parameters["transaction"] = self.transaction
        if self.page_number > 1:
            parameters["page"] = self.page_number
        return f"?{urlencode(parameters)}" if parameters else ""


class EnquiryForm(EnquirySubmission):
    property_id: UUID | None = Field(default=None, alias="propertyId")
    honeypot: str = Field(default="", alias="website")


@dataclass(frozen=True)
class EnquiryFormState:
    is_sent: bool = False
    values: EnquiryForm = field(default_factory=EnquiryForm)
    error_message: str | None = None
    field_errors: Mapping[str, str] = field(default_factory=dict)


class ShortlistAnswerForm(BaseModel):
    property_id: UUID = Field(alias="propertyId")
    answer: ShortlistChoice
