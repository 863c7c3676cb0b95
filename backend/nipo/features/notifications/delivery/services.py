"""Sends one outbox row: a transaction claims it, the notifier runs, a transaction records it."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import select, update

from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.database.transactions import lock_school, open_system_transaction, open_write_transaction
from nipo.features.notifications.delivery.queries import (
    Destination,
    build_due_condition,
    find_destination,
)
from nipo.features.notifications.delivery.rules import MAX_ATTEMPT_COUNT, calculate_retry_delay
from nipo.features.notifications.kinds import KIND_DEFINITIONS
from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.services import delete_push_tokens
from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.features.notifications.sms.services import reserve_sms_segments
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.integrations.notifier import Notifier, NotifierError, PushTokenRejectedError, get_notifier
from nipo.models import Notification, School
from nipo.rules.enums import NotificationChannel, NotificationState, NotSentReason

# Longer than a notifier call. The row of a killed worker is due again after this time.
CLAIM_DURATION = timedelta(minutes=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _Attempt:
    notification: Notification
    notifier: Notifier
    destination: Destination
    message: NotificationContent


class _SendResult(Enum):
    ACCEPTED = auto()
    FAILED = auto()
    TOKEN_REJECTED = auto()


def send_notification(notification_id: UUID) -> None:
    """Make one attempt, unless the row is deleted, finished, claimed or not yet due."""
    attempt = _claim_notification(notification_id)
    if attempt is None:
        return
    results = {_send_to_address(attempt, address) for address in attempt.destination.addresses}
    if _SendResult.ACCEPTED in results:
        _record_success(attempt.notification)
    elif _SendResult.FAILED in results:
        _record_failure(attempt.notification)
    else:
        _release_claim(attempt.notification)
        send_notification(notification_id)


@open_system_transaction()
def _claim_notification(notification_id: UUID) -> _Attempt | None:
    notification = _lock_due_notification(notification_id)
    if notification is None:
        return None

    notifier = get_notifier()
    message = KIND_DEFINITIONS[notification.kind].find_content(notification)
    if message is None:
        notification.state = NotificationState.CANCELLED
        return None
    destination = find_destination(notification, allows_sms=message.sms_body is not None)
    if notifier is None:
        _record_not_sent(notification, NotSentReason.NO_NOTIFIER)
    elif isinstance(destination, NotSentReason):
        _record_not_sent(notification, destination)
    elif notification.attempt_count >= MAX_ATTEMPT_COUNT:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)
    elif destination.channel == NotificationChannel.SMS and not _reserve_sms_quota(
        notification, message
    ):
        _record_not_sent(notification, NotSentReason.SMS_LIMIT_REACHED)
    else:
        notification.channel = destination.channel
        notification.attempt_count += 1
        notification.next_attempt_at = get_now() + CLAIM_DURATION
        return _Attempt(notification, notifier, destination, message)
    return None


def _lock_due_notification(notification_id: UUID) -> Notification | None:
    """The school's lock serializes the checks for a duplicate and for the SMS limit."""
    school_id = db.session.scalar(select(Notification.school_id).filter_by(id=notification_id))
    if school_id is None:
        return None
    lock_school(school_id)
    return db.session.scalar(
        select(Notification).filter_by(id=notification_id).where(build_due_condition(get_now()))
    )


def _reserve_sms_quota(notification: Notification, message: NotificationContent) -> bool:
    """Count the SMS once, whatever its number of attempts. Return False if it exceeds the limit."""
    if message.sms_body and notification.sms_segment_count == 0:
        segment_count = count_sms_segments(message.sms_body)
        if reserve_sms_segments(db.session.get_one(School, notification.school_id), segment_count):
            notification.sms_segment_count = segment_count
    return notification.sms_segment_count > 0


def _send_to_address(attempt: _Attempt, address: str) -> _SendResult:
    message = attempt.message
    try:
        if attempt.destination.channel == NotificationChannel.PUSH:
            attempt.notifier.send_push(address, message.push_title, message.push_body)
        elif message.sms_body:
            attempt.notifier.send_sms(address, message.sms_body)
    except PushTokenRejectedError:
        with open_write_transaction():
            delete_push_tokens([address])
        return _SendResult.TOKEN_REJECTED
    except NotifierError as error:
        logger.warning("notification_id=%s was not sent: %s", attempt.notification.id, error)
        return _SendResult.FAILED
    return _SendResult.ACCEPTED


@open_system_transaction()
def _release_claim(notification: Notification) -> None:
    _update_pending_notification(notification, next_attempt_at=get_now())


@open_system_transaction()
def _record_failure(notification: Notification) -> None:
    delay = calculate_retry_delay(notification.attempt_count)
    if delay is None:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)
    else:
        _update_pending_notification(notification, next_attempt_at=get_now() + delay)


@open_system_transaction()
def _record_success(notification: Notification) -> None:
    # Also overrides a cancellation that came during the send: the message has been sent.
    db.session.execute(
        update(Notification)
        .where(Notification.id == notification.id)
        .values(state=NotificationState.SENT, sent_at=get_now(), not_sent_reason=None)
    )
    publish_change(notification.school_id, Topic.DELIVERIES, Permission.READ_DELIVERIES)


def _record_not_sent(notification: Notification, reason: NotSentReason) -> None:
    _update_pending_notification(
        notification, state=NotificationState.NOT_SENT, not_sent_reason=reason
    )
    publish_change(notification.school_id, Topic.DELIVERIES, Permission.READ_DELIVERIES)


def _update_pending_notification(notification: Notification, **values: object) -> None:
    """Change nothing if the row has been cancelled, deleted or claimed again since it was read."""
    db.session.execute(
        update(Notification)
        .where(
            Notification.id == notification.id,
            Notification.state == NotificationState.PENDING,
            Notification.attempt_count == notification.attempt_count,
        )
        .values(**values)
    )
