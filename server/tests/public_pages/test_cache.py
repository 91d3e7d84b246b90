import pytest

from doorfolio.public_pages.cache import MAX_CACHE_BYTES, page_cache
from doorfolio.public_pages.rendering import RenderedPage
from tests.support.database import record_queries
from tests.support.pages import PROFILE_PATH, fetch_page, get_card_titles, get_texts
from tests.support.photos import upload_photo
from tests.support.records import create_active_property, patch_record


@pytest.fixture
def property_(client, agent_client):
    """An active property whose page and profile page are cached."""
    property_ = create_active_property(agent_client)
    fetch_page(client, property_["publicUrl"])
    fetch_page(client, PROFILE_PATH)
    return property_


def test_cached_page_costs_one_query(client, property_):
    with record_queries() as statements:
        fetch_page(client, property_["publicUrl"])
        fetch_page(client, PROFILE_PATH)

    assert len(statements) == 2


def test_uncached_profile_runs_no_query_per_property(client, agent_client):
    query_counts = []
    for _ in range(3):
        create_active_property(agent_client)
        with record_queries() as statements:
            fetch_page(client, PROFILE_PATH)
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1


def test_property_edit_shows_on_the_next_request(client, agent_client, property_):
    patch_record(agent_client, f"/properties/{property_['id']}", {"title": "Renamed"})

    assert get_texts(fetch_page(client, property_["publicUrl"]), "h1") == ["Renamed"]


def test_new_photo_shows_on_the_next_request(client, agent_client, property_):
    upload_photo(agent_client, property_["id"])

    assert len(fetch_page(client, property_["publicUrl"]).select(".gallery img")) == 2


def test_deactivation_shows_on_the_next_request(client, agent_client, property_):
    patch_record(agent_client, f"/properties/{property_['id']}", {"status": "inactive"})

    assert client.get(property_["publicUrl"]).status_code == 404


def test_deletion_shows_on_the_next_request(client, agent_client, property_):
    agent_client.delete(f"/properties/{property_['id']}")

    assert get_card_titles(fetch_page(client, PROFILE_PATH)) == []


def test_slug_change_breaks_the_old_link(client, agent_client, property_):
    patch_record(agent_client, "/agent", {"slug": "ana-homes"})

    assert client.get(property_["publicUrl"]).status_code == 404


def test_version_repeated_after_a_restore_is_rendered_again(client, database, property_):
    database.execute("UPDATE agents SET name = 'Restored', sync_checkpoint_id = gen_random_uuid()")

    assert get_texts(fetch_page(client, PROFILE_PATH), "h1") == ["Restored"]


def test_filter_is_part_of_the_key(client, property_):
    assert get_card_titles(fetch_page(client, f"{PROFILE_PATH}?transaction=rent")) == []


def test_cache_evicts_the_oldest_page_past_its_byte_limit():
    large_page = RenderedPage(200, bytes(MAX_CACHE_BYTES // 2), b"compressed", "")

    page_cache.update(first=large_page, second=large_page)

    assert list(page_cache) == ["second"]


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_page_is_compressed_for_clients_that_accept_gzip(client, property_, accepted, expected):
    response = client.get(property_["publicUrl"], headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.text.startswith("<!doctype html>")
