"""Per-pupil aggregates of attendance days."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import asdict, astuple, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import (
    Date,
    Executable,
    Integer,
    ScalarSelect,
    Uuid,
    column,
    func,
    select,
    values,
)
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.models import AttendanceDay, Pupil
from nipo.queries.parameters import END_DATE, PUPIL_IDS, START_DATE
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


# The aggregates of AttendanceDay, in the field order of PupilCounts.
_TERM_COUNTS = (
    func.count(),
    func.sum(AttendanceDay.record_count),
    func.sum(AttendanceDay.absent_count),
)
_WINDOW_COUNTS = (
    func.sum(AttendanceDay.record_count),
    func.sum(AttendanceDay.absent_count),
    func.sum(AttendanceDay.unexcused_count),
    func.count().filter(IS_ABSENT_DAY),
)

_SELECT_GROUPED_DAYS = (
    select(AttendanceDay.pupil_id)
    .where(
        AttendanceDay.pupil_id.in_(PUPIL_IDS),
        AttendanceDay.date.between(START_DATE, END_DATE),
    )
    .group_by(AttendanceDay.pupil_id)
)
# One statement per period is faster than one that filters each aggregate by date.
_SELECT_TERM_COUNTS = _SELECT_GROUPED_DAYS.add_columns(*_TERM_COUNTS)
_SELECT_WINDOW_COUNTS = _SELECT_GROUPED_DAYS.add_columns(*_WINDOW_COUNTS)


def count_pupil_attendance(
    pupil_ids: Collection[UUID], term: DateRange, window: DateRange
) -> dict[UUID, PupilCounts]:
    """Return the counts of every pupil in pupil_ids, with zeros for one who has no records."""
    term_counts = _fetch_counts(_SELECT_TERM_COUNTS, pupil_ids, term)
    window_counts = _fetch_counts(_SELECT_WINDOW_COUNTS, pupil_ids, window)
    return {
        pupil_id: PupilCounts(*term_counts[pupil_id], *window_counts[pupil_id])
        for pupil_id in pupil_ids
    }


def _fetch_counts(
    statement: Executable, pupil_ids: Collection[UUID], dates: DateRange
) -> defaultdict[UUID, list[int]]:
    rows = db.session.execute(statement, {"pupil_ids": list(pupil_ids)} | asdict(dates))
    aggregate_count = len(rows.keys()) - 1
    zero_counts = [0] * aggregate_count
    return defaultdict(lambda: zero_counts, {pupil_id: counts for pupil_id, *counts in rows.all()})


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
    term_counts = (func.coalesce(count.filter(in_term), 0) for count in _TERM_COUNTS)
    window_counts = (func.coalesce(count.filter(in_window), 0) for count in _WINDOW_COUNTS)
    rows = db.session.execute(
        select(period.c.item_index, *term_counts, *window_counts)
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
