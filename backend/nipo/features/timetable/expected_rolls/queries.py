"""The lessons that expect a roll and have none. roll_coverage counts the same lessons."""

from collections.abc import Collection, Sequence
from datetime import date, time
from uuid import UUID

from sqlalchemy import (
    CTE,
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Date,
    FromClause,
    Integer,
    SQLColumnExpression,
    Subquery,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    tuple_,
    union,
)

from nipo.database.sql_functions import SubtractDays
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    DateOperand,
    IdOperand,
    build_register_day_condition,
    select_class_pupil_ids,
    select_closure_names,
)
from nipo.integrations.clock import get_local_now, get_today
from nipo.models import (
    IS_PENDING_SUBMISSION,
    ClassDay,
    LessonCancellation,
    Roll,
    RollSubmission,
    School,
    Term,
    TimetableSlot,
)
from nipo.rules.periods import DateRange

SCHOOL_IDS: BindParameter[UUID] = bindparam("school_ids", expanding=True)
START_DATE = bindparam("start_date", type_=Date())
END_DATE = bindparam("end_date", type_=Date())
START_WEEKDAY = cast(bindparam("start_weekday"), Integer)


def build_range_parameters(schools: Sequence[School], dates: DateRange) -> dict[str, object]:
    return {
        "school_ids": [school.id for school in schools],
        "start_date": dates.start_date,
        "start_weekday": dates.start_date.isoweekday(),
        "end_date": dates.end_date,
    }


def select_calendar_days() -> CTE:
    first_day = select(START_DATE.label("date"), START_WEEKDAY.label("weekday"))
    day = first_day.cte("calendar_day", recursive=True)
    next_day = select(SubtractDays(day.c.date, -1), day.c.weekday % 7 + 1)
    return day.union_all(next_day.where(day.c.date < END_DATE))


def build_school_day_condition(school_id: IdOperand, day: DateOperand) -> ColumnElement[bool]:
    """Hold when day is in a term, and in no closure of the whole school."""
    is_in_term = exists().where(
        Term.school_id == school_id, Term.start_date <= day, Term.end_date >= day
    )
    return is_in_term & ~select_closure_names(school_id, day).exists()


def build_class_day_condition(
    school_id: IdOperand, class_id: IdOperand, day: DateOperand
) -> ColumnElement[bool]:
    """An empty group expects a roll too, at which its teacher picks its pupils."""
    has_pupils = select_class_pupil_ids(class_id, day).exists()
    return has_pupils & ~select_closure_names(school_id, day, class_id).exists()


def build_slot_date_bounds(slot: FromClause) -> tuple[ColumnElement[date], ColumnElement[date]]:
    """Return the first and last dates, up to END_DATE, on which slot can expect a roll.

    slot has the date columns of TimetableSlot.
    """
    first_date = case(
        (slot.c.valid_from > slot.c.created_date, slot.c.valid_from), else_=slot.c.created_date
    )
    last_date = case(
        (slot.c.cancelled_date <= END_DATE, SubtractDays(slot.c.cancelled_date, 1)),
        (slot.c.valid_until <= END_DATE, slot.c.valid_until),
        else_=END_DATE,
    )
    return first_date, last_date


def build_slot_date_condition(
    slot: FromClause, day: SQLColumnExpression[date]
) -> ColumnElement[bool]:
    return day.between(*build_slot_date_bounds(slot))


def select_waived_lessons() -> CompoundSelect[UUID, date]:
    """Select the slot_id and date of each lesson that was not held or that awaits approval."""
    return union(
        select(LessonCancellation.slot_id, LessonCancellation.date).where(
            LessonCancellation.school_id.in_(SCHOOL_IDS),
            LessonCancellation.date.between(START_DATE, END_DATE),
        ),
        select(RollSubmission.slot_id, RollSubmission.date).where(
            RollSubmission.school_id.in_(SCHOOL_IDS),
            RollSubmission.date.between(START_DATE, END_DATE),
            IS_PENDING_SUBMISSION,
        ),
    )


def build_roll_condition(day: DateOperand) -> ColumnElement[bool]:
    """Match each TimetableSlot that has a roll on day."""
    return exists().where(
        Roll.school_id == TimetableSlot.school_id,
        Roll.date == day,
        Roll.slot_id == TimetableSlot.id,
    )


def select_missing_lessons(schools: Sequence[School], dates: DateRange) -> Subquery:
    """Return the columns of TimetableSlot and `date`, for each missing roll in dates.

    Execute it without row policies, which hide from officials the submissions that await approval.
    """
    timezones = sorted({school.timezone for school in schools})
    end_date = min(dates.end_date, max(map(get_today, timezones)))
    parameters = build_range_parameters(schools, DateRange(dates.start_date, end_date))
    return select(_build_missing_lessons(timezones)).params(parameters).subquery()


def _build_missing_lessons(timezones: Collection[str]) -> CTE:
    day = _select_incomplete_class_days(_select_school_days(timezones))
    lesson = (
        select(TimetableSlot, day.c.date)
        .join(day, day.c.class_id == TimetableSlot.class_id)
        .where(
            TimetableSlot.weekday == day.c.weekday,
            day.c.has_registers == IS_REGISTER,
            TimetableSlot.end <= day.c.cutoff_time,
            build_slot_date_condition(TimetableSlot.__table__, day.c.date),
            ~build_roll_condition(day.c.date),
            # For NOT IN, SQLite would scan the list for NULLs after each miss.
            tuple_(TimetableSlot.id, day.c.date).in_(select_waived_lessons()).is_not(True),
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
            TimetableSlot.school_id.in_(SCHOOL_IDS),
            TimetableSlot.weekday.in_(select(school_day.c.weekday)),
            func.coalesce(TimetableSlot.valid_until, START_DATE) >= START_DATE,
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
        func.coalesce(roll_count.scalar_subquery(), 0) < max_roll_count,
        build_class_day_condition(day.c.school_id, day.c.class_id, day.c.date),
    )
    return incomplete_day.cte("incomplete_day").prefix_with("MATERIALIZED")


def _select_school_days(timezones: Collection[str]) -> CTE:
    day = select_calendar_days()
    cutoff_times = {timezone: _build_cutoff_time(day, timezone) for timezone in timezones}
    cutoff_time = case(cutoff_times, value=School.timezone).label("cutoff_time")
    return (
        select(School.id.label("school_id"), day, cutoff_time)
        .join_from(School, day, day.c.date <= END_DATE)
        .where(School.id.in_(SCHOOL_IDS), build_school_day_condition(School.id, day.c.date))
        .cte("school_day")
        .prefix_with("MATERIALIZED")
    )


def _build_cutoff_time(day: CTE, timezone: str) -> ColumnElement[time]:
    """Return the end of the day for a past date, the local time for today, and NULL afterwards."""
    now = get_local_now(timezone)
    return case((day.c.date < now.date(), time.max), (day.c.date == now.date(), now.time()))
