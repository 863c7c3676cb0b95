"""What the text of a notification is built from. Callers bypass row policies."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.aggregates.recent_days.queries import HAS_UNEXCUSED_ABSENCE
from nipo.features.notifications.texts.rules import (
    NotificationContent,
    TextKind,
    build_invite_sms,
    build_written_content,
)
from nipo.integrations.clock import get_now
from nipo.models import (
    IS_UNRESOLVED_ALERT,
    Alert,
    AlertNotification,
    Announcement,
    AttendanceDay,
    Conversation,
    Invite,
    Member,
    Message,
    Notification,
    Pupil,
    School,
    User,
)
from nipo.rules.enums import Language, MessageSource, ResolutionReason
from nipo.rules.periods import CASE_WINDOW_DAYS, get_local_date, get_window_range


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
        get_local_date(notification.created_at, school.timezone),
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


def get_member_language(member_id: UUID) -> Language:
    """Return the language of the member's account, else that of their school."""
    user_language, school_language = db.session.execute(
        select(User.language, School.language)
        .join_from(Member, School, School.id == Member.school_id)
        .outerjoin(User, User.id == Member.user_id)
        .where(Member.id == member_id)
    ).one()
    return user_language or school_language


def build_message_content(notification: Notification) -> NotificationContent:
    school = db.session.get_one(School, notification.school_id)
    message = db.session.get_one(Message, notification.message_id)
    conversation = db.session.get_one(Conversation, message.conversation_id)
    context = _build_context(conversation, message)
    content = build_written_content(school.name, school.local_phone, message.body, context)
    return replace(content, push_data={"conversation_id": str(conversation.id)})


def _build_context(conversation: Conversation, message: Message) -> str:
    pupil = db.session.get_one(Pupil, conversation.pupil_id)
    if message.source == MessageSource.PARENT or conversation.teacher_member_id is None:
        return pupil.first_name
    teacher = db.session.get_one(Member, conversation.teacher_member_id)
    return f"{pupil.first_name}, {teacher.display_name}"


def build_announcement_content(notification: Notification) -> NotificationContent:
    school = db.session.get_one(School, notification.school_id)
    announcement = db.session.get_one(Announcement, notification.announcement_id)
    content = build_written_content(school.name, school.local_phone, announcement.body)
    return replace(
        content,
        sms_body=None if announcement.is_app_only else content.sms_body,
        push_data={"announcement_id": str(announcement.id)},
    )


def find_invite_content(notification: Notification) -> NotificationContent | None:
    """Return None once the invite is redeemed, revoked or expired."""
    invite = db.session.execute(
        select(Invite.code, Invite.sms_link)
        .filter_by(member_id=notification.recipient_member_id, used_at=None)
        .where(Invite.sms_link.is_not(None), Invite.expires_at > get_now())
        .order_by(Invite.expires_at.desc())
    ).first()
    if invite is None:
        return None
    school = db.session.get_one(School, notification.school_id)
    body = build_invite_sms(school.name, school.language, invite.code, invite.sms_link)
    return NotificationContent(school.name, body, body)
