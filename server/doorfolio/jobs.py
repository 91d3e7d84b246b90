"""Maintenance jobs. Each is idempotent and runs in one transaction, under an advisory lock."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from datetime import timedelta
from enum import StrEnum
from functools import partial

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.account_deletion.service import delete_requested_accounts
from doorfolio.auth.recovery import delete_expired_codes
from doorfolio.auth.tokens import delete_expired_tokens
from doorfolio.database import AdvisoryLock, SessionFactory, open_transaction
from doorfolio.photos.jobs import delete_orphan_files
from doorfolio.plans.subscriptions import downgrade_expired_plans
from doorfolio.rate_limits.service import delete_expired_counters
from doorfolio.resources import Resources
from doorfolio.stats.jobs import delete_expired_stats
from doorfolio.storage import MediaStorage
from doorfolio.sync.jobs import delete_expired_sync_history

Job = Callable[[AsyncSession], Awaitable[object]]

logger = logging.getLogger(__name__)


class JobResult(StrEnum):
    DONE = "done"
    SKIPPED = "skipped, because another process is running it"
    FAILED = "failed"


def build_schedule(storage: MediaStorage) -> dict[timedelta, dict[str, Job]]:
    """Return the named jobs of each interval. A slow job delays only those of its own interval."""
    return {
        timedelta(seconds=20): {"downgrade_expired_plans": downgrade_expired_plans},
        timedelta(minutes=1): {
            "delete_requested_accounts": partial(delete_requested_accounts, storage=storage),
            "delete_expired_counters": delete_expired_counters,
            "delete_expired_codes": delete_expired_codes,
        },
        timedelta(hours=12): {
            "delete_expired_tokens": delete_expired_tokens,
            "delete_expired_sync_history": delete_expired_sync_history,
            "delete_expired_stats": delete_expired_stats,
            "delete_orphan_files": partial(delete_orphan_files, storage=storage),
        },
    }


async def run_all_jobs(resources: Resources) -> dict[str, JobResult]:
    return {
        name: await run_job(resources.session_factory, name, job)
        for jobs in build_schedule(resources.storage).values()
        for name, job in jobs.items()
    }


async def run_job(session_factory: SessionFactory, name: str, job: Job) -> JobResult:
    """Run job unless another process is running it. A failure is logged, so the others go on."""
    try_lock = select(func.pg_try_advisory_xact_lock(AdvisoryLock.JOBS.value, func.hashtext(name)))
    try:
        async with open_transaction(session_factory) as session:
            if not await session.scalar(try_lock):
                return JobResult.SKIPPED
            await job(session)
    except Exception:
        logger.exception("Job %s failed", name)
        return JobResult.FAILED
    return JobResult.DONE


@asynccontextmanager
async def run_job_timer(resources: Resources) -> AsyncIterator[None]:
    """Run every job on entry and then at its interval, until the context exits."""
    async with asyncio.TaskGroup() as task_group:
        timers = [
            task_group.create_task(_repeat_jobs(resources.session_factory, jobs, interval))
            for interval, jobs in build_schedule(resources.storage).items()
        ]
        yield
        for timer in timers:
            timer.cancel()


async def _repeat_jobs(
    session_factory: SessionFactory, jobs: Mapping[str, Job], interval: timedelta
) -> None:
    while True:
        for name, job in jobs.items():
            await run_job(session_factory, name, job)
        await asyncio.sleep(interval.total_seconds())
