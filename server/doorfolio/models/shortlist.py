import secrets
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Record
from doorfolio.models.enums import RecordType

TOKEN_BYTE_COUNT = 16


class StoredAnswer(TypedDict):
    """One answer as JSON: a UUID, a ShortlistChoice value and an ISO 8601 time."""

    property_id: str
    answer: str
    answered_at: str


def generate_token() -> str:
    # Hexadecimal, because messaging apps read "_" in a link as text formatting.
    return secrets.token_hex(TOKEN_BYTE_COUNT)


class Shortlist(Record):
    """Properties picked for a lead, who answers on the page that the token opens."""

    __tablename__ = "shortlists"
    __table_args__ = (
        Index(None, "agent_id", "sync_version"),
        Index(None, "agent_id", "created_at", "id"),
        Index(None, "property_ids", postgresql_using="gin"),
    )
    record_type = RecordType.SHORTLIST

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"), index=True)
    property_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    is_revoked: Mapped[bool] = mapped_column(default=False)
    answers: Mapped[list[StoredAnswer]] = mapped_column(JSONB, default=list)
