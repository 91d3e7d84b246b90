from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.enquiries import service
from doorfolio.enquiries.schemas import EnquiryPage, EnquiryResponse, EnquiryUpdate
from doorfolio.models import Enquiry
from doorfolio.sync.dependencies import CurrentOperation, PageQuery, RecordId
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
async def get_enquiry(
    enquiry_id: RecordId, session: DatabaseSession, agent: CurrentAgent
) -> EnquiryResponse:
    enquiry = await get_record(session, Enquiry, agent.id, enquiry_id)
    return EnquiryResponse.model_validate(enquiry)


@router.patch("/{id}")
async def update_enquiry(
    enquiry_id: RecordId, body: EnquiryUpdate, operation: CurrentOperation
) -> EnquiryResponse:
    enquiry = await service.update_enquiry(operation, enquiry_id, body)
    return EnquiryResponse.model_validate(enquiry)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_enquiry(enquiry_id: RecordId, operation: CurrentOperation) -> None:
    await service.delete_enquiry(operation, enquiry_id)
