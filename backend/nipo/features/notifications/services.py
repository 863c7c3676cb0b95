"""Writes the outbox, inside the transaction that opens or resolves alerts."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import CompoundSelect, bindparam, exists, insert, null, select, union_all, update

from nipo.database.access import bypass_row_policies
from nipo.database.parameters import PUPIL_IDS
from nipo.database.session import db, execute_core
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import get_notifier
from nipo.integrations.task_queue import publish_send_task_after_commit
from nipo.models import (
    IS_UNRESOLVED_ALERT,
    Alert,
    AlertNotification,
    Member,
    Notification,
    ParentLink,
)
from nipo.rules.enums import NotificationState, NotSentReason, Role

_INSERT_NOTIFICATIONS = insert(Notification)
_INSERT_ALERT_LINKS = insert(AlertNotification)
# An admin's row has no pupil_id.
_SELECT_RECIPIENTS: CompoundSelect[UUID, UUID | None, UUID | None] = union_all(
    select(Member.id, Member.user_id, ParentLink.pupil_id)
    .join(ParentLink, ParentLink.parent_member_id == Member.id)
    .where(ParentLink.pupil_id.in_(PUPIL_IDS), Member.active),
    select(Member.id, Member.user_id, null()).where(
        Member.school_id == bindparam("school_id"),
        Member.role == Role.ADMIN,
        Member.active,
        Member.user_id.is_not(None),
    ),
)


@bypass_row_policies()
def create_notifications(school_id: UUID, alerts: Collection[Alert]) -> None:
    """Add one message per pupil and recipient for alerts, which are inserted already."""
    recipient_ids = _map_pupils_to_recipients(school_id, {alert.pupil_id for alert in alerts})
    notification_ids = {
        (pupil_id, member_id): uuid4()
        for pupil_id, member_ids in recipient_ids.items()
        for member_id in member_ids
    }
    if not notification_ids:
        return
    _insert_notifications(school_id, notification_ids)
    execute_core(
        _INSERT_ALERT_LINKS,
        [
            {
                "school_id": school_id,
                "alert_id": alert.id,
                "notification_id": notification_ids[alert.pupil_id, member_id],
            }
            for alert in alerts
            for member_id in recipient_ids[alert.pupil_id]
        ],
    )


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


def _map_pupils_to_recipients(school_id: UUID, pupil_ids: set[UUID]) -> dict[UUID, list[UUID]]:
    """Return member ids by pupil id. An admin who is the pupil's parent counts as the parent."""
    rows = execute_core(_SELECT_RECIPIENTS, {"school_id": school_id, "pupil_ids": list(pupil_ids)})
    # Keyed by user id, so that a parent replaces an admin with the same account.
    admin_ids: dict[UUID, UUID] = {}
    parent_ids: defaultdict[UUID, dict[UUID, UUID]] = defaultdict(dict)
    for member_id, user_id, pupil_id in rows:
        member_ids = admin_ids if pupil_id is None else parent_ids[pupil_id]
        member_ids[user_id or member_id] = member_id
    return {pupil_id: list((admin_ids | parent_ids[pupil_id]).values()) for pupil_id in pupil_ids}


def _insert_notifications(school_id: UUID, notification_ids: dict[tuple[UUID, UUID], UUID]) -> None:
    now = get_now()
    values: dict[str, object] = {"school_id": school_id, "created_at": now, "next_attempt_at": now}
    if get_notifier() is None:
        values |= {
            "state": NotificationState.NOT_SENT,
            "not_sent_reason": NotSentReason.NO_NOTIFIER,
        }
    else:
        publish_send_task_after_commit(notification_ids.values())
    execute_core(
        _INSERT_NOTIFICATIONS,
        [
            {"id": notification_id, "pupil_id": pupil_id, "recipient_member_id": member_id} | values
            for (pupil_id, member_id), notification_id in notification_ids.items()
        ],
    )
