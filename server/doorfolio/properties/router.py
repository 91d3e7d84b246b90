from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppSettings, AppStorage, DatabaseSession
from doorfolio.models import Property
from doorfolio.properties import service
from doorfolio.properties.schemas import (
    PropertyCreate,
    PropertyPage,
    PropertyResponse,
    PropertyUpdate,
    build_property_response,
)
from doorfolio.sync.dependencies import CurrentOperation, PageQuery, RecordId
from doorfolio.sync.pagination import load_page
from doorfolio.sync.reads import get_record

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(
    page: PageQuery, session: DatabaseSession, agent: CurrentAgent, settings: AppSettings
) -> PropertyPage:
    properties, next_cursor = await load_page(session, Property, agent.id, page)
    items = [
        build_property_response(property_, agent, settings.public_base_url)
        for property_ in properties
    ]
    return PropertyPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_property(
    body: PropertyCreate, operation: CurrentOperation, settings: AppSettings
) -> PropertyResponse:
    """Create a draft. Updating its `status` publishes it."""
    property_ = await service.create_property(operation, body)
    return build_property_response(property_, operation.agent, settings.public_base_url)


@router.get("/{id}")
async def get_property(
    property_id: RecordId, session: DatabaseSession, agent: CurrentAgent, settings: AppSettings
) -> PropertyResponse:
    property_ = await get_record(session, Property, agent.id, property_id)
    return build_property_response(property_, agent, settings.public_base_url)


@router.patch("/{id}")
async def update_property(
    property_id: RecordId, body: PropertyUpdate, operation: CurrentOperation, settings: AppSettings
) -> PropertyResponse:
    property_ = await service.update_property(operation, property_id, body)
    return build_property_response(property_, operation.agent, settings.public_base_url)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_property(
    property_id: RecordId, operation: CurrentOperation, storage: AppStorage
) -> None:
    await service.delete_property(operation, property_id, storage)
