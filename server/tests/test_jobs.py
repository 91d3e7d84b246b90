from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import text

from doorfolio import jobs
from doorfolio.jobs import JobResult
from tests.support.concurrency import wait_until


@pytest.fixture
def run_job(client, resources):
    return lambda name, job: client.portal.call(jobs.run_job, resources.session_factory, name, job)


@pytest.mark.parametrize(
    ("second_name", "expected_result"), [("first", JobResult.SKIPPED), ("second", JobResult.DONE)]
)
def test_running_job_excludes_only_itself(run_job, resources, second_name, expected_result):
    results = []

    async def start_second_job(_session):
        results.append(await jobs.run_job(resources.session_factory, second_name, AsyncMock()))

    run_job("first", start_second_job)

    assert results == [expected_result]


def test_failing_job_is_rolled_back(run_job, database):
    async def delete_offers_and_fail(session):
        await session.execute(text("DELETE FROM offers"))
        raise RuntimeError

    assert run_job("failing", delete_offers_and_fail) is JobResult.FAILED
    assert database.fetch_value("SELECT count(*) FROM offers") == 2


def test_timer_repeats_a_job_that_failed(client, resources, monkeypatch):
    job = AsyncMock(side_effect=RuntimeError)
    schedule = {timedelta(milliseconds=1): {"failing": job}}
    monkeypatch.setattr(jobs, "build_schedule", lambda _storage: schedule)

    with client.portal.wrap_async_context_manager(jobs.run_job_timer(resources)):
        assert wait_until(lambda: job.await_count >= 2)


def test_downgrade_job_is_scheduled_more_than_once_a_minute(resources):
    schedule = jobs.build_schedule(resources.storage)

    [interval] = [key for key, names in schedule.items() if "downgrade_expired_plans" in names]

    assert interval < timedelta(minutes=1)
