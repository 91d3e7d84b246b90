from urllib.parse import parse_qs, urlsplit

import pytest

from tests.support.pages import (
    PROFILE_PATH,
    UNAVAILABLE_HEADING,
    fetch_page,
    get_card_titles,
    get_texts,
    parse_page,
)
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
    patch_record,
)


def test_page_shows_the_title_and_description(client, agent_client):
    property_ = create_active_property(agent_client, title="Loft", description="Faces north.")

    page = fetch_page(client, property_["publicUrl"])

    assert get_texts(page, "h1") == ["Loft"]
    assert "Faces north." in get_texts(page, "article p")


def test_page_shows_the_area_and_nonzero_room_counts(client, agent_client):
    property_ = create_active_property(
        agent_client, areaM2=72.5, bedrooms=3, bathrooms=1, parking=0
    )

    page = fetch_page(client, property_["publicUrl"])

    assert get_texts(page, ".fact-tiles li") == ["72.5 m² Area", "3 Bedrooms", "1 Bathroom"]


@pytest.mark.parametrize(
    ("transaction", "expected_prices"),
    [
        ("sale", ["R$450,000"]),
        ("rent", ["R$2,500.50/month"]),
        ("both", ["R$450,000", "R$2,500.50/month"]),
    ],
)
def test_page_shows_the_prices_of_its_transaction(
    client, agent_client, transaction, expected_prices
):
    property_ = create_active_property(
        agent_client, transaction=transaction, salePrice=450000, rentPrice=2500.5
    )

    page = fetch_page(client, property_["publicUrl"])

    assert get_texts(page, ".price") == expected_prices


@pytest.mark.parametrize(("transaction", "is_shown"), [("sale", True), ("rent", False)])
def test_price_per_square_metre_is_shown_only_for_a_sale(
    client, agent_client, transaction, is_shown
):
    property_ = create_active_property(
        agent_client, transaction=transaction, salePrice=450000, rentPrice=2500, areaM2=100
    )

    page = fetch_page(client, property_["publicUrl"])

    assert ("R$4,500" in get_texts(page, ".details dd")) is is_shown


def test_page_follows_the_agents_language_and_region(client, agent_client):
    patch_record(agent_client, "/agent", {"locale": "pt-BR"})
    property_ = create_active_property(agent_client, salePrice=450000)
    client.headers["Accept-Language"] = "es"

    page = fetch_page(client, property_["publicUrl"])

    assert page.html["lang"] == "pt-BR"
    assert get_texts(page, ".price-panel p") == ["Preço de venda", "R$ 450.000"]


def test_gallery_follows_the_photo_order(client, agent_client):
    property_ = create_active_property(agent_client, photo_count=2)
    photos = property_["photos"][::-1]
    photo_order = [photo["id"] for photo in photos]
    patch_record(agent_client, f"/properties/{property_['id']}", {"photoOrder": photo_order})

    page = fetch_page(client, property_["publicUrl"])

    expected_paths = [f"/media/{photo['storageKey']}" for photo in photos]
    assert [image["src"] for image in page.select(".gallery img")] == expected_paths


def test_every_srcset_candidate_is_a_webp_file(client, agent_client):
    page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    candidates = page.select_one(".gallery img")["srcset"].split(", ")

    responses = [client.get(candidate.split()[0]) for candidate in candidates]
    assert [response.headers["Content-Type"] for response in responses] == ["image/webp"] * 4


@pytest.mark.parametrize("title", ["Garden flat", 'Ático "A&B" #1 =1+1 100% <script>'])
def test_whatsapp_message_names_the_property_and_its_link(client, agent_client, title):
    patch_record(agent_client, "/agent", {"phone": "+5531988887777"})
    property_ = create_active_property(agent_client, title=title)

    link = fetch_page(client, property_["publicUrl"]).select_one("a[href*='wa.me']")

    expected_message = f"Hello! I'm interested in {title}: {property_['publicUrl']}"
    assert parse_qs(urlsplit(link["href"]).query) == {"text": [expected_message]}


def test_contact_links_use_the_international_number(client, agent_client):
    patch_record(agent_client, "/agent", {"countryCode": "AR"})
    patch_record(agent_client, "/agent", {"phone": "011 15-2345-6789"})

    page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    targets = [link["href"].partition("?")[0] for link in page.select(".contact-bar a")]
    assert targets == ["https://wa.me/5491123456789", "tel:+5491123456789"]


def test_contact_button_leads_to_the_form_without_a_phone(client, agent_client):
    page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    assert [link["href"] for link in page.select(".contact-bar a")] == ["#enquiry"]


def test_page_suggests_the_agents_other_active_properties(client, agent_client, other_agent_client):
    create_active_property(agent_client, title="Other active")
    create_inactive_property(agent_client, title="Inactive")
    create_active_property(other_agent_client, title="Another agent's")

    page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    assert get_card_titles(page) == ["Other active"]


def test_link_opens_with_capitals_and_trailing_punctuation(client, agent_client):
    property_ = create_active_property(agent_client, title="Loft")

    page = fetch_page(client, f"{PROFILE_PATH.title()}/{property_['slug']}).")

    assert get_texts(page, "h1") == ["Loft"]


def test_unknown_property_page_links_to_the_profile(client, agent_client):
    response = client.get(f"{PROFILE_PATH}/unknown-1234")

    page = parse_page(response)
    assert response.status_code == 404
    assert get_texts(page, "h1") == [UNAVAILABLE_HEADING]
    assert page.select_one("main a")["href"] == PROFILE_PATH


def create_deleted_property(agent_client):
    property_ = create_active_property(agent_client)
    agent_client.delete(f"/properties/{property_['id']}")
    return property_


@pytest.mark.parametrize(
    "create_property", [create_draft_property, create_inactive_property, create_deleted_property]
)
def test_hidden_property_is_indistinguishable_from_an_unknown_one(
    client, agent_client, create_property
):
    response = client.get(create_property(agent_client)["publicUrl"])

    assert response.status_code == 404
    assert response.text == client.get(f"{PROFILE_PATH}/unknown-1234").text


def test_property_is_not_served_under_another_agents_slug(client, agent_client, other_agent_client):
    property_ = create_active_property(other_agent_client)

    assert client.get(f"{PROFILE_PATH}/{property_['slug']}").status_code == 404
