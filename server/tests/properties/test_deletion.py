import pytest

from tests.support.database import record_queries
from tests.support.photos import list_stored_files
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_enquiry,
    create_lead,
    create_shortlist,
    create_visit,
    delete_record,
    format_time_from_now,
    patch_record,
)
from tests.support.sync import get_latest_cursor, pull_page


@pytest.fixture
def property_(agent_client):
    return create_active_property(agent_client, title="Beach house")


def delete_and_pull(client, property_):
    """Delete the property, and return the changes that another device receives."""
    cursor = get_latest_cursor(client)
    delete_record(client, f"/properties/{property_['id']}")
    return pull_page(client, cursor)


def count_deletion_queries(client, reference_count):
    property_id = create_draft_property(client)["id"]
    for _ in range(reference_count):
        create_lead(client, propertyIds=[property_id])
        create_visit(client, propertyId=property_id, status="scheduled")
        create_visit(client, propertyId=property_id, status="done")
    with record_queries() as statements:
        delete_record(client, f"/properties/{property_id}")
    return len(statements)


def test_deletion_removes_photo_files(agent_client, property_, media_directory):
    assert list_stored_files(media_directory)

    delete_record(agent_client, f"/properties/{property_['id']}")

    assert list_stored_files(media_directory) == set()


def test_deletion_unlinks_leads(agent_client, property_):
    other_id = create_draft_property(agent_client)["id"]
    create_lead(agent_client, propertyIds=[property_["id"], other_id])

    [lead] = delete_and_pull(agent_client, property_)["leads"]

    assert lead["propertyIds"] == [other_id]


def test_deletion_keeps_visit_with_property_title(agent_client, property_):
    create_visit(agent_client, propertyId=property_["id"])

    [visit] = delete_and_pull(agent_client, property_)["visits"]

    assert (visit["propertyId"], visit["propertyTitle"]) == (None, "Beach house")


@pytest.mark.parametrize(
    ("start_offset_hours", "status", "expected_status"),
    [(24, "scheduled", "cancelled"), (-24, "scheduled", "scheduled"), (24, "done", "done")],
)
def test_deletion_cancels_only_future_scheduled_visits(
    agent_client, property_, start_offset_hours, status, expected_status
):
    visit_id = create_visit(agent_client, propertyId=property_["id"], status=status)["id"]
    start_at = format_time_from_now(hours=start_offset_hours)
    patch_record(agent_client, f"/visits/{visit_id}", {"startAt": start_at})

    [visit] = delete_and_pull(agent_client, property_)["visits"]

    assert visit["status"] == expected_status


def test_deletion_keeps_enquiry_with_property_title(agent_client, property_, database):
    create_enquiry(agent_client, database, property_id=property_["id"])

    [enquiry] = delete_and_pull(agent_client, property_)["enquiries"]

    assert (enquiry["propertyId"], enquiry["propertyTitle"]) == (None, "Beach house")


def test_deletion_removes_property_from_shortlists(agent_client, property_):
    other_id = create_active_property(agent_client)["id"]
    create_shortlist(agent_client, propertyIds=[property_["id"], other_id])

    [shortlist] = delete_and_pull(agent_client, property_)["shortlists"]

    assert shortlist["propertyIds"] == [other_id]


def test_deletion_leaves_unrelated_records_unchanged(agent_client, property_):
    create_visit(agent_client, leadId=create_lead(agent_client)["id"])

    page = delete_and_pull(agent_client, property_)

    assert (page["properties"], page["leads"], page["visits"]) == ([], [], [])


def test_deletion_gives_each_changed_row_its_own_version(agent_client, property_, database):
    for _ in range(3):
        create_lead(agent_client, propertyIds=[property_["id"]])

    delete_record(agent_client, f"/properties/{property_['id']}")

    assert database.fetch_value("SELECT count(DISTINCT sync_version) FROM leads") == 3


def test_deletion_query_count_is_independent_of_reference_count(agent_client):
    expected_count = count_deletion_queries(agent_client, reference_count=1)

    assert count_deletion_queries(agent_client, reference_count=6) == expected_count
