from datetime import date, timedelta

import pytest

from tests.support.stats import fetch_stats, post_event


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
