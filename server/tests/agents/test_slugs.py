import pytest

from tests.support.accounts import SLUG
from tests.support.concurrency import run_concurrently
from tests.support.records import create_draft_property, get_invalid_fields, patch_record


def test_slug_change_updates_profile_url(agent_client, settings):
    agent = patch_record(agent_client, "/agent", {"slug": "ana-homes"})

    assert agent["publicUrl"] == f"{settings.public_base_url}/@ana-homes"


def test_slug_change_updates_property_url(agent_client, settings):
    draft = create_draft_property(agent_client)

    patch_record(agent_client, "/agent", {"slug": "ana-homes"})

    property_ = agent_client.get(f"/properties/{draft['id']}").json()
    assert property_["publicUrl"] == f"{settings.public_base_url}/@ana-homes/{draft['slug']}"


@pytest.mark.parametrize("slug", ["ab", "a" * 41, "Ana", "ana souza", "joão", "ana\n"])
def test_slug_change_rejects_invalid_format(agent_client, slug):
    assert get_invalid_fields(agent_client.patch("/agent", json={"slug": slug})) == {"slug"}


def test_slug_change_rejects_slug_of_another_agent(agent_client, other_agent_client):
    response = other_agent_client.patch("/agent", json={"slug": agent_client.agent["slug"]})

    assert response.status_code == 409
    assert "slug" in response.json()["fieldErrors"]


def test_old_slug_stays_reserved(agent_client, other_agent_client):
    patch_record(agent_client, "/agent", {"slug": "ana-homes"})

    assert other_agent_client.patch("/agent", json={"slug": SLUG}).status_code == 409


def test_agent_can_return_to_own_old_slug(agent_client):
    patch_record(agent_client, "/agent", {"slug": "ana-homes"})

    assert patch_record(agent_client, "/agent", {"slug": SLUG})["slug"] == SLUG


def test_concurrent_claims_of_slug_have_one_winner(agent_client, other_agent_client):
    clients = [agent_client, other_agent_client]

    responses = run_concurrently(
        lambda index: clients[index].patch("/agent", json={"slug": "best-homes"}), len(clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
