import pytest

from tests.support.records import create_active_property, create_shortlist


@pytest.fixture
def property_id(agent_client):
    return create_active_property(agent_client)["id"]


@pytest.fixture
def shortlist(agent_client, property_id):
    return create_shortlist(agent_client, propertyIds=[property_id])
