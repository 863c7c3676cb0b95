"""Sums of the counts that are stored on each roll."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from nipo.models import Roll
from nipo.queries.report_scope import IS_REPORTED_ROLL, fetch_report_rows
from nipo.rules.gender_counts import GenderCounts, group_gender_counts
from nipo.rules.periods import DateRange

KeyT = TypeVar("KeyT")


def _select_roll_sums(key: SQLColumnExpression[KeyT]) -> Select[KeyT, int, int, int, int]:
    return select(
        key,
        func.sum(Roll.girls_record_count),
        func.sum(Roll.girls_absent_count),
        func.sum(Roll.boys_record_count),
        func.sum(Roll.boys_absent_count),
    ).where(IS_REPORTED_ROLL)


SUMS_BY_SCHOOL = _select_roll_sums(Roll.school_id).group_by(Roll.school_id)
# Grouping by a prefix of the primary key avoids a sort.
SUMS_BY_CLASS = _select_roll_sums(Roll.class_id).group_by(Roll.school_id, Roll.class_id)
SUMS_BY_DATE = _select_roll_sums(Roll.date).group_by(Roll.date)


def sum_roll_counts(
    statement: Select[KeyT, int, int, int, int], dates_by_school_id: Mapping[UUID, DateRange]
) -> dict[KeyT, GenderCounts]:
    """Return the counts of each key that has a roll."""
    rows = fetch_report_rows(statement, dates_by_school_id)
    return group_gender_counts((key, GenderCounts(*sums)) for key, *sums in rows)
