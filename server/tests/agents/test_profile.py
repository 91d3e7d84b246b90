import pytest

from tests.support.records import get_invalid_fields, patch_record


def test_update_agent_stores_profile_fields(agent_client):
    fields = {
        "name": "Ana Lúcia Souza",
        "bio": "Family homes.\nSince 2010.",
        "phone": "+5531988887777",
        "licenceNumber": "CRECI 12345",
        "theme": {"primary": "#1E6B52", "accent": "#F59E0B", "mode": "dark"},
        "countryCode": "MX",
        "currency": "MXN",
        "timeZone": "America/Mexico_City",
        "locale": "es",
    }

    patch_record(agent_client, "/agent", fields)

    assert agent_client.get("/agent").json().items() >= fields.items()


def test_update_agent_reads_phone_with_own_country(agent_client):
    agent = patch_record(agent_client, "/agent", {"phone": "(31) 98888-7777"})

    assert agent["phone"] == "+5531988887777"


def test_update_agent_reads_phone_with_country_of_same_edit(agent_client):
    agent = patch_record(agent_client, "/agent", {"phone": "011 15-2345-6789", "countryCode": "AR"})

    assert agent["phone"] == "+5491123456789"


@pytest.mark.parametrize("empty_phone", [None, " "])
def test_update_agent_clears_phone(agent_client, empty_phone):
    patch_record(agent_client, "/agent", {"phone": "+5531988887777"})

    assert patch_record(agent_client, "/agent", {"phone": empty_phone})["phone"] is None


@pytest.mark.parametrize(
    ("language_tag", "expected"), [("pt-PT", "pt-BR"), ("es-419", "es"), ("de-DE", "en")]
)
def test_update_agent_maps_locale_to_nearest_language(agent_client, language_tag, expected):
    assert patch_record(agent_client, "/agent", {"locale": language_tag})["locale"] == expected


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": None}, "name"),
        ({"bio": "x" * 501}, "bio"),
        ({"phone": "98888-7777"}, "phone"),
        ({"theme": {"primary": "#FFF"}}, "theme.primary"),
        ({"theme": {"accent": "#FFFFFF;}"}}, "theme.accent"),
        ({"theme": {"mode": "sepia"}}, "theme.mode"),
        ({"countryCode": "XX"}, "countryCode"),
        ({"currency": "ABC"}, "currency"),
        ({"timeZone": "America"}, "timeZone"),
    ],
)
def test_update_agent_rejects_invalid_field(agent_client, body, expected_field):
    assert get_invalid_fields(agent_client.patch("/agent", json=body)) == {expected_field}


def test_update_agent_cannot_change_the_email(agent_client):
    response = agent_client.patch("/agent", json={"email": "other@example.com"})

    assert get_invalid_fields(response) == {"email"}


def test_refused_edit_stores_none_of_its_fields(agent_client):
    agent_client.patch("/agent", json={"bio": "Edited", "phone": "123"})

    assert agent_client.get("/agent").json() == agent_client.agent
