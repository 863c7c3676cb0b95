"""When a failed attempt is repeated."""

from datetime import timedelta

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=30)
# With the delays above, the last attempt is about 24 hours after the first.
MAX_ATTEMPT_COUNT = 57


# After this many failed pushes, a parent gets an SMS.
MAX_PUSH_ATTEMPT_COUNT = 3


def calculate_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after attempt_count failed attempts, or None when none remains."""
    if attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    delay_seconds = FIRST_RETRY_DELAY.total_seconds() * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY.total_seconds()))
