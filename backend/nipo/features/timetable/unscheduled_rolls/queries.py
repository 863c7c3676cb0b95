"""Finds the rolls that have no scheduled lesson, without reading all the others.

Every roll has passed validate_lesson_date, which leaves five causes. Each has an indexed statement.
"""

from sqlalchemy import func, select, union

from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    SCHOOL_IDS,
    START_DATE,
    build_roll_condition,
)
from nipo.features.timetable.scheduled_lessons.queries import build_scheduled_condition
from nipo.features.timetable.slot_counts.queries import (
    END_TIME,
    END_WEEKDAY,
    HAS_COUNTED_WEEKDAY,
    calendar_day,
    counted_class,
    counted_day,
)
from nipo.models import Roll, School, TimetableSlot

_SELECT_ROLLS = select(Roll.school_id, Roll.class_id, Roll.slot_id, Roll.date)
_SELECT_ROLLS_OF_SLOTS = _SELECT_ROLLS.join_from(TimetableSlot, Roll).where(
    TimetableSlot.school_id.in_(SCHOOL_IDS), Roll.class_id == TimetableSlot.class_id
)

_ROLLS_OUTSIDE_SCHOOL_DAYS = _SELECT_ROLLS.where(
    ~counted_day.c.is_school_day,
    Roll.school_id == counted_day.c.school_id,
    # For an equality, SQLite prefers the primary key and scans all the school's rolls.
    Roll.date.between(counted_day.c.date, counted_day.c.date),
)

_ROLLS_OF_IRREGULAR_CLASSES = _SELECT_ROLLS.join(
    TimetableSlot, TimetableSlot.id == Roll.slot_id
).where(
    ~counted_class.c.is_regular,
    Roll.school_id == counted_class.c.school_id,
    Roll.class_id == counted_class.c.id,
    Roll.date.between(START_DATE, END_DATE),
    ~build_scheduled_condition(Roll.date),
)

_ROLLS_OF_UNFINISHED_LESSONS = _SELECT_ROLLS_OF_SLOTS.where(
    TimetableSlot.weekday == END_WEEKDAY, TimetableSlot.end > END_TIME, Roll.date == END_DATE
)

_ROLLS_ON_CANCELLED_DATES = _SELECT_ROLLS_OF_SLOTS.where(
    # These two conditions give a range of ix_timetable_slot_recurrence.
    HAS_COUNTED_WEEKDAY,
    TimetableSlot.valid_until.between(START_DATE, END_DATE),
    TimetableSlot.cancelled_date.is_not(None),
    Roll.date == TimetableSlot.cancelled_date,
)

_FIRST_ROLL_DATE = select(func.min(Roll.date)).where(
    Roll.school_id == School.id, Roll.date >= START_DATE
)
_first_roll = (
    select(School.id.label("school_id"), _FIRST_ROLL_DATE.label("date"))
    .where(School.id.in_(SCHOOL_IDS))
    .cte("first_roll")
    .prefix_with("MATERIALIZED")
)
# One lookup for each lesson between the school's first roll and the slot's created_date. A
# successor needs none, since its valid_from refuses those dates.
_ROLLS_BEFORE_SLOT_CREATION = (
    select(TimetableSlot.school_id, TimetableSlot.class_id, TimetableSlot.id, calendar_day.c.date)
    .select_from(_first_roll)
    .join(TimetableSlot, TimetableSlot.school_id == _first_roll.c.school_id)
    .join(calendar_day, calendar_day.c.weekday == TimetableSlot.weekday)
    .where(
        HAS_COUNTED_WEEKDAY,
        TimetableSlot.created_date > _first_roll.c.date,
        TimetableSlot.created_date > func.coalesce(TimetableSlot.valid_from, START_DATE),
        TimetableSlot.created_date > calendar_day.c.date,
        calendar_day.c.date >= _first_roll.c.date,
        build_roll_condition(calendar_day.c.date),
    )
)

# UNION keeps one row for a roll that has several causes.
unscheduled_roll = union(
    _ROLLS_OUTSIDE_SCHOOL_DAYS,
    _ROLLS_OF_IRREGULAR_CLASSES,
    _ROLLS_OF_UNFINISHED_LESSONS,
    _ROLLS_ON_CANCELLED_DATES,
    _ROLLS_BEFORE_SLOT_CREATION,
).subquery()
