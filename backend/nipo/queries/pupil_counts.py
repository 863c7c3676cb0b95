"""Per-pupil aggregates of attendance days."""

from collections.abc import Mapping, Sequence
from dataclasses import astuple, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import (
    Date,
    FunctionElement,
    FunctionFilter,
    Integer,
    ScalarSelect,
    Select,
    Uuid,
    bindparam,
    column,
    func,
    select,
    values,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased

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


# Each column of Pupil with its aggregate of AttendanceDay, in the field order of PupilCounts.
CountAggregates = Mapping[InstrumentedAttribute[int], FunctionElement[int] | FunctionFilter[int]]
TERM_COUNTS: CountAggregates = {
    Pupil.term_day_count: func.count(),
    Pupil.term_record_count: func.sum(AttendanceDay.record_count),
    Pupil.term_absent_count: func.sum(AttendanceDay.absent_count),
}
WINDOW_COUNTS: CountAggregates = {
    Pupil.window_record_count: func.sum(AttendanceDay.record_count),
    Pupil.window_absent_count: func.sum(AttendanceDay.absent_count),
    Pupil.window_unexcused_count: func.sum(AttendanceDay.unexcused_count),
    Pupil.window_absent_day_count: func.count().filter(IS_ABSENT_DAY),
}


def select_period_counts(counts: CountAggregates, period_name: str) -> Select[*tuple[int, ...]]:
    """Aggregate the days of the enclosing statement's Pupil.

    The bounds are the parameters <period_name>_start and <period_name>_end.
    """
    start_date = bindparam(f"{period_name}_start", type_=Date)
    end_date = bindparam(f"{period_name}_end", type_=Date)
    return (
        select(*(func.coalesce(count, 0) for count in counts.values()))
        .where(AttendanceDay.pupil_id == Pupil.id, AttendanceDay.date.between(start_date, end_date))
        .correlate(Pupil)
    )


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
    term_counts = (func.coalesce(count.filter(in_term), 0) for count in TERM_COUNTS.values())
    window_counts = (func.coalesce(count.filter(in_window), 0) for count in WINDOW_COUNTS.values())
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
