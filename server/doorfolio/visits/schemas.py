from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from doorfolio.fields import Notes, Nullable, Timestamp
from doorfolio.models import VisitStatus
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.sync.pagination import RecordPage
from doorfolio.sync.writes import RecordCreate

DurationMinutes = Annotated[int, Field(strict=True, ge=15, le=480)]


class VisitFields(RequestModel):
    lead_id: Nullable[UUID] | MISSING = MISSING
    status: VisitStatus | MISSING = MISSING
    notes: Notes | MISSING = MISSING


class VisitCreate(VisitFields, RecordCreate):
    property_id: UUID
    start_at: Timestamp
    duration_min: DurationMinutes


class VisitUpdate(VisitFields):
    property_id: UUID | MISSING = MISSING
    start_at: Timestamp | MISSING = MISSING
    duration_min: DurationMinutes | MISSING = MISSING


class VisitResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    property_id: UUID | None
    property_title: str | None = Field(description="Null until the property is deleted.")
    lead_id: UUID | None
    start_at: datetime
    duration_min: int
    status: VisitStatus
    notes: str
    created_at: datetime
    updated_at: datetime


class VisitPage(RecordPage[VisitResponse]):
    pass
