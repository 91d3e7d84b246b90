from fastapi import APIRouter

from doorfolio.agents.schemas import build_agent_response
from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppSettings, DatabaseSession
from doorfolio.enquiries.schemas import EnquiryResponse
from doorfolio.leads.schemas import LeadResponse
from doorfolio.models.base import get_current_time
from doorfolio.properties.schemas import build_property_response
from doorfolio.shortlists.schemas import ShortlistResponse
from doorfolio.sync import service
from doorfolio.sync.cursors import SyncCursor
from doorfolio.sync.schemas import Deletion, SyncResponse
from doorfolio.visits.schemas import VisitResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    session: DatabaseSession, agent: CurrentAgent, settings: AppSettings, cursor: str | None = None
) -> SyncResponse:
    """Return the records changed or deleted after `cursor`. Repeat while `hasMore` is true."""
    page = await service.load_changes(session, agent, SyncCursor.decode(cursor) if cursor else None)
    base_url = settings.public_base_url
    return SyncResponse(
        agent=build_agent_response(agent, base_url) if page.includes_agent else None,
        properties=[build_property_response(row, agent, base_url) for row in page.properties],
        leads=[LeadResponse.model_validate(row) for row in page.leads],
        visits=[VisitResponse.model_validate(row) for row in page.visits],
        enquiries=[EnquiryResponse.model_validate(row) for row in page.enquiries],
        shortlists=[ShortlistResponse.model_validate(row) for row in page.shortlists],
        deletions=[
            Deletion(record_type=row.record_type, id=row.record_id) for row in page.tombstones
        ],
        next_cursor=page.next_cursor.encode(),
        has_more=page.has_more,
        reset=page.reset,
        server_time=get_current_time(),
        public_base_url=base_url,
    )
