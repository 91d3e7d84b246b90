import json

import pytest

from tests.support.accounts import build_sign_up_body

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "content", "expected_status"),
    [
        pytest.param("GET", "/unknown/route", None, 404, id="unknown route"),
        pytest.param("PUT", "/auth/login", None, 405, id="unknown method"),
        pytest.param("POST", "/auth/login", None, 422, id="no body"),
        pytest.param("POST", "/auth/login", b'{"email": ', 422, id="truncated JSON"),
        pytest.param("POST", "/auth/login", b"[]", 422, id="not an object"),
        pytest.param("POST", "/auth/login", b'{"\\ud800": 1}', 422, id="surrogate in a name"),
        pytest.param("POST", "/auth/login", b'{"email": "\xff"}', 400, id="not UTF-8"),
        pytest.param("POST", "/auth/login", b"[" * 500_000, 400, id="deep nesting"),
    ],
)
def test_malformed_request_gets_the_envelope(client, method, path, content, expected_status):
    response = client.request(method, path, content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status
    assert set(response.json()) == {"code", "message", "fieldErrors"}


def test_validation_error_has_a_plain_message_and_no_input(client):
    response = client.post("/auth/signup", json=build_sign_up_body(password="secret"))

    assert response.json() == {
        "code": "invalid_input",
        "message": "Use at least 8 characters.",
        "fieldErrors": {"password": "Use at least 8 characters."},
    }


def test_every_invalid_field_is_reported(client):
    response = client.post("/auth/login", json={"email": "ana"})

    assert response.json()["fieldErrors"] == {
        "email": "Enter a valid e-mail address.",
        "password": "This field is required.",
    }


def test_nested_field_is_named_by_its_path(agent_client):
    response = agent_client.patch("/agent", json={"theme": {"primary": "green"}})

    assert list(response.json()["fieldErrors"]) == ["theme.primary"]


def test_list_item_is_reported_on_its_list(agent_client):
    response = agent_client.post("/leads", json={"name": "João", "propertyIds": ["not-a-uuid"]})

    assert list(response.json()["fieldErrors"]) == ["propertyIds"]


@pytest.mark.parametrize("name", ["Ana\x00", "Ana\ud800"], ids=["NUL", "lone surrogate"])
def test_text_that_postgresql_cannot_store_is_rejected(client, name):
    content = json.dumps(build_sign_up_body(name=name))

    response = client.post("/auth/signup", content=content, headers=JSON_HEADERS)

    assert list(response.json()["fieldErrors"]) == ["name"]


def test_error_stays_small_for_many_unknown_fields(client):
    body = {f"{index}{'x' * 200}": 1 for index in range(2000)}

    assert len(client.post("/auth/login", json=body).content) < 5000


def test_unexpected_exception_gets_the_envelope_without_details(create_client):
    client = create_client(raise_server_exceptions=False)

    @client.app.post("/failing-route")
    async def raise_error():
        raise RuntimeError("internal detail")

    response = client.post("/failing-route")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Something went wrong. Please try again.",
        "fieldErrors": {},
    }
