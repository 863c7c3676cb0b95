from datetime import date

import pytest

from nipo.features.reports.rules import align_terms, resolve_report_period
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


def list_compared_indexes(calendars):
    """Return each comparison's term indexes, from today's back, and check the steps forward."""
    comparisons = []
    day, later_terms = TODAY, None
    while day:
        span, terms = align_terms(calendars, day, today=TODAY)
        next_terms = span.next_date and align_terms(calendars, span.next_date, today=TODAY)[1]
        assert next_terms == later_terms
        pairs = zip(calendars, terms, strict=True)
        comparisons.append(tuple(term and calendar.index(term) for calendar, term in pairs))
        day, later_terms = span.previous_date, terms
    return comparisons


@pytest.mark.parametrize(
    ("other_terms", "expected_indexes"),
    [
        pytest.param(["2027-02-01 2027-04-30"], [(1, 0), (0, None)], id="no earlier term"),
        pytest.param(["2026-09-01 2026-12-05"], [(1, None), (0, 0)], id="no current term"),
        pytest.param(["2026-10-05 2027-06-30"], [(1, 0), (0, 0)], id="one term for the year"),
        pytest.param(
            ["2026-09-01 2026-11-28", "2026-12-14 2027-03-10"],
            [(1, 1), (0, 0)],
            id="earlier calendar",
        ),
        pytest.param(
            ["2026-12-01 2027-02-13", "2027-02-22 2027-06-12"],
            [(2, 1), (1, 0), (0, None)],
            id="next term has started",
        ),
    ],
)
def test_terms_are_compared_with_those_that_they_overlap(other_terms, expected_indexes):
    calendar = [DateRange(*map(date.fromisoformat, term.split())) for term in other_terms]

    assert list_compared_indexes([TERMS, calendar]) == expected_indexes
