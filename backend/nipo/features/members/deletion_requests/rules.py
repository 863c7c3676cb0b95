"""The deadline of a deletion request."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

DELETION_DEADLINE = timedelta(days=30)


def calculate_due_date(created_at: datetime, timezone: str) -> date:
    return created_at.astimezone(ZoneInfo(timezone)).date() + DELETION_DEADLINE
