from unittest.mock import AsyncMock

import pytest

from doorfolio.public_pages import queries
from tests.support.pages import PROFILE_PATH, get_texts, parse_page

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}
ERROR_HEADING = "That didn't work"


def get_status_and_heading(response):
    [heading] = get_texts(parse_page(response), "h1")
    return response.status_code, heading


@pytest.fixture
def outage_client(create_client, unreachable_database_url):
    return create_client(database_url=unreachable_database_url)


@pytest.mark.parametrize("path", [PROFILE_PATH, f"{PROFILE_PATH}/garden-flat-k3f9", "/s/token"])
def test_database_outage_shows_the_error_page(outage_client, path):
    assert get_status_and_heading(outage_client.get(path)) == (503, ERROR_HEADING)


def test_enquiry_during_an_outage_shows_the_error_page(outage_client):
    response = outage_client.post(f"{PROFILE_PATH}/enquiries", data={"name": "Márcia"})

    assert get_status_and_heading(response) == (503, ERROR_HEADING)


def test_error_page_follows_the_language_of_the_visitor(outage_client):
    response = outage_client.get(PROFILE_PATH, headers={"Accept-Language": "pt-BR"})

    assert get_status_and_heading(response) == (503, "Não deu certo")


def test_unexpected_exception_shows_the_error_page(create_client, monkeypatch):
    monkeypatch.setattr(queries, "find_shortlist", AsyncMock(side_effect=RuntimeError))

    response = create_client(raise_server_exceptions=False).get("/s/token")

    assert get_status_and_heading(response) == (500, ERROR_HEADING)


def test_unknown_address_shows_a_browser_the_missing_page(client):
    response = client.get("/ana-souza", headers=BROWSER_HEADERS)

    assert get_status_and_heading(response) == (404, "This page is no longer available")


def test_api_route_answers_a_browser_with_the_envelope(client):
    assert client.get("/agent", headers=BROWSER_HEADERS).json()["code"] == "unauthenticated"
