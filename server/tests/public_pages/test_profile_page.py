import pytest

from doorfolio.public_pages import service
from tests.support.pages import PROFILE_PATH, fetch_page, get_card_titles, get_texts, parse_page
from tests.support.photos import upload_agent_photo
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
    patch_record,
)


@pytest.fixture
def portfolio(agent_client):
    """Publish one property of each transaction type, titled after it."""
    for transaction in ("sale", "rent", "both"):
        create_active_property(
            agent_client, title=transaction, transaction=transaction, rentPrice=2500
        )


@pytest.fixture
def one_property_per_page(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 1)


def test_page_shows_the_name_licence_and_bio(client, agent_client):
    patch_record(agent_client, "/agent", {"bio": "Ten years in Savassi.", "licenceNumber": "4821"})

    page = fetch_page(client, PROFILE_PATH)

    assert get_texts(page, ".hero h1, .hero p") == [
        "Ana Souza",
        "Real estate agent · Licence 4821",
        "Ten years in Savassi.",
    ]


def test_page_shows_the_agents_photo(client, agent_client):
    upload_agent_photo(agent_client)

    avatar = fetch_page(client, PROFILE_PATH).select_one(".avatar img")

    assert client.get(avatar["src"]).status_code == 200


def test_page_lists_only_the_agents_active_properties(client, agent_client, other_agent_client):
    create_active_property(agent_client, title="Active")
    create_inactive_property(agent_client, title="Inactive")
    create_draft_property(agent_client, title="Draft")
    create_active_property(other_agent_client, title="Another agent's")

    assert get_card_titles(fetch_page(client, PROFILE_PATH)) == ["Active"]


def test_page_without_properties_says_so(client, agent_client):
    assert get_texts(fetch_page(client, PROFILE_PATH), "h3") == ["No properties here right now"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["both", "rent", "sale"]),
        ("?transaction=sale", ["both", "sale"]),
        ("?transaction=rent", ["both", "rent"]),
        ("?transaction=swap&page=-1&fbclid=abc", ["both", "rent", "sale"]),
    ],
)
def test_filter_lists_matching_properties_newest_first(client, portfolio, query, expected_titles):
    assert get_card_titles(fetch_page(client, PROFILE_PATH + query)) == expected_titles


def test_filters_show_their_property_counts(client, portfolio):
    page = fetch_page(client, PROFILE_PATH)

    assert get_texts(page, ".chip") == ["All 3", "For sale 2", "For rent 2"]


def test_rent_filter_puts_the_rent_price_first(client, agent_client):
    create_active_property(agent_client, transaction="both", salePrice=450000, rentPrice=2500)

    page = fetch_page(client, f"{PROFILE_PATH}?transaction=rent")

    assert get_texts(page, ".price") == ["R$2,500/month", "R$450,000"]


def test_next_page_keeps_the_filter(client, portfolio, one_property_per_page):
    first_page = fetch_page(client, f"{PROFILE_PATH}?transaction=sale")

    second_page = fetch_page(client, first_page.find("a", rel="next")["href"])

    assert get_card_titles(second_page) == ["sale"]


def test_page_number_past_the_end_shows_the_last_page(client, portfolio, one_property_per_page):
    page = fetch_page(client, f"{PROFILE_PATH}?page=9")

    assert get_card_titles(page) == ["sale"]
    assert page.find("a", rel="next") is None


@pytest.mark.parametrize("path", ["/@nobody", "/@%00", "/@nobody/flat-1234"])
def test_unknown_agent_has_a_not_found_page(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "no longer available" in parse_page(response).h1.text
