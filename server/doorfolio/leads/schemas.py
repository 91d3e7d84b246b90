from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from doorfolio.fields import (
    DecimalNumber,
    EmailAddress,
    IdList,
    Notes,
    Nullable,
    PersonName,
    PhoneText,
    Price,
    RoomCount,
    ShortText,
    remove_duplicates,
)
from doorfolio.models import LeadInterest, LeadStatus, PropertyType
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.sync.pagination import RecordPage
from doorfolio.sync.writes import RecordCreate

MAX_PREFERENCE_COUNT = 50


def _remove_empty_names(names: list[str]) -> list[str]:
    return [name for name in names if name]


PropertyTypes = Annotated[
    list[PropertyType], Field(max_length=MAX_PREFERENCE_COUNT), AfterValidator(remove_duplicates)
]
Neighbourhoods = Annotated[
    list[ShortText],
    Field(max_length=MAX_PREFERENCE_COUNT),
    AfterValidator(_remove_empty_names),
    AfterValidator(remove_duplicates),
]


class LeadFields(RequestModel):
    phone: PhoneText | MISSING | None = MISSING
    email: Nullable[EmailAddress] | MISSING = MISSING
    interest: LeadInterest | MISSING = MISSING
    status: LeadStatus | MISSING = MISSING
    property_ids: IdList | MISSING = MISSING
    notes: Notes | MISSING = MISSING
    follow_up_on: Nullable[date] | MISSING = MISSING
    purchase_budget: Price | MISSING | None = MISSING
    rent_budget: Price | MISSING | None = MISSING
    property_types: PropertyTypes | MISSING = MISSING
    min_bedrooms: RoomCount | MISSING | None = MISSING
    neighbourhoods: Neighbourhoods | MISSING = MISSING


class LeadCreate(LeadFields, RecordCreate):
    name: PersonName


class LeadUpdate(LeadFields):
    name: PersonName | MISSING = MISSING


class LeadResponse(ResponseModel):
    id: UUID
    agent_id: UUID
    name: str
    phone: str | None
    email: str | None
    interest: LeadInterest
    status: LeadStatus
    property_ids: list[UUID]
    notes: str
    follow_up_on: date | None
    purchase_budget: DecimalNumber | None
    rent_budget: DecimalNumber | None
    property_types: list[PropertyType]
    min_bedrooms: int | None
    neighbourhoods: list[str]
    created_at: datetime
    updated_at: datetime


class LeadPage(RecordPage[LeadResponse]):
    pass
