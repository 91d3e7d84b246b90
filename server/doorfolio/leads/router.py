from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.leads import service
from doorfolio.leads.schemas import LeadCreate, LeadPage, LeadResponse, LeadUpdate
from doorfolio.models import Lead
from doorfolio.sync.dependencies import CurrentOperation, PageQuery, RecordId
from doorfolio.sync.pagination import load_page
from doorfolio.sync.reads import get_record

router = APIRouter(prefix="/leads", tags=["leads"])


@router.get("")
async def list_leads(page: PageQuery, session: DatabaseSession, agent: CurrentAgent) -> LeadPage:
    leads, next_cursor = await load_page(session, Lead, agent.id, page)
    items = [LeadResponse.model_validate(lead) for lead in leads]
    return LeadPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_lead(body: LeadCreate, operation: CurrentOperation) -> LeadResponse:
    return LeadResponse.model_validate(await service.create_lead(operation, body))


@router.get("/{id}")
async def get_lead(
    lead_id: RecordId, session: DatabaseSession, agent: CurrentAgent
) -> LeadResponse:
    return LeadResponse.model_validate(await get_record(session, Lead, agent.id, lead_id))


@router.patch("/{id}")
async def update_lead(
    lead_id: RecordId, body: LeadUpdate, operation: CurrentOperation
) -> LeadResponse:
    return LeadResponse.model_validate(await service.update_lead(operation, lead_id, body))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_lead(lead_id: RecordId, operation: CurrentOperation) -> None:
    await service.delete_lead(operation, lead_id)
