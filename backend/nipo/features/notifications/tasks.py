"""The tasks that sweep the outbox."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
from uuid import UUID

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import ColumnElement

from nipo.database.access import bypass_row_policies
from nipo.database.transactions import end_read_transaction
from nipo.features.notifications.delivery.queries import IS_ANNOUNCEMENT, list_due_notification_ids
from nipo.features.notifications.delivery.services import send_notification
from nipo.integrations.clock import get_now
from nipo.integrations.task_queue import get_celery, publish_announcement_task, publish_send_tasks

MAX_DUE_NOTIFICATION_COUNT = 500
ANNOUNCEMENT_BATCH_SIZE = 100
ANNOUNCEMENT_THREAD_COUNT = 2

_announcement_lock = Lock()


def queue_due_notifications() -> None:
    """Queue retries, and rows whose task was lost with a broker or a worker."""
    publish_send_tasks(get_celery(), _list_due_ids(~IS_ANNOUNCEMENT, MAX_DUE_NOTIFICATION_COUNT))


def send_announcement_batch() -> None:
    """Send the next rows of announcements, unless this process is already sending a batch.

    With one task for each row, an alert would wait in the broker behind a whole school's SMS.
    """
    if not _announcement_lock.acquire(blocking=False):
        return
    try:
        with ThreadPoolExecutor(ANNOUNCEMENT_THREAD_COUNT) as executor:
            futures = [
                executor.submit(_send_in_context, current_app.app_context(), notification_id)
                for notification_id in _list_due_ids(IS_ANNOUNCEMENT, ANNOUNCEMENT_BATCH_SIZE)
            ]
    finally:
        _announcement_lock.release()
    for future in futures:
        future.result()
    if futures:
        publish_announcement_task(get_celery())


def _send_in_context(context: AppContext, notification_id: UUID) -> None:
    with context:
        send_notification(notification_id)


def _list_due_ids(condition: ColumnElement[bool], limit: int) -> Sequence[UUID]:
    with bypass_row_policies():
        notification_ids = list_due_notification_ids(get_now(), condition, limit)
    end_read_transaction()
    return notification_ids
