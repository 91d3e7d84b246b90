import pytest

from tests.support.photos import post_photo
from tests.support.plans import expire_premium, get_plan, grant_premium, set_free_limits
from tests.support.records import create_active_property, create_draft_property, delete_record
from tests.support.sync import get_latest_cursor, pull_page


@pytest.fixture(autouse=True)
def premium_plan(agent_client, database):
    set_free_limits(database, max_properties=2, max_photos_per_property=1)
    grant_premium(database, agent_client)


@pytest.fixture
def end_premium(agent_client, database, run_jobs):
    def expire_and_run_jobs():
        expire_premium(database, agent_client)
        run_jobs()

    return expire_and_run_jobs


@pytest.fixture
def active_properties(agent_client):
    """Three properties, oldest first: one more than the free limit."""
    return [create_active_property(agent_client) for _ in range(3)]


def get_statuses(agent_client, properties):
    return [agent_client.get(f"/properties/{item['id']}").json()["status"] for item in properties]


def activate_property(agent_client, property_):
    return agent_client.patch(f"/properties/{property_['id']}", json={"status": "active"})


def test_job_leaves_a_current_premium_plan_alone(agent_client, active_properties, run_jobs):
    run_jobs()

    assert get_plan(agent_client) == "premium"
    assert get_statuses(agent_client, active_properties) == ["active", "active", "active"]


def test_expired_plan_reads_as_free_before_the_job_runs(agent_client, database):
    expire_premium(database, agent_client)

    assert get_plan(agent_client) == "free"


def test_downgrade_keeps_the_oldest_properties_active(agent_client, active_properties, end_premium):
    end_premium()

    assert get_statuses(agent_client, active_properties) == ["active", "active", "inactive"]


def test_older_drafts_do_not_displace_an_active_property(agent_client, end_premium):
    drafts = [create_draft_property(agent_client) for _ in range(2)]
    active_property = create_active_property(agent_client)

    end_premium()

    assert get_statuses(agent_client, [*drafts, active_property]) == ["draft", "draft", "active"]


def test_downgrade_hides_the_page_of_a_surplus_property(client, active_properties, end_premium):
    page_url = active_properties[2]["publicUrl"]
    assert client.get(page_url).status_code == 200

    end_premium()

    assert client.get(page_url).status_code == 404


def test_downgrade_reaches_devices_through_sync(agent_client, active_properties, end_premium):
    cursor = get_latest_cursor(agent_client)

    end_premium()

    changes = pull_page(agent_client, cursor)
    assert changes["agent"]["plan"] == "free"
    assert [item["id"] for item in changes["properties"]] == [active_properties[2]["id"]]


def test_activation_is_refused_above_the_limit(agent_client, active_properties, end_premium):
    end_premium()

    response = activate_property(agent_client, active_properties[2])

    assert (response.status_code, response.json()["code"]) == (402, "activation_limit")


def test_activation_is_allowed_again_at_the_limit(agent_client, active_properties, end_premium):
    end_premium()

    delete_record(agent_client, f"/properties/{active_properties[0]['id']}")

    assert activate_property(agent_client, active_properties[2]).status_code == 200


def test_editing_is_allowed_above_the_limit(agent_client, active_properties, end_premium):
    end_premium()

    body = {"parking": 2, "status": "active"}
    response = agent_client.patch(f"/properties/{active_properties[0]['id']}", json=body)

    assert response.status_code == 200


def test_downgrade_keeps_surplus_photos(agent_client, end_premium):
    draft = create_draft_property(agent_client, photo_count=2)

    end_premium()

    assert agent_client.get(f"/properties/{draft['id']}").json()["photos"] == draft["photos"]


def test_surplus_photos_block_another_upload(agent_client, end_premium):
    draft = create_draft_property(agent_client, photo_count=2)
    end_premium()

    response = post_photo(agent_client, draft["id"])

    assert (response.status_code, response.json()["code"]) == (402, "photo_limit")
