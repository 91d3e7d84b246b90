from datetime import datetime
from uuid import UUID

from pydantic import MISSING, BaseModel, StrictBool

from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.sync.pagination import RecordPage


class EnquirySubmission(BaseModel):
    """The public form's values as typed, so that a refused form can show them again."""

    name: str = ""
    phone: str = ""
    email: str = ""
    message: str = ""
    property_id: UUID | None = None


class EnquiryUpdate(RequestModel):
    is_read: StrictBool | MISSING = MISSING


class EnquiryResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    lead_id: UUID
    property_id: UUID | None
    property_title: str | None
    name: str
    phone: str | None
    email: str | None
    message: str
    is_read: bool
    created_at: datetime
    updated_at: datetime


class EnquiryPage(RecordPage[EnquiryResponse]):
    pass
