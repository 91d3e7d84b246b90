import pytest

from tests.support.accounts import EMAIL
from tests.support.plans import get_plan, grant_premium, post_upgrade_request, set_free_limits
from tests.support.records import create_active_property


def get_free_tier(client, language="en"):
    return client.get("/plan-limits", headers={"Accept-Language": language}).json()[0]


def get_offers(client):
    return {offer["id"]: offer for offer in client.get("/offers").json()["items"]}


def test_set_plan_grants_premium(run_command, agent_client):
    run_command(f"set-plan {EMAIL.upper()} premium")

    assert get_plan(agent_client) == "premium"


@pytest.mark.parametrize(
    "expires_at", ["2099-01-01", "2099-01-01T00:00:00Z", "2098-12-31T21:00:00-03:00"]
)
def test_set_plan_reads_the_expiry_as_iso_8601(run_command, agent_client, expires_at):
    run_command(f"set-plan {EMAIL} premium --expires-at {expires_at}")

    assert agent_client.get("/agent").json()["planExpiresAt"] == "2099-01-01T00:00:00Z"


def test_set_plan_warns_of_an_expiry_in_the_past(run_command, agent_client):
    result = run_command(f"set-plan {EMAIL} premium --expires-at 2020-01-01")

    assert "in the past" in result.stderr


def test_set_plan_free_applies_the_downgrade_rule(run_command, agent_client, database):
    set_free_limits(database, max_properties=1)
    grant_premium(database, agent_client)
    create_active_property(agent_client)
    newer_property = create_active_property(agent_client)

    run_command(f"set-plan {EMAIL} free")

    assert agent_client.get(f"/properties/{newer_property['id']}").json()["status"] == "inactive"


def test_set_plan_limits_changes_only_the_given_limit(run_command, client):
    expected_tier = get_free_tier(client) | {"maxProperties": 15}

    run_command("set-plan-limits free --max-properties 15")

    assert get_free_tier(client) == expected_tier


def test_set_plan_limits_changes_the_terms_of_one_language(run_command, client, tmp_path):
    (tmp_path / "terms.txt").write_text("Novas condições\n", encoding="utf-8-sig")

    run_command("set-plan-limits free --terms-file terms.txt --language pt-BR")

    assert get_free_tier(client, "pt-BR")["termsText"] == "Novas condições"
    assert get_free_tier(client, "en")["termsText"].startswith("The Free plan")


@pytest.mark.parametrize("offer_id", ["premium-monthly", "new-offer"])
def test_set_offer_replaces_or_adds_an_offer(run_command, client, offer_id):
    run_command(f"set-offer {offer_id} --price 49.90 --currency brl --period-months 3 --title Pro")

    assert get_offers(client)[offer_id] == {
        "id": offer_id,
        "title": "Pro",
        "price": 49.9,
        "currency": "BRL",
        "periodMonths": 3,
    }


def test_delete_offer_withdraws_it(run_command, client):
    run_command("delete-offer premium-monthly")

    assert list(get_offers(client)) == ["premium-yearly"]


def test_list_offers_prints_each_offer(run_command):
    assert run_command("list-offers").stdout.splitlines() == [
        "premium-monthly: Premium monthly, 12.00 USD, 1 month(s)",
        "premium-yearly: Premium yearly, 120.00 USD, 12 month(s)",
    ]


def test_list_upgrade_requests_prints_waiting_agents(run_command, agent_client, other_agent_client):
    post_upgrade_request(agent_client)

    [line] = run_command("list-upgrade-requests").stdout.splitlines()

    assert line.endswith(EMAIL)


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("set-plan unknown@example.com premium", "No agent has 'unknown@example.com'"),
        (f"set-plan {EMAIL} premium --expires-at 01/02/2099", "not an ISO 8601 date"),
        (f"set-plan {EMAIL} free --expires-at 2099-01-01", "The free plan does not expire"),
        ("set-plan-limits free --max-properties 0", "--max-properties"),
        ("set-plan-limits free --terms-file missing.txt", "Cannot read missing.txt"),
        ("set-offer a --price 1.200 --currency BRL --period-months 1 --title A", "such as 49.90"),
        ("set-offer a --price 12 --currency R$ --period-months 1 --title A", "such as BRL"),
        ("delete-offer unknown", "No offer has 'unknown'"),
    ],
)
def test_invalid_argument_fails_with_its_cause(run_command, command_line, expected_message):
    result = run_command(command_line)

    assert result.exit_code == 2
    assert expected_message in result.stderr
