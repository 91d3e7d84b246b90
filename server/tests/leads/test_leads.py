from uuid import uuid4

import pytest

from tests.support.records import (
    LEAD_FIELDS,
    create_draft_property,
    create_enquiry,
    create_lead,
    create_shortlist,
    create_visit,
    delete_record,
    get_invalid_fields,
    patch_record,
)
from tests.support.sync import get_ids, get_latest_cursor, pull_page


def test_create_lead_stores_every_field(agent_client):
    fields = {
        "name": "=1+1 <João>",
        "phone": "+5531988887777",
        "email": "joao@example.com",
        "interest": "both",
        "status": "negotiating",
        "propertyIds": [create_draft_property(agent_client)["id"]],
        "notes": "x" * 5000,
        "followUpOn": "2030-03-10",
        "purchaseBudget": 500000,
        "rentBudget": 2500.5,
        "propertyTypes": ["house", "land"],
        "minBedrooms": 2,
        "neighbourhoods": ["Savassi", "São Pedro"],
    }

    lead_id = create_lead(agent_client, **fields)["id"]

    assert agent_client.get(f"/leads/{lead_id}").json().items() >= fields.items()


def test_new_lead_has_status_new(agent_client):
    assert create_lead(agent_client)["status"] == "new"


def test_create_lead_reads_phone_with_agent_country(agent_client):
    assert create_lead(agent_client, phone="(31) 8888-7777")["phone"] == "+5531988887777"


def test_create_lead_normalizes_email(agent_client):
    assert create_lead(agent_client, email=" Joao@Example.COM ")["email"] == "joao@example.com"


def test_create_lead_accepts_email_without_phone(agent_client):
    assert create_lead(agent_client, phone=None, email="joao@example.com")["phone"] is None


def test_create_lead_needs_phone_or_email(agent_client):
    response = agent_client.post("/leads", json={"name": "João"})

    assert get_invalid_fields(response) == {"phone", "email"}


def test_update_lead_validates_merged_contact_details(agent_client):
    path = f"/leads/{create_lead(agent_client, email='joao@example.com')['id']}"
    patch_record(agent_client, path, {"email": None})

    response = agent_client.patch(path, json={"phone": None})

    assert get_invalid_fields(response) == {"phone", "email"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", " "),
        ("phone", "98888-7777"),
        ("email", "joao@"),
        ("status", "archived"),
        ("followUpOn", "2030-02-30"),
        ("purchaseBudget", -1),
        ("minBedrooms", 100),
        ("propertyTypes", ["castle"]),
        ("neighbourhoods", ["Savassi\x00"]),
    ],
)
def test_create_lead_rejects_invalid_field(agent_client, name, value):
    response = agent_client.post("/leads", json=LEAD_FIELDS | {name: value})

    assert get_invalid_fields(response) == {name}


def test_notes_past_limit_are_refused_with_limit(agent_client):
    response = agent_client.post("/leads", json=LEAD_FIELDS | {"notes": "x" * 5001})

    assert "5000" in response.json()["fieldErrors"]["notes"]


def test_property_ids_keep_order_without_duplicates(agent_client):
    first, second = get_ids(create_draft_property(agent_client) for _ in range(2))

    lead = create_lead(agent_client, propertyIds=[second, first, second])

    assert lead["propertyIds"] == [second, first]


def test_reference_to_deleted_property_is_dropped(agent_client):
    kept_id, deleted_id = get_ids(create_draft_property(agent_client) for _ in range(2))
    delete_record(agent_client, f"/properties/{deleted_id}")

    lead = create_lead(agent_client, propertyIds=[deleted_id, kept_id])

    assert lead["propertyIds"] == [kept_id]


def test_reference_to_unknown_property_is_rejected(agent_client):
    response = agent_client.post("/leads", json=LEAD_FIELDS | {"propertyIds": [str(uuid4())]})

    assert get_invalid_fields(response) == {"propertyIds"}


def test_delete_lead_keeps_its_visits(agent_client):
    lead_id = create_lead(agent_client)["id"]
    create_visit(agent_client, leadId=lead_id)
    cursor = get_latest_cursor(agent_client)

    delete_record(agent_client, f"/leads/{lead_id}")

    [visit] = pull_page(agent_client, cursor)["visits"]
    assert (visit["leadId"], visit["status"]) == (None, "scheduled")


def test_delete_lead_deletes_its_enquiries_and_shortlists(agent_client, database):
    enquiry = create_enquiry(agent_client, database)
    shortlist = create_shortlist(agent_client, leadId=enquiry["leadId"])
    cursor = get_latest_cursor(agent_client)

    delete_record(agent_client, f"/leads/{enquiry['leadId']}")

    deleted_ids = get_ids(pull_page(agent_client, cursor)["deletions"])
    assert set(deleted_ids) == {enquiry["leadId"], enquiry["id"], shortlist["id"]}
