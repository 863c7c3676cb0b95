"""Counts taken and missing rolls together, without listing a district's millions of lessons.

    expected = scheduled lessons + unscheduled rolls - waived lessons that have no roll

Building the statement takes longer than the dashboard's queries together, so it is built once.
"""

from collections.abc import Sequence
from datetime import time
from functools import cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    Subquery,
    and_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
    union,
    union_all,
)

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    START_DATE,
    build_class_day_condition,
    build_range_parameters,
    build_roll_condition,
    build_school_day_condition,
    build_slot_date_condition,
    select_waived_lessons,
)
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    build_register_day_condition,
)
from nipo.features.timetable.slot_counts.queries import (
    END_TIME,
    build_class_parameters,
    select_classes,
    select_days,
    select_slot_groups,
)
from nipo.integrations.clock import get_local_now
from nipo.models import (
    Roll,
    School,
    TimetableSlot,
)
from nipo.rules.periods import DateRange

_SchoolCounts = Select[UUID, int]


# An official cannot read the submissions that await approval.
@bypass_row_policies()
def count_expected_rolls(
    schools: Sequence[School], dates: DateRange, class_ids: Sequence[UUID] | None = None
) -> dict[UUID, int]:
    """Return each school's count. The caller can read the rolls of every counted class."""
    counts = dict.fromkeys((school.id for school in schools), 0)
    for timezone in {school.timezone for school in schools}:
        now = get_local_now(timezone)
        if now.date() < dates.start_date:
            continue
        end_date = min(dates.end_date, now.date())
        parameters = build_range_parameters(
            [school for school in schools if school.timezone == timezone],
            DateRange(dates.start_date, end_date),
        )
        parameters.update(
            build_class_parameters(class_ids),
            end_time=now.time() if now.date() in dates else time.max,
            end_weekday=end_date.isoweekday(),
        )
        rows = db.session.execute(_build_count_statement(), parameters)
        counts |= {school_id: int(count) for school_id, count in rows}
    return counts


@cache
def _build_count_statement() -> _SchoolCounts:
    """Each term selects a school_id, and its contribution to the count."""
    day = select_days()
    class_group = select_classes()
    slot_group = select_slot_groups(class_group, day)
    school_id, count = (
        union_all(
            _count_scheduled_lessons(slot_group, day),
            _count_unscheduled_rolls(class_group, slot_group, day),
            _count_waived_lessons(class_group),
        )
        .subquery()
        .columns
    )
    return select(school_id, func.sum(count)).group_by(school_id)


def _count_scheduled_lessons(group: CTE, day: CTE) -> _SchoolCounts:
    class_id = group.c.class_id
    is_class_scheduled = and_(
        build_class_day_condition(day.c.school_id, class_id, day.c.date),
        build_register_day_condition(class_id, day.c.date) == group.c.register_kind.is_not(None),
    )
    lesson_count = case((day.c.date == END_DATE, group.c.ended_count), else_=group.c.slot_count)
    return (
        select(day.c.school_id, func.sum(lesson_count))
        .where(day.c.school_id == group.c.school_id, day.c.weekday == group.c.weekday)
        .where(day.c.is_school_day, build_slot_date_condition(group, day.c.date))
        .where(or_(class_id.is_(None), is_class_scheduled))
        .group_by(day.c.school_id)
    )


def _count_unscheduled_rolls(class_group: CTE, slot_group: CTE, day: CTE) -> _SchoolCounts:
    """Each roll has passed validate_lesson_date, so only these few can be unscheduled."""
    is_in_dates = Roll.date.between(START_DATE, END_DATE)
    is_roll_of_group = and_(
        _build_group_condition(slot_group),
        Roll.school_id == TimetableSlot.school_id,
        Roll.class_id == TimetableSlot.class_id,
        Roll.slot_id == TimetableSlot.id,
    )
    new_slot = _select_newest_slots(slot_group)
    conditions = (
        and_(
            ~day.c.is_school_day & (Roll.school_id == day.c.school_id),
            # For an equality, SQLite prefers the primary key and scans all the school's rolls.
            Roll.date.between(day.c.date, day.c.date),
        ),
        and_(
            ~class_group.c.is_regular & is_in_dates,
            (Roll.school_id == class_group.c.school_id) & (Roll.class_id == class_group.c.id),
        ),
        and_(
            slot_group.c.ended_count < slot_group.c.slot_count,
            slot_group.c.weekday == bindparam("end_weekday"),
            is_roll_of_group & (Roll.date == END_DATE) & (TimetableSlot.end > END_TIME),
        ),
        and_(
            slot_group.c.cancelled_date <= END_DATE,
            # Joined on cancelled_date instead, SQLite would scan every roll up to END_DATE.
            TimetableSlot.valid_until == slot_group.c.valid_until,
            TimetableSlot.cancelled_date.is_not(None),
            is_roll_of_group & (Roll.date == TimetableSlot.cancelled_date),
        ),
        and_(
            (Roll.school_id == new_slot.c.school_id) & (Roll.class_id == new_slot.c.class_id),
            (Roll.date < new_slot.c.created_date) & is_in_dates,
            exists().where(
                TimetableSlot.id == Roll.slot_id, TimetableSlot.created_date > Roll.date
            ),
        ),
    )
    roll = union(*(select(Roll.slot_id, Roll.date).where(item) for item in conditions)).subquery()
    return _count_lessons(roll, class_group, 1).where(~_build_scheduled_condition(roll))


def _build_group_condition(slot_group: CTE) -> ColumnElement[bool]:
    return and_(
        TimetableSlot.school_id == slot_group.c.school_id,
        TimetableSlot.weekday == slot_group.c.weekday,
        TimetableSlot.created_date == slot_group.c.created_date,
    )


def _select_newest_slots(slot_group: CTE) -> Subquery:
    """Select each class's last created_date, of the slots that can have an earlier roll."""
    has_earlier_roll = exists().where(
        Roll.school_id == slot_group.c.school_id,
        Roll.date >= START_DATE,
        Roll.date < slot_group.c.created_date,
    )
    key = (TimetableSlot.school_id, TimetableSlot.class_id)
    return (
        select(*key, func.max(TimetableSlot.created_date).label("created_date"))
        .where(func.coalesce(slot_group.c.valid_from, START_DATE) < slot_group.c.created_date)
        .where(has_earlier_roll, _build_group_condition(slot_group))
        .group_by(*key)
        .subquery()
    )


def _count_waived_lessons(class_group: CTE) -> _SchoolCounts:
    lesson = select_waived_lessons().subquery()
    return _count_lessons(lesson, class_group, -1).where(
        _build_scheduled_condition(lesson), ~build_roll_condition(lesson.c.date)
    )


def _count_lessons(lesson: Subquery, class_group: CTE, sign: int) -> _SchoolCounts:
    return (
        select(TimetableSlot.school_id, sign * func.count())
        .join_from(lesson, TimetableSlot, TimetableSlot.id == lesson.c.slot_id)
        .where(TimetableSlot.class_id.in_(select(class_group.c.id)))
        .group_by(TimetableSlot.school_id)
    )


def _build_scheduled_condition(lesson: Subquery) -> ColumnElement[bool]:
    slot, day = TimetableSlot, lesson.c.date
    return and_(
        or_(day < END_DATE, slot.end <= END_TIME),
        build_slot_date_condition(slot.__table__, day),
        build_school_day_condition(slot.school_id, day),
        build_class_day_condition(slot.school_id, slot.class_id, day),
        build_register_day_condition(slot.class_id, day) == IS_REGISTER,
    )
