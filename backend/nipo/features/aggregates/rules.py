"""Attendance counts by gender, and the rates and the gap that they give."""

from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum, auto
from typing import NamedTuple

from nipo.rules.grouping import KeyT, group_by_key
from nipo.rules.rates import calculate_attendance_rate


class GenderCounts(NamedTuple):
    girls_record_count: int = 0
    girls_absent_count: int = 0
    boys_record_count: int = 0
    boys_absent_count: int = 0

    @property
    def absent_count(self) -> int:
        return self.girls_absent_count + self.boys_absent_count

    @property
    def attendance_rate(self) -> Decimal | None:
        record_count = self.girls_record_count + self.boys_record_count
        return calculate_attendance_rate(record_count=record_count, absent_count=self.absent_count)

    @property
    def girls_rate(self) -> Decimal | None:
        return calculate_attendance_rate(
            record_count=self.girls_record_count, absent_count=self.girls_absent_count
        )

    @property
    def boys_rate(self) -> Decimal | None:
        return calculate_attendance_rate(
            record_count=self.boys_record_count, absent_count=self.boys_absent_count
        )

    @property
    def gender_gap(self) -> Decimal | None:
        """The girls' rounded rate minus the boys', or None when either gender has no records."""
        girls_rate, boys_rate = self.girls_rate, self.boys_rate
        if girls_rate is None or boys_rate is None:
            return None
        return girls_rate - boys_rate


def sum_gender_counts(counts: Iterable[GenderCounts]) -> GenderCounts:
    return GenderCounts(*map(sum, zip(*counts, strict=True)))


def group_gender_counts(items: Iterable[tuple[KeyT, GenderCounts]]) -> dict[KeyT, GenderCounts]:
    """Return the sum of the counts that share each key."""
    return {key: sum_gender_counts(group) for key, group in group_by_key(items).items()}


def is_gap_flagged(gender_gap: Decimal | None, gap_flag_pts: int) -> bool:
    return gender_gap is not None and abs(gender_gap) >= gap_flag_pts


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


def is_partly_excused(status: DayStatus, *, record_count: int, absent_count: int) -> bool:
    """Return whether the pupil attended a lesson of an excused day."""
    return status is DayStatus.EXCUSED and absent_count < record_count
