"""Sends one outbox row: a transaction claims it, the notifier runs, a transaction records it."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import open_write_transaction
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.integrations.notifier import Notifier, NotifierError, PushTokenRejectedError, get_notifier
from nipo.models import Notification, User
from nipo.queries.notifications import find_message, get_recipient
from nipo.rules.delivery import (
    MAX_ATTEMPT_COUNT,
    Destination,
    calculate_retry_delay,
    select_destination,
)
from nipo.rules.enums import NotificationChannel, NotificationState, NotSentReason, Role
from nipo.rules.messages import AlertMessage

# Longer than a notifier call. The row of a killed worker is due again after this time.
CLAIM_DURATION = timedelta(minutes=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _Attempt:
    notification: Notification
    notifier: Notifier
    destination: Destination
    message: AlertMessage


def send_notification(notification_id: UUID) -> None:
    """Make one attempt, unless the row is deleted, finished, claimed or not yet due."""
    attempt = _claim_notification(notification_id)
    if attempt is None:
        return
    try:
        _call_notifier(attempt)
    except PushTokenRejectedError:
        _discard_push_token(attempt)
        send_notification(notification_id)
    except NotifierError as error:
        logger.warning("notification_id=%s was not sent: %s", notification_id, error)
        _record_failure(attempt.notification)
    else:
        _record_success(attempt.notification)


@contextmanager
def _open_system_transaction() -> Iterator[None]:
    with open_write_transaction(), bypass_row_policies():
        yield


@_open_system_transaction()
def _claim_notification(notification_id: UUID) -> _Attempt | None:
    now = get_now()
    notification = db.session.get(Notification, notification_id, with_for_update=True)
    if (
        notification is None
        or notification.state != NotificationState.PENDING
        or notification.next_attempt_at > now
    ):
        return None

    notifier = get_notifier()
    destination = select_destination(get_recipient(notification))
    if notifier is None:
        _record_not_sent(notification, NotSentReason.NO_NOTIFIER)
    elif isinstance(destination, NotSentReason):
        _record_not_sent(notification, destination)
    elif notification.attempt_count >= MAX_ATTEMPT_COUNT:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)
    elif (message := find_message(notification)) is None:
        notification.state = NotificationState.CANCELLED
    else:
        notification.channel = destination.channel
        notification.attempt_count += 1
        notification.next_attempt_at = now + CLAIM_DURATION
        return _Attempt(notification, notifier, destination, message)
    return None


def _call_notifier(attempt: _Attempt) -> None:
    address, message = attempt.destination.address, attempt.message
    if attempt.destination.channel == NotificationChannel.PUSH:
        attempt.notifier.send_push(address, message.push_title, message.push_body)
    else:
        attempt.notifier.send_sms(address, message.sms_body)


@_open_system_transaction()
def _discard_push_token(attempt: _Attempt) -> None:
    """Remove the token from its user, and release the claim."""
    db.session.execute(
        update(User).where(User.push_token == attempt.destination.address).values(push_token=None)
    )
    _update_pending_notification(attempt.notification, next_attempt_at=get_now())


@_open_system_transaction()
def _record_failure(notification: Notification) -> None:
    delay = calculate_retry_delay(notification.attempt_count)
    if delay is None:
        _record_not_sent(notification, NotSentReason.DELIVERY_FAILED)
    else:
        _update_pending_notification(notification, next_attempt_at=get_now() + delay)


@_open_system_transaction()
def _record_success(notification: Notification) -> None:
    # Also overrides a cancellation that came during the send: the message has been sent.
    db.session.execute(
        update(Notification)
        .where(Notification.id == notification.id)
        .values(state=NotificationState.SENT, sent_at=get_now(), not_sent_reason=None)
    )
    publish_change(notification.school_id, Topic.DELIVERIES, roles=[Role.ADMIN])


def _record_not_sent(notification: Notification, reason: NotSentReason) -> None:
    _update_pending_notification(
        notification, state=NotificationState.NOT_SENT, not_sent_reason=reason
    )
    publish_change(notification.school_id, Topic.DELIVERIES, roles=[Role.ADMIN])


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
