from uuid import uuid4

import pytest

from tests.support.records import create_draft_property

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(("size", "expected_status"), [(MEGABYTE, 422), (MEGABYTE + 1, 413)])
def test_json_body_limit_is_one_megabyte(client, size, expected_status):
    assert client.post("/auth/login", content=b" " * size).status_code == expected_status


def test_body_limit_applies_without_a_content_length(client):
    chunks = (b" " * MEGABYTE for _ in range(2))

    assert client.post("/auth/login", content=chunks).status_code == 413


@pytest.mark.parametrize(
    ("path_template", "max_megabytes"),
    [("/leads", 1), ("/agent/photo", 15), ("/properties/{id}/photos", 15), ("/leads/import", 20)],
)
def test_declared_size_past_the_limit_is_refused_naming_the_limit(
    agent_client, path_template, max_megabytes
):
    headers = {"Content-Length": str((max_megabytes + 1) * MEGABYTE)}

    response = agent_client.post(
        path_template.format(id=uuid4()), files={"file": b""}, headers=headers
    )

    assert response.status_code == 413
    assert response.json()["message"] == f"That is too large. The limit is {max_megabytes} MB."


def test_json_response_is_compressed(client):
    assert client.get("/plan-limits").headers["Content-Encoding"] == "gzip"


def test_photo_is_not_compressed_again(client, agent_client):
    [photo] = create_draft_property(agent_client, photo_count=1)["photos"]

    assert "Content-Encoding" not in client.get(photo["url"]).headers


def test_api_response_is_never_cached(agent_client):
    assert agent_client.get("/sync").headers["Cache-Control"] == "no-store"
