"""Celery tasks and their schedule. Each task runs in its own application context."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

from nipo.features.notifications.delivery.services import send_notification
from nipo.features.notifications.tasks import queue_due_notifications, send_announcement_batch
from nipo.features.operations.tasks import (
    prune_broker,
    purge_erased_data,
    record_heartbeat,
    refresh_stale_schools,
)
from nipo.features.pupils.tasks import finish_pupil_deletions
from nipo.integrations.task_queue import SEND_NOTIFICATION_TASK

PERIODIC_TASKS = {
    queue_due_notifications: timedelta(seconds=10),
    send_announcement_batch: timedelta(seconds=10),
    record_heartbeat: timedelta(seconds=30),
    finish_pupil_deletions: timedelta(minutes=1),
    purge_erased_data: timedelta(minutes=1),
    refresh_stale_schools: timedelta(minutes=5),
    prune_broker: timedelta(minutes=10),
}


def register_tasks(app: Flask, celery: Celery) -> None:
    def register_task(name: str, function: Callable[..., None]) -> None:
        @celery.task(name=name, shared=False)
        def run_task(*arguments: object) -> None:
            with app.app_context():
                function(*arguments)

    register_task(SEND_NOTIFICATION_TASK, send_notification)
    for function in PERIODIC_TASKS:
        register_task(function.__name__, function)
    celery.conf.beat_schedule = {
        function.__name__: {
            "task": function.__name__,
            "schedule": interval,
            # Runs that were queued while the worker was stopped or busy are skipped.
            "options": {"expires": interval.total_seconds()},
        }
        for function, interval in PERIODIC_TASKS.items()
    }
