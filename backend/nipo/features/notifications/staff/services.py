"""Adds new alerts, cases and concerns to the next push of each admin and class supervisor."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.locks import LockScope, lock_scope
from nipo.database.session import db
from nipo.database.sql_functions import bind_ids
from nipo.features.notifications.services import enqueue_notifications, link_alerts
from nipo.features.notifications.staff.queries import fetch_pupil_ids_by_recipient_id
from nipo.models import Alert, Case, Notification, PupilNote
from nipo.rules.enums import NotificationKind, NotificationState

# An attempted summary takes no more alerts: its text may have been sent.
_SELECT_WAITING_SUMMARIES = (
    select(Notification)
    .where(
        Notification.state == NotificationState.PENDING,
        Notification.kind == NotificationKind.STAFF_SUMMARY,
        Notification.recipient_member_id.in_(bind_ids("member_ids")),
        Notification.attempt_count == 0,
    )
    .with_for_update()
)


@bypass_row_policies()
def notify_staff(
    school_id: UUID,
    *,
    alerts: Collection[Alert] = (),
    cases: Collection[Case] = (),
    concerns: Collection[PupilNote] = (),
    send_time: datetime | None = None,
) -> None:
    """A summary reports its linked alerts, and the cases and concerns since its created_at."""
    events: list[Alert | Case | PupilNote] = [*alerts, *cases, *concerns]
    if not events:
        return
    pupil_ids = fetch_pupil_ids_by_recipient_id(school_id, {event.pupil_id for event in events})
    lock_scope(school_id, LockScope.STAFF_SUMMARIES)
    summaries = _fetch_waiting_summaries(pupil_ids)
    created_at = min(event.created_at for event in events)
    # A concurrent roll of another class can have created the summary after these events.
    for summary in summaries.values():
        summary.created_at = min(summary.created_at, created_at)
    new_summaries = {
        member_id: Notification(
            school_id=school_id,
            kind=NotificationKind.STAFF_SUMMARY,
            recipient_member_id=member_id,
            created_at=created_at,
        )
        for member_id in pupil_ids.keys() - summaries
    }
    enqueue_notifications(new_summaries.values(), send_time=send_time)
    link_alerts(
        {
            summary: [alert.id for alert in alerts if alert.pupil_id in pupil_ids[member_id]]
            for member_id, summary in (summaries | new_summaries).items()
        }
    )


def _fetch_waiting_summaries(member_ids: Collection[UUID]) -> dict[UUID, Notification]:
    summaries = db.session.scalars(_SELECT_WAITING_SUMMARIES, {"member_ids": member_ids})
    return {summary.recipient_member_id: summary for summary in summaries}
