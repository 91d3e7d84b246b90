import pytest

from doorfolio.errors import InvalidInputError
from tests.support.concurrency import run_concurrently
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_enquiry,
    create_inactive_property,
    create_lead,
    delete_record,
    patch_record,
)
from tests.support.sync import build_operation_headers, get_ids, get_latest_cursor, pull_page


def get_enquiry_lead(client, enquiry):
    return client.get(f"/leads/{enquiry['leadId']}").json()


def test_enquiry_keeps_everything_submitted(agent_client, database):
    fields = {
        "name": "<Márcia>",
        "phone": "+5521977776666",
        "email": "marcia@example.com",
        "message": "First line\nSecond line",
    }

    assert create_enquiry(agent_client, database, **fields).items() >= fields.items()


def test_new_enquiry_is_unread(agent_client, database):
    assert create_enquiry(agent_client, database)["isRead"] is False


def test_enquiry_creates_lead_linked_to_property(agent_client, database):
    property_id = create_active_property(agent_client)["id"]

    enquiry = create_enquiry(
        agent_client, database, name="Márcia", phone="(21) 97777-6666", property_id=property_id
    )

    expected = {"name": "Márcia", "phone": "+5521977776666", "propertyIds": [property_id]}
    assert get_enquiry_lead(agent_client, enquiry).items() >= expected.items()


@pytest.mark.parametrize(
    ("transaction", "expected"), [("sale", "buy"), ("rent", "rent"), ("both", "both")]
)
def test_new_lead_interest_follows_property(agent_client, database, transaction, expected):
    property_ = create_active_property(agent_client, transaction=transaction, rentPrice=2500)

    enquiry = create_enquiry(agent_client, database, property_id=property_["id"])

    assert get_enquiry_lead(agent_client, enquiry)["interest"] == expected


def test_enquiry_and_its_lead_reach_sync(agent_client, database):
    cursor = get_latest_cursor(agent_client)

    enquiry = create_enquiry(agent_client, database)

    page = pull_page(agent_client, cursor)
    assert (page["enquiries"], get_ids(page["leads"])) == ([enquiry], [enquiry["leadId"]])


def test_enquiry_matches_phone_before_email(agent_client, database):
    create_lead(agent_client, phone=None, email="joao@example.com")
    phone_lead = create_lead(agent_client, phone="+5531988887777")

    enquiry = create_enquiry(agent_client, database, phone="31 8888-7777", email="joao@example.com")

    assert enquiry["leadId"] == phone_lead["id"]


def test_enquiry_matches_oldest_lead_with_its_phone(agent_client, database):
    oldest_lead = create_lead(agent_client)
    create_lead(agent_client)

    enquiry = create_enquiry(agent_client, database, phone=oldest_lead["phone"])

    assert enquiry["leadId"] == oldest_lead["id"]


def test_enquiry_matches_email_without_case(agent_client, database):
    lead = create_lead(agent_client, email="joao@example.com")

    assert create_enquiry(agent_client, database, email="JOAO@example.com")["leadId"] == lead["id"]


def test_enquiry_never_matches_lead_of_another_agent(agent_client, other_agent_client, database):
    other_lead = create_lead(other_agent_client)

    enquiry = create_enquiry(agent_client, database, phone=other_lead["phone"])

    assert enquiry["leadId"] != other_lead["id"]


def test_enquiry_keeps_details_of_matched_lead(agent_client, database):
    details = {"name": "João", "phone": "+5531988887777", "email": None, "notes": "Has a dog"}
    create_lead(agent_client, **details)

    enquiry = create_enquiry(agent_client, database, phone=details["phone"], email="j@example.com")

    assert get_enquiry_lead(agent_client, enquiry).items() >= details.items()


def test_repeated_enquiry_links_property_once(agent_client, database):
    property_id = create_active_property(agent_client)["id"]
    create_enquiry(agent_client, database, property_id=property_id)

    enquiry = create_enquiry(agent_client, database, property_id=property_id)

    assert get_enquiry_lead(agent_client, enquiry)["propertyIds"] == [property_id]


def test_enquiry_does_not_supersede_offline_edit_of_lead(agent_client, database):
    enquired_id, chosen_id = get_ids(create_active_property(agent_client) for _ in range(2))
    lead_id = create_enquiry(agent_client, database, property_id=enquired_id)["leadId"]
    headers = build_operation_headers(hours=-1)

    lead = patch_record(agent_client, f"/leads/{lead_id}", {"propertyIds": [chosen_id]}, headers)

    assert lead["propertyIds"] == [chosen_id]


def test_concurrent_enquiries_create_one_lead(agent_client, database):
    enquiries = run_concurrently(lambda _: create_enquiry(agent_client, database), 4)

    assert len({enquiry["leadId"] for enquiry in enquiries}) == 1


def test_enquiry_keeps_property_deactivated_meanwhile(agent_client, database):
    property_id = create_inactive_property(agent_client)["id"]

    enquiry = create_enquiry(agent_client, database, property_id=property_id)

    assert enquiry["propertyId"] == property_id


def test_enquiry_keeps_title_of_property_deleted_meanwhile(agent_client, database):
    property_id = create_active_property(agent_client, title="Loft")["id"]
    delete_record(agent_client, f"/properties/{property_id}")

    enquiry = create_enquiry(agent_client, database, property_id=property_id)

    assert (enquiry["propertyId"], enquiry["propertyTitle"]) == (None, "Loft")


def test_enquiry_that_follows_an_offline_lead_deletion_gets_a_new_lead(agent_client, database):
    lead = create_lead(agent_client, name="Deleted lead")
    deletion_headers = build_operation_headers(hours=-1)
    create_enquiry(agent_client, database, name="Márcia", phone=lead["phone"])
    cursor = get_latest_cursor(agent_client)

    delete_record(agent_client, f"/leads/{lead['id']}", deletion_headers)

    [enquiry] = pull_page(agent_client, cursor)["enquiries"]
    assert get_enquiry_lead(agent_client, enquiry)["name"] == "Márcia"


def test_enquiry_drops_draft_property(agent_client, database):
    property_id = create_draft_property(agent_client)["id"]

    assert create_enquiry(agent_client, database, property_id=property_id)["propertyId"] is None


def test_enquiry_drops_property_of_another_agent(agent_client, other_agent_client, database):
    property_id = create_active_property(other_agent_client)["id"]

    assert create_enquiry(agent_client, database, property_id=property_id)["propertyId"] is None


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"name": " "}, {"name"}),
        ({"name": "Márcia\x00"}, {"name"}),
        ({"phone": ""}, {"phone"}),
        ({"message": "x" * 5001}, {"message"}),
        ({"phone": "123", "email": "marcia@", "name": ""}, {"phone", "email", "name"}),
    ],
)
def test_invalid_enquiry_reports_its_fields(agent_client, database, fields, expected_fields):
    with pytest.raises(InvalidInputError) as raised:
        create_enquiry(agent_client, database, **fields)

    assert set(raised.value.field_errors) == expected_fields


def test_enquiry_of_new_person_is_refused_at_lead_cap(agent_client, database):
    database.execute("UPDATE agents SET lead_count = 50000")

    with pytest.raises(InvalidInputError, match="lead_limit"):
        create_enquiry(agent_client, database)
