from datetime import date

import pytest

from nipo.rules.periods import DateRange, get_month_range, get_week_range, get_window_range


def test_window_includes_its_end_date():
    assert get_window_range(date(2027, 3, 1), 14) == DateRange(date(2027, 2, 16), date(2027, 3, 1))


@pytest.mark.parametrize("day", [date(2026, 12, 28), date(2027, 1, 3)])
def test_week_spans_monday_to_sunday(day):
    assert get_week_range(day) == DateRange(date(2026, 12, 28), date(2027, 1, 3))


def test_month_includes_the_leap_day():
    assert get_month_range(date(2028, 2, 10)) == DateRange(date(2028, 2, 1), date(2028, 2, 29))
