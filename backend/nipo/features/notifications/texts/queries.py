"""What the automatic texts are built from. Callers bypass row policies."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.aggregates.recent_days.queries import HAS_UNEXCUSED_ABSENCE
from nipo.features.notifications.texts.rules import TextKind
from nipo.models import (
    IS_UNRESOLVED_ALERT,
    Alert,
    AlertNotification,
    AttendanceDay,
    Member,
    Notification,
    School,
    User,
)
from nipo.rules.enums import Language, ResolutionReason
from nipo.rules.periods import CASE_WINDOW_DAYS, get_window_range


def list_reported_alerts(notification: Notification) -> Sequence[Alert]:
    """Return the notification's alerts, except those that the server has since resolved."""
    return db.session.scalars(
        select(Alert)
        .join(AlertNotification, AlertNotification.alert_id == Alert.id)
        .where(
            AlertNotification.notification_id == notification.id,
            IS_UNRESOLVED_ALERT | (Alert.resolution_reason == ResolutionReason.MANUAL),
        )
    ).all()


def list_unexcused_dates(
    school: School, pupil_id: UUID, notification: Notification, text_kind: TextKind
) -> Sequence[date]:
    """Return the dates in the window that ended on the day of the notification's creation."""
    window = get_window_range(
        notification.created_at.astimezone(ZoneInfo(school.timezone)).date(),
        CASE_WINDOW_DAYS if text_kind == TextKind.CASE else school.alert_window_days,
    )
    end_date = notification.last_absence_date or date.max
    return db.session.scalars(
        select(AttendanceDay.date).where(
            AttendanceDay.pupil_id == pupil_id,
            AttendanceDay.date.between(window.start_date, end_date),
            HAS_UNEXCUSED_ABSENCE,
        )
    ).all()


def get_recipient_language(school: School, notification: Notification) -> Language:
    user_language = db.session.scalar(
        select(User.language)
        .join(Member, Member.user_id == User.id)
        .where(Member.id == notification.recipient_member_id)
    )
    return user_language or school.language
