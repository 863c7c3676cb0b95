"""The classes and dates that a report covers.

A report's statement is built once, over SCHOOL_IDS, START_DATE and END_DATE.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import (
    Row,
    Select,
    and_,
    or_,
    select,
)

from nipo.access.scopes import IS_CLASS_IN_STAFF_SCOPE
from nipo.database.parameters import END_DATE, SCHOOL_IDS, START_DATE
from nipo.database.session import ColumnTypes, execute_core
from nipo.features.aggregates.queries_terms import fetch_terms_by_school_id
from nipo.features.reports.rules import ReportPeriod, select_report_period
from nipo.integrations.clock import get_today
from nipo.models import ClassGroup, Enrollment, School
from nipo.rules.enums import Period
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
