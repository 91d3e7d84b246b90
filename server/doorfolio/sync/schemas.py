from datetime import datetime
from uuid import UUID

from pydantic import Field

from doorfolio.agents.schemas import AgentResponse
from doorfolio.enquiries.schemas import EnquiryResponse
from doorfolio.leads.schemas import LeadResponse
from doorfolio.models import RecordType
from doorfolio.properties.schemas import PropertyResponse
from doorfolio.schemas import ResponseModel
from doorfolio.shortlists.schemas import ShortlistResponse
from doorfolio.visits.schemas import VisitResponse


class Deletion(ResponseModel):
    record_type: RecordType
    id: UUID


class SyncResponse(ResponseModel):
    agent: AgentResponse | None
    properties: list[PropertyResponse]
    leads: list[LeadResponse]
    visits: list[VisitResponse]
    enquiries: list[EnquiryResponse]
    shortlists: list[ShortlistResponse]
    deletions: list[Deletion]
    next_cursor: str
    has_more: bool
    reset: bool = Field(
        description="The cursor is unknown, so this page starts over: discard the cached records."
    )
    server_time: datetime
    public_base_url: str
