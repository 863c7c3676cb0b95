"""Sends one outbox row: a transaction claims it, the notifier runs, a transaction records it."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from enum import IntEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, select

from nipo.access.permissions import Permission
from nipo.database.locks import LockScope, lock_scope
from nipo.database.session import db
from nipo.database.transactions import open_system_transaction, open_write_transaction
from nipo.features.notifications.conversations.queries import list_staff_ids
from nipo.features.notifications.conversations.services import append_message
from nipo.features.notifications.delivery.queries import build_due_condition, plan_delivery
from nipo.features.notifications.delivery.rules import (
    MAX_ATTEMPT_COUNT,
    MAX_TIMEOUT_COUNT,
    TIMEOUT_RETRY_DELAY,
    calculate_quiet_hours_delay,
    calculate_retry_delay,
)
from nipo.features.notifications.kinds import KIND_DEFINITIONS
from nipo.features.notifications.services import delete_push_tokens
from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.features.notifications.sms.services import (
    SmsLimitError,
    release_sms_segments,
    reserve_sms_segments,
)
from nipo.features.notifications.texts.rules import NotificationContent
from nipo.integrations.clock import get_local_now, get_now
from nipo.integrations.live_events import Topic, publish_change, publish_change_to_members
from nipo.integrations.notifier import (
    MessageRejectedError,
    Notifier,
    NotifierError,
    NotifierTimeoutError,
    PushMessage,
    PushTokenRejectedError,
    SmsMessage,
    get_notifier,
)
from nipo.models import Conversation, Message, Notification, ParentLink, Pupil, School
from nipo.rules.enums import (
    MessageSource,
    NotificationChannel,
    NotificationState,
    NotSentReason,
    ReportStatus,
)

# Longer than a notifier call. The row of a killed worker is due again after this time.
CLAIM_DURATION = timedelta(minutes=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _Attempt:
    notification_id: UUID
    number: int
    notifier: Notifier
    content: NotificationContent
    messages: list[SmsMessage] | list[PushMessage]


class _SendResult(IntEnum):
    """The lowest result among a recipient's phones is that of the attempt."""

    ACCEPTED = auto()
    TIMED_OUT = auto()
    FAILED = auto()
    REJECTED = auto()
    TOKEN_REJECTED = auto()


def send_notification(notification_id: UUID) -> None:
    """Make an attempt, unless the row is deleted, finished, claimed or not yet due.

    A push that is refused permanently is followed at once by its SMS.
    """
    while attempt := _claim_notification(notification_id):
        result = min(_send_message(attempt.notifier, message) for message in attempt.messages)
        _record_result(attempt, result)
        if result < _SendResult.REJECTED:
            return


@open_system_transaction()
def record_delivery_report(notification_id: UUID, status: ReportStatus) -> None:
    """A report can precede the attempt's own result, or be repeated. `delivered` is final."""
    notification = _lock_notification(notification_id, Notification.phone.is_not(None))
    if notification is None or notification.report_status in (status, ReportStatus.DELIVERED):
        return
    notification.report_status = status
    notification.sent_at = notification.sent_at or get_now()
    if status is ReportStatus.DELIVERED:
        _finish_notification(notification, NotificationState.SENT)
    else:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)


def _lock_notification(
    notification_id: UUID, *conditions: ColumnElement[bool]
) -> Notification | None:
    """The scope serializes the duplicate and SMS limit checks, and the row lock excludes rolls."""
    school_id = db.session.scalar(select(Notification.school_id).filter_by(id=notification_id))
    if school_id is None:
        return None
    lock_scope(school_id, LockScope.DELIVERIES)
    statement = select(Notification).filter_by(id=notification_id).where(*conditions)
    return db.session.scalar(statement.with_for_update())


@open_system_transaction()
def _claim_notification(notification_id: UUID) -> _Attempt | None:
    notification = _lock_notification(notification_id, build_due_condition(get_now()))
    if notification is None:
        return None
    school = db.session.get_one(School, notification.school_id)
    definition = KIND_DEFINITIONS[notification.kind]
    send_time = definition.find_earliest_send_time(notification)
    if send_time and send_time > get_now():
        notification.next_attempt_at = send_time
        return None
    content = definition.find_content(notification)
    notifier = get_notifier()
    if content is None:
        _finish_notification(notification, NotificationState.CANCELLED)
    elif notifier is None:
        _record_not_sent(notification, NotSentReason.NO_NOTIFIER)
    elif isinstance(delivery := plan_delivery(notification, content), NotSentReason):
        _record_not_sent(notification, delivery)
    elif notification.attempt_count >= MAX_ATTEMPT_COUNT:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)
    elif not isinstance(delivery, SmsMessage):
        number = _start_attempt(notification, NotificationChannel.PUSH)
        return _Attempt(notification.id, number, notifier, content, delivery)
    elif _admit_sms(school, notification, delivery):
        number = _start_attempt(notification, NotificationChannel.SMS)
        return _Attempt(notification.id, number, notifier, content, [delivery])
    return None


def _admit_sms(school: School, notification: Notification, sms: SmsMessage) -> bool:
    """Return False after postponing the row for quiet hours, or finishing it for the limit."""
    is_automatic = KIND_DEFINITIONS[notification.kind].is_automatic
    if delay := calculate_quiet_hours_delay(
        notification.created_at, get_local_now(school.timezone), is_automatic=is_automatic
    ):
        notification.next_attempt_at = get_now() + delay
        return False
    # An SMS counts once, whatever its number of attempts. A school's new name can lengthen it.
    segment_count = count_sms_segments(sms.body)
    if (unreserved_count := segment_count - notification.sms_segment_count) > 0:
        try:
            reserve_sms_segments(school, unreserved_count, is_automatic=is_automatic)
        except SmsLimitError:
            _record_not_sent(notification, NotSentReason.SMS_LIMIT_REACHED)
            return False
        notification.sms_segment_count = segment_count
    notification.phone = sms.phone
    return True


def _start_attempt(notification: Notification, channel: NotificationChannel) -> int:
    """Claim the row, and return the attempt's number."""
    if channel != notification.channel:
        notification.channel = channel
        notification.timeout_count = 0
    notification.next_attempt_at = get_now() + CLAIM_DURATION
    notification.attempt_count += 1
    return notification.attempt_count


def _send_message(notifier: Notifier, message: SmsMessage | PushMessage) -> _SendResult:
    try:
        if isinstance(message, SmsMessage):
            notifier.send_sms(message)
        else:
            notifier.send_push(message)
    except NotifierError as error:
        logger.warning("notification_id=%s was not sent: %s", message.id, error)
        if isinstance(error, PushTokenRejectedError) and isinstance(message, PushMessage):
            with open_write_transaction():
                delete_push_tokens([message.token])
            return _SendResult.TOKEN_REJECTED
        if isinstance(error, MessageRejectedError):
            return _SendResult.REJECTED
        return (
            _SendResult.TIMED_OUT if isinstance(error, NotifierTimeoutError) else _SendResult.FAILED
        )
    return _SendResult.ACCEPTED


@open_system_transaction()
def _record_result(attempt: _Attempt, result: _SendResult) -> None:
    notification = _lock_notification(attempt.notification_id)
    if notification is None:
        return
    if notification.report_status is None:
        _update_state(notification, attempt, result)
    # This comes last, so that one event reports the new message and its delivery.
    if result in (_SendResult.ACCEPTED, _SendResult.TIMED_OUT):
        _copy_to_conversation(notification, attempt.content)


def _update_state(notification: Notification, attempt: _Attempt, result: _SendResult) -> None:
    if result is _SendResult.ACCEPTED:
        # Also overrides a cancellation that came during the send.
        notification.sent_at = get_now()
        _finish_notification(notification, NotificationState.SENT)
    elif (
        notification.state == NotificationState.PENDING
        and notification.attempt_count == attempt.number
    ):
        _record_failure(notification, result)


def _record_failure(notification: Notification, result: _SendResult) -> None:
    notification.timeout_count += result is _SendResult.TIMED_OUT
    if result is _SendResult.TOKEN_REJECTED:
        notification.next_attempt_at = get_now()
    elif result is _SendResult.TIMED_OUT and notification.timeout_count < MAX_TIMEOUT_COUNT:
        notification.next_attempt_at = get_now() + TIMEOUT_RETRY_DELAY
    elif result is _SendResult.FAILED and (
        delay := calculate_retry_delay(notification.attempt_count)
    ):
        notification.next_attempt_at = get_now() + delay
    elif notification.channel == NotificationChannel.PUSH:
        notification.is_push_abandoned = True
        notification.next_attempt_at = get_now()
    else:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)


def _copy_to_conversation(notification: Notification, content: NotificationContent) -> None:
    """Add an automatic text about a pupil to the parent's conversation with the office."""
    if notification.message_id:
        return
    parent_id = notification.recipient_member_id
    pupil = db.session.scalar(
        select(Pupil)
        .join(ParentLink, ParentLink.pupil_id == Pupil.id)
        .where(Pupil.id == notification.pupil_id, ParentLink.parent_member_id == parent_id)
    )
    if pupil:
        message = Message(source=MessageSource.AUTOMATIC, body=content.push_body)
        append_message(message, pupil, parent_id)
        notification.message_id = message.id


def _record_not_sent(notification: Notification, reason: NotSentReason) -> None:
    _finish_notification(notification, NotificationState.NOT_SENT, reason)


def _finish_notification(
    notification: Notification, state: NotificationState, reason: NotSentReason | None = None
) -> None:
    notification.state = state
    notification.not_sent_reason = reason
    release_sms_segments(notification)
    # An event for each row of an announcement would make open apps refetch until its last SMS.
    if notification.announcement_id:
        return
    publish_change(notification.school_id, Topic.DELIVERIES, Permission.READ_DELIVERIES)
    if notification.message_id is None:
        return
    # A conversation shows only the deliveries to its parent.
    conversation = db.session.scalar(
        select(Conversation)
        .filter_by(parent_member_id=notification.recipient_member_id)
        .join(Message, Message.conversation_id == Conversation.id)
        .where(Message.id == notification.message_id)
    )
    if conversation:
        staff_ids = list_staff_ids(conversation)
        publish_change_to_members(notification.school_id, Topic.DELIVERIES, staff_ids)
