from io import BytesIO

from PIL import Image

from tests.support.pages import PROFILE_PATH, fetch_page, get_open_graph_value, get_structured_data
from tests.support.records import create_active_property
from tests.support.stats import fetch_totals

WHATSAPP_USER_AGENT = "WhatsApp/2.22.20.72 A"


def test_whatsapp_fetch_gets_the_preview_tags(client, agent_client):
    property_ = create_active_property(agent_client, title="Loft")
    client.headers["User-Agent"] = WHATSAPP_USER_AGENT

    page = fetch_page(client, property_["publicUrl"])

    assert get_open_graph_value(page, "title") == "Loft"
    assert get_open_graph_value(page, "url") == property_["publicUrl"]


def test_whatsapp_fetch_counts_no_view(client, agent_client):
    property_ = create_active_property(agent_client)
    client.headers["User-Agent"] = WHATSAPP_USER_AGENT

    fetch_page(client, property_["publicUrl"])

    assert fetch_totals(agent_client, property_)["views"] == 0


def test_preview_description_summarizes_the_property(client, agent_client):
    property_ = create_active_property(agent_client, salePrice=450000, areaM2=80, bedrooms=2)

    page = fetch_page(client, property_["publicUrl"])

    assert get_open_graph_value(page, "description") == (
        "For sale: R$450,000 · Savassi, Belo Horizonte, MG · 80\N{NO-BREAK SPACE}m² · 2 bedrooms"
    )


def test_preview_image_is_an_absolute_1200_by_630_jpeg(client, agent_client, settings):
    page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    image_url = get_open_graph_value(page, "image")

    image = Image.open(BytesIO(client.get(image_url).content))
    assert image_url.startswith(settings.public_base_url)
    assert (image.format, image.size) == ("JPEG", (1200, 630))


def test_profile_without_a_photo_previews_the_newest_cover(client, agent_client):
    property_page = fetch_page(client, create_active_property(agent_client)["publicUrl"])

    profile_page = fetch_page(client, PROFILE_PATH)

    expected_url = get_open_graph_value(property_page, "image")
    assert get_open_graph_value(profile_page, "image") == expected_url


def test_canonical_url_omits_preview_and_tracking_parameters(client, agent_client):
    url = create_active_property(agent_client)["publicUrl"]

    page = fetch_page(client, f"{url}?preview=1&utm_source=chat")

    assert page.find("link", rel="canonical")["href"] == url


def test_canonical_url_ignores_the_host_header(client, agent_client):
    client.headers["Host"] = "other.test"

    page = fetch_page(client, PROFILE_PATH)

    assert page.find("link", rel="canonical")["href"] == agent_client.agent["publicUrl"]


def test_structured_data_has_an_offer_for_each_price(client, agent_client):
    property_ = create_active_property(
        agent_client, transaction="both", salePrice=450000, rentPrice=2500.5
    )

    listing = get_structured_data(fetch_page(client, property_["publicUrl"]))

    assert listing["@type"] == "RealEstateListing"
    offers = [(offer["price"], offer["priceCurrency"]) for offer in listing["offers"]]
    assert offers == [(450000, "BRL"), (2500.5, "BRL")]


def test_structured_data_describes_the_agent(client, agent_client):
    assert get_structured_data(fetch_page(client, PROFILE_PATH)) == {
        "@context": "https://schema.org",
        "@type": "RealEstateAgent",
        "name": "Ana Souza",
        "url": agent_client.agent["publicUrl"],
    }
