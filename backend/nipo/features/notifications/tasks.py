"""The task that sweeps the outbox."""

from nipo.database.access import bypass_row_policies
from nipo.database.transactions import end_read_transaction
from nipo.features.notifications.delivery.queries import list_due_notification_ids
from nipo.integrations.clock import get_now
from nipo.integrations.task_queue import get_celery, publish_send_tasks


def queue_due_notifications() -> None:
    """Queue retries, and rows whose task was lost with a broker or a worker."""
    with bypass_row_policies():
        notification_ids = list_due_notification_ids(get_now())
    end_read_transaction()
    publish_send_tasks(get_celery(), notification_ids)
