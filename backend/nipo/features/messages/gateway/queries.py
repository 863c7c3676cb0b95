"""Where an inbound SMS belongs. Callers bypass row policies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select

from nipo.database.session import db
from nipo.features.messages.recipients.queries import Parties
from nipo.features.notifications.conversations.queries import list_teachers
from nipo.models import Conversation, Member, Message, Notification, ParentLink, Pupil, School
from nipo.rules.enums import NotificationState, ReportStatus


def find_last_sms(phone: str) -> Notification | None:
    """An SMS that timed out can have arrived too, unless a report says otherwise."""
    return db.session.scalar(
        select(Notification)
        .where(
            Notification.phone == phone,
            or_(Notification.state == NotificationState.SENT, Notification.timeout_count > 0),
            Notification.report_status.is_distinct_from(ReportStatus.FAILED),
        )
        .order_by(func.coalesce(Notification.sent_at, Notification.created_at).desc())
        .limit(1)
    )


def list_parents_by_phone(phone: str, school_id: UUID | None = None) -> Sequence[Member]:
    # The member index on phone starts with school_id.
    school_ids = [school_id] if school_id else select(School.id)
    return db.session.scalars(
        select(Member)
        .filter_by(phone=phone, active=True)
        .where(Member.is_parent, Member.school_id.in_(school_ids))
        .execution_options(populate_existing=True)
    ).all()


def find_reply_target(
    parents: Sequence[Member], last_sms: Notification | None
) -> tuple[Pupil, Parties] | None:
    """Prefer the conversation of last_sms while it is open, else one with the office."""
    links = db.session.execute(
        select(Pupil, Member)
        .join(ParentLink, ParentLink.pupil_id == Pupil.id)
        .join(Member, Member.id == ParentLink.parent_member_id)
        .where(Member.id.in_([parent.id for parent in parents]))
        .order_by(Pupil.withdrawn, Pupil.sort_key, Member.id)
    ).all()
    if not links:
        return None
    if last_sms is None:
        pupil, parent = links[0]
        return pupil, Parties(parent, parent, None)
    pupil, parent = max(
        links,
        key=lambda link: (
            link.Member.id == last_sms.recipient_member_id,
            link.Pupil.id == last_sms.pupil_id,
        ),
    )
    teacher_id = db.session.scalar(
        select(Conversation.teacher_member_id)
        .filter_by(pupil_id=pupil.id, parent_member_id=parent.id)
        .join(Message, Message.conversation_id == Conversation.id)
        .where(Message.id == last_sms.message_id)
    )
    teacher = next((member for member in list_teachers(pupil) if member.id == teacher_id), None)
    return pupil, Parties(parent, parent, teacher)
