"""Fetches and reads public pages."""

import json

from bs4 import BeautifulSoup

from tests.support.accounts import SLUG
from tests.support.records import create_shortlist

PAGE_KINDS = ["profile", "property", "unavailable", "shortlist"]
PROFILE_PATH = f"/@{SLUG}"
UNAVAILABLE_HEADING = "This listing is no longer available"


def create_page_path(agent_client, property_, page_kind):
    """Return the path of a page of page_kind, one of PAGE_KINDS, that shows property_."""
    shortlist = create_shortlist(agent_client, propertyIds=[property_["id"]])
    return {
        "profile": PROFILE_PATH,
        "property": f"{PROFILE_PATH}/{property_['slug']}",
        "unavailable": f"{PROFILE_PATH}/unknown-1234",
        "shortlist": f"/s/{shortlist['token']}",
    }[page_kind]


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def fetch_page(client, url):
    response = client.get(url)
    assert response.status_code == 200
    return parse_page(response)


def get_texts(page, selector):
    """Return the text of each matching element, with whitespace collapsed to single spaces."""
    return [" ".join(element.get_text().split()) for element in page.select(selector)]


def get_card_titles(page):
    return get_texts(page, ".card-title")


def get_open_graph_value(page, name):
    return page.find("meta", property=f"og:{name}")["content"]


def get_structured_data(page):
    return json.loads(page.find("script", type="application/ld+json").string)
