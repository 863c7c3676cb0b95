"""Writes the outbox, inside the transaction that opens or resolves alerts."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.notifications.queries import fetch_alert_recipient_ids
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import get_notifier
from nipo.integrations.task_queue import publish_send_tasks_after_commit
from nipo.models import (
    IS_UNRESOLVED_ALERT,
    Alert,
    AlertNotification,
    Notification,
    UserSession,
)
from nipo.rules.enums import NotificationState, NotSentReason


@bypass_row_policies()
def create_notifications(school_id: UUID, alerts: Collection[Alert]) -> None:
    """Add one message per pupil and recipient for alerts, which are inserted already."""
    recipient_ids = fetch_alert_recipient_ids(school_id, {alert.pupil_id for alert in alerts})
    notifications = {
        (pupil_id, member_id): Notification(
            school_id=school_id, pupil_id=pupil_id, recipient_member_id=member_id
        )
        for pupil_id, member_ids in recipient_ids.items()
        for member_id in member_ids
    }
    enqueue_notifications(notifications.values())
    db.session.add_all(
        AlertNotification(
            school_id=school_id,
            alert_id=alert.id,
            notification_id=notifications[alert.pupil_id, member_id].id,
        )
        for alert in alerts
        for member_id in recipient_ids[alert.pupil_id]
    )


def enqueue_notifications(notifications: Collection[Notification]) -> None:
    """Insert the rows, and queue their tasks after the commit."""
    has_notifier = get_notifier() is not None
    for notification in notifications:
        notification.created_at = notification.next_attempt_at = get_now()
        if not has_notifier:
            notification.state = NotificationState.NOT_SENT
            notification.not_sent_reason = NotSentReason.NO_NOTIFIER
    db.session.add_all(notifications)
    db.session.flush()
    if has_notifier:
        publish_send_tasks_after_commit([notification.id for notification in notifications])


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
