import pytest
import zxingcpp

from tests.support.documents import download_pdf
from tests.support.photos import create_jpeg, upload_agent_photo, upload_photo
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
    delete_record,
    get_invalid_fields,
    patch_record,
)

A4_SIZE_IN_POINTS = (595, 842)
FULL_ADDRESS = {"street": "Rua Alagoas", "number": "1314", "city": "Belo Horizonte"}
# Greys survive JPEG compression unchanged.
PHOTO_COLORS = [(level, level, level) for level in (64, 96, 128, 160)]


def download_flyer(client, property_):
    return download_pdf(client, f"/properties/{property_['id']}/flyer")


def list_dominant_colors(image):
    color_counts = image.getcolors(image.width * image.height)
    return {color for pixel_count, color in color_counts if pixel_count > 10_000}


def test_flyer_shows_the_title_and_key_facts(agent_client):
    property_ = create_active_property(agent_client, title="Ático 80 m²", bedrooms=3, bathrooms=1)

    text = download_flyer(agent_client, property_).text

    assert "Ático 80 m²" in text
    assert "72.5 m² Area 3 Bedrooms 1 Bathroom" in text


def test_flyer_shows_both_prices(agent_client):
    property_ = create_active_property(
        agent_client, transaction="both", salePrice=450_000, rentPrice=2500.5
    )

    assert "R$450,000 · R$2,500.50/month" in download_flyer(agent_client, property_).text


def test_flyer_shows_the_contact_details_and_licence(agent_client):
    patch_record(agent_client, "/agent", {"phone": "+5531988887777", "licenceNumber": "12345-F"})

    text = download_flyer(agent_client, create_active_property(agent_client)).text

    assert "Ana Souza +55 31 98888-7777 Licence 12345-F" in text


def test_qr_code_of_the_longest_public_url_decodes(agent_client):
    patch_record(agent_client, "/agent", {"slug": "a" * 40, "theme": {"primary": "#000000"}})
    property_ = create_active_property(agent_client, title="b" * 80)

    [qr_code] = zxingcpp.read_barcodes(download_flyer(agent_client, property_).image)

    assert qr_code.text == property_["publicUrl"]


def test_flyer_uses_the_colors_of_the_agent(agent_client):
    patch_record(agent_client, "/agent", {"theme": {"primary": "#1E6B52"}})

    image = download_flyer(agent_client, create_active_property(agent_client)).image

    assert (0x1E, 0x6B, 0x52) in list_dominant_colors(image)


@pytest.mark.parametrize("photo_count", [1, 2, 3, 4])
def test_flyer_shows_each_of_the_first_four_photos(agent_client, photo_count):
    draft = create_draft_property(agent_client)
    for color in PHOTO_COLORS[:photo_count]:
        upload_photo(agent_client, draft["id"], create_jpeg(color=color))
    property_ = patch_record(agent_client, f"/properties/{draft['id']}", {"status": "active"})

    image = download_flyer(agent_client, property_).image

    assert list_dominant_colors(image) >= set(PHOTO_COLORS[:photo_count])


def test_flyer_shows_the_agent_photo(agent_client):
    upload_agent_photo(agent_client, create_jpeg(color=PHOTO_COLORS[0]))

    image = download_flyer(agent_client, create_active_property(agent_client)).image

    assert PHOTO_COLORS[0] in list_dominant_colors(image)


def test_flyer_hides_the_street_by_default(agent_client):
    property_ = create_active_property(agent_client, address=FULL_ADDRESS)

    text = download_flyer(agent_client, property_).text

    assert "Belo Horizonte" in text
    assert "Alagoas" not in text


def test_flyer_shows_the_street_if_the_agent_allows_it(agent_client):
    property_ = create_active_property(agent_client, address=FULL_ADDRESS, showFullAddress=True)

    assert "Rua Alagoas, 1314" in download_flyer(agent_client, property_).text


def test_flyer_follows_the_language_and_region_of_the_agent(agent_client):
    patch_record(agent_client, "/agent", {"locale": "pt-BR"})
    property_ = create_active_property(agent_client, transaction="rent", rentPrice=2500)

    assert "R$ 2.500/mês" in download_flyer(agent_client, property_).text


def test_longest_texts_fit_one_a4_page(agent_client):
    property_ = create_active_property(agent_client, title="W" * 80, description="word " * 400)

    assert download_flyer(agent_client, property_).page_sizes == [A4_SIZE_IN_POINTS]


def test_long_description_ends_with_an_ellipsis(agent_client):
    property_ = create_active_property(agent_client, description="word " * 400)

    assert "word word…" in download_flyer(agent_client, property_).text


def test_list_in_the_description_keeps_its_items_apart(agent_client):
    property_ = create_active_property(agent_client, description="Includes:\n\n✅ Pool\n✅ Gym")

    assert "Includes: Pool · Gym" in download_flyer(agent_client, property_).text


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        ("Sunny 🏠 flat", "Sunny flat"),
        ("🏠🔑", "Apartment"),
        ("東京の家", "Apartment"),
        ("Новый дом", "Новый дом"),
        ("\N{MATHEMATICAL BOLD CAPITAL C}asa", "Casa"),
        ("Sa\N{COMBINING TILDE}o Bento", "São Bento"),
        ("<b>**{nb}**</b> =1+1", "<b>**{nb}**</b> =1+1"),
    ],
)
def test_title_prints_with_the_characters_that_the_font_has(agent_client, title, expected_title):
    property_ = create_active_property(agent_client, title=title)

    assert f"FOR SALE {expected_title} Savassi" in download_flyer(agent_client, property_).text


def test_inactive_property_without_photo_or_price_has_a_flyer(agent_client):
    property_ = create_inactive_property(agent_client, title="Garden flat")
    path = f"/properties/{property_['id']}"
    delete_record(agent_client, f"{path}/photos/{property_['photos'][0]['id']}")
    patch_record(agent_client, path, {"transaction": None, "salePrice": None, "areaM2": None})

    assert "Garden flat" in download_flyer(agent_client, property_).text


def test_missing_photo_file_does_not_abort_the_flyer(agent_client, media_directory):
    property_ = create_active_property(agent_client, title="Garden flat")
    (media_directory / property_["photos"][0]["storageKey"]).unlink()

    assert "Garden flat" in download_flyer(agent_client, property_).text


def test_draft_has_no_flyer(agent_client):
    draft = create_draft_property(agent_client)

    assert get_invalid_fields(agent_client.get(f"/properties/{draft['id']}/flyer")) == {"status"}
