"""The Celery application, and publishing to its broker."""

from collections.abc import Callable, Collection, Iterable
from functools import partial
from uuid import UUID

from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from sqlalchemy.exc import DBAPIError

from nipo.integrations.background_queue import BackgroundQueue
from nipo.integrations.task_scheduler import MonotonicScheduler
from nipo.settings import Settings

SEND_NOTIFICATION_TASK = "send_notification"
SEND_ANNOUNCEMENT_BATCH_TASK = "send_announcement_batch"
BROKER_TIMEOUT_SECONDS = 5
WORKER_THREAD_COUNT = 8


def init_task_queue(app: Flask, settings: Settings) -> Celery:
    celery = Celery(app.name, set_as_current=False)
    celery.conf.update(
        broker_url=settings.get_broker_url(),
        task_ignore_result=True,
        # The outbox is swept periodically, so a failed publish needs no retry.
        task_publish_retry=False,
        broker_connection_max_retries=None,
        # Tasks wait on the network, and threads share one database pool.
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        # At its prefetch limit, a thread pool's consumer pauses for up to 2 s.
        worker_prefetch_multiplier=32,
        beat_scheduler=MonotonicScheduler,
    )
    if settings.redis_url:
        celery.conf.broker_transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        }
    app.extensions.update(
        celery=celery,
        task_publisher=BackgroundQueue("task_publisher", (OperationalError, DBAPIError)),
    )
    return celery


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery


def publish_send_tasks(celery: Celery, notification_ids: Iterable[UUID]) -> None:
    for notification_id in notification_ids:
        celery.send_task(SEND_NOTIFICATION_TASK, [notification_id], ignore_result=True)


def publish_announcement_task(celery: Celery) -> None:
    celery.send_task(SEND_ANNOUNCEMENT_BATCH_TASK, ignore_result=True)


def publish_send_tasks_after_commit(notification_ids: Collection[UUID]) -> None:
    _publish_after_commit(partial(publish_send_tasks, get_celery(), notification_ids))


def publish_announcement_task_after_commit() -> None:
    _publish_after_commit(partial(publish_announcement_task, get_celery()))


def _publish_after_commit(publish: Callable[[], None]) -> None:
    """Publish from another thread: a broker that is down or hanging does not affect the caller."""
    publisher: BackgroundQueue = current_app.extensions["task_publisher"]
    publisher.submit_after_commit(publish)
