"""The production application, plus the stand-ins and routes that exist only in development."""

from datetime import timedelta

from fastapi import APIRouter, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from dev.mail import ConsoleMailSender
from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.config import Settings
from doorfolio.dependencies import DatabaseSession
from doorfolio.mail import Mail
from doorfolio.main import create_app
from doorfolio.models import PlanTier
from doorfolio.models.base import get_current_time
from doorfolio.plans.offers import get_offer
from doorfolio.plans.schemas import SubscriptionResponse, UpgradeRequest
from doorfolio.plans.subscriptions import set_agent_plan

AVERAGE_MONTH = timedelta(days=365) / 12

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/purchases")
async def record_fake_purchase(
    body: UpgradeRequest, agent: CurrentAgent, session: DatabaseSession
) -> SubscriptionResponse:
    """Grant premium without payment, for the app's FakeBilling."""
    offer = await get_offer(session, body.offer_id)
    expires_at = get_current_time() + offer.period_months * AVERAGE_MONTH
    await set_agent_plan(session, agent.email, PlanTier.PREMIUM, expires_at)
    return SubscriptionResponse(plan=PlanTier.PREMIUM, expires_at=expires_at)


@router.get("/mail")
async def list_sent_mail(recipient: str, request: Request) -> list[Mail]:
    """Return the mail sent to recipient, oldest first."""
    return [mail for mail in request.app.state.sent_mail if mail.recipient == recipient]


def create_dev_app(settings: Settings) -> FastAPI:
    mail_sender = ConsoleMailSender()
    app = create_app(settings, mail_sender, with_job_timer=True)
    app.state.sent_mail = mail_sender.sent_mail
    app.include_router(router)
    # The screenshot script runs the app in a browser, on another port of this machine.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
