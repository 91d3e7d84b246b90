"""Values as clients really send them give the clean result, or a message that names the cause."""

import pytest

from tests.support.records import create_draft_property, create_lead, create_visit, patch_record


@pytest.mark.parametrize("field", ["bio", "licenceNumber"])
def test_null_clears_profile_text(agent_client, field):
    patch_record(agent_client, "/agent", {field: "Earlier text"})

    assert patch_record(agent_client, "/agent", {field: None})[field] == ""


@pytest.mark.parametrize(
    ("create_record", "field"),
    [(create_draft_property, "description"), (create_lead, "notes"), (create_visit, "notes")],
)
def test_null_text_is_stored_as_empty_text(agent_client, create_record, field):
    assert create_record(agent_client, **{field: None})[field] == ""


@pytest.mark.parametrize(
    ("create_record", "field"),
    [(create_lead, "email"), (create_lead, "followUpOn"), (create_visit, "leadId")],
)
def test_blank_nullable_field_is_stored_as_null(agent_client, create_record, field):
    assert create_record(agent_client, **{field: " "})[field] is None


def test_blank_neighbourhoods_are_dropped(agent_client):
    lead = create_lead(agent_client, neighbourhoods=["Savassi", " "])

    assert lead["neighbourhoods"] == ["Savassi"]


def test_color_is_stored_in_upper_case(agent_client):
    agent = patch_record(agent_client, "/agent", {"theme": {"primary": "#1e6b52"}})

    assert agent["theme"]["primary"] == "#1E6B52"


def test_accented_email_domain_is_stored_as_mail_headers_need_it(agent_client):
    assert create_lead(agent_client, email="ana@ático.es")["email"] == "ana@xn--tico-4na.es"


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_text"),
    [
        ("PATCH", "/agent", {"slug": "Ana Souza"}, "lowercase letters"),
        ("PATCH", "/agent", {"theme": {"primary": "1E6B52"}}, "#RRGGBB"),
        ("PATCH", "/agent", {"theme": {"mode": "sepia"}}, "light, dark"),
        ("PATCH", "/agent", {"phone": 31988887777}, "as text"),
        ("PATCH", "/agent", [], "JSON object"),
        ("POST", "/leads", {"followUpOn": "10/03/2030"}, "2030-03-10"),
        ("POST", "/leads", {"propertyIds": None}, "as a list"),
        ("POST", "/leads", {"id": "1"}, "UUID"),
        ("POST", "/properties", {"bedrooms": 1.5}, "whole number"),
        ("POST", "/properties", {"showFullAddress": "yes"}, "true or false"),
        ("POST", "/visits", {"startAt": "2030-03-10T10:00"}, "UTC offset"),
    ],
)
def test_error_message_names_the_expected_format(agent_client, method, path, body, expected_text):
    assert expected_text in agent_client.request(method, path, json=body).json()["message"]
