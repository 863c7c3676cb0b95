from datetime import date

import pytest

from nipo.features.reports.rules import resolve_report_period
from nipo.rules.enums import Period
from nipo.rules.periods import DateRange

TODAY = date(2027, 2, 25)
TERMS = [
    DateRange(date(2026, 10, 5), date(2026, 12, 19)),
    DateRange(date(2027, 1, 4), date(2027, 3, 27)),
    DateRange(date(2027, 4, 12), date(2027, 6, 30)),
]


@pytest.mark.parametrize(
    ("period", "day", "expected_dates"),
    [
        ("week", "2027-02-25", ["2027-02-21", "2027-02-22", "2027-02-28", None]),
        ("week", "2027-02-21", ["2027-02-14", "2027-02-15", "2027-02-21", "2027-02-22"]),
        ("week", "2026-10-05", [None, "2026-10-05", "2026-10-11", "2026-10-12"]),
        ("month", "2027-02-25", ["2027-01-31", "2027-02-01", "2027-02-28", None]),
        ("month", "2026-10-31", [None, "2026-10-01", "2026-10-31", "2026-11-01"]),
        ("term", "2027-02-25", ["2027-01-03", "2027-01-04", "2027-03-27", None]),
        ("term", "2027-01-03", [None, "2026-10-05", "2026-12-19", "2027-01-04"]),
        ("term", "2026-09-01", [None, "2026-10-05", "2026-12-19", "2027-01-04"]),
    ],
)
def test_report_period_has_previous_start_end_and_next_dates(period, day, expected_dates):
    result = resolve_report_period(
        Period(period), date.fromisoformat(day), terms=TERMS, today=TODAY
    )

    dates = [result.previous_date, result.dates.start_date, result.dates.end_date, result.next_date]
    assert [value and value.isoformat() for value in dates] == expected_dates
