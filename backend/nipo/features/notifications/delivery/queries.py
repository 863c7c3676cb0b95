"""Which notifications are due, and where each goes. Callers bypass row policies."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from nipo.access.permissions import Permission, Scope, find_scope
from nipo.database.scopes import teacher_class
from nipo.database.session import db, has_row
from nipo.features.notifications.delivery.rules import MAX_PUSH_ATTEMPT_COUNT, MAX_RETRY_DELAY
from nipo.features.notifications.queries import (
    SMS_REFUSAL_REASON,
    build_channel_expression,
    select_push_tokens,
)
from nipo.models import AlertNotification, Member, Notification, ParentLink, Pupil
from nipo.rules.enums import NotificationChannel, NotificationState, NotSentReason

MAX_DUE_NOTIFICATION_COUNT = 500


@dataclass(frozen=True)
class Destination:
    channel: NotificationChannel
    # The push token of each of the recipient's phones, or one phone number.
    addresses: list[str]


def find_destination(
    notification: Notification, *, allows_sms: bool
) -> Destination | NotSentReason:
    member, channel, sms_refusal_reason = db.session.execute(
        select(Member, build_channel_expression(), SMS_REFUSAL_REASON).where(
            Member.id == notification.recipient_member_id
        )
    ).one()
    if not _has_access(member, notification.pupil_id):
        return NotSentReason.UNLINKED
    if not allows_sms:
        sms_refusal_reason = NotSentReason.NO_CONTACT
    can_fall_back = notification.attempt_count >= MAX_PUSH_ATTEMPT_COUNT and not sms_refusal_reason
    if channel == NotificationChannel.PUSH and not can_fall_back:
        push_tokens = db.session.scalars(select_push_tokens(member.user_id))
        return Destination(NotificationChannel.PUSH, list(filter(None, push_tokens)))
    if sms_refusal_reason or member.phone is None:
        return NotSentReason(sms_refusal_reason)
    if _is_duplicate_sms(notification, member):
        return NotSentReason.DUPLICATE
    return Destination(NotificationChannel.SMS, [member.phone])


def _has_access(member: Member, pupil_id: UUID | None) -> bool:
    if not member.active or pupil_id is None:
        return member.active
    scope = find_scope(member.role, Permission.READ_PUPILS)
    if scope is Scope.OWN_CHILDREN:
        return has_row(ParentLink.parent_member_id == member.id, ParentLink.pupil_id == pupil_id)
    return scope is Scope.SCHOOL or has_row(
        Pupil.id == pupil_id,
        teacher_class.c.class_id == Pupil.class_id,
        teacher_class.c.user_id == member.user_id,
    )


def _is_duplicate_sms(notification: Notification, recipient: Member) -> bool:
    """Return whether another parent record takes the same alerts to recipient's phone."""
    alert_ids = select(AlertNotification.alert_id).filter_by(notification_id=notification.id)
    reaches_phone = Notification.channel == NotificationChannel.SMS
    if recipient.user_id is None:
        reaches_phone |= build_channel_expression() == NotificationChannel.PUSH.value
    statement = (
        select(Notification.id)
        .join(AlertNotification, AlertNotification.notification_id == Notification.id)
        .join(Member, Member.id == Notification.recipient_member_id)
        .where(
            AlertNotification.alert_id.in_(alert_ids),
            Notification.id != notification.id,
            Notification.state.in_([NotificationState.PENDING, NotificationState.SENT]),
            Member.role == recipient.role,
            Member.phone == recipient.phone,
            Member.active,
            reaches_phone,
        )
    )
    return db.session.scalar(statement) is not None


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    # Only a clock that was ahead can have scheduled an attempt beyond the maximum delay.
    is_waiting = and_(
        Notification.next_attempt_at > now, Notification.next_attempt_at <= now + MAX_RETRY_DELAY
    )
    return and_(Notification.state == NotificationState.PENDING, ~is_waiting)


def list_due_notification_ids(now: datetime) -> Sequence[UUID]:
    return db.session.scalars(
        select(Notification.id)
        .where(build_due_condition(now))
        .order_by(Notification.next_attempt_at)
        .limit(MAX_DUE_NOTIFICATION_COUNT)
    ).all()
