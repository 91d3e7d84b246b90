from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Path, UploadFile

from doorfolio.agents.schemas import AgentResponse, build_agent_response
from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppResources, AppStorage, DatabaseSession
from doorfolio.photos import service
from doorfolio.properties.schemas import PhotoResponse, build_photo_response
from doorfolio.sync.dependencies import RecordId

router = APIRouter(tags=["photos"])


@router.post("/properties/{id}/photos", status_code=HTTPStatus.CREATED)
async def upload_property_photo(
    property_id: RecordId,
    file: UploadFile,
    agent: CurrentAgent,
    resources: AppResources,
    photo_id: Annotated[UUID | None, Form(alias="id")] = None,
) -> PhotoResponse:
    """Append a JPEG or PNG photo. A replay with the same `id` returns the same photo."""
    photo = await service.add_property_photo(
        resources, agent, property_id, photo_id or uuid4(), file.file
    )
    return build_photo_response(photo, resources.settings.public_base_url)


@router.delete("/properties/{id}/photos/{photoId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_property_photo(
    property_id: RecordId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    agent: CurrentAgent,
    session: DatabaseSession,
    storage: AppStorage,
) -> None:
    await service.remove_property_photo(session, storage, agent.id, property_id, photo_id)


@router.post("/agent/photo")
async def upload_agent_photo(
    file: UploadFile, agent: CurrentAgent, resources: AppResources
) -> AgentResponse:
    updated_agent = await service.replace_agent_photo(resources, agent.id, file.file)
    return build_agent_response(updated_agent, resources.settings.public_base_url)
