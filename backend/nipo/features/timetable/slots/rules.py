from datetime import date, datetime, time, timedelta


def has_started_lesson(weekday: int, start: time, *, since: date, local_now: datetime) -> bool:
    """Return whether a weekly lesson has started at least once on or after the date `since`."""
    first_date = since + timedelta(days=(weekday - since.isoweekday()) % 7)
    return (first_date, start) <= (local_now.date(), local_now.time())
