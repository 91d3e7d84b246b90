"""Caps on an agent's leads and visits. Callers must hold the agent row lock."""

from http import HTTPStatus

from babel.numbers import format_decimal

from doorfolio.errors import ApiError
from doorfolio.i18n import get_format_locale, translate
from doorfolio.models import Agent

MAX_LEADS = 50_000
MAX_VISITS = 50_000


class QuotaError(ApiError):
    """A cap that no plan raises, so the status is not 402."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


def reserve_lead_quota(agent: Agent, lead_count: int = 1) -> None:
    if agent.lead_count + lead_count > MAX_LEADS:
        message = translate(
            "An account holds up to {limit} leads. Delete some to add more.",
            limit=format_decimal(MAX_LEADS, locale=get_format_locale(agent)),
        )
        raise QuotaError("lead_limit", message)
    agent.lead_count += lead_count


def release_lead_quota(agent: Agent) -> None:
    agent.lead_count -= 1


def reserve_visit_quota(agent: Agent, visit_count: int = 1) -> None:
    if agent.visit_count + visit_count > MAX_VISITS:
        message = translate(
            "An account holds up to {limit} visits. Delete some to add more.",
            limit=format_decimal(MAX_VISITS, locale=get_format_locale(agent)),
        )
        raise QuotaError("visit_limit", message)
    agent.visit_count += visit_count


def release_visit_quota(agent: Agent) -> None:
    agent.visit_count -= 1
