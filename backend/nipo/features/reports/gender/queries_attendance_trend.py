"""A term's attendance by week and by weekday."""

from collections.abc import Collection
from datetime import date, timedelta

from nipo.access.caller import Caller
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts
from nipo.features.reports.queries import (
    get_lowest_gap_threshold,
    get_period_dates,
    get_report_periods,
)
from nipo.features.reports.queries_class_day_sums import SUMS_BY_DATE, sum_class_days
from nipo.features.reports.rules import merge_report_periods
from nipo.features.reports.schemas import (
    AttendanceTrendResponse,
    TermReportQuery,
    WeekdayRatesResponse,
    WeekRatesResponse,
)
from nipo.rules.enums import STAFF_ROLES, Period
from nipo.rules.periods import get_week_range


def get_attendance_trend(caller: Caller, query: TermReportQuery) -> AttendanceTrendResponse:
    schools = caller.require_schools(query.school_id, *STAFF_ROLES)
    terms = get_report_periods(schools, Period.TERM, query.date)
    gap_flag_pts = get_lowest_gap_threshold(schools)

    days = sum_class_days(SUMS_BY_DATE, get_period_dates(terms)).items()
    weeks = group_gender_counts((get_week_range(day).start_date, counts) for day, counts in days)
    weekdays = group_gender_counts((day.isoweekday(), counts) for day, counts in days)

    return AttendanceTrendResponse.from_period(
        merge_report_periods(terms.values()),
        weeks=[
            WeekRatesResponse.from_counts(
                weeks.get(monday, GenderCounts()), gap_flag_pts, start_date=monday
            )
            for monday in _fill_week_gaps(weeks)
        ],
        weekdays=[
            WeekdayRatesResponse.from_counts(counts, gap_flag_pts, weekday=weekday)
            for weekday, counts in sorted(weekdays.items())
        ],
    )


def _fill_week_gaps(mondays: Collection[date]) -> list[date]:
    if not mondays:
        return []
    first_monday = min(mondays)
    week_count = (max(mondays) - first_monday).days // 7 + 1
    return [first_monday + timedelta(weeks=index) for index in range(week_count)]
