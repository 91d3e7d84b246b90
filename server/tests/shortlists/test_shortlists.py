import re

import pytest

from tests.support.records import (
    build_shortlist_body,
    create_active_property,
    create_shortlist,
    delete_record,
    get_invalid_fields,
    patch_record,
)


def test_each_shortlist_gets_its_own_128_bit_token(agent_client, shortlist):
    token = create_shortlist(agent_client)["token"]

    assert re.fullmatch("[0-9a-f]{32}", token)
    assert token != shortlist["token"]


@pytest.mark.parametrize(("name", "value"), [("propertyIds", []), ("token", "a"), ("answers", [])])
def test_create_shortlist_rejects_invalid_field(agent_client, name, value):
    body = build_shortlist_body(agent_client) | {name: value}

    assert get_invalid_fields(agent_client.post("/shortlists", json=body)) == {name}


def test_create_shortlist_drops_deleted_property(agent_client, property_id):
    deleted_id = create_active_property(agent_client)["id"]
    delete_record(agent_client, f"/properties/{deleted_id}")

    shortlist = create_shortlist(agent_client, propertyIds=[deleted_id, property_id])

    assert shortlist["propertyIds"] == [property_id]


def test_create_shortlist_for_deleted_lead_reports_deletion(agent_client):
    body = build_shortlist_body(agent_client)
    delete_record(agent_client, f"/leads/{body['leadId']}")

    response = agent_client.post("/shortlists", json=body)

    assert (response.status_code, response.json()["code"]) == (404, "record_deleted")


def test_revocation_cannot_be_undone(agent_client, shortlist):
    path = f"/shortlists/{shortlist['id']}"
    patch_record(agent_client, path, {"isRevoked": True})

    assert get_invalid_fields(agent_client.patch(path, json={"isRevoked": False})) == {"isRevoked"}
