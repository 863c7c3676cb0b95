"""The recipients and content of an automatic message to a parent. Callers bypass row policies."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from nipo.database.session import db, has_row
from nipo.database.sql_functions import bind_ids
from nipo.features.notifications.families.rules import FAMILY_KINDS, AbsenceReport
from nipo.features.notifications.texts.queries import (
    get_member_language,
    list_reported_alerts,
    list_unexcused_dates,
)
from nipo.features.notifications.texts.rules import (
    NotificationContent,
    TextKind,
    build_family_content,
    choose_text_kind,
)
from nipo.models import IS_OPEN_CASE, Case, Member, Notification, ParentLink, Pupil, School
from nipo.rules.enums import NotificationKind, NotificationState, NotSentReason
from nipo.rules.grouping import group_by_key

_SELECT_PARENT_LINKS = (
    select(ParentLink.pupil_id, Member.id)
    .join(Member, Member.id == ParentLink.parent_member_id)
    .where(ParentLink.pupil_id.in_(bind_ids("pupil_ids")), Member.active)
)
_HAS_REACHED_PHONE = (Notification.state == NotificationState.SENT) | (
    Notification.not_sent_reason == NotSentReason.DUPLICATE
)
_SELECT_EARLIER_MESSAGES = (
    select(Notification)
    .where(
        Notification.pupil_id.in_(bind_ids("pupil_ids")),
        Notification.kind.in_(FAMILY_KINDS),
        (Notification.state == NotificationState.PENDING)
        | (_HAS_REACHED_PHONE & (Notification.last_absence_date >= bindparam("min_date"))),
    )
    .with_for_update()
)


def list_parent_links(pupil_ids: Collection[UUID]) -> Sequence[tuple[UUID, UUID]]:
    return db.session.execute(_SELECT_PARENT_LINKS, {"pupil_ids": pupil_ids}).all()


def fetch_earlier_messages(
    reports: Collection[AbsenceReport],
) -> defaultdict[tuple[UUID | None, UUID], list[Notification]]:
    """Lock and return, by pupil and parent, the unsent messages and those that cover a report."""
    parameters = {
        "pupil_ids": [report.pupil_id for report in reports],
        "min_date": min(report.last_absence_date for report in reports),
    }
    messages = db.session.scalars(_SELECT_EARLIER_MESSAGES, parameters)
    return group_by_key(((item.pupil_id, item.recipient_member_id), item) for item in messages)


def find_family_content(notification: Notification) -> NotificationContent | None:
    """Return None when every unexcused absence has been reported to the parent."""
    pupil = db.session.get_one(Pupil, notification.pupil_id)
    alerts = list_reported_alerts(notification)
    is_reminder = notification.kind == NotificationKind.REMINDER and has_row(
        Case.pupil_id == pupil.id, IS_OPEN_CASE
    )
    if pupil.withdrawn or not (is_reminder or alerts):
        return None

    school = db.session.get_one(School, notification.school_id)
    text_kind = choose_text_kind([alert.kind for alert in alerts], has_case=is_reminder)
    dates = list_unexcused_dates(school, pupil.id, notification, text_kind)
    if not dates or _has_reported_date(notification, max(dates), text_kind):
        return None
    return build_family_content(
        text_kind,
        get_member_language(notification.recipient_member_id),
        roll_mode=school.current_roll_mode_period.roll_mode,
        school_name=school.name,
        school_phone=school.local_phone,
        first_name=pupil.first_name,
        absence_dates=dates,
    )


def _has_reported_date(notification: Notification, day: date, text_kind: TextKind) -> bool:
    """A correction can reduce a queued message to the text of one that was sent."""
    kinds = [NotificationKind.REMINDER] if text_kind == TextKind.CASE else FAMILY_KINDS
    return has_row(
        Notification.id != notification.id,
        # Without school_id, SQLite prefers the index on state, and scans every sent row.
        Notification.school_id == notification.school_id,
        Notification.pupil_id == notification.pupil_id,
        Notification.recipient_member_id == notification.recipient_member_id,
        Notification.kind.in_(kinds),
        Notification.state == NotificationState.SENT,
        Notification.last_absence_date >= day,
    )
