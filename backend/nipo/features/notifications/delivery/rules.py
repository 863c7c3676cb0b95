"""When an attempt is made or repeated."""

import re
from datetime import datetime, time, timedelta

from nipo.rules.enums import PushPlatform

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)
# With the delays above, the last attempt is about 24 hours after the first.
MAX_ATTEMPT_COUNT = 57
# Only a clock that was ahead can have scheduled an attempt further in the future.
MAX_SCHEDULED_DELAY = timedelta(hours=12)
# After this many failed pushes, a parent gets an SMS.
MAX_PUSH_ATTEMPT_COUNT = 3

# The gateway may have sent a message that timed out, so it is repeated only once.
MAX_TIMEOUT_COUNT = 2
# Leaves time for a delivery report, which makes the repeat unnecessary.
TIMEOUT_RETRY_DELAY = timedelta(minutes=1)

QUIET_HOURS_START = time(21)
QUIET_HOURS_END = time(6)
# The age up to which an SMS is sent during quiet hours. An announcement needs time to finish.
MAX_AUTOMATIC_SMS_AGE = timedelta(minutes=15)
MAX_WRITTEN_SMS_AGE = timedelta(hours=2)

_APNS_TOKEN = re.compile("[0-9a-fA-F]{64,}")


def calculate_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after attempt_count failed attempts, or None when none remains."""
    if attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    delay_seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY.total_seconds()))


def calculate_quiet_hours_delay(
    created_at: datetime, local_now: datetime, *, is_automatic: bool
) -> timedelta | None:
    """Return the time until quiet hours end, or None when the SMS can be sent at local_now."""
    max_age = MAX_AUTOMATIC_SMS_AGE if is_automatic else MAX_WRITTEN_SMS_AGE
    if local_now - created_at <= max_age or QUIET_HOURS_END <= local_now.time() < QUIET_HOURS_START:
        return None
    end_time = datetime.combine(local_now.date(), QUIET_HOURS_END, local_now.tzinfo)
    return (end_time - local_now) % timedelta(days=1)


def infer_push_platform(push_token: str) -> PushPlatform:
    """For a client that registered no platform. APNs tokens are hexadecimal; FCM's are not."""
    return PushPlatform.IOS if _APNS_TOKEN.fullmatch(push_token) else PushPlatform.ANDROID
