from http import HTTPStatus

from fastapi import APIRouter, Request, Response

from doorfolio.auth.dependencies import CurrentAgent, OptionalAgent
from doorfolio.database import open_transaction
from doorfolio.dependencies import AppResources, DatabaseSession
from doorfolio.errors import AuthenticationError
from doorfolio.models import StatSource
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.dependencies import ClientAddress
from doorfolio.rate_limits.service import enforce_rate_limit
from doorfolio.stats import service
from doorfolio.stats.schemas import PropertyStatsResponse, StatEventRequest
from doorfolio.stats.visitors import renew_visitor_cookie
from doorfolio.sync.dependencies import RecordId

router = APIRouter(tags=["stats"])


@router.post("/stats/events", status_code=HTTPStatus.NO_CONTENT)
async def record_stat_event(
    event: StatEventRequest,
    request: Request,
    response: Response,
    agent: OptionalAgent,
    client_address: ClientAddress,
    resources: AppResources,
) -> None:
    """Count a view, click or share. Source `app` needs the owner's token; the others need none."""
    await enforce_rate_limit(resources, limits.STAT_EVENT_BY_ADDRESS, client_address)
    if event.source is StatSource.APP:
        if agent is None:
            raise AuthenticationError
        async with open_transaction(resources.session_factory) as session:
            await service.record_agent_event(session, event, agent)
    else:
        visitor_id = renew_visitor_cookie(request, response)
        async with resources.autocommit_engine.connect() as connection:
            await service.record_visitor_event(connection, event, visitor_id)


@router.get("/properties/{id}/stats")
async def get_property_stats(
    property_id: RecordId, agent: CurrentAgent, session: DatabaseSession
) -> PropertyStatsResponse:
    return await service.read_property_stats(session, agent, property_id)
