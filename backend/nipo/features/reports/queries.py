"""The classes and dates that a report covers, and the sums that several reports share."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, and_, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import build_class_scope, has_class_permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import ColumnTypes
from nipo.database.session import db
from nipo.errors import ForbiddenError
from nipo.features.aggregates.queries import (
    CLASS_DAY_SUMS,
    fetch_terms_by_school_id,
    sum_class_days,
)
from nipo.features.aggregates.rules import GenderCounts
from nipo.features.reports.rules import (
    ReportPeriod,
    align_terms,
    extend_term_to_next_start,
    merge_report_periods,
    resolve_report_period,
)
from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    START_DATE,
    build_range_parameters,
)
from nipo.features.timetable.roll_coverage.queries import count_expected_rolls
from nipo.features.timetable.slot_counts.queries import IS_COUNTED_CLASS, build_class_parameters
from nipo.integrations.clock import get_today
from nipo.models import AttendanceRecord, ClassDay, ClassGroup, School
from nipo.rules.enums import Period
from nipo.rules.grouping import group_by_key
from nipo.rules.periods import DateRange

KeyT = TypeVar("KeyT")


@dataclass(frozen=True)
class ReportScope:
    """Schools that share their dates in a report. A report runs each query once for each scope."""

    schools: list[School]
    dates: DateRange
    # None for all the schools' classes. Row policies alone would add a teacher's own children and
    # former lessons to their counts.
    class_ids: Sequence[UUID] | None

    @property
    def school_ids(self) -> list[UUID]:
        return [school.id for school in self.schools]

    @property
    def class_condition(self) -> ColumnElement[bool]:
        if self.class_ids is None:
            return ClassGroup.school_id.in_(self.school_ids)
        return ClassGroup.id.in_(self.class_ids)

    @property
    def parameters(self) -> dict[str, object]:
        """For a constant statement with IS_COUNTED_CLASS, START_DATE and END_DATE."""
        range_parameters = build_range_parameters(self.schools, self.dates)
        return range_parameters | build_class_parameters(self.class_ids)

    def select_class_ids(self) -> Select[UUID]:
        return select(ClassGroup.id).where(self.class_condition)

    def build_date_condition(self, column: SQLColumnExpression[date | None]) -> ColumnElement[bool]:
        return column.between(self.dates.start_date, self.dates.end_date)

    def build_class_day_condition(self) -> ColumnElement[bool]:
        return ClassDay.class_id.in_(self.select_class_ids()) & self.build_date_condition(
            ClassDay.date
        )


def build_report_scopes(
    caller: Caller, dates_by_school: Mapping[School, DateRange]
) -> list[ReportScope]:
    schools_by_dates = group_by_key((dates, school) for school, dates in dates_by_school.items())
    return [
        ReportScope(schools, dates, _find_permitted_class_ids(caller, schools))
        for dates, schools in schools_by_dates.items()
    ]


def _find_permitted_class_ids(caller: Caller, schools: Iterable[School]) -> Sequence[UUID] | None:
    """Return None when the caller may read the reports of all the schools' classes."""
    school_ids = {school.id for school in schools}
    if school_ids.issubset(caller.list_school_ids(Permission.READ_CLASS_REPORTS)):
        return None
    is_permitted = build_class_scope(caller, Permission.READ_CLASS_REPORTS)
    statement = select(ClassGroup.id).where(is_permitted, ClassGroup.school_id.in_(school_ids))
    return db.session.scalars(statement).all()


def require_compared_schools(caller: Caller, school_id: UUID | None) -> list[School]:
    if school_id is None and caller.list_school_ids(Permission.COMPARE_SCHOOLS):
        return caller.require_schools(None, Permission.COMPARE_SCHOOLS)
    return caller.require_schools(school_id, Permission.READ_SCHOOL_REPORTS)


def get_min_gap_threshold(schools: Collection[School]) -> int:
    """Return the gap_flag_pts that applies to rates pooled over schools."""
    return min(school.gap_flag_pts for school in schools)


@dataclass(frozen=True)
class ReportPeriods:
    """by_school omits a school that has no term to compare with those of the others."""

    span: ReportPeriod
    by_school: dict[School, ReportPeriod]

    @property
    def dates_by_school(self) -> dict[School, DateRange]:
        return {school: period.dates for school, period in self.by_school.items()}

    def extend_to_next_terms(self) -> dict[School, DateRange]:
        """Return each school's term with the holiday that follows it."""
        return {
            school: extend_term_to_next_start(term, get_today(school.timezone))
            for school, term in self.by_school.items()
        }


def get_report_periods(
    schools: Sequence[School], period: Period, day: date | None
) -> ReportPeriods:
    """Return the schools' periods at day, which defaults to today."""
    school_ids = [school.id for school in schools]
    terms = fetch_terms_by_school_id(school_ids)
    first_roll_date = None if period is Period.TERM else _find_first_roll_date(school_ids)

    def resolve_period(school: School, school_day: date | None) -> ReportPeriod:
        today = get_today(school.timezone)
        return resolve_report_period(
            period,
            school_day or today,
            terms=terms[school.id],
            today=today,
            first_roll_date=first_roll_date,
        )

    if period is not Period.TERM or len(schools) == 1:
        periods = {school: resolve_period(school, day) for school in schools}
        return ReportPeriods(merge_report_periods(periods.values()), periods)

    today = max(get_today(school.timezone) for school in schools)
    calendars = [terms[school_id] for school_id in school_ids]
    span, aligned_terms = align_terms(calendars, day or today, today=today)
    periods = {
        school: resolve_period(school, term.start_date)
        for school, term in zip(schools, aligned_terms, strict=True)
        if term
    }
    return ReportPeriods(span, periods)


def _find_first_roll_date(school_ids: Collection[UUID]) -> date | None:
    # One index lookup per class.
    first_date = (
        select(ClassDay.date)
        .where(ClassDay.class_id == ClassGroup.id)
        .order_by(ClassDay.date)
        .limit(1)
    )
    return db.session.scalar(
        select(func.min(first_date.scalar_subquery()))
        .select_from(ClassGroup)
        .where(ClassGroup.school_id.in_(school_ids))
    )


def sum_reported_days(
    key: SQLColumnExpression[KeyT], scopes: Iterable[ReportScope]
) -> dict[KeyT, GenderCounts]:
    """Return the counts of each key that has a roll."""
    return sum_class_days(key, [scope.build_class_day_condition() for scope in scopes])


class RollTotals(NamedTuple):
    roll_count: int = 0
    gender_counts: GenderCounts = GenderCounts()


_SELECT_ROLL_TOTALS = (
    select(ClassGroup.school_id, func.sum(ClassDay.roll_count), *CLASS_DAY_SUMS)
    .join(ClassDay, ClassDay.class_id == ClassGroup.id)
    .where(IS_COUNTED_CLASS, ClassDay.date.between(START_DATE, END_DATE))
    .group_by(ClassGroup.school_id)
)


# The scope holds only permitted classes, and a policy check for each row doubles the time.
@bypass_row_policies()
def sum_rolls_by_school(scopes: Iterable[ReportScope]) -> defaultdict[UUID, RollTotals]:
    totals = {
        school_id: RollTotals(roll_count, GenderCounts(*counts))
        for scope in scopes
        for school_id, roll_count, *counts in db.session.execute(
            _SELECT_ROLL_TOTALS, scope.parameters
        )
    }
    return defaultdict(RollTotals, totals)


def count_expected_rolls_by_school(scopes: Iterable[ReportScope]) -> dict[UUID, int]:
    """A roll that was taken early or on an unscheduled day counts as expected too."""
    counts: dict[UUID, int] = {}
    for scope in scopes:
        counts |= count_expected_rolls(scope.schools, scope.dates, scope.class_ids)
    return counts


def get_reported_class(
    caller: Caller, class_id: UUID, school_id: UUID | None = None
) -> tuple[ClassGroup, School]:
    """Return the class and its school if the caller may read the class's reports."""
    class_group = get_entity(ClassGroup, class_id, school_id=school_id)
    school = caller.require_member(class_group.school_id, Permission.READ_CLASS_REPORTS).school
    if not has_class_permission(caller, Permission.READ_CLASS_REPORTS, class_id):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")
    return class_group, school


def fetch_class_records(
    statement: Select[*ColumnTypes], class_group: ClassGroup, dates: DateRange
) -> Sequence[Row[*ColumnTypes]]:
    """Execute statement, which selects from AttendanceRecord, over the class's records in dates."""
    statement = statement.where(
        AttendanceRecord.class_id == class_group.id,
        AttendanceRecord.date.between(dates.start_date, dates.end_date),
    )
    return db.session.execute(statement).all()


def fetch_counts_by_date(class_group: ClassGroup, dates: DateRange) -> dict[date, GenderCounts]:
    """Return the class's counts on each of dates that has a roll."""
    is_in_dates = ClassDay.date.between(dates.start_date, dates.end_date)
    return sum_class_days(ClassDay.date, [and_(ClassDay.class_id == class_group.id, is_in_dates)])
