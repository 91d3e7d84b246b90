from urllib.robotparser import RobotFileParser
from xml.etree import ElementTree

import pytest

from doorfolio.public_pages import sitemap
from tests.support.pages import PROFILE_PATH
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
)


def fetch_locations(client, url="/sitemap.xml"):
    root = ElementTree.fromstring(client.get(url).content)
    return [element.text for element in root.iterfind(".//{*}loc")]


@pytest.fixture
def robots(client):
    parser = RobotFileParser()
    parser.parse(client.get("/robots.txt").text.splitlines())
    return parser


def test_robots_file_names_the_sitemap(robots, settings):
    assert robots.site_maps() == [f"{settings.public_base_url}/sitemap.xml"]


def test_robots_file_allows_pages_but_not_events(robots):
    assert robots.can_fetch("Googlebot", PROFILE_PATH)
    assert not robots.can_fetch("Googlebot", "/stats/events")


def test_sitemap_lists_the_profile_and_active_properties(client, agent_client):
    active_property = create_active_property(agent_client)
    create_inactive_property(agent_client)
    create_draft_property(agent_client)

    expected_urls = [agent_client.agent["publicUrl"], active_property["publicUrl"]]
    assert fetch_locations(client) == expected_urls


def test_sitemap_omits_an_agent_who_requested_deletion(client, agent_client):
    create_active_property(agent_client)

    agent_client.delete("/agent")

    assert fetch_locations(client) == []


def test_large_sitemap_is_an_index_of_parts(client, agent_client, other_agent_client, monkeypatch):
    monkeypatch.setattr(sitemap, "AGENTS_PER_PART", 1)
    expected_parts = [
        [owner.agent["publicUrl"], create_active_property(owner)["publicUrl"]]
        for owner in (agent_client, other_agent_client)
    ]

    parts = [fetch_locations(client, part_url) for part_url in fetch_locations(client)]

    assert parts == expected_parts
