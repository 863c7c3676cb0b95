"""Which notifications are due, and where each goes. Callers bypass row policies."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from nipo.access.permissions import Permission, Scope, find_scope
from nipo.database.scopes import teacher_class
from nipo.database.session import db, has_row
from nipo.features.notifications.delivery.rules import (
    MAX_PUSH_ATTEMPT_COUNT,
    MAX_SCHEDULED_DELAY,
    infer_push_platform,
)
from nipo.features.notifications.queries import (
    PHONE_REFUSAL_REASON,
    SMS_REFUSAL_REASON,
    build_push_condition,
    select_push_tokens,
)
from nipo.features.notifications.sms.rules import is_gsm_text
from nipo.features.notifications.texts.rules import NotificationContent
from nipo.integrations.notifier import PushMessage, SmsMessage, is_channel_configured
from nipo.models import AlertNotification, Member, Notification, ParentLink, Pupil, UserSession
from nipo.rules.enums import NotificationChannel, NotificationKind, NotificationState, NotSentReason

# One SMS, or a push for each of the recipient's phones.
Delivery = SmsMessage | list[PushMessage]


def plan_delivery(
    notification: Notification, content: NotificationContent
) -> Delivery | NotSentReason:
    member = db.session.get_one(Member, notification.recipient_member_id)
    if not _has_access(member, notification.pupil_id):
        return NotSentReason.UNLINKED
    sms = _plan_sms(notification, content, member)
    has_fallback = isinstance(sms, SmsMessage)
    if notification.is_push_abandoned:
        return sms if has_fallback else NotSentReason.DELIVERY_FAILED
    # An SMS attempt can have reached the phone, so a token that is registered later is not used.
    is_push_exhausted = notification.phone or notification.attempt_count >= MAX_PUSH_ATTEMPT_COUNT
    if has_fallback and is_push_exhausted:
        return sms
    return _plan_pushes(notification, content, member) or sms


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


def _plan_pushes(
    notification: Notification, content: NotificationContent, member: Member
) -> list[PushMessage]:
    if member.user_id is None or not is_channel_configured(NotificationChannel.PUSH):
        return []
    data = {
        "kind": notification.kind.value,
        "school_id": str(notification.school_id),
        "member_id": str(member.id),
    }
    if notification.pupil_id:
        data["pupil_id"] = str(notification.pupil_id)
    rows = db.session.execute(
        select_push_tokens(member.user_id).add_columns(UserSession.push_platform)
    )
    return [
        PushMessage(
            id=notification.id,
            token=token,
            platform=platform or infer_push_platform(token),
            title=content.push_title,
            body=content.push_body,
            data={**data, **content.push_data},
            school_id=notification.school_id,
        )
        for token, platform in rows
        if token
    ]


def _plan_sms(
    notification: Notification, content: NotificationContent, member: Member
) -> SmsMessage | NotSentReason:
    if content.sms_body is None or member.phone is None:
        return NotSentReason.NO_CONTACT
    is_invite = notification.kind == NotificationKind.INVITE
    refusal_reason = PHONE_REFUSAL_REASON if is_invite else SMS_REFUSAL_REASON
    if reason := db.session.scalar(select(refusal_reason).where(Member.id == member.id)):
        return NotSentReason(reason)
    if not is_channel_configured(NotificationChannel.SMS):
        return NotSentReason.NO_NOTIFIER
    if _is_duplicate_sms(notification, member):
        return NotSentReason.DUPLICATE
    body = content.sms_body
    return SmsMessage(notification.id, member.phone, body, is_gsm_text(body), member.school_id)


def _is_duplicate_sms(notification: Notification, recipient: Member) -> bool:
    """Return whether another notification takes the same content to recipient's phone."""
    member_ids = select(Member.id).filter_by(
        school_id=recipient.school_id, role=recipient.role, phone=recipient.phone, active=True
    )
    reaches_phone = Notification.phone == recipient.phone
    if recipient.user_id is None:
        reaches_phone |= Notification.recipient_member_id.in_(
            member_ids.where(build_push_condition())
        )
    return has_row(
        Notification.recipient_member_id.in_(member_ids),
        Notification.id != notification.id,
        Notification.state.in_([NotificationState.PENDING, NotificationState.SENT]),
        _build_same_content_condition(notification),
        reaches_phone,
    )


def _build_same_content_condition(notification: Notification) -> ColumnElement[bool]:
    if notification.announcement_id:
        return Notification.announcement_id == notification.announcement_id
    if notification.last_absence_date:
        return and_(
            Notification.pupil_id == notification.pupil_id,
            Notification.kind == notification.kind,
            Notification.last_absence_date == notification.last_absence_date,
        )
    alert_ids = select(AlertNotification.alert_id).filter_by(notification_id=notification.id)
    return Notification.id.in_(
        select(AlertNotification.notification_id).where(AlertNotification.alert_id.in_(alert_ids))
    )


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    is_waiting = and_(
        Notification.next_attempt_at > now,
        Notification.next_attempt_at <= now + MAX_SCHEDULED_DELAY,
    )
    return and_(Notification.state == NotificationState.PENDING, ~is_waiting)


IS_ANNOUNCEMENT = Notification.kind == NotificationKind.ANNOUNCEMENT


def list_due_notification_ids(
    now: datetime, condition: ColumnElement[bool], limit: int
) -> Sequence[UUID]:
    return db.session.scalars(
        select(Notification.id)
        .where(build_due_condition(now), condition)
        .order_by(Notification.next_attempt_at)
        .limit(limit)
    ).all()
