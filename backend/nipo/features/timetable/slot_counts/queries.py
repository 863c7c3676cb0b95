"""The days, classes and slot counts from which roll_coverage computes the expected rolls."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    CTE,
    Boolean,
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
from nipo.models import (
    ClassGroup,
    ClosureClass,
    Enrollment,
    School,
    SchoolClosure,
    TimetableSlot,
)

# On END_DATE, a lesson that ends after this time expects no roll yet.
END_TIME = bindparam("end_time", type_=Time())
_HAS_ALL_CLASSES = bindparam("has_all_classes", type_=Boolean())
IS_COUNTED_CLASS = ClassGroup.school_id.in_(SCHOOL_IDS) & (
    _HAS_ALL_CLASSES | ClassGroup.id.in_(bindparam("class_ids"))
)


def build_class_parameters(class_ids: Sequence[UUID] | None) -> dict[str, object]:
    """Return the parameters with which IS_COUNTED_CLASS matches class_ids, or all for None."""
    return {"has_all_classes": class_ids is None, "class_ids": class_ids or []}


def select_days() -> CTE:
    day = select_calendar_days()
    is_school_day = build_school_day_condition(School.id, day.c.date)
    return (
        select(School.id.label("school_id"), day, is_school_day.label("is_school_day"))
        .join_from(School, day, true())
        .where(School.id.in_(SCHOOL_IDS))
        .cte("school_date")
        .prefix_with("MATERIALIZED")
    )


def select_classes() -> CTE:
    """A regular class has a pupil, one roll mode and no closure of its own on all the dates."""
    has_pupil = exists().where(
        Enrollment.class_id == ClassGroup.id,
        build_enrolled_condition(START_DATE, START_DATE),
        build_enrolled_condition(END_DATE, END_DATE),
    )
    has_closure = exists().where(
        SchoolClosure.school_id == ClassGroup.school_id,
        SchoolClosure.start_date <= END_DATE,
        SchoolClosure.end_date >= START_DATE,
        ClosureClass.closure_id == SchoolClosure.id,
        ClosureClass.class_id == ClassGroup.id,
    )
    has_mode_change = exists().where(
        TimetableSlot.class_id == ClassGroup.id,
        IS_REGISTER,
        TimetableSlot.valid_from.between(START_DATE, END_DATE)
        | TimetableSlot.valid_until.between(START_DATE, END_DATE),
    )
    return (
        select(
            ClassGroup.school_id,
            ClassGroup.id,
            and_(_HAS_ALL_CLASSES, has_pupil, ~has_closure, ~has_mode_change).label("is_regular"),
            build_register_day_condition(ClassGroup.id, START_DATE).label("has_registers"),
        )
        .where(IS_COUNTED_CLASS)
        .cte("counted_class")
        .prefix_with("MATERIALIZED")
    )


def select_slot_groups(class_group: CTE, day: CTE) -> CTE:
    """Count the slots that share their dates, by school, or by class for an irregular class."""
    # An index has the order of this key.
    key = TimetableSlot.__table__.c[
        *("school_id", "weekday", "valid_until", "register_kind"),
        *("valid_from", "created_date", "cancelled_date"),
    ]
    ended_count = func.count().filter(TimetableSlot.end <= END_TIME)
    groups = (
        select(*key, func.count().label("slot_count"), ended_count.label("ended_count"))
        .where(TimetableSlot.weekday.in_(select(day.c.weekday)))
        .group_by(*key)
        .having(func.coalesce(TimetableSlot.valid_until, START_DATE) >= START_DATE)
    )
    class_id, class_ids = TimetableSlot.class_id, select(class_group.c.id)
    irregular_class_ids = class_ids.where(~class_group.c.is_regular)
    return (
        union_all(
            groups.add_columns(class_id)
            .where(class_id.in_(irregular_class_ids))
            .group_by(class_id),
            groups.add_columns(null()).where(
                _HAS_ALL_CLASSES,
                TimetableSlot.school_id.in_(SCHOOL_IDS),
                class_id.not_in(irregular_class_ids),
                class_id.not_in(class_ids.where(class_group.c.has_registers)) | IS_REGISTER,
            ),
        )
        .cte("slot_group")
        .prefix_with("MATERIALIZED")
    )
