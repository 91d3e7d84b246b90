"""One process has cached a page, and another process handles the write."""

import pytest

from tests.support.records import create_active_property, delete_record, patch_record


@pytest.fixture
def property_(agent_client, server_client):
    property_ = create_active_property(agent_client)
    server_client.get(property_["publicUrl"]).raise_for_status()
    server_client.get(agent_client.agent["publicUrl"]).raise_for_status()
    return property_


def test_edit_shows_on_the_next_request_to_another_worker(agent_client, server_client, property_):
    patch_record(agent_client, f"/properties/{property_['id']}", {"title": "Renamed"})

    assert "Renamed" in server_client.get(property_["publicUrl"]).text


def test_deactivation_shows_on_the_next_request_to_another_worker(
    agent_client, server_client, property_
):
    patch_record(agent_client, f"/properties/{property_['id']}", {"status": "inactive"})

    assert server_client.get(property_["publicUrl"]).status_code == 404


def test_deletion_shows_on_the_next_request_to_another_worker(
    agent_client, server_client, property_
):
    delete_record(agent_client, f"/properties/{property_['id']}")

    assert property_["title"] not in server_client.get(agent_client.agent["publicUrl"]).text
