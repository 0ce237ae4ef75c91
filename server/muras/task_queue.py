"""The Celery broker, as the API and the worker both see it."""

from functools import cache

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis.exceptions import RedisError

logger = structlog.get_logger()

PENDING_WORK_TASK = "finish_pending_work"
PRODUCER_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 2, "socket_timeout": 2}


@cache
def get_celery_app(redis_url: str) -> Celery:
    app = Celery("muras", broker=redis_url, set_as_current=False)
    app.conf.update(task_default_queue="muras", task_ignore_result=True)
    return app


def enqueue_pending_work(redis_url: str) -> None:
    """Notify the worker. If Redis is down, the scheduler finds the work in PostgreSQL later."""
    app = get_celery_app(redis_url)
    try:
        with app.connection_for_write(transport_options=PRODUCER_OPTIONS) as connection:
            app.send_task(PENDING_WORK_TASK, connection=connection, retry=False)
    except (OperationalError, RedisError) as error:
        logger.warning("task_enqueue_failed", task=PENDING_WORK_TASK, error=str(error))
