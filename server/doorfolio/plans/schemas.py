from datetime import datetime

from pydantic import Field

from doorfolio.fields import DecimalNumber
from doorfolio.i18n import select_translation
from doorfolio.models import Agent, Offer, PlanLimits, PlanTier
from doorfolio.plans.service import get_effective_plan
from doorfolio.schemas import RequestModel, ResponseModel


class UpgradeRequest(RequestModel):
    offer_id: str = Field(max_length=100)


class PlanLimitsResponse(ResponseModel):
    tier: PlanTier
    max_properties: int
    max_photos_per_property: int
    terms_text: str


class OfferResponse(ResponseModel):
    id: str
    title: str
    price: DecimalNumber
    currency: str
    period_months: int


class OfferListResponse(ResponseModel):
    items: list[OfferResponse]
    billing_email: str


class SubscriptionResponse(ResponseModel):
    plan: PlanTier
    expires_at: datetime | None


def build_plan_limits_response(limits: PlanLimits) -> PlanLimitsResponse:
    return PlanLimitsResponse(
        tier=limits.tier,
        max_properties=limits.max_properties,
        max_photos_per_property=limits.max_photos_per_property,
        terms_text=select_translation(limits.terms_text_by_language),
    )


def build_offer_response(offer: Offer) -> OfferResponse:
    return OfferResponse(
        id=offer.id,
        title=select_translation(offer.title_by_language),
        price=offer.price,
        currency=offer.currency,
        period_months=offer.period_months,
    )


def build_subscription_response(agent: Agent) -> SubscriptionResponse:
    plan = get_effective_plan(agent)
    expires_at = agent.plan_expires_at if plan is PlanTier.PREMIUM else None
    return SubscriptionResponse(plan=plan, expires_at=expires_at)
