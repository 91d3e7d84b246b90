from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.models import Visit
from doorfolio.sync.dependencies import CurrentOperation, PageQuery, RecordId
from doorfolio.sync.pagination import load_page
from doorfolio.sync.reads import get_record
from doorfolio.visits import service
from doorfolio.visits.schemas import VisitCreate, VisitPage, VisitResponse, VisitUpdate

router = APIRouter(prefix="/visits", tags=["visits"])


@router.get("")
async def list_visits(page: PageQuery, session: DatabaseSession, agent: CurrentAgent) -> VisitPage:
    visits, next_cursor = await load_page(session, Visit, agent.id, page)
    items = [VisitResponse.model_validate(visit) for visit in visits]
    return VisitPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_visit(body: VisitCreate, operation: CurrentOperation) -> VisitResponse:
    return VisitResponse.model_validate(await service.create_visit(operation, body))


@router.get("/{id}")
async def get_visit(
    visit_id: RecordId, session: DatabaseSession, agent: CurrentAgent
) -> VisitResponse:
    return VisitResponse.model_validate(await get_record(session, Visit, agent.id, visit_id))


@router.patch("/{id}")
async def update_visit(
    visit_id: RecordId, body: VisitUpdate, operation: CurrentOperation
) -> VisitResponse:
    return VisitResponse.model_validate(await service.update_visit(operation, visit_id, body))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_visit(visit_id: RecordId, operation: CurrentOperation) -> None:
    await service.delete_visit(operation, visit_id)
