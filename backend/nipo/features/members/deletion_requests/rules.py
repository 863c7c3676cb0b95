"""The deadline of a deletion request."""

from datetime import date, datetime, timedelta

from nipo.rules.periods import get_local_date

DELETION_DEADLINE = timedelta(days=30)


def calculate_due_date(created_at: datetime, timezone: str) -> date:
    return get_local_date(created_at, timezone) + DELETION_DEADLINE
