from collections import Counter
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.records import (
    LEAD_FIELDS,
    build_visit_body,
    create_lead,
    create_visit,
    delete_record,
)


def test_lead_past_cap_is_refused_with_limit(agent_client, database):
    database.execute("UPDATE agents SET lead_count = 50000")

    response = agent_client.post("/leads", json=LEAD_FIELDS)

    assert (response.status_code, response.json()["code"]) == (422, "lead_limit")
    assert "50,000 leads" in response.json()["message"]


def test_visit_past_cap_is_refused_with_limit(agent_client, database):
    database.execute("UPDATE agents SET visit_count = 50000")

    response = agent_client.post("/visits", json=build_visit_body(agent_client))

    assert (response.status_code, response.json()["code"]) == (422, "visit_limit")
    assert "50,000 visits" in response.json()["message"]


def test_lead_count_follows_creates_and_deletes(agent_client, database):
    leads = [create_lead(agent_client) for _ in range(3)]

    delete_record(agent_client, f"/leads/{leads[0]['id']}")

    assert database.fetch_value("SELECT lead_count FROM agents") == 2


def test_visit_count_follows_creates_and_deletes(agent_client, database):
    visits = [create_visit(agent_client) for _ in range(3)]

    delete_record(agent_client, f"/visits/{visits[0]['id']}")

    assert database.fetch_value("SELECT visit_count FROM agents") == 2


def test_replayed_create_succeeds_at_cap(agent_client, database):
    database.execute("UPDATE agents SET lead_count = 49999")
    lead = create_lead(agent_client, id=str(uuid4()))

    assert create_lead(agent_client, id=lead["id"]) == lead


def test_concurrent_creates_below_cap_have_one_winner(agent_client, database):
    database.execute("UPDATE agents SET lead_count = 49999")

    responses = run_concurrently(lambda _: agent_client.post("/leads", json=LEAD_FIELDS), 20)

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 19}
