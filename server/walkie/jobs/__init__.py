from collections.abc import Awaitable, Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from walkie.context import AppContext
from walkie.jobs import delivery, maintenance

# Each job is a coroutine function, because APScheduler would run a plain function in a thread.
JOB_INTERVALS: dict[Callable[[AppContext], Awaitable[None]], timedelta] = {
    delivery.retry_mail: timedelta(seconds=5),
    delivery.retry_pushes: timedelta(seconds=1),
    maintenance.delete_expired_rate_counts: timedelta(minutes=1),
    maintenance.delete_expired_rows: timedelta(minutes=10),
    maintenance.prune_location_fixes: timedelta(minutes=5),
    maintenance.finish_failed_deletions: timedelta(minutes=10),
}


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    # By default APScheduler skips a run that is more than a second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(job, "interval", args=[context], seconds=interval.total_seconds())
    return scheduler
