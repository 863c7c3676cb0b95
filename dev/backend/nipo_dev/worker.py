"""A Celery worker and beat inside the development server, so that they share its notifier."""

import logging
from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service


def start_worker(celery: Celery) -> None:
    """Run both on daemon threads, until the process exits."""
    # The pool looks tasks up in the default application.
    celery.set_default()
    logging.getLogger("celery").addHandler(logging.StreamHandler())
    # The default scheduler locks a file, and a thread pool would delay the exit.
    beat = Service(celery, scheduler_cls=Scheduler)
    worker = celery.WorkController(pool_cls="solo")
    for service in (worker, beat):
        Thread(target=service.start, daemon=True).start()
