"""Writes the outbox, inside the transaction that opens or resolves alerts."""

from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, insert, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, get_table
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import get_notifier
from nipo.integrations.task_queue import publish_send_tasks_after_commit
from nipo.models import IS_UNRESOLVED_ALERT, Alert, AlertNotification, Notification, UserSession
from nipo.rules.enums import NotificationKind, NotificationState, NotSentReason


def enqueue_notifications(
    notifications: Collection[Notification], *, send_time: datetime | None = None
) -> None:
    """Insert the rows, and queue their tasks after the commit. send_time defaults to now."""
    if not notifications:
        return
    has_notifier = get_notifier() is not None
    for notification in notifications:
        notification.created_at = notification.created_at or get_now()
        notification.next_attempt_at = send_time or get_now()
        if not has_notifier:
            notification.state = NotificationState.NOT_SENT
            notification.not_sent_reason = NotSentReason.NO_NOTIFIER
    db.session.add_all(notifications)
    db.session.flush()
    if has_notifier:
        publish_send_tasks_after_commit([notification.id for notification in notifications])


def link_alerts(alert_ids: Mapping[Notification, Iterable[UUID]]) -> None:
    links = [
        {
            "school_id": notification.school_id,
            "notification_id": notification.id,
            "alert_id": alert_id,
        }
        for notification in alert_ids
        for alert_id in alert_ids[notification]
    ]
    if links:
        db.session.execute(insert(get_table(AlertNotification)), links)


@bypass_row_policies()
def cancel_notifications(alert_ids: Collection[UUID]) -> None:
    """Cancel the alerts' unsent messages, except those shared with another unresolved alert."""
    notification_ids = select(AlertNotification.notification_id).where(
        AlertNotification.alert_id.in_(alert_ids)
    )
    has_other_alert = exists().where(
        AlertNotification.notification_id == Notification.id,
        AlertNotification.alert_id == Alert.id,
        Alert.id.not_in(alert_ids),
        IS_UNRESOLVED_ALERT,
    )
    db.session.execute(
        update(Notification)
        .where(
            Notification.id.in_(notification_ids),
            # The other kinds can also report a case. Their text omits the resolved alerts.
            Notification.kind == NotificationKind.ALERT,
            Notification.state == NotificationState.PENDING,
            ~has_other_alert,
        )
        .values(state=NotificationState.CANCELLED),
        execution_options={"synchronize_session": False},
    )


@bypass_row_policies()
def delete_push_tokens(push_tokens: Collection[str]) -> None:
    db.session.execute(
        update(UserSession).where(UserSession.push_token.in_(push_tokens)).values(push_token=None)
    )
