import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from doorfolio.rate_limits.limits import UPGRADE_REQUEST_BY_AGENT
from tests.support.accounts import EMAIL, build_sign_up_body
from tests.support.plans import get_plan, grant_premium, post_upgrade_request
from tests.support.records import get_invalid_fields
from tests.support.sync import get_latest_cursor, pull_page

PLAN_FIELDS = [("plan", "premium"), ("planExpiresAt", "2099-01-01T00:00:00Z")]


def test_offers_follow_the_request_language(client):
    offers = client.get("/offers", headers={"Accept-Language": "pt-BR"}).json()["items"]

    assert [offer["title"] for offer in offers] == ["Premium mensal", "Premium anual"]


def test_offers_name_the_billing_email(client, settings):
    assert client.get("/offers").json()["billingEmail"] == settings.billing_email


def test_upgrade_request_mails_the_offer_to_the_operator(agent_client, sent_mail, settings):
    post_upgrade_request(agent_client, "premium-yearly")

    [mail] = sent_mail
    assert (mail.recipient, mail.reply_to) == (settings.billing_email, EMAIL)
    assert "premium-yearly" in mail.body


def test_pending_upgrade_reaches_devices_through_sync(agent_client):
    cursor = get_latest_cursor(agent_client)

    post_upgrade_request(agent_client)

    changes = pull_page(agent_client, cursor)
    assert changes["agent"]["upgradeRequestedAt"] is not None


def test_setting_the_plan_settles_the_request(agent_client, database):
    post_upgrade_request(agent_client)

    grant_premium(database, agent_client)

    assert agent_client.get("/agent").json()["upgradeRequestedAt"] is None


def test_granted_plan_reaches_devices_through_sync(agent_client, database):
    cursor = get_latest_cursor(agent_client)

    grant_premium(database, agent_client)

    assert pull_page(agent_client, cursor)["agent"]["plan"] == "premium"


def test_unknown_offer_is_rejected(agent_client):
    assert get_invalid_fields(post_upgrade_request(agent_client, "unknown")) == {"offerId"}


def test_upgrade_requests_are_rate_limited(agent_client):
    for _ in range(UPGRADE_REQUEST_BY_AGENT.max_requests):
        post_upgrade_request(agent_client)

    assert post_upgrade_request(agent_client).status_code == 429


def test_upgrade_request_does_not_change_the_plan(agent_client):
    response = post_upgrade_request(agent_client)

    assert response.json() == {"plan": "free", "expiresAt": None}
    assert get_plan(agent_client) == "free"


@pytest.mark.parametrize(("field", "value"), PLAN_FIELDS)
def test_sign_up_cannot_set_the_plan(client, field, value):
    response = client.post("/auth/signup", json=build_sign_up_body(**{field: value}))

    assert get_invalid_fields(response) == {field}


@pytest.mark.parametrize(("field", "value"), PLAN_FIELDS)
def test_profile_edit_cannot_set_the_plan(agent_client, field, value):
    assert get_invalid_fields(agent_client.patch("/agent", json={field: value})) == {field}


def test_production_has_no_fake_purchase_route(agent_client):
    response = agent_client.post("/dev/purchases", json={"offerId": "premium-monthly"})

    assert response.status_code == 404


def test_fake_purchase_in_the_dev_entry_grants_premium(agent_client, settings):
    with TestClient(create_dev_app(settings), headers=agent_client.auth_headers) as dev_client:
        dev_client.post("/dev/purchases", json={"offerId": "premium-monthly"})

    assert get_plan(agent_client) == "premium"
