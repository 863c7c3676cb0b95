"""The tasks that send and sweep the outbox."""

from uuid import UUID

from nipo.database.access import bypass_row_policies
from nipo.database.transactions import end_read_transaction
from nipo.features.notifications.delivery.services import send_notification
from nipo.features.notifications.texts.queries import list_due_notification_ids
from nipo.integrations.clock import get_now
from nipo.integrations.task_queue import get_celery, publish_send_task


def send_notifications(*notification_ids: UUID) -> None:
    """Send in order. The sweep queues each row that a slow or failed send leaves waiting."""
    for notification_id in notification_ids:
        send_notification(notification_id)


def queue_due_notifications() -> None:
    """Queue retries, and rows whose task was lost with a broker or a worker."""
    with bypass_row_policies():
        notification_ids = list_due_notification_ids(get_now())
    end_read_transaction()
    for notification_id in notification_ids:
        publish_send_task(get_celery(), notification_id)
