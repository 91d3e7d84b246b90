from playwright.sync_api import expect
from sqlalchemy import select

from doorfolio.models import StatEvent
from tests.support.pages import PROFILE_PATH
from tests.support.stats import fetch_totals

RECORD_FETCHES_SCRIPT = "window.fetchedUrls = []; window.fetch = (url) => fetchedUrls.push(url);"


def expect_event(page):
    """Return a context manager that waits on exit until the server has answered an event."""
    return page.expect_response("**/stats/events")


def test_acceptance_check_7_load_and_contact_count_a_view_and_a_click(
    page, agent_client, property_, property_url
):
    with expect_event(page):
        page.goto(property_url)

    with expect_event(page):
        page.get_by_role("link", name="WhatsApp").click()

    assert fetch_totals(agent_client, property_) == {"views": 1, "clicks": 1, "shares": 0}


def test_acceptance_check_7_reload_adds_no_view(page, agent_client, property_, property_url):
    with expect_event(page):
        page.goto(property_url)

    with expect_event(page):
        page.reload()

    assert fetch_totals(agent_client, property_)["views"] == 1


def test_share_button_counts_a_share(page, agent_client, property_, property_url):
    with expect_event(page):
        page.goto(property_url)

    with expect_event(page):
        page.get_by_role("button", name="Share").click()

    assert fetch_totals(agent_client, property_)["shares"] == 1


def test_view_from_a_link_has_the_direct_source(page, database, property_url):
    with expect_event(page):
        page.goto(property_url)

    assert database.fetch_value(select(StatEvent.source)) == "direct"


def test_view_from_a_card_has_the_profile_source(page, database, property_):
    page.goto(f"{PROFILE_PATH}?transaction=sale")

    with expect_event(page):
        page.get_by_role("link", name="Garden flat").click()

    assert database.fetch_value(select(StatEvent.source)) == "profile"


def test_preview_posts_no_event(page, property_url):
    page.add_init_script(RECORD_FETCHES_SCRIPT)
    page.goto(f"{property_url}?preview=1")

    page.get_by_role("button", name="Share").click()

    assert page.evaluate("fetchedUrls") == []


def test_page_reached_from_a_preview_posts_no_event(page, property_url):
    page.add_init_script(RECORD_FETCHES_SCRIPT)
    page.goto(f"{PROFILE_PATH}?preview=1")

    page.get_by_role("link", name="Garden flat").click()

    page.wait_for_url(property_url)
    assert page.evaluate("fetchedUrls") == []


def test_preview_parameter_is_removed_from_the_address_bar(page, property_url):
    page.goto(f"{property_url}?preview=1")

    expect(page).to_have_url(property_url)
