import pytest

from doorfolio.sync import service
from tests.support.database import record_queries
from tests.support.records import (
    create_active_property,
    create_lead,
    delete_record,
    get_invalid_fields,
    patch_record,
)
from tests.support.sync import get_ids, get_latest_cursor, pull_all_pages, pull_page

COLLECTIONS = ["properties", "leads", "visits", "enquiries", "shortlists", "deletions"]


@pytest.fixture
def two_row_pages(monkeypatch):
    monkeypatch.setattr(service, "SYNC_PAGE_SIZE", 2)


def count_rows(page):
    return sum(len(page[collection]) for collection in COLLECTIONS)


def count_pull_queries(client, cursor=None):
    with record_queries() as statements:
        pull_page(client, cursor)
    return len(statements)


def test_first_pull_of_new_account_returns_only_agent(agent_client):
    page = pull_page(agent_client)

    assert page["agent"] == agent_client.agent
    assert (count_rows(page), page["hasMore"], page["reset"]) == (0, False, False)


def test_pull_returns_only_changed_record(agent_client, stored_record):
    cursor = get_latest_cursor(agent_client)
    record = patch_record(agent_client, stored_record.path, stored_record.edit)

    page = pull_page(agent_client, cursor)

    assert page[stored_record.collection] == [record]
    assert (count_rows(page), page["agent"]) == (1, None)


def test_pull_returns_changed_agent(agent_client):
    cursor = get_latest_cursor(agent_client)
    agent = patch_record(agent_client, "/agent", {"bio": "Edited"})
    create_lead(agent_client)

    assert pull_page(agent_client, cursor)["agent"] == agent


def test_pull_returns_deletion(agent_client, stored_record):
    cursor = get_latest_cursor(agent_client)
    delete_record(agent_client, stored_record.path)

    page = pull_page(agent_client, cursor)

    assert page["deletions"] == [{"recordType": stored_record.record_type, "id": stored_record.id}]


def test_pull_without_changes_is_under_2_kb(agent_client):
    create_active_property(agent_client, description="x" * 2000)

    response = agent_client.get("/sync", params={"cursor": get_latest_cursor(agent_client)})

    assert len(response.content) < 2000


def test_pull_without_changes_only_authenticates(agent_client):
    create_lead(agent_client)

    assert count_pull_queries(agent_client, get_latest_cursor(agent_client)) == 1


def test_pull_query_count_is_independent_of_row_count(agent_client):
    create_lead(agent_client, propertyIds=[create_active_property(agent_client)["id"]])
    expected_count = count_pull_queries(agent_client)

    for _ in range(4):
        create_lead(agent_client, propertyIds=[create_active_property(agent_client)["id"]])

    assert count_pull_queries(agent_client) == expected_count


@pytest.mark.usefixtures("two_row_pages")
def test_pages_deliver_each_record_once(agent_client):
    leads = [create_lead(agent_client) for _ in range(5)]

    pulled_leads = [lead for page in pull_all_pages(agent_client) for lead in page["leads"]]

    assert sorted(get_ids(pulled_leads)) == sorted(get_ids(leads))


@pytest.mark.usefixtures("two_row_pages")
def test_pages_stay_full_across_record_types_and_version_gaps(agent_client):
    for _ in range(2):
        create_active_property(agent_client)
        delete_record(agent_client, f"/leads/{create_lead(agent_client)['id']}")
    create_lead(agent_client)

    assert [count_rows(page) for page in pull_all_pages(agent_client)] == [2, 2, 1]


@pytest.mark.usefixtures("two_row_pages")
def test_record_edited_between_pages_is_delivered_again(agent_client):
    leads = [create_lead(agent_client) for _ in range(3)]
    cursor = pull_page(agent_client)["nextCursor"]

    edited_lead = patch_record(agent_client, f"/leads/{leads[0]['id']}", {"notes": "Edited"})

    assert edited_lead in pull_page(agent_client, cursor)["leads"]


@pytest.mark.parametrize("cursor", ["not a cursor", "e30=", "é"])
def test_pull_rejects_malformed_cursor(agent_client, cursor):
    response = agent_client.get("/sync", params={"cursor": cursor})

    assert get_invalid_fields(response) == {"cursor"}
