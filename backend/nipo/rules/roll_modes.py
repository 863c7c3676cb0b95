"""Whether a school takes the roll in each lesson or marks registers, by date."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, time
from enum import StrEnum, auto

from nipo.rules.periods import ONE_DAY, DateRange


class RollMode(StrEnum):
    LESSON = auto()
    DAILY = auto()
    TWICE_DAILY = auto()


class RegisterKind(StrEnum):
    DAILY = auto()
    MORNING = auto()
    AFTERNOON = auto()


@dataclass(frozen=True)
class RegisterTimes:
    """A daily register has the morning's values."""

    morning_start: time = time(8)
    morning_weekdays: tuple[int, ...] = (1, 2, 3, 4, 5)
    afternoon_start: time = time(14)
    afternoon_weekdays: tuple[int, ...] = (1, 2, 3, 4, 5)


@dataclass(frozen=True)
class RollModePeriod:
    """Both dates are inclusive, and None is an open bound."""

    roll_mode: RollMode = RollMode.LESSON
    register_times: RegisterTimes = RegisterTimes()
    start_date: date | None = None
    end_date: date | None = None

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date or date.min, self.end_date or date.max)

    @property
    def has_registers(self) -> bool:
        return self.roll_mode != RollMode.LESSON


def append_period(
    periods: Sequence[RollModePeriod], new_period: RollModePeriod, today: date
) -> list[RollModePeriod]:
    """Return consecutive periods. new_period replaces those that have not started by today."""
    if new_period.start_date is None:
        return [new_period]
    end_date = new_period.start_date - ONE_DAY
    *earlier_periods, previous = [
        period
        for period in periods or [RollModePeriod()]
        if period.dates.start_date <= min(today, end_date)
    ]
    if replace(previous, start_date=new_period.start_date, end_date=None) == new_period:
        return [*earlier_periods, replace(previous, end_date=None)]
    return [*earlier_periods, replace(previous, end_date=end_date), new_period]
