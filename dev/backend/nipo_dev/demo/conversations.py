"""The demo's conversations. Call after mark_notifications_sent()."""

from datetime import timedelta

from sqlalchemy import func, select

from nipo.database.session import db, insert_entity
from nipo.features.notifications.conversations.services import append_message
from nipo.features.notifications.kinds import KIND_DEFINITIONS
from nipo.integrations.clock import get_now
from nipo.models import Member, Message, Notification, Pupil, ReadMarker, SmsUsage
from nipo.rules.enums import (
    MessageSource,
    NotificationChannel,
    NotificationKind,
    NotificationState,
    ReportStatus,
    Role,
)
from nipo_dev.demo.school_generator import GeneratedSchool

# The turns of each exchange that follows an alert, from the parent's first reply.
_SMS_EXCHANGES = (
    [
        "{first_name} a le paludisme et revient la semaine prochaine.",
        "Merci de nous avoir prévenus. Bon rétablissement !",
    ],
    [
        "Nous n'avons pas encore les frais.",
        "Pouvez-vous passer jeudi pour en parler ?",
        "Je peux venir à 10 h.",
    ],
    ["{first_name} nous aide aux champs cette semaine."],
)
_TEACHER_EXCHANGE = [
    "Bonjour Madame, {first_name} peut-elle rattraper le devoir de mathématiques ?",
    "Bien sûr. Je garde le sujet pour son retour. Elle nous manque en classe.",
]


def insert_conversations(generated: GeneratedSchool) -> None:
    rows = db.session.execute(
        select(Notification, Pupil, Member)
        .join(Pupil, Pupil.id == Notification.pupil_id)
        .join(Member, Member.id == Notification.recipient_member_id)
        .where(Member.school_id == generated.school.id, Member.role == Role.PARENT)
        .order_by(Notification.created_at, Pupil.sort_key)
    ).all()
    latest_alerts = {
        parent.id: (notification, pupil, parent) for notification, pupil, parent in rows
    }
    families = [
        (pupil, parent)
        for notification, pupil, parent in latest_alerts.values()
        if _copy_alert(notification, pupil, parent)
    ]
    sms_families = [(pupil, parent) for pupil, parent in families if parent.user_id is None]
    for (pupil, parent), texts in zip(reversed(sms_families), _SMS_EXCHANGES, strict=False):
        _insert_exchange(pupil, parent, generated.admin, texts)
    for _, pupil, parent in latest_alerts.values():
        if parent.user_id:
            _insert_exchange(pupil, parent, generated.teachers[0], _TEACHER_EXCHANGE)
    _count_sms_usage(generated)


def _copy_alert(notification: Notification, pupil: Pupil, parent: Member) -> bool:
    """Return False for an alert that no longer has a text."""
    content = KIND_DEFINITIONS[notification.kind].find_content(notification)
    if content is None:
        return False
    message = Message(source=MessageSource.AUTOMATIC, body=content.push_body)
    conversation = append_message(message, pupil, parent.id)
    message.created_at = conversation.last_message_at = min(
        notification.created_at, get_now() - timedelta(hours=2)
    )
    notification.message_id = message.id
    return True


def _insert_exchange(pupil: Pupil, parent: Member, staff_member: Member, texts: list[str]) -> None:
    teacher_id = staff_member.id if staff_member.role == Role.TEACHER else None
    for index, text in enumerate(texts):
        is_from_staff = index % 2 == 1
        message = Message(
            source=MessageSource.STAFF if is_from_staff else MessageSource.PARENT,
            author_member_id=staff_member.id if is_from_staff else parent.id,
            body=text.format(first_name=pupil.first_name),
        )
        conversation = append_message(message, pupil, parent.id, teacher_id)
        age = timedelta(minutes=23 * (len(texts) - index) + 7 * len(texts))
        message.created_at = conversation.last_message_at = get_now() - age
        if is_from_staff:
            _insert_delivered_sms(message, pupil, parent)
            key = {"conversation_id": conversation.id, "member_id": staff_member.id}
            insert_entity(
                ReadMarker(**key, school_id=pupil.school_id, read_until=message.created_at)
            )


def _insert_delivered_sms(message: Message, pupil: Pupil, parent: Member) -> None:
    insert_entity(
        Notification(
            school_id=pupil.school_id,
            kind=NotificationKind.MESSAGE,
            pupil_id=pupil.id,
            recipient_member_id=parent.id,
            message_id=message.id,
            state=NotificationState.SENT,
            channel=NotificationChannel.SMS,
            phone=parent.phone,
            report_status=ReportStatus.DELIVERED,
            **dict.fromkeys(["created_at", "next_attempt_at", "sent_at"], message.created_at),
        )
    )


def _count_sms_usage(generated: GeneratedSchool) -> None:
    month_start = get_now().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    statement = select(func.count()).where(
        Notification.school_id == generated.school.id, Notification.created_at >= month_start
    )
    sms_count = db.session.scalars(statement).one()
    db.session.merge(
        SmsUsage(
            school_id=generated.school.id, month_start=month_start.date(), segment_count=sms_count
        )
    )
