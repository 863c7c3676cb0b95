"""The classes and dates that a report covers.

A report's statement is built once, over SCHOOL_IDS, START_DATE and END_DATE.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import (
    Row,
    Select,
    SQLColumnExpression,
    and_,
    func,
    or_,
    select,
)

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.scopes import IS_CLASS_IN_STAFF_SCOPE
from nipo.database.parameters import END_DATE, SCHOOL_IDS, START_DATE
from nipo.database.session import ColumnTypes, execute_core
from nipo.errors import ForbiddenError
from nipo.features.aggregates.queries import fetch_terms_by_school_id
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts
from nipo.features.reports.rules import ReportPeriod, select_report_period
from nipo.features.timetable.expected_rolls.queries import RollCoverage, count_expected_rolls
from nipo.integrations.clock import get_today
from nipo.models import AttendanceRecord, ClassDay, ClassGroup, Enrollment, School
from nipo.rules.enums import STAFF_ROLES, SUPERVISOR_ROLES, Period
from nipo.rules.periods import DateRange

# Row policies alone would add a teacher's own children and former lessons to their figures.
IS_REPORTED_CLASS = and_(ClassGroup.school_id.in_(SCHOOL_IDS), IS_CLASS_IN_STAFF_SCOPE)
REPORTED_CLASS_IDS = select(ClassGroup.id).where(IS_REPORTED_CLASS)
IS_ENROLLED_IN_PERIOD = and_(
    or_(Enrollment.start_date.is_(None), Enrollment.start_date <= END_DATE),
    or_(Enrollment.end_date.is_(None), Enrollment.end_date > START_DATE),
)


def list_reported_class_ids(schools: Collection[School]) -> Sequence[UUID]:
    parameters = {"school_ids": [school.id for school in schools]}
    return execute_core(REPORTED_CLASS_IDS, parameters).scalars().all()


def get_lowest_gap_threshold(schools: Collection[School]) -> int:
    """Return the gap_flag_pts that applies to figures pooled over schools."""
    return min(school.gap_flag_pts for school in schools)


def get_report_periods(
    schools: Collection[School], period: Period, day: date | None
) -> dict[UUID, ReportPeriod]:
    """Return each school's period that holds day, which defaults to the school's today."""
    terms = fetch_terms_by_school_id([school.id for school in schools])

    periods = {}
    for school in schools:
        today = get_today(school.timezone)
        periods[school.id] = select_report_period(
            period, day or today, terms=terms[school.id], today=today
        )
    return periods


def get_period_dates(periods: Mapping[UUID, ReportPeriod]) -> dict[UUID, DateRange]:
    return {school_id: period.dates for school_id, period in periods.items()}


def group_school_ids_by_dates(
    dates_by_school_id: Mapping[UUID, DateRange],
) -> dict[DateRange, list[UUID]]:
    groups: defaultdict[DateRange, list[UUID]] = defaultdict(list)
    for school_id, dates in dates_by_school_id.items():
        groups[dates].append(school_id)
    return groups


def fetch_report_rows(
    statement: Select[*ColumnTypes], dates_by_school_id: Mapping[UUID, DateRange]
) -> Iterator[Row[*ColumnTypes]]:
    """Execute statement once for each group of schools that share their dates."""
    for dates, school_ids in group_school_ids_by_dates(dates_by_school_id).items():
        yield from execute_core(
            statement,
            {"school_ids": school_ids, "start_date": dates.start_date, "end_date": dates.end_date},
        )


KeyT = TypeVar("KeyT")


IS_REPORTED_DAY = and_(
    ClassDay.class_id.in_(REPORTED_CLASS_IDS), ClassDay.date.between(START_DATE, END_DATE)
)


def _select_sums(key: SQLColumnExpression[KeyT]) -> Select[KeyT, int, int, int, int]:
    return (
        select(
            key,
            func.sum(ClassDay.girls_record_count),
            func.sum(ClassDay.girls_absent_count),
            func.sum(ClassDay.boys_record_count),
            func.sum(ClassDay.boys_absent_count),
        )
        .where(IS_REPORTED_DAY)
        .group_by(key)
    )


SUMS_BY_SCHOOL = _select_sums(ClassDay.school_id)
SUMS_BY_CLASS = _select_sums(ClassDay.class_id)
SUMS_BY_DATE = _select_sums(ClassDay.date)


def sum_class_days(
    statement: Select[KeyT, int, int, int, int], dates_by_school_id: Mapping[UUID, DateRange]
) -> dict[KeyT, GenderCounts]:
    """Return the counts of each key that has a roll."""
    rows = fetch_report_rows(statement, dates_by_school_id)
    return group_gender_counts((key, GenderCounts(*sums)) for key, *sums in rows)


def get_reported_class(
    caller: Caller, class_id: UUID, school_id: UUID | None = None
) -> tuple[ClassGroup, School]:
    """Return the class and its school if the caller may read the class's figures."""
    class_group = get_entity(ClassGroup, class_id, school_id=school_id)
    school = caller.require_role(class_group.school_id, *STAFF_ROLES).school
    if class_id not in list_reported_class_ids([school]):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")
    return class_group, school


def fetch_class_records(
    statement: Select[*ColumnTypes], class_group: ClassGroup, dates: DateRange
) -> Sequence[Row[*ColumnTypes]]:
    """Execute statement, which selects from AttendanceRecord, over the class's records in dates."""
    statement = statement.where(
        AttendanceRecord.class_id == class_group.id,
        AttendanceRecord.date.between(START_DATE, END_DATE),
    )
    return list(fetch_report_rows(statement, {class_group.school_id: dates}))


def list_roll_dates(class_group: ClassGroup, dates: DateRange) -> list[date]:
    statement = (
        select(ClassDay.date)
        .where(ClassDay.class_id == class_group.id, ClassDay.date.between(START_DATE, END_DATE))
        .order_by(ClassDay.date)
    )
    return [day for (day,) in fetch_report_rows(statement, {class_group.school_id: dates})]


def count_reported_rolls(
    caller: Caller, schools: Collection[School], dates_by_school_id: Mapping[UUID, DateRange]
) -> dict[UUID, RollCoverage]:
    is_supervisor = all(caller.has_role(school.id, *SUPERVISOR_ROLES) for school in schools)
    class_ids = None if is_supervisor else list_reported_class_ids(schools)
    counts: dict[UUID, RollCoverage] = {}
    for dates, school_ids in group_school_ids_by_dates(dates_by_school_id).items():
        group = [school for school in schools if school.id in school_ids]
        counts |= count_expected_rolls(group, dates, class_ids)
    return counts
