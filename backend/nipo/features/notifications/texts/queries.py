"""The text of a notification. Callers bypass row policies."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.aggregates.queries import list_term_ranges
from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.texts.rules import build_alert_message
from nipo.models import (
    Alert,
    AlertNotification,
    AttendanceDay,
    Member,
    Notification,
    Pupil,
    School,
    User,
)
from nipo.rules.enums import AlertKind, ResolutionReason
from nipo.rules.periods import find_current_term, get_window_range


def find_message(notification: Notification) -> NotificationContent | None:
    """Return None when every absence behind the notification has been corrected or excused."""
    absence_dates = _list_absence_dates(notification)
    if not absence_dates:
        return None
    school = db.session.get_one(School, notification.school_id)
    pupil = db.session.get_one(Pupil, notification.pupil_id)
    member = db.session.get_one(Member, notification.recipient_member_id)
    user_language = db.session.scalar(select(User.language).where(User.id == member.user_id))
    return build_alert_message(
        school.name, pupil.first_name, absence_dates, user_language or school.language, member.role
    )


def _list_absence_dates(notification: Notification) -> Sequence[date]:
    """Return the dates behind the repeated-absence alert, else those behind the low-rate alert."""
    alerts = db.session.scalars(
        select(Alert)
        .join(AlertNotification, AlertNotification.alert_id == Alert.id)
        .where(
            AlertNotification.notification_id == notification.id,
            Alert.resolution_reason.is_distinct_from(ResolutionReason.CORRECTED),
        )
        .order_by(Alert.kind == AlertKind.LOW_RATE)
    ).all()
    for alert in alerts:
        if dates := _list_alert_dates(alert):
            return dates
    return []


def _list_alert_dates(alert: Alert) -> Sequence[date]:
    if alert.kind == AlertKind.REPEATED_ABSENCE:
        count_column = AttendanceDay.unexcused_count
        period = get_window_range(alert.opened_date, alert.window_days)
    else:
        count_column = AttendanceDay.absent_count
        period = find_current_term(list_term_ranges(alert.school_id), alert.opened_date)
    return db.session.scalars(
        select(AttendanceDay.date).where(
            AttendanceDay.pupil_id == alert.pupil_id,
            AttendanceDay.date.between(period.start_date, period.end_date),
            count_column > 0,
        )
    ).all()
