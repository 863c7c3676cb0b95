from datetime import date, timedelta

from hypothesis import strategies as st

from nipo.rules.periods import DateRange

DAYS = [date(2027, 2, 1) + timedelta(days=index) for index in range(8)]

date_ranges = st.lists(st.sampled_from(DAYS), min_size=2, max_size=2).map(
    lambda bounds: DateRange(*sorted(bounds))
)


def expand_ranges(*ranges):
    return {day for day in DAYS if any(day in dates for dates in ranges)}
