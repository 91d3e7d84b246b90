import pytest

from tests.support.accounts import EMAIL
from tests.support.plans import get_plan, grant_premium, set_free_limits
from tests.support.records import create_active_property


def get_free_tier(client, language="en"):
    return client.get("/plan-limits", headers={"Accept-Language": language}).json()[0]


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


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("set-plan unknown@example.com premium", "No agent has 'unknown@example.com'"),
        (f"set-plan {EMAIL} premium --expires-at 01/02/2099", "not an ISO 8601 date"),
        (f"set-plan {EMAIL} free --expires-at 2099-01-01", "The free plan does not expire"),
        ("set-plan-limits free --max-properties 0", "--max-properties"),
        ("set-plan-limits free --terms-file missing.txt", "Cannot read missing.txt"),
    ],
)
def test_invalid_argument_fails_with_its_cause(run_command, command_line, expected_message):
    result = run_command(command_line)

    assert result.exit_code == 2
    assert expected_message in result.stderr
