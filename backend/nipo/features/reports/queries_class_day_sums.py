"""Sums of the ClassDay counts that a report covers, by school, class or date."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, and_, func, select

from nipo.database.parameters import END_DATE, START_DATE
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts
from nipo.features.reports.queries import REPORTED_CLASS_IDS, fetch_report_rows
from nipo.models import ClassDay
from nipo.rules.periods import DateRange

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
