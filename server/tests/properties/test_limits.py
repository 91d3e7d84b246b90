from collections import Counter

from tests.support.live_server import run_concurrently
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
    delete_record,
)


def post_draft(client):
    return client.post("/properties", json={"title": "Loft"})


def set_free_property_limit(database, limit):
    database.execute(
        "UPDATE plan_limits SET max_properties = :limit WHERE tier = 'free'", limit=limit
    )


def test_free_plan_refuses_eleventh_property(agent_client):
    for _ in range(10):
        create_draft_property(agent_client)

    response = post_draft(agent_client)

    assert (response.status_code, response.json()["code"]) == (402, "property_limit")


def test_twenty_concurrent_creates_with_one_free_slot_have_one_winner(agent_client, database):
    for _ in range(9):
        create_draft_property(agent_client)

    responses = run_concurrently(lambda _: post_draft(agent_client), 20)

    assert Counter(response.status_code for response in responses) == {201: 1, 402: 19}
    assert database.fetch_value("SELECT count(*) FROM properties") == 10


def test_deleted_property_does_not_count(agent_client, database):
    set_free_property_limit(database, 1)
    delete_record(agent_client, f"/properties/{create_draft_property(agent_client)['id']}")

    assert post_draft(agent_client).status_code == 201


def test_replayed_create_succeeds_at_limit(agent_client, database):
    set_free_property_limit(database, 1)
    draft = create_draft_property(agent_client)

    assert create_draft_property(agent_client, id=draft["id"]) == draft


def test_activation_succeeds_at_limit(agent_client, database):
    set_free_property_limit(database, 1)

    assert create_active_property(agent_client)["status"] == "active"


def test_activation_is_refused_above_limit(agent_client, database):
    property_ = create_inactive_property(agent_client)
    create_draft_property(agent_client)
    set_free_property_limit(database, 1)

    response = agent_client.patch(f"/properties/{property_['id']}", json={"status": "active"})

    assert (response.status_code, response.json()["code"]) == (402, "activation_limit")


def test_active_property_stays_editable_above_limit(agent_client, database):
    property_ = create_active_property(agent_client)
    create_draft_property(agent_client)
    set_free_property_limit(database, 1)

    body = {"title": "Renamed", "status": "active"}
    response = agent_client.patch(f"/properties/{property_['id']}", json=body)

    assert response.status_code == 200
