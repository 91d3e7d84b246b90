import pytest

from tests.support.accounts import SLUG


def is_slug_available(client, slug):
    return client.get(f"/slugs/{slug}").json()["available"]


def test_unused_slug_is_available(client):
    assert client.get("/slugs/new-slug").json() == {"slug": "new-slug", "available": True}


def test_slug_in_use_is_unavailable(client, agent_client):
    assert not is_slug_available(client, SLUG)


def test_earlier_slug_is_available_to_its_owner(agent_client):
    agent_client.patch("/agent", json={"slug": "new-slug"})

    assert is_slug_available(agent_client, SLUG)


def test_earlier_slug_is_unavailable_to_another_agent(agent_client, other_agent_client):
    agent_client.patch("/agent", json={"slug": "new-slug"})

    assert not is_slug_available(other_agent_client, SLUG)


@pytest.mark.parametrize("slug", ["ab", "a" * 41, "Ana", "joão", "ana%00", "ana%0A"])
def test_malformed_slug_is_rejected(client, slug):
    assert client.get(f"/slugs/{slug}").status_code == 422
