"""Parsing of birth dates as people type them and spreadsheets save them."""

import re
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


_MAX_DATE_LENGTH = 60
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d{2}.*")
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
    if len(text) > _MAX_DATE_LENGTH:
        return None
    text = _TIME_SUFFIX.sub("", build_sort_key(text))
    words = re.findall("[a-z]+", text)
    named_months = [_MONTHS_BY_PREFIX[word] for word in words if word in _MONTHS_BY_PREFIX]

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


def detect_date_order(texts: Iterable[str]) -> DetectedDateOrder:
    """A value that is a date in one order only proves that order. The default is day first."""
    day_first_only_count = month_first_only_count = 0
    depends_on_order = False
    for text in texts:
        day_first_date = parse_date(text, DateOrder.DAY_FIRST)
        month_first_date = parse_date(text, DateOrder.MONTH_FIRST)
        if day_first_date != month_first_date:
            depends_on_order = True
            day_first_only_count += month_first_date is None
            month_first_only_count += day_first_date is None

    is_month_first = month_first_only_count > day_first_only_count
    is_determined = (day_first_only_count > 0) != (month_first_only_count > 0)
    return DetectedDateOrder(
        DateOrder.MONTH_FIRST if is_month_first else DateOrder.DAY_FIRST,
        is_ambiguous=depends_on_order and not is_determined,
    )


def _build_date(year: str, month: str | int, day: str) -> date | None:
    try:
        return date(int(f"20{year}" if len(year) == 2 else year), int(month), int(day))
    except (ValueError, OverflowError):
        return None
