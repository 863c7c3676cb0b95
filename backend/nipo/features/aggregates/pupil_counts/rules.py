"""The attendance counts from which a pupil's rate and alerts are derived."""

from datetime import date
from decimal import Decimal
from typing import NamedTuple

from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate

# The number of whole attended days after which an alert can recover and a case closes.
RETURN_DAY_COUNT = 5


class PupilCounts(NamedTuple):
    term_day_count: int = 0
    term_record_count: int = 0
    term_absent_count: int = 0
    window_record_count: int = 0
    window_absent_count: int = 0
    window_unexcused_count: int = 0
    window_absent_day_count: int = 0

    @property
    def term_rate(self) -> Decimal | None:
        return calculate_attendance_rate(
            record_count=self.term_record_count, absent_count=self.term_absent_count
        )

    @property
    def window_rate(self) -> Decimal | None:
        return calculate_attendance_rate(
            record_count=self.window_record_count, absent_count=self.window_absent_count
        )


class PupilAttendance(NamedTuple):
    """The columns of Pupil that decide their alerts, case and reminders."""

    withdrawn: bool
    has_unresolved_alert: bool
    missed_day_count: float
    consecutive_attended_day_count: int
    last_unexcused_date: date | None
    counts: PupilCounts

    @property
    def has_returned(self) -> bool:
        return self.consecutive_attended_day_count >= RETURN_DAY_COUNT

    def has_unexcused_absence(self, dates: DateRange) -> bool:
        """dates.end_date is today or later."""
        return self.last_unexcused_date is not None and self.last_unexcused_date in dates
