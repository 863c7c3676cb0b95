"""Per-pupil aggregates of attendance days."""

from collections.abc import Collection, Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    FunctionElement,
    FunctionFilter,
    Select,
    bindparam,
    func,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.aggregates.recent_days.queries import (
    HAS_UNEXCUSED_ABSENCE,
    LESSON_COUNT,
    build_today_parameters,
)
from nipo.models import AttendanceDay, Pupil
from nipo.rules.periods import DateRange

# A day counts as absent when at least half of its lessons are unexcused absences.
# For most days, the first condition skips the subquery in LESSON_COUNT.
_IS_ABSENT_DAY = HAS_UNEXCUSED_ABSENCE & (AttendanceDay.unexcused_count * 2 >= LESSON_COUNT)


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
    Pupil.window_absent_day_count: func.count().filter(_IS_ABSENT_DAY),
}


def _build_period_condition(period_name: str) -> ColumnElement[bool]:
    """The bounds are the parameters <period_name>_start and <period_name>_end."""
    return AttendanceDay.date.between(
        bindparam(f"{period_name}_start", type_=Date), bindparam(f"{period_name}_end", type_=Date)
    )


def select_period_counts(counts: CountAggregates, period_name: str) -> Select[*tuple[int, ...]]:
    """Aggregate the days of the enclosing statement's Pupil."""
    return (
        select(*(func.coalesce(count, 0) for count in counts.values()))
        .where(AttendanceDay.pupil_id == Pupil.id, _build_period_condition(period_name))
        .correlate(Pupil)
    )


def build_period_parameters(**periods: DateRange) -> dict[str, object]:
    parameters: dict[str, object] = {}
    for name, period in periods.items():
        parameters |= {f"{name}_start": period.start_date, f"{name}_end": period.end_date}
    return parameters


_SELECT_PUPIL_COUNTS = (
    select(AttendanceDay.pupil_id)
    .join(Pupil, Pupil.id == AttendanceDay.pupil_id)
    .add_columns(
        *(
            func.coalesce(count.filter(_build_period_condition(period_name)), 0)
            for period_name, counts in (("term", TERM_COUNTS), ("window", WINDOW_COUNTS))
            for count in counts.values()
        )
    )
    .group_by(AttendanceDay.pupil_id)
)


def count_attendance(
    pupil_ids: Collection[UUID], *, term: DateRange, window: DateRange, today: date
) -> dict[UUID, PupilCounts]:
    statement = _SELECT_PUPIL_COUNTS.where(AttendanceDay.pupil_id.in_(pupil_ids))
    parameters = build_period_parameters(term=term, window=window) | build_today_parameters(today)
    rows = db.session.execute(statement, parameters)
    recorded_counts = {pupil_id: PupilCounts(*counts) for pupil_id, *counts in rows}
    return dict.fromkeys(pupil_ids, PupilCounts()) | recorded_counts


# A policy check for each attendance day would double the time.
@bypass_row_policies()
def list_enrolled_pupil_counts(school_id: UUID, window: DateRange) -> list[PupilCounts]:
    """Return the stored term counts, with the counts of window, which ends today."""
    statement = (
        select(*TERM_COUNTS, *(func.coalesce(count, 0) for count in WINDOW_COUNTS.values()))
        .outerjoin_from(
            Pupil,
            AttendanceDay,
            (AttendanceDay.pupil_id == Pupil.id) & _build_period_condition("window"),
        )
        .where(Pupil.school_id == school_id, ~Pupil.withdrawn)
        .group_by(Pupil.id)
    )
    parameters = build_period_parameters(window=window) | build_today_parameters(window.end_date)
    return list(map(PupilCounts._make, db.session.execute(statement, parameters)))


def fetch_ended_day_flags(school_id: UUID, day: date) -> dict[UUID, bool]:
    """Return, for each pupil with a record on day, whether its end made it an absent day."""
    is_absent_by_records = AttendanceDay.unexcused_count * 2 >= AttendanceDay.record_count
    statement = (
        select(Pupil.id, is_absent_by_records & ~_IS_ABSENT_DAY)
        .join(AttendanceDay, AttendanceDay.pupil_id == Pupil.id)
        .where(Pupil.school_id == school_id, AttendanceDay.date == day)
    )
    return dict(db.session.execute(statement, build_today_parameters(day)).all())
