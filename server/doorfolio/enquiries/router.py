from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.enquiries import service
from doorfolio.enquiries.schemas import EnquiryPage, EnquiryResponse, EnquiryUpdate
from doorfolio.models import Enquiry
from doorfolio.sync.dependencies import CurrentOperation, PageQuery
from doorfolio.sync.pagination import load_page
from doorfolio.sync.reads import get_record

router = APIRouter(prefix="/enquiries", tags=["enquiries"])


@router.get("")
async def list_enquiries(
    page: PageQuery, session: DatabaseSession, agent: CurrentAgent
) -> EnquiryPage:
    enquiries, next_cursor = await load_page(session, Enquiry, agent.id, page)
    items = [EnquiryResponse.model_validate(enquiry) for enquiry in enquiries]
    return EnquiryPage(items=items, next_cursor=next_cursor)


@router.get("/{id}")
async def get_enquiry(id: UUID, session: DatabaseSession, agent: CurrentAgent) -> EnquiryResponse:
    return EnquiryResponse.model_validate(await get_record(session, Enquiry, agent.id, id))


@router.patch("/{id}")
async def update_enquiry(
    id: UUID, body: EnquiryUpdate, operation: CurrentOperation
) -> EnquiryResponse:
    return EnquiryResponse.model_validate(await service.update_enquiry(operation, id, body))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_enquiry(id: UUID, operation: CurrentOperation) -> None:
    await service.delete_enquiry(operation, id)
