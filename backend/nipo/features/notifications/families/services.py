"""Queues the automatic messages to parents: at most one unsent message per pupil and parent."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.notifications.families.queries import fetch_earlier_messages, list_parent_links
from nipo.features.notifications.families.rules import AbsenceReport
from nipo.features.notifications.services import enqueue_notifications, link_alerts
from nipo.models import AlertNotification, Notification
from nipo.rules.enums import NotificationKind, NotificationState


@bypass_row_policies()
def notify_families(
    school_id: UUID, reports: Collection[AbsenceReport], *, send_time: datetime | None = None
) -> None:
    reports_by_pupil_id = {report.pupil_id: report for report in reports}
    links = list_parent_links(reports_by_pupil_id) if reports else []
    if not links:
        return
    earlier_messages = fetch_earlier_messages(reports)

    alert_ids: dict[Notification, set[UUID]] = {}
    replaced_messages: dict[Notification, list[Notification]] = {}
    for pupil_id, parent_id in links:
        report, earlier = reports_by_pupil_id[pupil_id], earlier_messages[pupil_id, parent_id]
        message = _find_covering_message(report, earlier)
        if message is None:
            unsent = [item for item in earlier if item.state == NotificationState.PENDING]
            message = _build_message(school_id, parent_id, report, unsent)
            replaced_messages[message] = unsent
        alert_ids[message] = set(report.alert_ids)

    for message, alert_id in _cancel_replaced_messages(replaced_messages):
        alert_ids[message].add(alert_id)
    enqueue_notifications(replaced_messages.keys(), send_time=send_time)
    link_alerts(alert_ids)


def _find_covering_message(
    report: AbsenceReport, messages: Sequence[Notification]
) -> Notification | None:
    """Return the message that already names the latest absence behind the report's alerts."""
    if report.is_reminder:
        return None
    for message in messages:
        if message.last_absence_date == report.last_absence_date:
            return message
    return None


def _build_message(
    school_id: UUID, parent_id: UUID, report: AbsenceReport, unsent_messages: Sequence[Notification]
) -> Notification:
    is_reminder = report.is_reminder or any(
        message.kind == NotificationKind.REMINDER for message in unsent_messages
    )
    return Notification(
        school_id=school_id,
        kind=NotificationKind.REMINDER if is_reminder else NotificationKind.ALERT,
        pupil_id=report.pupil_id,
        recipient_member_id=parent_id,
        last_absence_date=report.last_absence_date,
    )


def _cancel_replaced_messages(
    replaced_messages: dict[Notification, list[Notification]],
) -> list[tuple[Notification, UUID]]:
    """Cancel each new message's predecessors, and pair it with the id of each of their alerts."""
    successors = {}
    for successor, predecessors in replaced_messages.items():
        for predecessor in predecessors:
            predecessor.state = NotificationState.CANCELLED
            successors[predecessor.id] = successor
    if not successors:
        return []
    links = select(AlertNotification).where(AlertNotification.notification_id.in_(successors))
    return [(successors[link.notification_id], link.alert_id) for link in db.session.scalars(links)]
