"""Finds the rolls that can lack a scheduled lesson, without reading all the others.

Every roll has passed validate_lesson_date, which leaves five causes. Each has an indexed statement.
"""

from sqlalchemy import and_, bindparam, exists, func, select, union

from nipo.features.timetable.expected_rolls.queries import END_DATE, START_DATE
from nipo.features.timetable.slot_counts.queries import (
    END_TIME,
    counted_class,
    counted_day,
    recurrence,
)
from nipo.models import Roll, TimetableSlot

# recurrence has few rows, so a filter on it avoids reading most slots.
_IS_SLOT_OF_RECURRENCE = and_(
    TimetableSlot.school_id == recurrence.c.school_id,
    TimetableSlot.weekday == recurrence.c.weekday,
    TimetableSlot.created_date == recurrence.c.created_date,
)
_SELECT_ROLLS = select(Roll.slot_id, Roll.date)
_SELECT_ROLLS_OF_RECURRENCE = _SELECT_ROLLS.where(
    _IS_SLOT_OF_RECURRENCE,
    Roll.school_id == TimetableSlot.school_id,
    Roll.class_id == TimetableSlot.class_id,
    Roll.slot_id == TimetableSlot.id,
)

_ROLLS_OUTSIDE_SCHOOL_DAYS = _SELECT_ROLLS.where(
    ~counted_day.c.is_school_day,
    Roll.school_id == counted_day.c.school_id,
    # For an equality, SQLite prefers the primary key and scans all the school's rolls.
    Roll.date.between(counted_day.c.date, counted_day.c.date),
)

_ROLLS_OF_IRREGULAR_CLASSES = _SELECT_ROLLS.where(
    ~counted_class.c.is_regular,
    Roll.school_id == counted_class.c.school_id,
    Roll.class_id == counted_class.c.id,
    Roll.date.between(START_DATE, END_DATE),
)

_ROLLS_OF_UNFINISHED_LESSONS = _SELECT_ROLLS_OF_RECURRENCE.where(
    recurrence.c.slot_count_at_end_time < recurrence.c.slot_count,
    recurrence.c.weekday == bindparam("end_weekday"),
    Roll.date == END_DATE,
    TimetableSlot.end > END_TIME,
)

_ROLLS_ON_CANCELLED_DATES = _SELECT_ROLLS_OF_RECURRENCE.where(
    recurrence.c.cancelled_date <= END_DATE,
    # Joined on cancelled_date instead, SQLite would scan every roll up to END_DATE.
    TimetableSlot.valid_until == recurrence.c.valid_until,
    TimetableSlot.cancelled_date.is_not(None),
    Roll.date == TimetableSlot.cancelled_date,
)

_CAN_HAVE_EARLIER_ROLL = and_(
    func.coalesce(recurrence.c.valid_from, START_DATE) < recurrence.c.created_date,
    exists().where(
        Roll.school_id == recurrence.c.school_id,
        Roll.date >= START_DATE,
        Roll.date < recurrence.c.created_date,
    ),
)
# One date for each class, whose earlier rolls are then one range of the primary key.
_newest_slot = (
    select(
        TimetableSlot.school_id,
        TimetableSlot.class_id,
        func.max(TimetableSlot.created_date).label("created_date"),
    )
    .where(_CAN_HAVE_EARLIER_ROLL, _IS_SLOT_OF_RECURRENCE)
    .group_by(TimetableSlot.school_id, TimetableSlot.class_id)
    .subquery()
)
_ROLLS_BEFORE_SLOT_CREATION = _SELECT_ROLLS.where(
    Roll.school_id == _newest_slot.c.school_id,
    Roll.class_id == _newest_slot.c.class_id,
    Roll.date < _newest_slot.c.created_date,
    Roll.date.between(START_DATE, END_DATE),
    exists().where(TimetableSlot.id == Roll.slot_id, TimetableSlot.created_date > Roll.date),
)

# slot_id and date. It holds every unscheduled roll, and some scheduled ones.
candidate_roll = union(
    _ROLLS_OUTSIDE_SCHOOL_DAYS,
    _ROLLS_OF_IRREGULAR_CLASSES,
    _ROLLS_OF_UNFINISHED_LESSONS,
    _ROLLS_ON_CANCELLED_DATES,
    _ROLLS_BEFORE_SLOT_CREATION,
).subquery()
