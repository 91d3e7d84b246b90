import pytest

from tests.support.accounts import EMAIL, SLUG, build_sign_up_body, sign_up_agent
from tests.support.concurrency import run_concurrently
from tests.support.records import get_invalid_fields


def post_sign_up(client, **overrides):
    return client.post("/auth/signup", json=build_sign_up_body(**overrides))


def test_sign_up_returns_a_token_for_the_new_agent(client):
    agent_client = sign_up_agent(client)

    assert agent_client.get("/agent").json() == agent_client.agent


def test_sign_up_starts_on_the_free_plan(client):
    assert post_sign_up(client).json()["agent"]["plan"] == "free"


def test_sign_up_stores_the_device_region(client):
    region = {"countryCode": "MX", "currency": "MXN", "timeZone": "America/Mexico_City"}

    agent = post_sign_up(client, **region).json()["agent"]

    assert {name: agent[name] for name in region} == region


@pytest.mark.parametrize(("locale", "expected"), [("es-MX", "es"), ("pt", "pt-BR"), ("de", "en")])
def test_sign_up_stores_the_nearest_supported_locale(client, locale, expected):
    assert post_sign_up(client, locale=locale).json()["agent"]["locale"] == expected


def test_sign_up_uses_defaults_for_unknown_device_values(client):
    response = post_sign_up(client, countryCode="IC", currency="EUR", timeZone="GMT-03:00")

    agent = response.json()["agent"]
    assert (agent["countryCode"], agent["currency"], agent["timeZone"]) == ("US", "EUR", "UTC")


def test_sign_up_without_a_currency_uses_that_of_the_country(client):
    assert post_sign_up(client, countryCode="BR").json()["agent"]["currency"] == "BRL"


def test_sign_up_stores_an_argon2id_hash(client, database):
    post_sign_up(client)

    assert database.fetch_value("SELECT password_hash FROM agents").startswith("$argon2id$")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("email", "ana.example.com"),
        ("email", "=?utf-8?q?other?=@example.com"),
        ("email", "joão@example.com"),
        ("password", "7-chars"),
        ("slug", "ab"),
        ("slug", "Ana Souza"),
    ],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    assert get_invalid_fields(post_sign_up(client, **{field: value})) == {field}


def test_sign_up_rejects_a_registered_email_in_any_case(client):
    post_sign_up(client)

    response = post_sign_up(client, email=f" {EMAIL.upper()} ", slug="another-slug")

    assert response.status_code == 409
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_sign_up_rejects_a_taken_slug(client):
    post_sign_up(client)

    response = post_sign_up(client, email="another@example.com", slug=SLUG)

    assert response.status_code == 409
    assert list(response.json()["fieldErrors"]) == ["slug"]


def test_sign_up_with_an_earlier_slug_of_another_agent_creates_nothing(
    client, agent_client, database
):
    agent_client.patch("/agent", json={"slug": "new-slug"})

    response = post_sign_up(client, email="another@example.com", slug=SLUG)

    assert response.status_code == 409
    assert database.fetch_value("SELECT count(*) FROM agents") == 1


def test_concurrent_sign_ups_for_one_slug_have_one_winner(client):
    responses = run_concurrently(lambda index: post_sign_up(client, email=f"{index}{EMAIL}"), 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
