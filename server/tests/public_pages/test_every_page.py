"""Rules that hold for each kind of public page."""

import pytest

from tests.support.accounts import EMAIL
from tests.support.pages import (
    PAGE_KINDS,
    create_page_path,
    fetch_page,
    get_structured_data,
    get_texts,
    parse_page,
)
from tests.support.records import create_active_property, patch_record

ADDRESS = {
    "street": "Rua Pernambuco",
    "number": "1077-Z",
    "neighbourhood": "Savassi",
    "city": "Belo Horizonte",
    "state": "MG",
    "postalCode": "30130-151",
}
MARKUP_TEXTS = ["</script><script>alert(1)</script>", '" onfocus="alert(1)', "=1+1 {name} {{7*7}}"]


@pytest.fixture
def property_(agent_client):
    patch_record(agent_client, "/agent", {"phone": "+5531999990000"})
    return create_active_property(agent_client, address=ADDRESS)


@pytest.fixture(params=PAGE_KINDS)
def page_url(request, agent_client, property_):
    return create_page_path(agent_client, property_, request.param)


def list_elements(page):
    return [(element.name, sorted(element.attrs)) for element in page.find_all()]


def test_page_hides_street_number_and_postal_code_by_default(client, page_url):
    html = client.get(page_url).text

    shown_parts = {part for part, value in ADDRESS.items() if value in html}
    assert shown_parts == {"neighbourhood", "city", "state"}


def test_property_page_shows_the_full_address_when_enabled(client, agent_client, property_):
    patch_record(agent_client, f"/properties/{property_['id']}", {"showFullAddress": True})

    page = fetch_page(client, property_["publicUrl"])

    assert get_texts(page, ".location") == [
        "Rua Pernambuco, 1077-Z, Savassi, Belo Horizonte, MG, 30130-151"
    ]


def test_page_omits_the_sign_in_email(client, page_url):
    assert EMAIL not in client.get(page_url).text


@pytest.mark.parametrize("text", MARKUP_TEXTS)
def test_markup_in_agent_text_stays_text(client, agent_client, property_, page_url, text):
    def render_with_text(value):
        patch_record(agent_client, "/agent", {"name": value, "bio": value})
        changes = {"title": value, "description": value, "address": {"city": value}}
        patch_record(agent_client, f"/properties/{property_['id']}", changes)
        return parse_page(client.get(page_url))

    page = render_with_text(text)

    assert text in get_texts(page, "h1, h3")
    assert list_elements(page) == list_elements(render_with_text("Plain text"))


@pytest.mark.parametrize("text", [*MARKUP_TEXTS, "First line\nSecond line"])
def test_structured_data_keeps_text_exact(client, agent_client, text):
    property_ = create_active_property(agent_client, description=text)

    listing = get_structured_data(fetch_page(client, property_["publicUrl"]))

    assert listing["description"] == text


def test_page_is_hidden_at_once_by_a_deletion_request(client, agent_client, page_url):
    client.get(page_url)

    agent_client.delete("/agent")

    response = client.get(page_url)
    assert response.status_code == 404
    assert "Ana Souza" not in response.text


def test_page_answers_head_like_get(client, page_url):
    get_response = client.get(page_url)

    head_response = client.head(page_url)

    assert head_response.status_code == get_response.status_code
    assert head_response.headers["Content-Length"] == get_response.headers["Content-Length"]


def test_page_has_a_strict_content_security_policy(client, page_url):
    policy = client.get(page_url).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "unsafe" not in policy
