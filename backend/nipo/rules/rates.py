"""Attendance rates."""

from decimal import Decimal
from typing import Protocol, Self, TypeVar


class Count(Protocol):
    """An int, or a SQL expression of one."""

    def __add__(self, other: Self, /) -> Self: ...
    def __rmul__(self, other: int, /) -> Self: ...
    def __floordiv__(self, other: Self, /) -> Self: ...


CountT = TypeVar("CountT", bound=Count)


def calculate_permille(part_count: CountT, total_count: CountT) -> CountT:
    """Return the ratio in tenths of a percent, rounded half up. total_count is not 0."""
    return (2000 * part_count + total_count) // (2 * total_count)


def calculate_percentage(part_count: int, total_count: int) -> Decimal | None:
    """Return the percentage rounded half up to one decimal, or None when total_count is 0."""
    if total_count == 0:
        return None
    return Decimal(calculate_permille(part_count, total_count)).scaleb(-1)


def calculate_attendance_rate(*, record_count: int, absent_count: int) -> Decimal | None:
    """absent_count includes excused absences and excludes late arrivals."""
    return calculate_percentage(record_count - absent_count, record_count)
