"""Parsing of birth dates as people type them and spreadsheets save them."""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

from babel.dates import get_month_names

from nipo.rules.enums import Language
from nipo.rules.names import build_sort_key


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class DetectedDateOrder(NamedTuple):
    date_order: DateOrder
    is_ambiguous: bool


# Six in ten dates of a month-first file prove its order. Far fewer are typing errors.
_MIN_MONTH_FIRST_SHARE = 0.1
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d{2}.*")
_NUMERIC_DATE = re.compile(r"[0-9]+([/. ])[0-9]+\1[0-9]+")
_BIRTHPLACE_SUFFIX = re.compile(r"(?<=[0-9]),? (a|au|at|in) .*|(?<=[a-z.] [0-9]{4})\W.*")
_MONTHS_BY_PREFIX = {
    build_sort_key(name)[:length]: month
    for language in Language
    for month, name in get_month_names(locale=language).items()
    for length in range(3, len(name) + 1)
    # "jui" starts both "juin" and "juillet".
    if name[:length] != "jui"
}


def parse_date(text: str, date_order: DateOrder) -> date | None:
    """Return None for an invalid date. date_order applies to numeric dates that end in the year."""
    text = _remove_time_and_birthplace(text)
    named_months = _find_named_months(text)

    match re.findall("[0-9]+", text):
        case [serial_number] if len(text) == len(serial_number) == 5:
            return _SPREADSHEET_EPOCH + timedelta(days=int(serial_number))
        case [digits] if len(digits) == 8:
            return _build_date(digits[:4], digits[4:6], digits[6:])
        case [first, second] if named_months:
            day, year = (second, first) if len(first) == 4 else (first, second)
            # A leading "mar." is the French weekday, not March.
            return _build_date(year, named_months[-1], day)
        case [year, month, day] if len(year) == 4:
            return _build_date(year, month, day)
        case [day, month, year] if date_order is DateOrder.DAY_FIRST:
            return _build_date(year, month, day)
        case [month, day, year]:
            return _build_date(year, month, day)
    return None


def parse_birth_year(text: str) -> int | None:
    """Return the year of a text that has no day or month: "2012", "vers 2012", "00/00/2012"."""
    text = _remove_time_and_birthplace(text)
    match [number for number in re.findall("[0-9]+", text) if int(number)]:
        case [year] if len(year) == 4 and not _find_named_months(text):
            return int(year)
    return None


def detect_date_order(texts: Iterable[str]) -> DetectedDateOrder:
    """A value that is a date in one order only proves that order. The default is day first."""
    day_first_only_count = month_first_only_count = order_dependent_count = 0
    for text, count in Counter(texts).items():
        day_first_date = parse_date(text, DateOrder.DAY_FIRST)
        month_first_date = parse_date(text, DateOrder.MONTH_FIRST)
        if day_first_date != month_first_date:
            order_dependent_count += count
            day_first_only_count += count if month_first_date is None else 0
            month_first_only_count += count if day_first_date is None else 0

    is_month_first = month_first_only_count > max(
        day_first_only_count, _MIN_MONTH_FIRST_SHARE * order_dependent_count
    )
    if is_month_first:
        is_determined = day_first_only_count == 0
    else:
        is_determined = day_first_only_count > 0 and month_first_only_count == 0
    return DetectedDateOrder(
        DateOrder.MONTH_FIRST if is_month_first else DateOrder.DAY_FIRST,
        is_ambiguous=order_dependent_count > 0 and not is_determined,
    )


def _remove_time_and_birthplace(text: str) -> str:
    text = _TIME_SUFFIX.sub("", build_sort_key(text))
    numeric_date = _NUMERIC_DATE.search(text)
    return numeric_date[0] if numeric_date else _BIRTHPLACE_SUFFIX.sub("", text)


def _find_named_months(text: str) -> list[int]:
    words = re.findall("[a-z]+", text)
    return [_MONTHS_BY_PREFIX[word] for word in words if word in _MONTHS_BY_PREFIX]


def _build_date(year: str, month: str | int, day: str) -> date | None:
    try:
        return date(int(f"20{year}" if len(year) == 2 else year), int(month), int(day))
    except (ValueError, OverflowError):
        return None
