"""Aggregates of attendance records and class days, and the terms over which they are taken."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select

from nipo.database.session import db
from nipo.features.aggregates.rules import GenderCounts, group_gender_counts
from nipo.models import AttendanceRecord, ClassDay, RecordedClass, Roll, Term
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange

IS_ABSENT = AttendanceRecord.status == AttendanceStatus.ABSENT
_IS_LATE = AttendanceRecord.status == AttendanceStatus.LATE
IS_RECORD_OF_ROLL = and_(
    AttendanceRecord.class_id == Roll.class_id,
    AttendanceRecord.date == Roll.date,
    AttendanceRecord.slot_id == Roll.slot_id,
)

RECORD_COUNT = func.count().label("record_count")
ABSENT_COUNT = func.count().filter(IS_ABSENT).label("absent_count")
EXCUSED_COUNT = func.count().filter(IS_ABSENT, AttendanceRecord.excused).label("excused_count")
UNEXCUSED_COUNT = func.count().filter(IS_ABSENT, ~AttendanceRecord.excused).label("unexcused_count")
LATE_COUNT = func.count().filter(_IS_LATE).label("late_count")


CLASS_DAY_SUMS = [func.sum(getattr(ClassDay, name)) for name in GenderCounts._fields]

KeyT = TypeVar("KeyT")


def build_pupil_record_condition(
    pupil_ids: Collection[UUID] | Select[UUID],
) -> ColumnElement[bool]:
    # The classes lead to the records' primary key.
    class_ids = select(RecordedClass.class_id).where(RecordedClass.pupil_id.in_(pupil_ids))
    return and_(AttendanceRecord.class_id.in_(class_ids), AttendanceRecord.pupil_id.in_(pupil_ids))


def sum_class_days(
    key: SQLColumnExpression[KeyT], conditions: Iterable[ColumnElement[bool]]
) -> dict[KeyT, GenderCounts]:
    """Sum by key the ClassDay rows that match one of conditions, which are disjoint."""
    statement = select(key, *CLASS_DAY_SUMS).group_by(key)
    return group_gender_counts(
        (row[0], GenderCounts(*row[1:]))
        for condition in conditions
        for row in db.session.execute(statement.where(condition))
    )


def fetch_terms_by_school_id(school_ids: Sequence[UUID]) -> defaultdict[UUID, list[DateRange]]:
    terms = defaultdict(list)
    statement = select(Term.school_id, Term.start_date, Term.end_date)
    for school_id, *dates in db.session.execute(statement.where(Term.school_id.in_(school_ids))):
        terms[school_id].append(DateRange(*dates))
    return terms


def list_term_ranges(school_id: UUID) -> list[DateRange]:
    return fetch_terms_by_school_id([school_id])[school_id]
