"""Girls' and boys' attendance by class."""

from collections.abc import Collection
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.parameters import END_DATE
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts, sum_gender_counts
from nipo.features.pupils.queries import PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import (
    IS_ENROLLED_IN_PERIOD,
    IS_REPORTED_CLASS,
    REPORTED_CLASS_IDS,
    SUMS_BY_CLASS,
    SUMS_BY_DATE,
    fetch_report_rows,
    get_lowest_gap_threshold,
    get_period_dates,
    get_report_periods,
    sum_class_days,
)
from nipo.features.reports.rules import merge_report_periods
from nipo.features.reports.schemas import (
    AttendanceTrendResponse,
    ClassGenderRatesResponse,
    GenderAnalysisResponse,
    GenderRatesResponse,
    PeriodReportQuery,
    TermReportQuery,
    WeekdayRatesResponse,
    WeekRatesResponse,
)
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, Pupil, Roll
from nipo.rules.enums import STAFF_ROLES, Period
from nipo.rules.periods import get_week_range

_SELECT_CLASSES = (
    select(
        ClassGroup.id,
        ClassGroup.school_id,
        ClassGroup.name,
        exists().where(
            Roll.school_id == ClassGroup.school_id,
            Roll.class_id == ClassGroup.id,
            Roll.date <= END_DATE,
        ),
    )
    .where(IS_REPORTED_CLASS)
    .order_by(ClassGroup.sort_key, ClassGroup.id)
)

_later_enrollment = aliased(Enrollment)
# Counts a pupil who left the class and returned once, in half the time of a DISTINCT.
_IS_LAST_ENROLLMENT_IN_CLASS = or_(
    Enrollment.end_date.is_(None),
    ~exists().where(
        _later_enrollment.class_id == Enrollment.class_id,
        _later_enrollment.pupil_id == Enrollment.pupil_id,
        _later_enrollment.start_date > func.coalesce(Enrollment.start_date, date.min),
        _later_enrollment.start_date <= END_DATE,
    ),
)
_SELECT_GROUP_SIZES = (
    select(Enrollment.class_id, *PUPIL_COUNTS_BY_GENDER)
    .join(Pupil, Pupil.id == Enrollment.pupil_id)
    .where(Enrollment.class_id.in_(REPORTED_CLASS_IDS))
    .where(IS_ENROLLED_IN_PERIOD, _IS_LAST_ENROLLMENT_IN_CLASS)
    .group_by(Enrollment.class_id)
)


def get_gender_analysis(caller: Caller, query: PeriodReportQuery) -> GenderAnalysisResponse:
    schools = caller.require_schools(query.school_id, *STAFF_ROLES)
    schools_by_id = {school.id: school for school in schools}
    periods = get_report_periods(schools, query.period, query.date)
    dates = get_period_dates(periods)
    counts = sum_class_days(SUMS_BY_CLASS, dates)
    # A teacher cannot read a pupil who has left the class, yet the class's rates include them.
    with bypass_row_policies():
        group_sizes = {
            class_id: (girls_count, boys_count)
            for class_id, girls_count, boys_count in fetch_report_rows(_SELECT_GROUP_SIZES, dates)
        }

    classes = []
    for class_id, school_id, name, has_started in fetch_report_rows(_SELECT_CLASSES, dates):
        school = schools_by_id[school_id]
        # A class's first pupils have no start date, which would list it in every earlier period.
        is_active = has_started or dates[school_id].end_date >= get_today(school.timezone)
        if class_id in counts or (is_active and class_id in group_sizes):
            girls_count, boys_count = group_sizes.get(class_id, (0, 0))
            classes.append(
                ClassGenderRatesResponse.from_counts(
                    counts.get(class_id, GenderCounts()),
                    school.gap_flag_pts,
                    class_id=class_id,
                    class_name=name,
                    girls_count=girls_count,
                    boys_count=boys_count,
                )
            )
    classes.sort(key=lambda row: (row.gender_gap is None, -abs(row.gender_gap or Decimal())))

    return GenderAnalysisResponse.from_period(
        merge_report_periods(periods.values()),
        classes=classes,
        overall_rates=GenderRatesResponse.from_counts(
            sum_gender_counts(counts.values()), get_lowest_gap_threshold(schools)
        ),
    )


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
