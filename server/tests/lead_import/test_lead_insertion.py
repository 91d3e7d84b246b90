import pytest

from tests.support.concurrency import run_concurrently
from tests.support.lead_import import import_leads, list_leads, post_lead_file
from tests.support.sync import get_latest_cursor, pull_page

TWO_LEADS_CSV = "Name,Phone,E-mail\nAna,31988887777,ana@example.com\nBia,31977776666,\n"


def test_dry_run_counts_leads_without_saving(agent_client):
    report = post_lead_file(agent_client, TWO_LEADS_CSV, dryRun=True).json()

    assert report["newCount"] == 2
    assert list_leads(agent_client) == []


def test_second_import_adds_nothing(agent_client):
    first_leads = import_leads(agent_client, TWO_LEADS_CSV)

    assert import_leads(agent_client, TWO_LEADS_CSV) == first_leads


@pytest.mark.parametrize("contact", [{"phone": "+55 31 8888-7777"}, {"email": "ANA@example.com"}])
def test_import_counts_existing_lead_as_duplicate(agent_client, contact):
    agent_client.post("/leads", json={"name": "Ana Lima", **contact})

    report = post_lead_file(agent_client, TWO_LEADS_CSV).json()

    assert (report["newCount"], report["duplicateCount"]) == (1, 1)


def test_import_adds_repeated_row_once(agent_client):
    leads = import_leads(agent_client, f"{TWO_LEADS_CSV}Ana Lima,(31) 98888-7777")

    assert [lead["name"] for lead in leads] == ["Ana", "Bia"]


def test_import_ignores_leads_of_other_agent(agent_client, other_agent_client):
    import_leads(other_agent_client, TWO_LEADS_CSV)

    assert post_lead_file(agent_client, TWO_LEADS_CSV).json()["duplicateCount"] == 0


def test_concurrent_imports_add_each_lead_once(agent_client):
    run_concurrently(lambda _index: post_lead_file(agent_client, TWO_LEADS_CSV), 5)

    assert len(list_leads(agent_client)) == 2


def test_import_past_lead_cap_adds_nothing(agent_client, database):
    database.execute("UPDATE agents SET lead_count = 49999")

    response = post_lead_file(agent_client, TWO_LEADS_CSV)

    assert response.json()["code"] == "lead_limit"
    assert list_leads(agent_client) == []


def test_sync_returns_imported_leads(agent_client):
    cursor = get_latest_cursor(agent_client)
    import_leads(agent_client, TWO_LEADS_CSV)

    changes = pull_page(agent_client, cursor)

    assert [lead["name"] for lead in changes["leads"]] == ["Ana", "Bia"]
