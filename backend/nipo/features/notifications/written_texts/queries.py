"""The content of a message's or an announcement's notification. Callers bypass row policies."""

from dataclasses import replace

from nipo.database.session import db
from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.written_texts.rules import format_written_content
from nipo.models import Announcement, Conversation, Member, Message, Notification, Pupil, School
from nipo.rules.notifications import MessageSource
from nipo.rules.phones import format_local_phone


def build_written_content(
    school: School, body: str, context: str | None = None
) -> NotificationContent:
    phone = school.phone and format_local_phone(school.phone, school.country)
    return format_written_content(
        body, school_name=school.name, school_phone=phone, context=context
    )


def build_message_content(notification: Notification) -> NotificationContent:
    school = db.session.get_one(School, notification.school_id)
    message = db.session.get_one(Message, notification.message_id)
    conversation = db.session.get_one(Conversation, message.conversation_id)
    content = build_written_content(school, message.body, _build_context(conversation, message))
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
    content = build_written_content(school, announcement.body)
    return replace(
        content,
        sms_body=None if announcement.is_app_only else content.sms_body,
        push_data={"announcement_id": str(announcement.id)},
    )
