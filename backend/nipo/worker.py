"""The production entry point of the worker: `celery -A nipo.worker worker --beat`."""

import logging

from celery import Celery, Task, signals
from structlog.contextvars import bind_contextvars

from nipo import wsgi
from nipo.integrations.logs import configure_logging
from nipo.startup import find_broker_error, require_migrated_database, require_readable_broker

require_migrated_database(wsgi.settings)
require_readable_broker(wsgi.settings)
app: Celery = wsgi.app.extensions["celery"]

logger = logging.getLogger(__name__)


# The first signal precedes Celery's start-up warnings; the second disables its own handlers.
@signals.celeryd_init.connect
@signals.setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


@signals.worker_shutdown.connect
def log_broker_error(**_: object) -> None:
    """Celery exits when its broker becomes corrupt, and its own entry does not name the file."""
    if message := find_broker_error(wsgi.settings):
        logger.critical(message)


@signals.task_prerun.connect
def bind_task_to_logs(task_id: str, task: "Task[..., None]", **_: object) -> None:
    bind_contextvars(task_id=task_id, task=task.name)
