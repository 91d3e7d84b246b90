from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from doorfolio.models import StatEvent, ViewDeduplication
from doorfolio.rate_limits.limits import STAT_EVENT_BY_ADDRESS
from tests.support.concurrency import run_concurrently
from tests.support.database import record_queries
from tests.support.rate_limits import exhaust_rate_limit
from tests.support.records import (
    create_active_property,
    create_draft_property,
    create_inactive_property,
)
from tests.support.stats import fetch_stats, fetch_totals, post_event

NO_COUNTS = {"views": 0, "clicks": 0, "shares": 0}


def backdate_views(database, minutes):
    viewed_at = ViewDeduplication.viewed_at - timedelta(minutes=minutes)
    database.execute(update(ViewDeduplication).values(viewed_at=viewed_at))


@pytest.mark.parametrize("event_type", ["view", "click", "share"])
def test_event_increments_only_its_own_count(client, agent_client, property_, event_type):
    response = post_event(client, property_, event_type)

    assert response.status_code == 204
    assert fetch_totals(agent_client, property_) == NO_COUNTS | {f"{event_type}s": 1}


def test_event_is_stored_with_its_source(client, database, property_):
    post_event(client, property_, source="profile")

    assert database.fetch_value(select(StatEvent.source)) == "profile"


@pytest.mark.parametrize(("minutes", "expected_views"), [(0, 1), (25, 1), (30, 2)])
def test_repeated_view_counts_after_30_minutes(
    client, agent_client, database, property_, minutes, expected_views
):
    post_event(client, property_)
    backdate_views(database, minutes)

    post_event(client, property_)

    assert fetch_totals(agent_client, property_)["views"] == expected_views


def test_uncounted_view_does_not_extend_the_window(client, agent_client, database, property_):
    for _ in range(3):
        post_event(client, property_)
        backdate_views(database, minutes=20)

    assert fetch_totals(agent_client, property_)["views"] == 2


def test_view_counts_once_per_visitor(client, agent_client, property_):
    post_event(client, property_)
    client.cookies.clear()

    post_event(client, property_)

    assert fetch_totals(agent_client, property_)["views"] == 2


def test_view_counts_once_per_property(client, agent_client, property_):
    other_property = create_active_property(agent_client)
    post_event(client, property_)

    post_event(client, other_property)

    assert fetch_totals(agent_client, other_property)["views"] == 1


def test_malformed_cookie_counts_as_a_new_visitor(client, agent_client, property_):
    client.cookies.set("visitor", "not-a-uuid")

    post_event(client, property_)

    assert fetch_totals(agent_client, property_)["views"] == 1


def test_visitor_cookie_is_private_and_lasts_30_minutes(client, property_):
    attributes = post_event(client, property_).headers["Set-Cookie"].split("; ")

    assert {"HttpOnly", "Secure", "SameSite=lax", "Max-Age=1800"} <= set(attributes)


def test_concurrent_clicks_lose_no_count(client, agent_client, property_):
    run_concurrently(lambda _: post_event(client, property_, "click"), 40)

    stats = fetch_stats(agent_client, property_)
    assert stats["totals"]["clicks"] == 40
    assert sum(day["clicks"] for day in stats["daily"]) == 40


def test_concurrent_views_by_one_visitor_count_once(client, agent_client, property_):
    client.get(property_["publicUrl"])

    run_concurrently(lambda _: post_event(client, property_), 20)

    assert fetch_totals(agent_client, property_)["views"] == 1


@pytest.mark.parametrize("create_property", [create_draft_property, create_inactive_property])
def test_public_event_requires_an_active_property(client, agent_client, create_property):
    property_ = create_property(agent_client)

    assert post_event(client, property_).status_code == 404
    assert fetch_totals(agent_client, property_) == NO_COUNTS


def test_public_event_rejects_an_unknown_property(client):
    assert post_event(client, {"id": str(uuid4())}).status_code == 404


def test_public_event_is_rejected_after_a_deletion_request(client, agent_client, property_):
    agent_client.delete("/agent")

    assert post_event(client, property_).status_code == 404


def test_event_past_the_rate_limit_is_not_counted(client, agent_client, database, property_):
    post_event(client, property_, "click")
    exhaust_rate_limit(database, STAT_EVENT_BY_ADDRESS)

    response = post_event(client, property_, "click")

    assert response.status_code == 429
    assert fetch_totals(agent_client, property_)["clicks"] == 1


def test_event_stores_no_client_address(client, database, property_):
    post_event(client, property_)

    assert "testclient" not in str(database.create_snapshot())


def test_view_takes_three_statements(client, property_):
    with record_queries() as statements:
        post_event(client, property_)

    assert len(statements) == 3


def test_app_share_by_the_owner_is_counted(agent_client, property_):
    post_event(agent_client, property_, "share", source="app")

    assert fetch_totals(agent_client, property_)["shares"] == 1


def test_app_share_counts_once_per_id(agent_client, property_):
    replayed_id = str(uuid4())

    for event_id in (replayed_id, replayed_id, str(uuid4())):
        post_event(agent_client, property_, "share", source="app", id=event_id).raise_for_status()

    assert fetch_totals(agent_client, property_)["shares"] == 2


@pytest.mark.parametrize("event_type", ["view", "click"])
def test_app_view_or_click_is_not_counted(agent_client, property_, event_type):
    response = post_event(agent_client, property_, event_type, source="app")

    assert response.status_code == 204
    assert fetch_totals(agent_client, property_) == NO_COUNTS


def test_app_event_requires_a_token(client, property_):
    assert post_event(client, property_, "share", source="app").status_code == 401
