"""A Celery worker and beat inside the development server, so that they share its notifier."""

import logging
from threading import Thread

from celery import Celery
from celery.beat import Service

from nipo.integrations.task_scheduler import MonotonicScheduler


def start_worker(celery: Celery) -> None:
    """Run both on daemon threads, until the process exits."""
    # The pool looks tasks up in the default application.
    celery.set_default()
    logging.getLogger("celery").addHandler(logging.StreamHandler())
    beat = Service(celery, scheduler_cls=MonotonicScheduler)
    # A thread pool would delay the exit.
    worker = celery.WorkController(pool_cls="solo")
    for service in (worker, beat):
        Thread(target=service.start, daemon=True).start()
