"""Counts the scheduled lessons from slot counts, in statements that select a school_id and a count.

scheduled = weekly lessons - lessons outside school days - lessons outside class days
"""

from datetime import date

from sqlalchemy import ColumnElement, FromClause, SQLColumnExpression, and_, case, select

from nipo.database.sql_functions import Greatest, SubtractDates
from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    START_DATE,
    START_WEEKDAY,
    build_class_day_condition,
    build_school_day_condition,
    build_slot_date_bounds,
    build_slot_date_condition,
)
from nipo.features.timetable.lessons.queries import DateOperand, build_register_day_condition
from nipo.features.timetable.slot_counts.queries import (
    END_TIME,
    END_WEEKDAY,
    counted_day,
    recurrence,
)
from nipo.models import TimetableSlot


def build_scheduled_condition(day: SQLColumnExpression[date]) -> ColumnElement[bool]:
    """Match each TimetableSlot whose lesson on day is in SCHEDULED_LESSON_COUNTS."""
    slot = TimetableSlot.__table__
    return and_(
        (day < END_DATE) | (slot.c.end <= END_TIME),
        build_slot_date_condition(slot, day),
        build_school_day_condition(slot.c.school_id, day),
        _build_class_condition(slot, day),
    )


def _build_class_condition(slot: FromClause, day: DateOperand) -> ColumnElement[bool]:
    """Hold when the slot's class has pupils, is open, and takes the slot's kind of roll on day."""
    return and_(
        build_class_day_condition(slot.c.school_id, slot.c.class_id, day),
        build_register_day_condition(slot.c.class_id, day) == slot.c.register_kind.is_not(None),
    )


def _build_weekday_count(day_count: ColumnElement[int]) -> ColumnElement[int]:
    """Count the dates with the recurrence's weekday among day_count days from START_DATE."""
    first_day_index = (recurrence.c.weekday - START_WEEKDAY + 7) % 7
    return (day_count - first_day_index + 6) // 7


def _build_unfinished_count(day: ColumnElement[date]) -> ColumnElement[int]:
    """Count the recurrence's lessons on day that have not ended."""
    has_lessons_on_end_date = (day == END_DATE) & (recurrence.c.weekday == END_WEEKDAY)
    return case((has_lessons_on_end_date, recurrence.c.unfinished_count), else_=0)


# Each edit of a timetable adds recurrences, so their dates are calculated instead of joined.
_FIRST_DATE, _LAST_DATE = build_slot_date_bounds(recurrence)
_DATE_COUNT_BEFORE_FIRST = _build_weekday_count(Greatest(SubtractDates(_FIRST_DATE, START_DATE), 0))
_DATE_COUNT_UP_TO_LAST = _build_weekday_count(SubtractDates(_LAST_DATE, START_DATE) + 1)
_LESSON_COUNT = recurrence.c.slot_count * (_DATE_COUNT_UP_TO_LAST - _DATE_COUNT_BEFORE_FIRST)
_COUNT_WEEKLY_LESSONS = select(
    recurrence.c.school_id,
    (_LESSON_COUNT - _build_unfinished_count(_LAST_DATE)).label("roll_count"),
).where(_FIRST_DATE <= _LAST_DATE)

_SUBTRACT_DAY_LESSONS = select(
    counted_day.c.school_id, _build_unfinished_count(counted_day.c.date) - recurrence.c.slot_count
).where(
    counted_day.c.school_id == recurrence.c.school_id,
    counted_day.c.weekday == recurrence.c.weekday,
    build_slot_date_condition(recurrence, counted_day.c.date),
)
_SUBTRACT_LESSONS_OUTSIDE_SCHOOL_DAYS = _SUBTRACT_DAY_LESSONS.where(~counted_day.c.is_school_day)
_SUBTRACT_LESSONS_OUTSIDE_CLASS_DAYS = _SUBTRACT_DAY_LESSONS.where(
    counted_day.c.is_school_day,
    recurrence.c.class_id.is_not(None),
    ~_build_class_condition(recurrence, counted_day.c.date),
)

SCHEDULED_LESSON_COUNTS = (
    _COUNT_WEEKLY_LESSONS,
    _SUBTRACT_LESSONS_OUTSIDE_SCHOOL_DAYS,
    _SUBTRACT_LESSONS_OUTSIDE_CLASS_DAYS,
)
