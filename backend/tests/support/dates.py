"""The time at which the server's clock is fixed, and dates relative to it."""

from datetime import UTC, date, datetime, timedelta

# A Thursday. The default school is in Africa/Dakar, whose local time is UTC.
NOW = datetime(2027, 2, 25, 10, 4, tzinfo=UTC)
TODAY = NOW.date()
TERM_START = date(2027, 1, 4)
TERM_END = date(2027, 3, 27)

TWO_WEEKS_AGO = TODAY - timedelta(weeks=2)
LAST_WEEK = TODAY - timedelta(weeks=1)
MONDAY = TODAY - timedelta(days=3)
TUESDAY = TODAY - timedelta(days=2)
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)
NEXT_WEEK = TODAY + timedelta(weeks=1)


def subtract_days(day_count):
    """TODAY is a Thursday, so 4, 11 and 18 give a Sunday, which has no lessons."""
    return TODAY - timedelta(days=day_count)
