from http import HTTPStatus

from fastapi import APIRouter

from doorfolio.account_deletion import service
from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession

router = APIRouter(tags=["agent"])


@router.delete("/agent", status_code=HTTPStatus.NO_CONTENT)
async def request_account_deletion(agent: CurrentAgent, session: DatabaseSession) -> None:
    await service.request_account_deletion(session, agent.id)
