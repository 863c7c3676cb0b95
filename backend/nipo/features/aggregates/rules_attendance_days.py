"""The status of a pupil's day, derived from its record counts."""

from enum import StrEnum, auto


class DayStatus(StrEnum):
    PRESENT = auto()
    LATE = auto()
    PARTLY_ABSENT = auto()
    ABSENT = auto()
    EXCUSED = auto()


def classify_attendance_day(
    *, record_count: int, absent_count: int, unexcused_count: int, late_count: int
) -> DayStatus:
    """A day is excused only when each of its absences is."""
    if absent_count == 0:
        return DayStatus.LATE if late_count else DayStatus.PRESENT
    if unexcused_count == 0:
        return DayStatus.EXCUSED
    return DayStatus.ABSENT if absent_count == record_count else DayStatus.PARTLY_ABSENT
