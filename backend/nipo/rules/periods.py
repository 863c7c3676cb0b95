"""Date ranges: windows, weeks, months and terms. Every bound is inclusive."""

from calendar import monthrange
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
# The maximum age of a roll that a teacher submits without approval, and of a substitution
# that still gives access to its class.
TEACHER_ROLL_MAX_AGE_DAYS = 7
# An absence before this window, as in a paper roll entered late, opens no case and sends no
# reminder.
CASE_WINDOW_DAYS = 14


@dataclass(frozen=True, order=True)
class DateRange:
    start_date: date
    end_date: date

    def __contains__(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone))


def get_window_range(end_date: date, day_count: int) -> DateRange:
    return DateRange(end_date - timedelta(days=day_count - 1), end_date)


def get_week_range(day: date) -> DateRange:
    monday = day - timedelta(days=day.weekday())
    return DateRange(monday, monday + timedelta(days=6))


def get_month_range(day: date) -> DateRange:
    _, day_count = monthrange(day.year, day.month)
    return DateRange(day.replace(day=1), day.replace(day=day_count))


def find_current_term(terms: Sequence[DateRange], day: date) -> DateRange:
    """Return the latest term that started on or before day, else the first. terms is not empty."""
    return max((term for term in terms if term.start_date <= day), default=min(terms))
