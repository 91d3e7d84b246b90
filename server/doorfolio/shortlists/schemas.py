from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import MISSING, Field

from doorfolio.fields import IdList
from doorfolio.models import ShortlistChoice
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.sync.pagination import RecordPage
from doorfolio.sync.writes import RecordCreate


class ShortlistCreate(RecordCreate):
    lead_id: UUID
    property_ids: IdList = Field(min_length=1)


class ShortlistUpdate(RequestModel):
    property_ids: IdList | MISSING = MISSING
    # A revoked link never works again.
    is_revoked: Literal[True] | MISSING = MISSING


class ShortlistAnswer(ResponseModel):
    property_id: UUID
    answer: ShortlistChoice
    answered_at: datetime


class ShortlistResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    lead_id: UUID
    property_ids: list[UUID]
    token: str
    is_revoked: bool
    answers: list[ShortlistAnswer]
    created_at: datetime
    updated_at: datetime


class ShortlistPage(RecordPage[ShortlistResponse]):
    pass
