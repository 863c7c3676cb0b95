"""The weekday and times of each pair of a day and an hour that a file names."""

import re
from collections.abc import Collection, Iterable
from datetime import time
from itertools import pairwise
from statistics import mode
from typing import NamedTuple

from nipo.features.imports.slots.rules.days import is_afternoon, propose_weekdays
from nipo.rules.names import build_sort_key

_MINUTES_PER_HOUR = 60
_NOON = 12 * _MINUTES_PER_HOUR
# An earlier time is on a 12-hour clock.
_EARLIEST_START = 6 * _MINUTES_PER_HOUR

_CLOCK = r"(?<![\w:.])(\d\d?)(?: ?[h:.] ?([0-5]\d?)?(?::\d\d)?|([0-5]\d))? ?(?:([ap])\.?m\.?)?"
_TIME_RANGE = re.compile(rf"{_CLOCK} ?(?:[-–—/àa]|to) ?{_CLOCK}\D*$", re.IGNORECASE)
_PERIOD_NUMBERS = re.compile(r"\D*[1-6] ?[-–/] ?\d")
_START_TIME = re.compile(rf"(?=\d+ ?(?:[h:]|\.\d|[ap]m)){_CLOCK}", re.IGNORECASE)

PeriodKey = tuple[str, str]


class Period(NamedTuple):
    day: str
    hour: str
    weekday: int | None
    start: time | None
    end: time | None

    @property
    def is_afternoon(self) -> bool:
        return is_afternoon(self.day)


def build_period_key(day: str, hour: str) -> PeriodKey:
    return build_sort_key(day), build_sort_key(hour)


def map_periods(
    texts: Iterable[tuple[str, str]], selected_periods: Iterable[Period]
) -> dict[PeriodKey, Period]:
    """Return the period of each day and hour in texts, in the order of the school day.

    A value of selected_periods replaces the one that the texts show.
    """
    texts_by_key = {build_period_key(*pair): pair for pair in dict.fromkeys(texts)}
    weekdays = propose_weekdays({day for day, _ in texts_by_key.values()})
    ranges = _propose_minute_ranges({hour for _, hour in texts_by_key.values()})
    selections = {build_period_key(period.day, period.hour): period for period in selected_periods}

    def build_order_key(key: PeriodKey) -> tuple[bool, list[int], int]:
        day, hour = texts_by_key[key]
        numbers = ranges.get(hour) or map(int, re.findall("[0-9]+", hour))
        return is_afternoon(day), list(numbers), weekdays[day] or 0

    periods = {}
    for key in sorted(texts_by_key, key=build_order_key):
        day, hour = texts_by_key[key]
        start = end = None
        # FET names an afternoon's hours after the morning's, which says nothing of their times.
        if hour in ranges and not (is_afternoon(day) and ranges[hour][0] < _NOON):
            start, end = map(_build_time, ranges[hour])
        selection = selections.get(key, Period(day, hour, None, None, None))
        weekday = selection.weekday or weekdays[day]
        periods[key] = Period(day, hour, weekday, selection.start or start, selection.end or end)
    return periods


def _propose_minute_ranges(hours: Collection[str]) -> dict[str, tuple[int, int]]:
    """An hour that gives only its start lasts for the usual interval between two starts."""
    ranges, starts = {}, {}
    for hour in hours:
        if _PERIOD_NUMBERS.fullmatch(hour):
            continue
        if match := _TIME_RANGE.search(hour):
            parts = match.groups()
            ranges[hour] = (_count_minutes(*parts[:4]), _count_minutes(*parts[4:]))
        elif match := _START_TIME.search(hour):
            starts[hour] = _count_minutes(*match.groups())

    gaps = {start: following - start for start, following in pairwise(sorted({*starts.values()}))}
    if gaps:
        duration = mode(sorted(gaps.values()))
        for hour, start in starts.items():
            ranges[hour] = (start, start + min(duration, gaps.get(start, duration)))
    return ranges


def _count_minutes(
    hours: str, minutes: str | None, compact_minutes: str | None, meridiem: str | None
) -> int:
    # A spreadsheet stores 8.30 as the number 8.3.
    total = int(hours) * _MINUTES_PER_HOUR + int((minutes or compact_minutes or "").ljust(2, "0"))
    is_after_noon = meridiem.lower() == "p" if meridiem else total < _EARLIEST_START
    return total + _NOON if is_after_noon and total < _NOON else total


def _build_time(minutes: int) -> time | None:
    return time(*divmod(minutes, _MINUTES_PER_HOUR)) if minutes < 2 * _NOON else None
