"""Per-pupil aggregates of attendance days."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.models import AttendanceDay, Pupil
from nipo.rules.periods import DateRange
from nipo.rules.pupil_counts import PupilCounts

# A day counts as absent when at least half of its records are unexcused absences.
IS_ABSENT_DAY = AttendanceDay.unexcused_count * 2 >= AttendanceDay.record_count


def count_pupil_attendance(
    pupil_ids: Collection[UUID], term: DateRange, window: DateRange
) -> dict[UUID, PupilCounts]:
    """Return the counts of every pupil in pupil_ids, with zeros for one who has no records."""
    in_term = AttendanceDay.date.between(term.start_date, term.end_date)
    in_window = AttendanceDay.date.between(window.start_date, window.end_date)
    rows = db.session.execute(
        select(
            AttendanceDay.pupil_id,
            func.count().filter(in_term),
            _sum_where(AttendanceDay.record_count, in_term),
            _sum_where(AttendanceDay.absent_count, in_term),
            _sum_where(AttendanceDay.record_count, in_window),
            _sum_where(AttendanceDay.absent_count, in_window),
            _sum_where(AttendanceDay.unexcused_count, in_window),
            func.count().filter(in_window, IS_ABSENT_DAY),
        )
        .where(
            AttendanceDay.pupil_id.in_(pupil_ids),
            AttendanceDay.date >= min(term.start_date, window.start_date),
        )
        .group_by(AttendanceDay.pupil_id)
    )
    counts = {pupil_id: PupilCounts(*values) for pupil_id, *values in rows}
    return dict.fromkeys(pupil_ids, PupilCounts()) | counts


def select_consecutive_absent_day_count() -> ScalarSelect[int]:
    """Count the recorded days after the last attended day of the enclosing query's Pupil."""
    last_attended_date = (
        select(AttendanceDay.date)
        .where(AttendanceDay.pupil_id == Pupil.id, ~IS_ABSENT_DAY)
        .order_by(AttendanceDay.date.desc())
        .limit(1)
        .correlate(Pupil)
        .scalar_subquery()
    )
    later_day = aliased(AttendanceDay)
    return (
        select(func.count())
        .where(
            later_day.pupil_id == Pupil.id,
            later_day.date > func.coalesce(last_attended_date, date.min),
        )
        .correlate(Pupil)
        .scalar_subquery()
    )


def _sum_where(
    column: SQLColumnExpression[int], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(column).filter(condition), 0)
