import pytest
from playwright.sync_api import expect

from tests.support.pages import PAGE_KINDS, PROFILE_PATH, UNAVAILABLE_HEADING, create_page_path
from tests.support.records import create_active_property, patch_record

RECORD_VIOLATIONS_SCRIPT = """
    window.violations = [];
    addEventListener('securitypolicyviolation', (event) => violations.push(event.blockedURI));
"""


@pytest.fixture(params=PAGE_KINDS)
def page_url(request, agent_client, property_):
    return create_page_path(agent_client, property_, request.param)


def test_acceptance_check_3_public_url_shows_both_photos(page, property_, property_url):
    page.goto(property_url)

    photos = page.get_by_role("img", name="Photo")
    expect(photos).to_have_count(2)
    for photo in photos.all():
        photo.scroll_into_view_if_needed()
        expect(photo).not_to_have_js_property("naturalWidth", 0)


def test_acceptance_check_5_inactive_property_is_no_longer_available(
    page, agent_client, property_, property_url
):
    page.goto(property_url)
    patch_record(agent_client, f"/properties/{property_['id']}", {"status": "inactive"})

    page.goto(property_url)

    expect(page.get_by_role("heading", level=1)).to_have_text(UNAVAILABLE_HEADING)


def test_acceptance_check_11_profile_uses_the_saved_primary_color(page, agent_client):
    patch_record(agent_client, "/agent", {"theme": {"primary": "#1E6B52"}})

    page.goto(PROFILE_PATH)

    expect(page.locator(".hero")).to_have_css("background-color", "rgb(30, 107, 82)")


def test_dark_mode_follows_the_agent_and_not_the_visitor(create_page, agent_client):
    patch_record(agent_client, "/agent", {"theme": {"mode": "dark"}})
    page = create_page(color_scheme="light")

    page.goto(PROFILE_PATH)

    expect(page.locator("body")).to_have_css("background-color", "rgb(15, 23, 42)")


def test_page_loads_without_a_policy_violation_or_script_error(page, page_url):
    page.add_init_script(RECORD_VIOLATIONS_SCRIPT)

    page.goto(page_url)

    assert page.evaluate("violations") == []
    assert page.page_errors() == []


def test_longest_text_fits_a_320_pixel_screen(create_page, agent_client, property_, page_url):
    patch_record(agent_client, "/agent", {"name": "W" * 60, "bio": "W" * 500})
    changes = {"title": "W" * 80, "description": "W" * 2000, "salePrice": 999_999_999_999}
    patch_record(agent_client, f"/properties/{property_['id']}", changes)
    page = create_page(viewport={"width": 320, "height": 568})

    page.goto(page_url)

    assert page.evaluate("document.documentElement.scrollWidth") == 320


def test_web_font_is_valid(page, agent_client):
    page.goto(PROFILE_PATH)

    load_font = "new FontFace('Nunito', 'url(/assets/nunito.woff2)').load()"
    assert page.evaluate(f"{load_font}.then((font) => font.status)") == "loaded"


def test_whatsapp_button_stays_on_screen_while_scrolling(page, property_url):
    page.goto(property_url)
    button = page.get_by_role("link", name="WhatsApp")
    expect(button).to_be_in_viewport(ratio=1)

    page.get_by_role("contentinfo").scroll_into_view_if_needed()

    expect(button).to_be_in_viewport(ratio=1)


def test_gallery_advances_to_the_next_photo(page, property_url):
    page.goto(property_url)

    page.get_by_role("button", name="Next photo").click()

    expect(page.get_by_role("img", name="Photo 2 of 2")).to_be_in_viewport(ratio=0.9)
    expect(page.locator(".gallery .carousel-counter")).to_have_text("2 / 2")


def test_gallery_defers_the_third_photo_until_an_interaction(page, agent_client):
    property_ = create_active_property(agent_client, photo_count=3)
    photos = page.locator(".gallery img")
    page.goto(f"{PROFILE_PATH}/{property_['slug']}")
    expect(photos.nth(1)).to_have_js_property("complete", True)
    expect(photos.nth(2)).to_have_js_property("complete", False)

    page.get_by_role("button", name="Next photo").click()

    expect(photos.nth(2)).to_have_js_property("complete", True)


def test_tapped_photo_opens_in_the_viewer(page, property_url):
    page.goto(property_url)

    page.get_by_role("link", name="Photo 2 of 2").click()

    viewer = page.get_by_role("dialog")
    expect(viewer.get_by_role("img", name="Photo 2 of 2")).to_be_in_viewport(ratio=0.9)


def test_share_passes_the_canonical_url_to_the_share_sheet(page, property_url):
    page.add_init_script("navigator.share = async (data) => { window.sharedData = data; };")
    page.goto(f"{property_url}?preview=1&utm_source=chat")

    page.get_by_role("button", name="Share").click()

    assert page.evaluate("sharedData") == {"title": "Garden flat", "url": property_url}


def test_share_copies_the_link_without_a_share_sheet(create_page, property_url):
    page = create_page(permissions=["clipboard-read", "clipboard-write"])
    page.add_init_script("navigator.share = undefined;")
    # A paused clock keeps the confirmation from timing out.
    page.clock.pause_at("2100-01-01")
    page.goto(property_url)

    page.get_by_role("button", name="Share").click()

    expect(page.get_by_role("status")).to_have_text("Link copied")
    assert page.evaluate("navigator.clipboard.readText()") == property_url
