import pytest

from tests.support.accounts import EMAIL
from tests.support.plans import post_upgrade_request


def get_offers(client):
    return {offer["id"]: offer for offer in client.get("/offers").json()["items"]}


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
        ("set-offer a --price 1.200 --currency BRL --period-months 1 --title A", "such as 49.90"),
        ("set-offer a --price 12 --currency R$ --period-months 1 --title A", "such as BRL"),
        ("delete-offer unknown", "No offer has 'unknown'"),
    ],
)
def test_invalid_argument_fails_with_its_cause(run_command, command_line, expected_message):
    result = run_command(command_line)

    assert result.exit_code == 2
    assert expected_message in result.stderr
