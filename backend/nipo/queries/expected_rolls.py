"""The lessons that expect a roll and have none."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import time
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    FromClause,
    Integer,
    Select,
    Subquery,
    Time,
    and_,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
)

from nipo.database.scopes import SubtractDays
from nipo.database.session import db
from nipo.integrations.clock import get_local_now, get_today
from nipo.models import Enrollment, Roll, School, SchoolClosure, Term, TimetableSlot
from nipo.queries.calendar import contains_date
from nipo.queries.enrollments import is_enrolled_on
from nipo.rules.periods import DateRange

_SCHOOL_IDS = bindparam("school_ids", expanding=True, type_=School.id.type)
_START_DATE = bindparam("start_date", type_=Date)
_END_DATE = bindparam("end_date", type_=Date)


@dataclass(frozen=True)
class RollCounts:
    taken_count: int
    missing_count: int

    @property
    def expected_count(self) -> int:
        """A roll that was taken early or on an unscheduled day counts as expected too."""
        return self.taken_count + self.missing_count


def count_expected_rolls(
    schools: Sequence[School], dates: DateRange, class_ids: Collection[UUID] | None = None
) -> dict[UUID, RollCounts]:
    """Return each school's counts. The caller can read the rolls of every counted class."""
    lesson = select_missing_lessons(schools, dates)
    missing = select(lesson.c.school_id, func.count()).group_by(lesson.c.school_id)
    taken = (
        select(Roll.school_id, func.count())
        .where(Roll.school_id.in_([school.id for school in schools]))
        .where(Roll.date.between(dates.start_date, dates.end_date))
        .group_by(Roll.school_id)
    )
    if class_ids is not None:
        missing = missing.where(lesson.c.class_id.in_(class_ids))
        taken = taken.where(Roll.class_id.in_(class_ids))

    taken_counts = dict(db.session.execute(taken).all())
    missing_counts = dict(db.session.execute(missing).all())
    return {
        school.id: RollCounts(taken_counts.get(school.id, 0), missing_counts.get(school.id, 0))
        for school in schools
    }


def select_missing_lessons(schools: Sequence[School], dates: DateRange) -> Subquery:
    """Return the columns of TimetableSlot and `date`, for each missing roll in dates."""
    timezones = tuple(sorted({school.timezone for school in schools}))
    statement = _build_missing_lessons_statement(timezones).params(
        school_ids=[school.id for school in schools],
        start_date=dates.start_date,
        start_weekday=dates.start_date.isoweekday(),
        end_date=min(dates.end_date, max(map(get_today, timezones))),
    )
    return statement.subquery()


# Building the statement takes longer than running it for one day.
@lru_cache
def _build_missing_lessons_statement(timezones: tuple[str, ...]) -> Select[*tuple[object, ...]]:
    day = _select_incomplete_class_days(_select_school_days(timezones))
    lesson = (
        select(TimetableSlot, day.c.date)
        .join(day, day.c.class_id == TimetableSlot.class_id)
        .where(
            TimetableSlot.weekday == day.c.weekday,
            TimetableSlot.end <= day.c.elapsed_until,
            TimetableSlot.created_date <= day.c.date,
            func.coalesce(TimetableSlot.valid_from, day.c.date) <= day.c.date,
            func.coalesce(TimetableSlot.valid_until, day.c.date) >= day.c.date,
            TimetableSlot.cancelled_date.is_distinct_from(day.c.date),
            exists().where(Enrollment.class_id == day.c.class_id, is_enrolled_on(day.c.date)),
            ~exists().where(_is_roll_of_day(day), Roll.slot_id == TimetableSlot.id),
        )
    )
    return select(lesson.cte("missing_lesson").prefix_with("MATERIALIZED"))


def _select_incomplete_class_days(school_day: CTE) -> CTE:
    """Return each class's school days that have fewer rolls than the weekday has slots.

    One count per day is faster than a lookup for each of its lessons.
    """
    weekday_key = (TimetableSlot.school_id, TimetableSlot.class_id, TimetableSlot.weekday)
    class_weekday = (
        select(*weekday_key, func.count().label("slot_count"))
        .where(
            TimetableSlot.school_id.in_(_SCHOOL_IDS),
            TimetableSlot.weekday.in_(select(school_day.c.weekday)),
            func.coalesce(TimetableSlot.valid_until, _START_DATE) >= _START_DATE,
        )
        .group_by(*weekday_key)
        .subquery()
    )
    day = (
        select(school_day, class_weekday.c.class_id, class_weekday.c.slot_count)
        .join(class_weekday, class_weekday.c.school_id == school_day.c.school_id)
        .where(class_weekday.c.weekday == school_day.c.weekday)
        .subquery()
    )
    roll_count = select(func.count()).where(_is_roll_of_day(day)).scalar_subquery()
    incomplete_day = select(day).where(roll_count < day.c.slot_count)
    return incomplete_day.cte("incomplete_day").prefix_with("MATERIALIZED")


def _is_roll_of_day(class_day: FromClause) -> ColumnElement[bool]:
    return and_(
        Roll.school_id == class_day.c.school_id,
        Roll.class_id == class_day.c.class_id,
        Roll.date == class_day.c.date,
    )


def _select_school_days(timezones: Collection[str]) -> CTE:
    """Return each school's dates that are in a term and in no closure."""
    day = _select_calendar_days()
    elapsed_times = {timezone: _build_elapsed_time(day, timezone) for timezone in timezones}
    return (
        select(
            Term.school_id, day, case(elapsed_times, value=School.timezone).label("elapsed_until")
        )
        .join(School, School.id == Term.school_id)
        .join(day, day.c.date.between(Term.start_date, Term.end_date))
        .where(Term.school_id.in_(_SCHOOL_IDS), day.c.date <= _END_DATE)
        .where(~exists().where(contains_date(SchoolClosure, Term.school_id, day.c.date)))
        .cte("school_day")
        .prefix_with("MATERIALIZED")
    )


def _build_elapsed_time(day: CTE, timezone: str) -> ColumnElement[time]:
    """Return the end of the day for a past date, the local time for today, and NULL afterwards."""
    today = bindparam(None, callable_=lambda: get_today(timezone), type_=Date)
    local_time = bindparam(None, callable_=lambda: get_local_now(timezone).time(), type_=Time)
    return case((day.c.date < today, time.max), (day.c.date == today, local_time))


def _select_calendar_days() -> CTE:
    start_weekday = cast(bindparam("start_weekday"), Integer)
    first_day = select(_START_DATE.label("date"), start_weekday.label("weekday"))
    day = first_day.cte("calendar_day", recursive=True)
    next_day = select(SubtractDays(day.c.date, -1), day.c.weekday % 7 + 1)
    return day.union_all(next_day.where(day.c.date < _END_DATE))
