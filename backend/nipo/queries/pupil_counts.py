"""Per-pupil aggregates of attendance days."""

from collections.abc import Collection, Sequence
from dataclasses import astuple, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    bindparam,
    column,
    func,
    select,
    values,
)
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.models import AttendanceDay, Pupil
from nipo.rules.periods import DateRange
from nipo.rules.pupil_counts import PupilCounts

# A day counts as absent when at least half of its records are unexcused absences.
IS_ABSENT_DAY = AttendanceDay.unexcused_count * 2 >= AttendanceDay.record_count


@dataclass(frozen=True)
class CountedPeriods:
    """The term and the alert window over which one pupil's attendance is counted."""

    pupil_id: UUID
    term: DateRange
    window: DateRange


def _sum_where(
    count_column: SQLColumnExpression[int], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(count_column).filter(condition), 0)


def _build_count_columns(
    in_term: ColumnElement[bool], in_window: ColumnElement[bool]
) -> list[ColumnElement[int]]:
    """Return the aggregates of AttendanceDay in the field order of PupilCounts."""
    return [
        func.count().filter(in_term),
        _sum_where(AttendanceDay.record_count, in_term),
        _sum_where(AttendanceDay.absent_count, in_term),
        _sum_where(AttendanceDay.record_count, in_window),
        _sum_where(AttendanceDay.absent_count, in_window),
        _sum_where(AttendanceDay.unexcused_count, in_window),
        func.count().filter(in_window, IS_ABSENT_DAY),
    ]


_SELECT_PUPIL_COUNTS = (
    select(
        AttendanceDay.pupil_id,
        *_build_count_columns(
            AttendanceDay.date.between(bindparam("term_start"), bindparam("term_end")),
            AttendanceDay.date.between(bindparam("window_start"), bindparam("window_end")),
        ),
    )
    .where(
        AttendanceDay.pupil_id.in_(bindparam("pupil_ids", expanding=True)),
        AttendanceDay.date >= bindparam("first_date"),
    )
    .group_by(AttendanceDay.pupil_id)
)


def count_pupil_attendance(
    pupil_ids: Collection[UUID], term: DateRange, window: DateRange
) -> dict[UUID, PupilCounts]:
    """Return the counts of every pupil in pupil_ids, with zeros for one who has no records."""
    parameters = {
        "pupil_ids": list(pupil_ids),
        "term_start": term.start_date,
        "term_end": term.end_date,
        "window_start": window.start_date,
        "window_end": window.end_date,
        "first_date": min(term.start_date, window.start_date),
    }
    rows = db.session.execute(_SELECT_PUPIL_COUNTS, parameters)
    counts = {pupil_id: PupilCounts(*row_counts) for pupil_id, *row_counts in rows}
    return dict.fromkeys(pupil_ids, PupilCounts()) | counts


def count_attendance_in_periods(periods: Sequence[CountedPeriods]) -> list[PupilCounts]:
    """Return the counts for each item of periods, which is not empty, in one query."""
    bound_names = ("term_start", "term_end", "window_start", "window_end")
    period = (
        values(
            column("item_index", Integer),
            column("pupil_id", Uuid),
            *(column(name, Date) for name in bound_names),
        )
        .data(
            [
                (index, item.pupil_id, *astuple(item.term), *astuple(item.window))
                for index, item in enumerate(periods)
            ]
        )
        .cte("period")
    )
    in_term = AttendanceDay.date.between(period.c.term_start, period.c.term_end)
    in_window = AttendanceDay.date.between(period.c.window_start, period.c.window_end)
    rows = db.session.execute(
        select(period.c.item_index, *_build_count_columns(in_term, in_window))
        .join_from(period, AttendanceDay, AttendanceDay.pupil_id == period.c.pupil_id)
        .group_by(period.c.item_index)
    )
    counts = {index: PupilCounts(*row_counts) for index, *row_counts in rows}
    return [counts.get(index, PupilCounts()) for index in range(len(periods))]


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
