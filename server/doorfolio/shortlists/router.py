from http import HTTPStatus
from uuid import UUID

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
from doorfolio.sync.dependencies import CurrentOperation, PageQuery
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
    id: UUID, session: DatabaseSession, agent: CurrentAgent
) -> ShortlistResponse:
    return ShortlistResponse.model_validate(await get_record(session, Shortlist, agent.id, id))


@router.patch("/{id}")
async def update_shortlist(
    id: UUID, body: ShortlistUpdate, operation: CurrentOperation
) -> ShortlistResponse:
    return ShortlistResponse.model_validate(await service.update_shortlist(operation, id, body))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_shortlist(id: UUID, operation: CurrentOperation) -> None:
    await service.delete_shortlist(operation, id)
