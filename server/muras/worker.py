"""The Celery worker and its scheduler.

Tasks take no arguments: they find their work in PostgreSQL, so a lost or repeated one is harmless.
"""

import asyncio
import sys
from collections.abc import Awaitable, Callable

from celery.beat import EmbeddedService
from celery.signals import setup_logging, worker_ready
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.tasks import delete_expired_credentials
from muras.database import open_database
from muras.logs import configure_logging
from muras.media.tasks import delete_abandoned_uploads, delete_pending_files
from muras.migration import check_database
from muras.rate_limits.tasks import delete_expired_counters
from muras.realtime.publisher import run_publisher
from muras.reviews.tasks import update_pending_ratings
from muras.settings import Settings, load_settings
from muras.task_queue import PENDING_WORK_TASK, get_celery_app

CLEANUP_TASK = "delete_expired_records"
PENDING_WORK_INTERVAL_SECONDS = 15
CLEANUP_INTERVAL_SECONDS = 600

Job = Callable[[AsyncSession, Settings], Awaitable[None]]


async def finish_pending_work(session: AsyncSession, settings: Settings) -> None:
    await update_pending_ratings(session)
    await delete_pending_files(session, settings.media_directory)


async def delete_expired_records(session: AsyncSession, settings: Settings) -> None:
    await delete_expired_credentials(session)
    await delete_expired_counters(session)
    await delete_abandoned_uploads(session)
    await delete_pending_files(session, settings.media_directory)


async def run_job(job: Job, settings: Settings) -> None:
    async with (
        run_publisher(settings.redis_url),
        open_database(settings) as database,
        database.session_factory() as session,
    ):
        await job(session, settings)


def run_worker() -> None:
    """Run the background worker and its scheduler."""
    settings = load_settings(Settings)
    check_database(settings.database_url)
    app = get_celery_app(settings.redis_url)
    app.conf.broker_connection_max_retries = None

    def schedule_job(name: str, job: Job, interval_seconds: int) -> None:
        """Run `job` at the start and then every `interval_seconds`."""

        def run_task() -> None:
            asyncio.run(run_job(job, settings))

        task = app.task(run_task, name=name)
        app.add_periodic_task(interval_seconds, task.signature(), expires=interval_seconds)
        worker_ready.connect(lambda **_: task.delay(), weak=False)

    schedule_job(PENDING_WORK_TASK, finish_pending_work, PENDING_WORK_INTERVAL_SECONDS)
    schedule_job(CLEANUP_TASK, delete_expired_records, CLEANUP_INTERVAL_SECONDS)
    setup_logging.connect(lambda **_: configure_logging(), weak=False)
    worker = app.Worker(
        pool="solo", quiet=True, without_gossip=True, without_mingle=True, without_heartbeat=True
    )
    # A thread cannot outlive a killed worker, and this scheduler class keeps no file.
    EmbeddedService(app, thread=True, scheduler_cls="celery.beat:Scheduler").start()
    worker.start()
    sys.exit(worker.exitcode)
