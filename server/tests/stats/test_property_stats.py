from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import func, select

from doorfolio.models import StatEvent, ViewDeduplication
from doorfolio.stats import service
from tests.support.pages import fetch_stats, fetch_totals, post_event
from tests.support.records import create_active_property, format_time_from_now


@pytest.fixture
def property_(agent_client):
    return create_active_property(agent_client)


@pytest.fixture
def set_time(monkeypatch):
    """Return a function that fixes the time at which events are counted and read."""
    return lambda iso_time: monkeypatch.setattr(
        service, "get_current_time", lambda: datetime.fromisoformat(iso_time)
    )


def count_rows(database, model):
    return database.fetch_value(select(func.count()).select_from(model))


def test_daily_counts_are_30_zero_filled_days(agent_client, property_, set_time):
    set_time("2027-03-30T15:00Z")

    daily = fetch_stats(agent_client, property_)["daily"]

    expected_dates = [date(2027, 3, 1) + timedelta(days=offset) for offset in range(30)]
    assert daily == [
        {"date": day.isoformat(), "views": 0, "clicks": 0, "shares": 0} for day in expected_dates
    ]


@pytest.mark.parametrize(
    ("time_zone", "time", "expected_date"),
    [
        ("America/Sao_Paulo", "2027-03-11T01:30Z", "2027-03-10"),
        ("Asia/Calcutta", "2027-03-10T19:00Z", "2027-03-11"),
    ],
)
def test_days_follow_the_agents_time_zone(
    client, agent_client, property_, set_time, time_zone, time, expected_date
):
    agent_client.patch("/agent", json={"timeZone": time_zone})
    set_time(time)

    post_event(client, property_)

    today = fetch_stats(agent_client, property_)["daily"][-1]
    assert (today["date"], today["views"]) == (expected_date, 1)


def test_totals_include_days_before_the_last_30(client, agent_client, property_, set_time):
    set_time("2027-03-01T15:00Z")
    post_event(client, property_)
    set_time("2027-03-31T15:00Z")

    stats = fetch_stats(agent_client, property_)

    assert stats["totals"]["views"] == 1
    assert sum(day["views"] for day in stats["daily"]) == 0


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(10, 1), (31, 0)])
def test_job_deletes_visitor_ids_after_30_minutes(
    client, database, property_, set_time, run_jobs, age_minutes, expected_count
):
    set_time(format_time_from_now(minutes=-age_minutes))
    post_event(client, property_)

    run_jobs()

    assert count_rows(database, ViewDeduplication) == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_job_deletes_events_after_90_days(
    client, database, property_, set_time, run_jobs, age_days, expected_count
):
    set_time(format_time_from_now(days=-age_days))
    post_event(client, property_)

    run_jobs()

    assert count_rows(database, StatEvent) == expected_count


def test_job_keeps_the_totals(client, agent_client, property_, set_time, run_jobs):
    set_time(format_time_from_now(days=-400))
    post_event(client, property_)

    run_jobs()

    assert fetch_totals(agent_client, property_)["views"] == 1
