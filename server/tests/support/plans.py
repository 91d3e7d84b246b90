from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from doorfolio.models import PlanLimits, PlanTier
from doorfolio.plans.subscriptions import set_agent_plan


def set_free_limits(database, **limits):
    database.execute(update(PlanLimits).filter_by(tier=PlanTier.FREE).values(limits))


def grant_premium(database, agent_client, remaining_time=timedelta(days=30)):
    email = agent_client.agent["email"]
    expires_at = datetime.now(UTC) + remaining_time
    database.run(lambda session: set_agent_plan(session, email, PlanTier.PREMIUM, expires_at))


def expire_premium(database, agent_client):
    grant_premium(database, agent_client, remaining_time=timedelta(seconds=-1))


def post_upgrade_request(agent_client, offer_id="premium-monthly"):
    return agent_client.post("/upgrade-requests", json={"offerId": offer_id})


def get_plan(agent_client):
    return agent_client.get("/agent").json()["plan"]
