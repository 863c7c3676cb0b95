"""The CTEs from which lessons are counted: days, classes and slot counts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Integer,
    Time,
    and_,
    bindparam,
    exists,
    func,
    null,
    select,
    true,
    union_all,
)

from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    SCHOOL_IDS,
    START_DATE,
    build_school_day_condition,
    select_calendar_days,
)
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    build_enrolled_condition,
    build_register_day_condition,
)
from nipo.models import ClassGroup, ClosureClass, Enrollment, School, SchoolClosure, TimetableSlot

# On END_DATE, a lesson that ends after this time expects no roll yet.
END_TIME = bindparam("end_time", type_=Time())
END_WEEKDAY = bindparam("end_weekday", type_=Integer())
_HAS_ALL_CLASSES = bindparam("has_all_classes", type_=Boolean())
IS_COUNTED_CLASS = ClassGroup.school_id.in_(SCHOOL_IDS) & (
    _HAS_ALL_CLASSES | ClassGroup.id.in_(bindparam("class_ids"))
)

calendar_day = select_calendar_days()
HAS_COUNTED_WEEKDAY = TimetableSlot.weekday.in_(select(calendar_day.c.weekday))

# A row for each school and each date from START_DATE to END_DATE.
counted_day = (
    select(
        School.id.label("school_id"),
        calendar_day.c.date,
        calendar_day.c.weekday,
        build_school_day_condition(School.id, calendar_day.c.date).label("is_school_day"),
    )
    .join_from(School, calendar_day, true())
    .where(School.id.in_(SCHOOL_IDS))
    .cte("counted_day")
    .prefix_with("MATERIALIZED")
)

_HAS_PUPIL_ON_ALL_DATES = exists().where(
    Enrollment.class_id == ClassGroup.id,
    build_enrolled_condition(START_DATE, START_DATE),
    build_enrolled_condition(END_DATE, END_DATE),
)
_HAS_OWN_CLOSURE = exists().where(
    SchoolClosure.school_id == ClassGroup.school_id,
    SchoolClosure.start_date <= END_DATE,
    SchoolClosure.end_date >= START_DATE,
    ClosureClass.closure_id == SchoolClosure.id,
    ClosureClass.class_id == ClassGroup.id,
)
_CHANGES_ROLL_MODE = exists().where(
    TimetableSlot.class_id == ClassGroup.id,
    IS_REGISTER,
    TimetableSlot.valid_from.between(START_DATE, END_DATE)
    | TimetableSlot.valid_until.between(START_DATE, END_DATE),
)
# A regular class expects rolls on every school day, so it is counted with the rest of its school.
# Any other class is checked on each date.
_IS_REGULAR = and_(
    _HAS_ALL_CLASSES, _HAS_PUPIL_ON_ALL_DATES, ~_HAS_OWN_CLOSURE, ~_CHANGES_ROLL_MODE
)

counted_class = (
    select(
        ClassGroup.school_id,
        ClassGroup.id,
        _IS_REGULAR.label("is_regular"),
        build_register_day_condition(ClassGroup.id, START_DATE).label("has_registers"),
    )
    .where(IS_COUNTED_CLASS)
    .cte("counted_class")
    .prefix_with("MATERIALIZED")
)
_IRREGULAR_CLASS_IDS = select(counted_class.c.id).where(~counted_class.c.is_regular)
_REGISTER_CLASS_IDS = select(counted_class.c.id).where(counted_class.c.has_registers)

# Slots with equal values recur on the same dates. ix_timetable_slot_recurrence has this order.
_RECURRENCE_COLUMNS = (
    TimetableSlot.school_id,
    TimetableSlot.weekday,
    TimetableSlot.valid_until,
    TimetableSlot.register_kind,
    TimetableSlot.valid_from,
    TimetableSlot.created_date,
    TimetableSlot.cancelled_date,
)
_COUNT_SLOTS = (
    select(
        *_RECURRENCE_COLUMNS,
        func.count().label("slot_count"),
        func.count().filter(TimetableSlot.end > END_TIME).label("unfinished_count"),
    )
    .where(HAS_COUNTED_WEEKDAY)
    .group_by(*_RECURRENCE_COLUMNS)
    .having(func.coalesce(TimetableSlot.valid_until, START_DATE) >= START_DATE)
)
_COUNT_SLOTS_BY_IRREGULAR_CLASS = (
    _COUNT_SLOTS.add_columns(TimetableSlot.class_id)
    .where(TimetableSlot.class_id.in_(_IRREGULAR_CLASS_IDS))
    .group_by(TimetableSlot.class_id)
)
_COUNT_SLOTS_OF_REGULAR_CLASSES = _COUNT_SLOTS.add_columns(null().label("class_id")).where(
    _HAS_ALL_CLASSES,
    TimetableSlot.school_id.in_(SCHOOL_IDS),
    TimetableSlot.class_id.not_in(_IRREGULAR_CLASS_IDS),
    # In a class that marks registers, only they expect a roll.
    TimetableSlot.class_id.not_in(_REGISTER_CLASS_IDS) | IS_REGISTER,
)

# The number of slots with each recurrence. class_id is NULL for a school's regular classes.
recurrence = (
    union_all(_COUNT_SLOTS_BY_IRREGULAR_CLASS, _COUNT_SLOTS_OF_REGULAR_CLASSES)
    .cte("recurrence")
    .prefix_with("MATERIALIZED")
)


def build_class_parameters(class_ids: Sequence[UUID] | None) -> dict[str, object]:
    """Return the parameters with which IS_COUNTED_CLASS matches class_ids, or all for None."""
    return {"has_all_classes": class_ids is None, "class_ids": class_ids or []}
