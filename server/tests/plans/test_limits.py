from collections import Counter

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.photos import post_photo
from tests.support.plans import expire_premium, grant_premium, set_free_limits
from tests.support.records import create_draft_property, delete_record


def post_property(agent_client):
    return agent_client.post("/properties", json={"title": "Garden flat"})


def test_default_limits_are_10_and_10_for_free_and_200_and_30_for_premium(client):
    tiers = client.get("/plan-limits").json()

    assert [
        (tier["tier"], tier["maxProperties"], tier["maxPhotosPerProperty"]) for tier in tiers
    ] == [
        ("free", 10, 10),
        ("premium", 200, 30),
    ]


@pytest.mark.parametrize(
    ("language", "expected_start"),
    [("en-GB", "The Free plan"), ("pt-BR", "O plano"), ("de, es;q=0.8", "El plan")],
)
def test_terms_follow_the_request_language(client, language, expected_start):
    free_tier = client.get("/plan-limits", headers={"Accept-Language": language}).json()[0]

    assert free_tier["termsText"].startswith(expected_start)


def test_free_plan_refuses_the_eleventh_property(agent_client):
    for _ in range(10):
        create_draft_property(agent_client)

    response = post_property(agent_client)

    assert response.status_code == 402
    assert response.json() == {
        "code": "property_limit",
        "message": "Your plan allows up to 10 properties.",
        "fieldErrors": {},
    }


def test_replayed_create_succeeds_at_limit(agent_client, database):
    set_free_limits(database, max_properties=1)
    draft = create_draft_property(agent_client)

    assert create_draft_property(agent_client, id=draft["id"]) == draft


def test_deleted_property_frees_its_slot(agent_client, database):
    set_free_limits(database, max_properties=1)
    draft = create_draft_property(agent_client)

    delete_record(agent_client, f"/properties/{draft['id']}")

    assert post_property(agent_client).status_code == 201


def test_properties_of_another_agent_do_not_count(agent_client, other_agent_client, database):
    set_free_limits(database, max_properties=1)
    create_draft_property(other_agent_client)

    assert post_property(agent_client).status_code == 201


def test_premium_raises_the_property_limit(agent_client, database):
    set_free_limits(database, max_properties=1)
    create_draft_property(agent_client)

    grant_premium(database, agent_client)

    assert post_property(agent_client).status_code == 201


def test_free_limit_applies_from_the_moment_premium_expires(agent_client, database):
    set_free_limits(database, max_properties=1)
    create_draft_property(agent_client)

    expire_premium(database, agent_client)

    assert post_property(agent_client).status_code == 402


def test_premium_raises_the_photo_limit(agent_client, database):
    set_free_limits(database, max_photos_per_property=1)
    draft = create_draft_property(agent_client, photo_count=1)

    grant_premium(database, agent_client)

    assert post_photo(agent_client, draft["id"]).status_code == 201


def test_twenty_concurrent_creates_fill_one_free_property_slot(agent_client, database):
    set_free_limits(database, max_properties=2)
    create_draft_property(agent_client)

    responses = run_concurrently(lambda _: post_property(agent_client), 20)

    assert Counter(response.status_code for response in responses) == {201: 1, 402: 19}
    assert database.fetch_value("SELECT count(*) FROM properties") == 2
