from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import AppResources, AppSettings, DatabaseSession
from doorfolio.mail import try_send_mail
from doorfolio.plans import offers, service
from doorfolio.plans.schemas import (
    OfferListResponse,
    PlanLimitsResponse,
    SubscriptionResponse,
    UpgradeRequest,
    build_offer_response,
    build_plan_limits_response,
    build_subscription_response,
)
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.service import enforce_rate_limit

router = APIRouter(tags=["plans"])


@router.get("/plan-limits")
async def list_plan_limits(session: DatabaseSession) -> list[PlanLimitsResponse]:
    all_limits = await service.list_plan_limits(session)
    return [build_plan_limits_response(limits) for limits in all_limits]


@router.get("/offers")
async def list_offers(session: DatabaseSession, settings: AppSettings) -> OfferListResponse:
    items = [build_offer_response(offer) for offer in await offers.list_offers(session)]
    return OfferListResponse(items=items, billing_email=settings.billing_email)


@router.post("/upgrade-requests", status_code=HTTPStatus.CREATED)
async def request_upgrade(
    body: UpgradeRequest,
    agent: CurrentAgent,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> SubscriptionResponse:
    """Ask the operator for an invoice. The response holds the current, unchanged plan."""
    await enforce_rate_limit(resources, limits.UPGRADE_REQUEST_BY_AGENT, str(agent.id))
    offer = await offers.get_offer(session, body.offer_id)
    agent = await offers.record_upgrade_request(session, agent.id)
    mail = offers.build_upgrade_mail(agent, offer, resources.settings.billing_email)
    background_tasks.add_task(try_send_mail, resources.mail_sender, mail)
    return build_subscription_response(agent)
