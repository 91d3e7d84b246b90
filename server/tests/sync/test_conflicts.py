from uuid import uuid4

import pytest

from tests.support.records import (
    create_draft_property,
    create_lead,
    delete_record,
    get_invalid_fields,
    patch_record,
    post_record,
)
from tests.support.sync import build_operation_headers, get_latest_cursor, pull_page


@pytest.fixture
def lead_path(agent_client):
    return f"/leads/{create_lead(agent_client)['id']}"


def patch_with_old_edit(client, path, body):
    """Send an edit that a device made offline an hour ago."""
    return patch_record(client, path, body, build_operation_headers(hours=-1))


def test_later_edit_replaces_earlier_edit(agent_client, lead_path):
    patch_with_old_edit(agent_client, lead_path, {"notes": "Earlier"})

    lead = patch_record(agent_client, lead_path, {"notes": "Later"})

    assert lead["notes"] == "Later"


def test_earlier_edit_loses_although_it_arrives_last(agent_client, lead_path):
    patch_record(agent_client, lead_path, {"notes": "Later"})

    lead = patch_with_old_edit(agent_client, lead_path, {"notes": "Earlier"})

    assert lead["notes"] == "Later"


def test_earlier_edit_keeps_its_other_fields(agent_client, lead_path):
    patch_record(agent_client, lead_path, {"notes": "Later"})

    lead = patch_with_old_edit(agent_client, lead_path, {"notes": "Earlier", "status": "won"})

    assert (lead["notes"], lead["status"]) == ("Later", "won")


def test_edit_with_equal_time_is_applied(agent_client, lead_path):
    utc_headers = {"X-Edited-At": "2024-03-10T12:00:00Z"}
    local_headers = {"X-Edited-At": "2024-03-10T09:00:00-03:00"}
    patch_record(agent_client, lead_path, {"notes": "First"}, utc_headers)

    lead = patch_record(agent_client, lead_path, {"notes": "Second"}, local_headers)

    assert lead["notes"] == "Second"


def test_future_edit_time_is_clamped_to_now(agent_client, lead_path):
    patch_record(agent_client, lead_path, {"notes": "Skewed"}, build_operation_headers(days=365))

    lead = patch_record(agent_client, lead_path, {"notes": "Later"})

    assert lead["notes"] == "Later"


def test_superseded_edit_takes_no_version(agent_client, stored_record):
    patch_record(agent_client, stored_record.path, stored_record.edit)
    cursor = get_latest_cursor(agent_client)

    patch_with_old_edit(agent_client, stored_record.path, stored_record.edit)

    assert pull_page(agent_client, cursor)["nextCursor"] == cursor


def test_address_parts_merge_separately(agent_client):
    path = f"/properties/{create_draft_property(agent_client)['id']}"
    patch_record(agent_client, path, {"address": {"city": "Recife"}})

    old_edit = {"address": {"city": "Olinda", "street": "Rua do Sol"}}
    address = patch_with_old_edit(agent_client, path, old_edit)["address"]

    assert (address["city"], address["street"]) == ("Recife", "Rua do Sol")


def test_theme_values_merge_separately(agent_client):
    patch_record(agent_client, "/agent", {"theme": {"primary": "#1E6B52"}})

    old_edit = {"theme": {"primary": "#000000", "mode": "dark"}}
    theme = patch_with_old_edit(agent_client, "/agent", old_edit)["theme"]

    assert (theme["primary"], theme["mode"]) == ("#1E6B52", "dark")


def test_property_ids_are_one_field(agent_client, lead_path):
    later_ids = [create_draft_property(agent_client)["id"]]
    earlier_ids = [create_draft_property(agent_client)["id"]]
    patch_record(agent_client, lead_path, {"propertyIds": later_ids})

    lead = patch_with_old_edit(agent_client, lead_path, {"propertyIds": earlier_ids})

    assert lead["propertyIds"] == later_ids


def test_deletion_beats_later_edit_that_arrives_first(agent_client, stored_record):
    patch_record(agent_client, stored_record.path, stored_record.edit)

    delete_record(agent_client, stored_record.path, build_operation_headers(hours=-1))

    assert agent_client.get(stored_record.path).status_code == 404


def test_edit_of_deleted_record_reports_deletion(agent_client, stored_record):
    delete_record(agent_client, stored_record.path)

    response = agent_client.patch(stored_record.path, json=stored_record.edit)

    assert (response.status_code, response.json()["code"]) == (404, "record_deleted")


def test_deleted_id_cannot_be_created_again(agent_client, create_request):
    body = create_request.body | {"id": str(uuid4())}
    post_record(agent_client, create_request.path, body)
    delete_record(agent_client, f"{create_request.path}/{body['id']}")

    response = agent_client.post(create_request.path, json=body, headers=build_operation_headers())

    assert (response.status_code, response.json()["code"]) == (404, "record_deleted")
    assert agent_client.get(create_request.path).json()["items"] == []


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("Idempotency-Key", "not-a-uuid"),
        ("X-Edited-At", "yesterday"),
        ("X-Edited-At", "2024-03-10T12:00:00"),
    ],
)
def test_malformed_operation_header_is_rejected(agent_client, lead_path, header, value):
    response = agent_client.patch(lead_path, json={"notes": "Edited"}, headers={header: value})

    assert get_invalid_fields(response) == {header}
