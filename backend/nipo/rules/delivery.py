"""Which channel a message takes, and when a failed attempt is repeated."""

from dataclasses import dataclass
from datetime import timedelta

from nipo.rules.enums import NotificationChannel, NotSentReason, Role

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)
# With the delays above, the last attempt is about 24 hours after the first.
MAX_ATTEMPT_COUNT = 57


@dataclass(frozen=True)
class Recipient:
    role: Role
    # True for an active member who is an admin or is linked to the pupil.
    has_access: bool
    push_token: str | None
    phone: str | None
    sms_enabled: bool


@dataclass(frozen=True)
class Destination:
    channel: NotificationChannel
    # A push token or a phone number.
    address: str


def select_destination(recipient: Recipient) -> Destination | NotSentReason:
    if not recipient.has_access:
        return NotSentReason.UNLINKED
    if recipient.push_token is not None:
        return Destination(NotificationChannel.PUSH, recipient.push_token)
    if recipient.role != Role.PARENT or recipient.phone is None:
        return NotSentReason.NO_CONTACT
    if not recipient.sms_enabled:
        return NotSentReason.OPTED_OUT
    return Destination(NotificationChannel.SMS, recipient.phone)


def calculate_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after attempt_count failed attempts, or None when none remains."""
    if attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    delay_seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY.total_seconds()))
