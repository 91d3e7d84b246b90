import pytest

from dev.demo_data.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_data
from tests.support.accounts import AgentClient, post_sign_in


@pytest.fixture
def demo_client(client, database, resources):
    database.run(lambda session: seed_demo_data(session, resources.storage))
    return AgentClient(client, post_sign_in(client, DEMO_EMAIL, DEMO_PASSWORD).json())


def test_demo_login_syncs_records_of_every_type(demo_client):
    changes = demo_client.get("/sync").json()

    for name in ("agent", "properties", "leads", "visits", "enquiries", "shortlists"):
        assert changes[name], name


def test_seeding_again_changes_nothing(demo_client, database, resources):
    expected_snapshot = database.create_snapshot()

    database.run(lambda session: seed_demo_data(session, resources.storage))

    assert database.create_snapshot() == expected_snapshot
