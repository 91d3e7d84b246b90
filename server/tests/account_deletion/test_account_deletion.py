from uuid import uuid4

import pytest

from doorfolio.models import Base
from tests.support.accounts import EMAIL, SLUG, AgentClient, build_sign_up_body, post_sign_in
from tests.support.photos import list_stored_files, upload_agent_photo
from tests.support.records import (
    create_active_property,
    create_enquiry,
    create_lead,
    create_shortlist,
    create_visit,
    delete_record,
)

CONFIGURATION_TABLES = {"offers", "plan_limits"}
HASH_ONLY_TABLES = {"rate_limit_counters", "reserved_slugs"}


def fill_account(agent_client, client, database):
    """Give the agent a profile photo and a row in every table."""
    property_id = create_active_property(agent_client)["id"]
    lead_id = create_lead(agent_client, propertyIds=[property_id])["id"]
    create_visit(agent_client, propertyId=property_id, leadId=lead_id)
    create_shortlist(agent_client, leadId=lead_id, propertyIds=[property_id])
    create_enquiry(agent_client, database)
    deleted_visit = create_visit(agent_client, propertyId=property_id)
    delete_record(agent_client, f"/visits/{deleted_visit['id']}", {"Idempotency-Key": str(uuid4())})
    upload_agent_photo(agent_client)
    view = {"propertyId": property_id, "type": "view", "source": "direct"}
    client.post("/stats/events", json=view).raise_for_status()
    client.post("/auth/forgot", json={"email": agent_client.agent["email"]})


def list_tables_with_rows(database):
    return {name for name, rows in database.create_snapshot().items() if rows}


@pytest.fixture
def delete_account(agent_client, run_jobs):
    def request_deletion_and_run_jobs():
        delete_record(agent_client, "/agent")
        run_jobs()

    return request_deletion_and_run_jobs


def test_request_revokes_the_token_of_every_device(client, agent_client):
    second_device = AgentClient(client, post_sign_in(client).json())

    delete_record(agent_client, "/agent")

    assert agent_client.get("/agent").status_code == 401
    assert second_device.get("/agent").status_code == 401


def test_request_disables_sign_in(client, agent_client):
    delete_record(agent_client, "/agent")

    assert post_sign_in(client).status_code == 401


def test_request_disables_recovery(client, agent_client, sent_mail):
    delete_record(agent_client, "/agent")

    client.post("/auth/forgot", json={"email": EMAIL})

    assert sent_mail == []


def test_job_empties_every_table_that_holds_account_data(
    client, agent_client, database, delete_account
):
    fill_account(agent_client, client, database)
    assert list_tables_with_rows(database) == set(Base.metadata.tables)

    delete_account()

    assert list_tables_with_rows(database) == CONFIGURATION_TABLES | HASH_ONLY_TABLES


@pytest.mark.parametrize("field", ["id", "name", "email", "slug"])
def test_job_leaves_no_identifier_in_any_table(agent_client, database, delete_account, field):
    delete_account()

    assert agent_client.agent[field] not in str(database.create_snapshot())


def test_job_empties_the_storage(client, agent_client, database, media_directory, delete_account):
    fill_account(agent_client, client, database)

    delete_account()

    assert list_stored_files(media_directory) == set()


def test_job_keeps_the_records_and_files_of_another_agent(
    client, other_agent_client, delete_account
):
    property_ = create_active_property(other_agent_client)

    delete_account()

    assert other_agent_client.get(f"/properties/{property_['id']}").json() == property_
    assert client.get(property_["photos"][0]["url"]).status_code == 200


def test_slug_of_a_deleted_account_stays_reserved(client, delete_account):
    delete_account()

    assert client.get(f"/slugs/{SLUG}").json()["available"] is False


def test_email_of_a_deleted_account_can_sign_up_again(client, delete_account):
    delete_account()

    response = client.post("/auth/signup", json=build_sign_up_body(slug="new-slug"))

    assert response.status_code == 201
