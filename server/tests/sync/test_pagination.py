import pytest

from tests.support.records import create_lead, get_invalid_fields
from tests.support.sync import get_ids


def list_lead_ids_by_page(client, limit):
    pages = [client.get("/leads", params={"limit": limit}).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/leads", params={"limit": limit, "cursor": cursor}).json())
    return [get_ids(page["items"]) for page in pages]


def test_list_returns_stored_record(agent_client, stored_record):
    page = agent_client.get(f"/{stored_record.collection}").json()

    assert page == {"items": [agent_client.get(stored_record.path).json()], "nextCursor": None}


def test_list_pages_from_newest_to_oldest(agent_client):
    first, second, third, fourth = get_ids(create_lead(agent_client) for _ in range(4))

    assert list_lead_ids_by_page(agent_client, limit=2) == [[fourth, third], [second, first]]


def test_list_pages_through_equal_creation_times(agent_client, database):
    lead_ids = get_ids(create_lead(agent_client) for _ in range(3))
    database.execute("UPDATE leads SET created_at = now()")

    pages = list_lead_ids_by_page(agent_client, limit=1)

    assert sorted(pages) == [[lead_id] for lead_id in sorted(lead_ids)]


@pytest.mark.parametrize(("name", "value"), [("cursor", "abc"), ("limit", 0), ("limit", 201)])
def test_list_rejects_invalid_parameter(agent_client, name, value):
    assert get_invalid_fields(agent_client.get("/leads", params={name: value})) == {name}
