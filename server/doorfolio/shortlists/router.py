from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.models import Shortlist
from doorfolio.shortlists import service
from doorfolio.shortlists.schemas import (
    ShortlistCreate,
    ShortlistPage,
    ShortlistResponse,
    ShortlistUpdate,
)
from doorfolio.sync.dependencies import CurrentOperation, PageQuery, RecordId
from doorfolio.sync.pagination import load_page
from doorfolio.sync.reads import get_record

router = APIRouter(prefix="/shortlists", tags=["shortlists"])


@router.get("")
async def list_shortlists(
    page: PageQuery, session: DatabaseSession, agent: CurrentAgent
) -> ShortlistPage:
    shortlists, next_cursor = await load_page(session, Shortlist, agent.id, page)
    items = [ShortlistResponse.model_validate(shortlist) for shortlist in shortlists]
    return ShortlistPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_shortlist(body: ShortlistCreate, operation: CurrentOperation) -> ShortlistResponse:
    return ShortlistResponse.model_validate(await service.create_shortlist(operation, body))


@router.get("/{id}")
async def get_shortlist(
    shortlist_id: RecordId, session: DatabaseSession, agent: CurrentAgent
) -> ShortlistResponse:
    shortlist = await get_record(session, Shortlist, agent.id, shortlist_id)
    return ShortlistResponse.model_validate(shortlist)


@router.patch("/{id}")
async def update_shortlist(
    shortlist_id: RecordId, body: ShortlistUpdate, operation: CurrentOperation
) -> ShortlistResponse:
    shortlist = await service.update_shortlist(operation, shortlist_id, body)
    return ShortlistResponse.model_validate(shortlist)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_shortlist(shortlist_id: RecordId, operation: CurrentOperation) -> None:
    await service.delete_shortlist(operation, shortlist_id)
