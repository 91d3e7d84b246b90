from uuid import uuid4

import pytest

from tests.support.records import (
    build_visit_body,
    create_draft_property,
    create_lead,
    create_visit,
    delete_record,
    format_time_from_now,
    get_invalid_fields,
    patch_record,
)


@pytest.fixture
def visit_of_deleted_property(agent_client):
    visit = create_visit(agent_client)
    delete_record(agent_client, f"/properties/{visit['propertyId']}")
    return visit


def test_create_visit_stores_every_field(agent_client):
    fields = {
        "propertyId": create_draft_property(agent_client)["id"],
        "leadId": create_lead(agent_client)["id"],
        "startAt": "2099-03-10T13:00:00Z",
        "durationMin": 45,
        "status": "no_show",
        "notes": "Bring the keys",
    }

    visit_id = create_visit(agent_client, **fields)["id"]

    assert agent_client.get(f"/visits/{visit_id}").json().items() >= fields.items()


def test_new_visit_is_scheduled(agent_client):
    assert create_visit(agent_client)["status"] == "scheduled"


def test_start_time_is_returned_in_utc(agent_client):
    visit = create_visit(agent_client, startAt="2099-03-10T21:30:00-03:00")

    assert visit["startAt"] == "2099-03-11T00:30:00Z"


@pytest.mark.parametrize("duration", [15, 480])
def test_create_visit_accepts_duration_bounds(agent_client, duration):
    assert create_visit(agent_client, durationMin=duration)["durationMin"] == duration


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("durationMin", 14),
        ("durationMin", 481),
        ("startAt", "2099-03-10T10:00:00"),
        ("startAt", "9999-12-31T23:59:59-12:00"),
        ("propertyId", None),
    ],
)
def test_create_visit_rejects_invalid_field(agent_client, name, value):
    response = agent_client.post("/visits", json=build_visit_body(agent_client) | {name: value})

    assert get_invalid_fields(response) == {name}


def test_create_visit_rejects_past_start(agent_client):
    body = build_visit_body(agent_client, startAt=format_time_from_now(minutes=-2))

    assert get_invalid_fields(agent_client.post("/visits", json=body)) == {"startAt"}


@pytest.mark.parametrize(
    ("edited_at", "expected_status"),
    [("2024-03-10T08:00:00Z", 201), ("2024-03-10T10:00:59Z", 201), ("2024-03-10T10:01:00Z", 422)],
)
def test_start_is_compared_with_edit_time_to_the_minute(agent_client, edited_at, expected_status):
    body = build_visit_body(agent_client, startAt="2024-03-10T10:00:00Z")

    response = agent_client.post("/visits", json=body, headers={"X-Edited-At": edited_at})

    assert response.status_code == expected_status


def test_update_visit_accepts_past_start(agent_client):
    path = f"/visits/{create_visit(agent_client)['id']}"

    visit = patch_record(agent_client, path, {"startAt": "2024-03-10T10:00:00Z"})

    assert visit["startAt"] == "2024-03-10T10:00:00Z"


def test_overlapping_visits_are_allowed(agent_client):
    body = build_visit_body(agent_client)
    create_visit(agent_client, **body)

    assert agent_client.post("/visits", json=body).status_code == 201


@pytest.mark.parametrize("name", ["propertyId", "leadId"])
def test_unknown_reference_is_rejected(agent_client, name):
    body = build_visit_body(agent_client) | {name: str(uuid4())}

    assert get_invalid_fields(agent_client.post("/visits", json=body)) == {name}


def test_reference_to_deleted_lead_is_dropped(agent_client):
    lead_id = create_lead(agent_client)["id"]
    delete_record(agent_client, f"/leads/{lead_id}")

    assert create_visit(agent_client, leadId=lead_id)["leadId"] is None


def test_visit_booked_at_deleted_property_is_kept_as_cancelled(agent_client):
    property_id = create_draft_property(agent_client, title="Beach house")["id"]
    delete_record(agent_client, f"/properties/{property_id}")

    visit = create_visit(agent_client, propertyId=property_id)

    expected = {"propertyId": None, "propertyTitle": "Beach house", "status": "cancelled"}
    assert visit.items() >= expected.items()


def test_edit_cannot_schedule_visit_at_deleted_property(agent_client, visit_of_deleted_property):
    path = f"/visits/{visit_of_deleted_property['id']}"

    assert patch_record(agent_client, path, {"status": "scheduled"})["status"] == "cancelled"


def test_visit_of_deleted_property_can_move_to_another(agent_client, visit_of_deleted_property):
    body = {"propertyId": create_draft_property(agent_client)["id"], "status": "scheduled"}

    visit = patch_record(agent_client, f"/visits/{visit_of_deleted_property['id']}", body)

    assert (visit["propertyTitle"], visit["status"]) == (None, "scheduled")
