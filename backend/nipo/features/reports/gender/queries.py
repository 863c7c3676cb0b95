"""Girls' and boys' attendance by class, by week and by weekday."""

from collections.abc import Collection, Iterator, Mapping
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts, sum_gender_counts
from nipo.features.pupils.queries import PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import (
    ReportScope,
    build_report_scopes,
    get_min_gap_threshold,
    get_report_periods,
    sum_reported_days,
)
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
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.integrations.clock import get_today
from nipo.models import ClassDay, ClassGroup, Enrollment, Pupil
from nipo.rules.enums import Period
from nipo.rules.periods import get_week_range

_later_enrollment = aliased(Enrollment)


def get_gender_analysis(caller: Caller, query: PeriodReportQuery) -> GenderAnalysisResponse:
    schools = caller.require_schools(query.school_id, Permission.READ_CLASS_REPORTS)
    periods = get_report_periods(schools, query.period, query.date)
    scopes = build_report_scopes(caller, periods.dates_by_school)
    counts = sum_reported_days(ClassDay.class_id, scopes)

    classes = [rates for scope in scopes for rates in _generate_class_rates(scope, counts)]
    classes.sort(key=lambda row: (row.gender_gap is None, -abs(row.gender_gap or Decimal())))
    return GenderAnalysisResponse.from_period(
        periods.span,
        classes=classes,
        overall_rates=GenderRatesResponse.from_counts(
            sum_gender_counts(counts.values()), get_min_gap_threshold(schools)
        ),
    )


def _generate_class_rates(
    scope: ReportScope, counts: Mapping[UUID, GenderCounts]
) -> Iterator[ClassGenderRatesResponse]:
    schools = {school.id: school for school in scope.schools}
    pupil_counts = _count_pupils_by_class(scope)
    has_roll = exists().where(
        ClassDay.class_id == ClassGroup.id, ClassDay.date <= scope.dates.end_date
    )
    classes = db.session.execute(
        select(ClassGroup.id, ClassGroup.school_id, ClassGroup.name, ClassGroup.year, has_roll)
        .where(scope.class_condition)
        .order_by(ClassGroup.sort_key, ClassGroup.id)
    )
    for class_id, school_id, name, year, has_started in classes:
        school = schools[school_id]
        # A class's first pupils have no start date, which would list it in every earlier period.
        is_active = has_started or scope.dates.end_date >= get_today(school.timezone)
        if class_id in counts or (is_active and class_id in pupil_counts):
            girls_count, boys_count = pupil_counts.get(class_id, (0, 0))
            yield ClassGenderRatesResponse.from_counts(
                counts.get(class_id, GenderCounts()),
                school.gap_flag_pts,
                class_id=class_id,
                class_name=name,
                class_year=year,
                girls_count=girls_count,
                boys_count=boys_count,
            )


# A teacher cannot read a pupil who has left the class, yet the class's rates include them.
@bypass_row_policies()
def _count_pupils_by_class(scope: ReportScope) -> dict[UUID, tuple[int, int]]:
    """Return the numbers of girls and boys who were enrolled on at least one date."""
    # Counts a pupil who left the class and returned once, in half the time of a DISTINCT.
    has_later_enrollment = exists().where(
        _later_enrollment.class_id == Enrollment.class_id,
        _later_enrollment.pupil_id == Enrollment.pupil_id,
        _later_enrollment.start_date > func.coalesce(Enrollment.start_date, date.min),
        _later_enrollment.start_date <= scope.dates.end_date,
    )
    rows = db.session.execute(
        select(Enrollment.class_id, *PUPIL_COUNTS_BY_GENDER)
        .join(Pupil, Pupil.id == Enrollment.pupil_id)
        .where(
            Enrollment.class_id.in_(scope.select_class_ids()),
            build_enrolled_condition(scope.dates.start_date, scope.dates.end_date),
            or_(Enrollment.end_date.is_(None), ~has_later_enrollment),
        )
        .group_by(Enrollment.class_id)
    )
    return {class_id: (girls_count, boys_count) for class_id, girls_count, boys_count in rows}


def get_attendance_trend(caller: Caller, query: TermReportQuery) -> AttendanceTrendResponse:
    schools = caller.require_schools(query.school_id, Permission.READ_CLASS_REPORTS)
    terms = get_report_periods(schools, Period.TERM, query.date)
    gap_flag_pts = get_min_gap_threshold(schools)

    scopes = build_report_scopes(caller, terms.dates_by_school)
    days = sum_reported_days(ClassDay.date, scopes).items()
    weeks = group_gender_counts((get_week_range(day).start_date, counts) for day, counts in days)
    weekdays = group_gender_counts((day.isoweekday(), counts) for day, counts in days)

    return AttendanceTrendResponse.from_period(
        terms.span,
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
