"""The week, month or term that a report covers, and the adjacent periods."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date

from nipo.rules.enums import Period
from nipo.rules.periods import (
    ONE_DAY,
    DateRange,
    find_current_term,
    get_month_range,
    get_week_range,
)


@dataclass(frozen=True)
class ReportPeriod:
    """previous_date and next_date select the adjacent periods.

    previous_date is None when no term starts earlier, and next_date until the next period starts.
    """

    dates: DateRange
    previous_date: date | None
    next_date: date | None


def resolve_report_period(
    period: Period, day: date, *, terms: Sequence[DateRange], today: date
) -> ReportPeriod:
    if period is Period.TERM:
        dates = find_current_term(terms, day)
        next_date = min((term.start_date for term in terms if term > dates), default=date.max)
    else:
        dates = get_week_range(day) if period is Period.WEEK else get_month_range(day)
        next_date = dates.end_date + ONE_DAY
    has_previous = min(terms).start_date < dates.start_date
    return ReportPeriod(
        dates,
        previous_date=dates.start_date - ONE_DAY if has_previous else None,
        next_date=next_date if next_date <= today else None,
    )


def merge_report_periods(periods: Collection[ReportPeriod]) -> ReportPeriod:
    """Return the span of periods, with the earliest previous_date and the latest next_date."""
    previous_dates = [period.previous_date for period in periods if period.previous_date]
    next_dates = [period.next_date for period in periods if period.next_date]
    return ReportPeriod(
        DateRange(
            min(period.dates.start_date for period in periods),
            max(period.dates.end_date for period in periods),
        ),
        previous_date=min(previous_dates, default=None),
        next_date=max(next_dates, default=None),
    )


def extend_term_to_next_start(term: ReportPeriod, today: date) -> DateRange:
    """Return the term's dates and those that follow it, up to the next term or to today."""
    end_date = term.next_date - ONE_DAY if term.next_date else max(term.dates.end_date, today)
    return DateRange(term.dates.start_date, end_date)
