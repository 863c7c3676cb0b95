"""The week, month or term that a report covers, and the adjacent periods."""

from collections.abc import Collection, Iterable, Sequence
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

# Terms of two schools are compared when they share at least this part of the shorter one.
MIN_TERM_OVERLAP_RATIO = 1 / 3


@dataclass(frozen=True)
class ReportPeriod:
    """previous_date and next_date select the adjacent periods.

    previous_date is None for the first period, and next_date until the next period starts.
    """

    dates: DateRange
    previous_date: date | None
    next_date: date | None


def resolve_report_period(
    period: Period,
    day: date,
    *,
    terms: Sequence[DateRange],
    today: date,
    first_roll_date: date | None = None,
) -> ReportPeriod:
    """The first period holds the start of the first term, or first_roll_date if that is earlier."""
    if period is Period.TERM:
        dates = find_current_term(terms, day)
        next_date = min((term.start_date for term in terms if term > dates), default=date.max)
    else:
        dates = get_week_range(day) if period is Period.WEEK else get_month_range(day)
        next_date = dates.end_date + ONE_DAY
    has_previous = min(min(terms).start_date, first_roll_date or date.max) < dates.start_date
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
        _get_span([period.dates for period in periods]),
        previous_date=min(previous_dates, default=None),
        next_date=max(next_dates, default=None),
    )


def extend_term_to_next_start(term: ReportPeriod, today: date) -> DateRange:
    """Return the term's dates and those that follow it, up to the next term or to today."""
    end_date = term.next_date - ONE_DAY if term.next_date else max(term.dates.end_date, today)
    return DateRange(term.dates.start_date, end_date)


def align_terms(
    calendars: Sequence[Sequence[DateRange]], day: date, *, today: date
) -> tuple[ReportPeriod, list[DateRange | None]]:
    """Return the span of the terms to compare at day, and each calendar's term in it or None."""
    terms = [term for calendar in calendars for term in calendar]
    started_terms = [term for term in terms if term.start_date <= max(day, today)] or [min(terms)]
    references = _list_reference_terms(calendars, started_terms)
    start_date = find_current_term(started_terms, day).start_date
    reference = min(term for term in references if term.start_date >= start_date)
    aligned_terms = [_find_overlapping_term(calendar, reference) for calendar in calendars]
    earlier_dates = [term.start_date for term in references if term < reference]
    later_dates = [term.start_date for term in references if term > reference]
    span = ReportPeriod(
        _get_span([term for term in aligned_terms if term]),
        previous_date=max(earlier_dates, default=None),
        next_date=min(later_dates, default=None),
    )
    return span, aligned_terms


def _list_reference_terms(
    calendars: Sequence[Sequence[DateRange]], terms: Iterable[DateRange]
) -> list[DateRange]:
    """Return terms with distinct start dates, such that each of terms is aligned with one."""
    references = []
    aligned_terms: set[DateRange | None] = set()
    for term in sorted(terms, key=lambda term: (term.start_date, -term.day_count), reverse=True):
        if term not in aligned_terms:
            references.append(term)
            aligned_terms.update(_find_overlapping_term(calendar, term) for calendar in calendars)
    return references


def _find_overlapping_term(terms: Sequence[DateRange], reference: DateRange) -> DateRange | None:
    term = max(sorted(terms), key=lambda term: _count_shared_days(term, reference))
    min_day_count = MIN_TERM_OVERLAP_RATIO * min(term.day_count, reference.day_count)
    return term if _count_shared_days(term, reference) >= min_day_count else None


def _count_shared_days(first: DateRange, second: DateRange) -> int:
    start_date = max(first.start_date, second.start_date)
    return max(0, DateRange(start_date, min(first.end_date, second.end_date)).day_count)


def _get_span(ranges: Collection[DateRange]) -> DateRange:
    return DateRange(min(ranges).start_date, max(dates.end_date for dates in ranges))
