"""Counts taken and missing rolls without listing lessons, of which a district has millions.

    missing = scheduled lessons - (rolls - unscheduled rolls) - waived lessons that have no roll

Building the statement takes longer than the dashboard's queries together, so it is built once.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import time
from functools import cache
from uuid import UUID

from sqlalchemy import (
    CTE,
    Boolean,
    ColumnElement,
    Select,
    Subquery,
    Time,
    and_,
    bindparam,
    case,
    exists,
    func,
    literal,
    or_,
    select,
    true,
    union,
    union_all,
)

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    SCHOOL_IDS,
    START_DATE,
    build_class_day_condition,
    build_range_parameters,
    build_roll_condition,
    build_school_day_condition,
    build_slot_date_condition,
    select_calendar_days,
    select_waived_lessons,
)
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    build_enrolled_condition,
    build_register_day_condition,
)
from nipo.integrations.clock import get_local_now
from nipo.models import (
    ClassDay,
    ClassGroup,
    ClosureClass,
    Enrollment,
    Roll,
    School,
    SchoolClosure,
    TimetableSlot,
)
from nipo.rules.periods import DateRange

# On END_DATE, a lesson that ends after this time expects no roll yet.
_END_TIME = bindparam("end_time", type_=Time())

_SchoolCounts = Select[UUID, int, int]


@dataclass(frozen=True)
class RollCoverage:
    taken_count: int
    missing_count: int

    @property
    def expected_count(self) -> int:
        """A roll that was taken early or on an unscheduled day counts as expected too."""
        return self.taken_count + self.missing_count


# An official cannot read the submissions that await approval.
@bypass_row_policies()
def count_expected_rolls(
    schools: Sequence[School], dates: DateRange, class_ids: Sequence[UUID] | None = None
) -> dict[UUID, RollCoverage]:
    """Return each school's counts. The caller can read the rolls of every counted class."""
    counts = dict.fromkeys((school.id for school in schools), RollCoverage(0, 0))
    for timezone in {school.timezone for school in schools}:
        now = get_local_now(timezone)
        if now.date() < dates.start_date:
            continue
        parameters = build_range_parameters(
            [school for school in schools if school.timezone == timezone],
            DateRange(dates.start_date, min(dates.end_date, now.date())),
        )
        parameters.update(
            end_time=now.time() if now.date() in dates else time.max,
            has_all_classes=class_ids is None,
            class_ids=class_ids or [],
        )
        rows = db.session.execute(_build_count_statement(), parameters)
        counts |= {school_id: RollCoverage(*map(int, values)) for school_id, *values in rows}
    return counts


@cache
def _build_count_statement() -> _SchoolCounts:
    """Each term selects a school_id, and its contributions to the taken and missing counts."""
    day = _select_days()
    class_group = _select_classes()
    slot_group = _select_slot_groups(class_group, day)
    school_id, taken_count, missing_count = (
        union_all(
            _count_rolls(class_group),
            _count_scheduled_lessons(slot_group, day),
            _count_unscheduled_rolls(class_group, slot_group, day),
            _count_waived_lessons(class_group),
        )
        .subquery()
        .columns
    )
    return select(school_id, func.sum(taken_count), func.sum(missing_count)).group_by(school_id)


def _select_days() -> CTE:
    day = select_calendar_days()
    is_school_day = build_school_day_condition(School.id, day.c.date)
    return (
        select(School.id.label("school_id"), day, is_school_day.label("is_school_day"))
        .join_from(School, day, true())
        .where(School.id.in_(SCHOOL_IDS))
        .cte("school_date")
        .prefix_with("MATERIALIZED")
    )


def _select_classes() -> CTE:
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
            and_(has_pupil, ~has_closure, ~has_mode_change).label("is_regular"),
            build_register_day_condition(ClassGroup.id, START_DATE).label("has_registers"),
        )
        .where(
            ClassGroup.school_id.in_(SCHOOL_IDS),
            bindparam("has_all_classes", type_=Boolean) | ClassGroup.id.in_(bindparam("class_ids")),
        )
        .cte("counted_class")
        .prefix_with("MATERIALIZED")
    )


def _select_slot_groups(class_group: CTE, day: CTE) -> CTE:
    """Count each class's slots that share their dates. An index has the order of the key."""
    key = TimetableSlot.__table__.c[
        *("school_id", "weekday", "class_id", "valid_until", "register_kind"),
        *("valid_from", "created_date", "cancelled_date"),
    ]
    ended_count = func.count().filter(TimetableSlot.end <= _END_TIME)
    group = (
        select(*key, func.count().label("slot_count"), ended_count.label("ended_count"))
        .where(TimetableSlot.school_id.in_(SCHOOL_IDS))
        .where(TimetableSlot.weekday.in_(select(day.c.weekday)))
        .where(func.coalesce(TimetableSlot.valid_until, START_DATE) >= START_DATE)
        .group_by(*key)
        .subquery()
    )
    return (
        select(group, class_group.c.is_regular, class_group.c.has_registers)
        .add_columns(group.c.register_kind.is_not(None).label("is_register"))
        .join(class_group, class_group.c.id == group.c.class_id)
        .cte("slot_group")
        .prefix_with("MATERIALIZED")
    )


def _count_scheduled_lessons(slot_group: CTE, day: CTE) -> _SchoolCounts:
    """A school's regular classes are merged, and only the others are checked on each date."""
    key = (
        *slot_group.c["school_id", "weekday", "is_register"],
        *slot_group.c["created_date", "valid_from", "valid_until", "cancelled_date"],
        case((~slot_group.c.is_regular, slot_group.c.class_id)).label("irregular_class_id"),
    )
    group = (
        select(
            *key,
            *(
                func.sum(count).label(count.name)
                for count in slot_group.c["slot_count", "ended_count"]
            ),
        )
        .where(~slot_group.c.is_regular | (slot_group.c.is_register == slot_group.c.has_registers))
        .group_by(*key)
        .subquery()
    )
    class_id = group.c.irregular_class_id
    is_class_scheduled = and_(
        build_class_day_condition(day.c.school_id, class_id, day.c.date),
        build_register_day_condition(class_id, day.c.date) == group.c.is_register,
    )
    lesson_count = case((day.c.date == END_DATE, group.c.ended_count), else_=group.c.slot_count)
    return (
        select(day.c.school_id, literal(0), func.sum(lesson_count))
        .where(day.c.school_id == group.c.school_id, day.c.weekday == group.c.weekday)
        .where(day.c.is_school_day, build_slot_date_condition(group, day.c.date))
        .where(or_(class_id.is_(None), is_class_scheduled))
        .group_by(day.c.school_id)
    )


def _count_rolls(class_group: CTE) -> _SchoolCounts:
    class_total = (
        select(ClassDay.class_id, func.sum(ClassDay.roll_count).label("roll_count"))
        .where(ClassDay.class_id.in_(select(class_group.c.id)))
        .where(ClassDay.date.between(START_DATE, END_DATE))
        .group_by(ClassDay.class_id)
        .subquery()
    )
    return select(
        class_group.c.school_id, class_total.c.roll_count, -class_total.c.roll_count
    ).where(class_total.c.class_id == class_group.c.id)


def _count_unscheduled_rolls(class_group: CTE, slot_group: CTE, day: CTE) -> _SchoolCounts:
    """Each roll has passed validate_lesson_date, so only these few can be unscheduled."""
    is_on_day = and_(Roll.school_id == day.c.school_id, Roll.date == day.c.date)
    is_in_group_class = and_(
        Roll.school_id == slot_group.c.school_id, Roll.class_id == slot_group.c.class_id
    )
    is_in_dates = Roll.date.between(START_DATE, END_DATE)
    conditions = (
        is_on_day & (~day.c.is_school_day | (day.c.date == END_DATE)),
        and_(
            ~class_group.c.is_regular,
            Roll.school_id == class_group.c.school_id,
            Roll.class_id == class_group.c.id,
            is_in_dates,
        ),
        and_(
            func.coalesce(slot_group.c.valid_from, START_DATE) < slot_group.c.created_date,
            is_in_group_class,
            Roll.date < slot_group.c.created_date,
            is_in_dates,
        ),
        and_(
            slot_group.c.cancelled_date <= END_DATE,
            is_in_group_class,
            Roll.date == slot_group.c.cancelled_date,
        ),
    )
    roll = union(*(select(Roll.slot_id, Roll.date).where(item) for item in conditions)).subquery()
    return _count_lessons(roll, class_group, 1).where(~_build_scheduled_condition(roll))


def _count_waived_lessons(class_group: CTE) -> _SchoolCounts:
    lesson = select_waived_lessons().subquery()
    return _count_lessons(lesson, class_group, -1).where(
        _build_scheduled_condition(lesson), ~build_roll_condition(lesson.c.date)
    )


def _count_lessons(lesson: Subquery, class_group: CTE, sign: int) -> _SchoolCounts:
    return (
        select(TimetableSlot.school_id, literal(0), sign * func.count())
        .join_from(lesson, TimetableSlot, TimetableSlot.id == lesson.c.slot_id)
        .where(TimetableSlot.class_id.in_(select(class_group.c.id)))
        .group_by(TimetableSlot.school_id)
    )


def _build_scheduled_condition(lesson: Subquery) -> ColumnElement[bool]:
    slot, day = TimetableSlot, lesson.c.date
    return and_(
        or_(day < END_DATE, slot.end <= _END_TIME),
        build_slot_date_condition(slot.__table__, day),
        build_school_day_condition(slot.school_id, day),
        build_class_day_condition(slot.school_id, slot.class_id, day),
        build_register_day_condition(slot.class_id, day) == IS_REGISTER,
    )
