from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from nipo.rules.periods import DateRange, list_unshared_ranges

DAYS = [date(2027, 2, 1) + timedelta(days=index) for index in range(8)]

date_ranges = st.lists(st.sampled_from(DAYS), min_size=2, max_size=2).map(
    lambda bounds: DateRange(*sorted(bounds))
)


def expand_ranges(*ranges):
    return {day for day in DAYS if any(day in dates for dates in ranges)}


@given(date_ranges, date_ranges)
def test_unshared_ranges_hold_the_dates_of_exactly_one_range(first, second):
    unshared_days = expand_ranges(*list_unshared_ranges(first, second))

    assert unshared_days == expand_ranges(first) ^ expand_ranges(second)
