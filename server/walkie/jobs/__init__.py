from collections.abc import Awaitable, Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from walkie.cluster.interfaces import Store
from walkie.context import AppContext
from walkie.errors import ClusterUnavailableError
from walkie.jobs import delivery, maintenance

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    delivery.retry_mail: timedelta(seconds=5),
    delivery.retry_pushes: timedelta(seconds=1),
    maintenance.delete_expired_rows: timedelta(minutes=10),
    maintenance.prune_location_fixes: timedelta(minutes=5),
    maintenance.finish_failed_deletions: timedelta(minutes=10),
}


def create_scheduler(context: AppContext, store: Store) -> AsyncIOScheduler:
    # By default APScheduler skips a run that is more than a second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job_once,
            "interval",
            args=[job, context, store],
            name=job.__name__,
            seconds=interval.total_seconds(),
        )
    return scheduler


async def run_job_once(job: Job, context: AppContext, store: Store) -> None:
    """Run `job` unless another node has claimed the current interval."""
    interval_ms = int(JOB_INTERVALS[job].total_seconds() * 1000)
    interval_index = b"%d" % (context.clock.get_time_ms() // interval_ms)
    try:
        is_claimed = await store.update_value(
            f"jobs:{job.__name__}",
            lambda claimed_index: (interval_index, claimed_index != interval_index),
            ttl_ms=2 * interval_ms,
        )
    except ClusterUnavailableError:
        # Every job is idempotent, and the retry of an SOS push must not wait for Redis.
        is_claimed = True
    if is_claimed:
        await job(context)
