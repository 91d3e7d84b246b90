import pytest
from sqlalchemy import func, select

from doorfolio.models import StatEvent, ViewDeduplication
from tests.support.records import format_time_from_now
from tests.support.stats import fetch_totals, post_event


def count_rows(database, model):
    return database.fetch_value(select(func.count()).select_from(model))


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
