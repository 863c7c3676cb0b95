"""When absence opens a case, and when an open case reminds the family."""

from datetime import date

from nipo.features.aggregates.pupil_counts.rules import PupilAttendance
from nipo.rules.periods import CASE_WINDOW_DAYS, DateRange, get_week_range, get_window_range

CASE_MISSED_DAY_COUNT = 5
REMINDER_INTERVAL_DAYS = 7
# For a case that staff opened: a reminder says that the pupil keeps missing school.
REMINDER_MIN_MISSED_DAY_COUNT = 3


def meets_case_condition(pupil: PupilAttendance, today: date) -> bool:
    return (
        pupil.missed_day_count >= CASE_MISSED_DAY_COUNT
        and not pupil.has_returned
        and _has_recent_absence(pupil, today)
    )


def is_reminder_due(
    pupil: PupilAttendance, *, today: date, reminder_date: date | None, first_unreported_date: date
) -> bool:
    """reminder_date is the date of the family's last reminder."""
    if reminder_date and reminder_date in get_window_range(today, REMINDER_INTERVAL_DAYS):
        return False
    is_continuing = pupil.consecutive_attended_day_count == 0 or pupil.has_unexcused_absence(
        get_week_range(today)
    )
    return (
        is_continuing
        and _has_recent_absence(pupil, today)
        and pupil.has_unexcused_absence(DateRange(first_unreported_date, today))
    )


def _has_recent_absence(pupil: PupilAttendance, today: date) -> bool:
    return not pupil.withdrawn and pupil.has_unexcused_absence(
        get_window_range(today, CASE_WINDOW_DAYS)
    )
