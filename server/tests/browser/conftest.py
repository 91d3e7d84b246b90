"""Chromium on a phone-sized screen, against live_server_url."""

from contextlib import ExitStack

import pytest
from playwright.sync_api import expect, sync_playwright

from dev.chromium import HOST_RESOLVER_RULES, find_chromium
from tests.support.pages import PROFILE_PATH
from tests.support.records import create_active_property, patch_record

TIMEOUT_MILLISECONDS = 60_000
PHONE_OPTIONS = {"viewport": {"width": 360, "height": 740}, "reduced_motion": "reduce"}

expect.set_options(timeout=TIMEOUT_MILLISECONDS)


# Not session-scoped: Playwright keeps an event loop running, which breaks asyncio.run elsewhere.
@pytest.fixture(scope="module")
def browser():
    with sync_playwright() as playwright:
        yield playwright.chromium.launch(
            executable_path=find_chromium(), args=[f"--host-resolver-rules={HOST_RESOLVER_RULES}"]
        )


@pytest.fixture
def create_page(browser, live_server_url):
    """Return a function that opens a tab with no cookies. Requests to WhatsApp are aborted."""
    with ExitStack() as stack:

        def open_tab(**options):
            context = browser.new_context(base_url=live_server_url, **PHONE_OPTIONS | options)
            stack.enter_context(context)
            context.set_default_timeout(TIMEOUT_MILLISECONDS)
            context.route("https://wa.me/**", lambda route: route.abort())
            return context.new_page()

        yield open_tab


@pytest.fixture
def page(create_page):
    return create_page()


@pytest.fixture
def property_(agent_client):
    patch_record(agent_client, "/agent", {"phone": "+5531999990000"})
    return create_active_property(agent_client, photo_count=2, title="Garden flat")


@pytest.fixture
def property_url(live_server_url, property_):
    return f"{live_server_url}{PROFILE_PATH}/{property_['slug']}"
