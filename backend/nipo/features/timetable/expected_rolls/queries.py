"""The lessons that expect a roll and have none.

Building the statement takes longer than the dashboard's queries together, so it is built once for
each set of time zones, over the parameters of _build_parameters.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import time
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    BindParameter,
    ColumnElement,
    Date,
    Integer,
    Select,
    Subquery,
    Time,
    Uuid,
    bindparam,
    case,
    cast,
    column,
    exists,
    func,
    literal,
    select,
    union_all,
)

from nipo.database.session import db
from nipo.database.sql_functions import SubtractDays
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    build_register_day_condition,
    select_class_pupil_ids,
    select_closure_names,
)
from nipo.integrations.clock import get_local_now
from nipo.models import (
    IS_PENDING_SUBMISSION,
    ClassDay,
    ClassGroup,
    LessonCancellation,
    Roll,
    RollSubmission,
    School,
    Term,
    TimetableSlot,
)
from nipo.rules.periods import DateRange

_SCHOOL_IDS: BindParameter[UUID] = bindparam("school_ids", expanding=True)
_START_DATE = bindparam("start_date", type_=Date())
_END_DATE = bindparam("end_date", type_=Date())


@dataclass(frozen=True)
class RollCoverage:
    taken_count: int
    missing_count: int

    @property
    def expected_count(self) -> int:
        """A roll that was taken early or on an unscheduled day counts as expected too."""
        return self.taken_count + self.missing_count


def count_expected_rolls(
    schools: Sequence[School], dates: DateRange, class_ids: Select[UUID] | None = None
) -> dict[UUID, RollCoverage]:
    """Return each school's counts. The caller can read the rolls of every counted class."""
    statement = _build_count_statement(_list_timezones(schools))
    if class_ids is not None:
        statement = statement.where(column("class_id", Uuid).in_(class_ids))
    rows = db.session.execute(statement, _build_parameters(schools, dates))
    counts = {school_id: RollCoverage(*values) for school_id, *values in rows}
    return {school.id: counts.get(school.id, RollCoverage(0, 0)) for school in schools}


def select_missing_lessons(schools: Sequence[School], dates: DateRange) -> Subquery:
    """Return the columns of TimetableSlot and `date`, for each missing roll in dates."""
    lesson = _build_missing_lessons(_list_timezones(schools))
    return select(lesson).params(_build_parameters(schools, dates)).subquery()


def _list_timezones(schools: Sequence[School]) -> tuple[str, ...]:
    return tuple(sorted({school.timezone for school in schools}))


def _build_parameters(schools: Sequence[School], dates: DateRange) -> dict[str, object]:
    local_times = [get_local_now(timezone) for timezone in _list_timezones(schools)]
    return {
        "school_ids": [school.id for school in schools],
        "start_date": dates.start_date,
        "start_weekday": dates.start_date.isoweekday(),
        "end_date": min(dates.end_date, max(now.date() for now in local_times)),
        **{f"today_{index}": now.date() for index, now in enumerate(local_times)},
        **{f"local_time_{index}": now.time() for index, now in enumerate(local_times)},
    }


@lru_cache
def _build_count_statement(timezones: tuple[str, ...]) -> Select[UUID, int, int]:
    lesson = _build_missing_lessons(timezones)
    class_ids = select(ClassGroup.id).where(ClassGroup.school_id.in_(_SCHOOL_IDS))
    taken = select(
        ClassDay.school_id,
        ClassDay.class_id,
        ClassDay.roll_count,
        literal(0).label("missing_count"),
    ).where(ClassDay.class_id.in_(class_ids), ClassDay.date.between(_START_DATE, _END_DATE))
    missing = select(lesson.c.school_id, lesson.c.class_id, literal(0), literal(1))
    counts = union_all(taken, missing).subquery()
    return select(
        counts.c.school_id, func.sum(counts.c.roll_count), func.sum(counts.c.missing_count)
    ).group_by(counts.c.school_id)


@lru_cache
def _build_missing_lessons(timezones: tuple[str, ...]) -> CTE:
    day = _select_incomplete_class_days(_select_school_days(timezones))
    lesson = (
        select(TimetableSlot, day.c.date)
        .join(day, day.c.class_id == TimetableSlot.class_id)
        .where(
            TimetableSlot.weekday == day.c.weekday,
            day.c.has_registers == IS_REGISTER,
            TimetableSlot.end <= day.c.cutoff_time,
            TimetableSlot.created_date <= day.c.date,
            func.coalesce(TimetableSlot.valid_from, day.c.date) <= day.c.date,
            func.coalesce(TimetableSlot.valid_until, day.c.date) >= day.c.date,
            TimetableSlot.cancelled_date.is_distinct_from(day.c.date),
            # An empty group expects a roll too, at which its teacher picks its pupils.
            select_class_pupil_ids(TimetableSlot.class_id, day.c.date).exists(),
            ~exists().where(
                Roll.school_id == day.c.school_id,
                Roll.date == day.c.date,
                Roll.slot_id == TimetableSlot.id,
            ),
            ~exists().where(
                LessonCancellation.school_id == day.c.school_id,
                LessonCancellation.date == day.c.date,
                LessonCancellation.slot_id == TimetableSlot.id,
            ),
            ~exists().where(
                RollSubmission.slot_id == TimetableSlot.id,
                RollSubmission.date == day.c.date,
                IS_PENDING_SUBMISSION,
            ),
            ~select_closure_names(day.c.school_id, day.c.date, day.c.class_id).exists(),
        )
    )
    return lesson.cte("missing_lesson").prefix_with("MATERIALIZED")


def _select_incomplete_class_days(school_day: CTE) -> CTE:
    """Return each class's school days that have fewer rolls than the weekday has slots.

    Only these days need a lookup for each of their lessons.
    """
    weekday_key = (TimetableSlot.school_id, TimetableSlot.weekday, TimetableSlot.class_id)
    class_weekday = (
        select(
            *weekday_key,
            func.count().label("slot_count"),
            func.count(TimetableSlot.register_kind).label("register_count"),
        )
        .where(
            TimetableSlot.school_id.in_(_SCHOOL_IDS),
            TimetableSlot.weekday.in_(select(school_day.c.weekday)),
            func.coalesce(TimetableSlot.valid_until, _START_DATE) >= _START_DATE,
        )
        .group_by(*weekday_key)
        .subquery()
    )
    has_registers = build_register_day_condition(class_weekday.c.class_id, school_day.c.date)
    day = (
        select(school_day, *class_weekday.c["class_id", "slot_count", "register_count"])
        .add_columns(has_registers.label("has_registers"))
        .join(class_weekday, class_weekday.c.school_id == school_day.c.school_id)
        .where(class_weekday.c.weekday == school_day.c.weekday)
        .subquery()
    )
    roll_count = select(ClassDay.roll_count).filter_by(class_id=day.c.class_id, date=day.c.date)
    max_roll_count = case(
        (day.c.register_count == 0, day.c.slot_count),
        (day.c.has_registers, day.c.register_count),
        else_=day.c.slot_count - day.c.register_count,
    )
    incomplete_day = select(day).where(
        func.coalesce(roll_count.scalar_subquery(), 0) < max_roll_count
    )
    return incomplete_day.cte("incomplete_day").prefix_with("MATERIALIZED")


def _select_school_days(timezones: Collection[str]) -> CTE:
    """Return each school's dates that are in a term and in no closure."""
    day = _select_calendar_days()
    cutoff_times = {
        timezone: _build_cutoff_time(day, index) for index, timezone in enumerate(timezones)
    }
    return (
        select(Term.school_id, day, case(cutoff_times, value=School.timezone).label("cutoff_time"))
        .join(School, School.id == Term.school_id)
        .join(day, day.c.date.between(Term.start_date, Term.end_date))
        .where(Term.school_id.in_(_SCHOOL_IDS), day.c.date <= _END_DATE)
        .where(~select_closure_names(Term.school_id, day.c.date).exists())
        .cte("school_day")
        .prefix_with("MATERIALIZED")
    )


def _build_cutoff_time(day: CTE, timezone_index: int) -> ColumnElement[time]:
    """Return the end of the day for a past date, the local time for today, and NULL afterwards."""
    today = bindparam(f"today_{timezone_index}", type_=Date)
    local_time = bindparam(f"local_time_{timezone_index}", type_=Time)
    return case((day.c.date < today, time.max), (day.c.date == today, local_time))


def _select_calendar_days() -> CTE:
    start_weekday = cast(bindparam("start_weekday"), Integer)
    first_day = select(_START_DATE.label("date"), start_weekday.label("weekday"))
    day = first_day.cte("calendar_day", recursive=True)
    next_day = select(SubtractDays(day.c.date, -1), day.c.weekday % 7 + 1)
    return day.union_all(next_day.where(day.c.date < _END_DATE))
