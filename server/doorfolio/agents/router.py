from fastapi import APIRouter

from doorfolio.agents import service
from doorfolio.agents.schemas import AgentResponse, AgentUpdate, build_agent_response
from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppSettings
from doorfolio.sync.dependencies import CurrentOperation

router = APIRouter(prefix="/agent", tags=["agent"])


@router.get("")
async def get_agent(agent: CurrentAgent, settings: AppSettings) -> AgentResponse:
    return build_agent_response(agent, settings.public_base_url)


@router.patch("")
async def update_agent(
    body: AgentUpdate, operation: CurrentOperation, settings: AppSettings
) -> AgentResponse:
    agent = await service.update_agent(operation, body)
    return build_agent_response(agent, settings.public_base_url)
