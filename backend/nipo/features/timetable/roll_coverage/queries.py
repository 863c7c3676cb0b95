"""Counts the expected rolls, taken or missing, without listing a district's millions of lessons.

    expected = scheduled lessons + unscheduled rolls - waived lessons that have no roll

Each term is a statement that selects a school_id and a count. The first multiplies slot counts by
days, and only the other two, which are small, read single lessons.
"""

from collections.abc import Sequence
from datetime import date, time
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    Subquery,
    and_,
    case,
    func,
    select,
    union_all,
)

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.timetable.expected_rolls.queries import (
    END_DATE,
    build_class_day_condition,
    build_range_parameters,
    build_roll_condition,
    build_school_day_condition,
    build_slot_date_condition,
    select_waived_lessons,
)
from nipo.features.timetable.lessons.queries import DateOperand, build_register_day_condition
from nipo.features.timetable.slot_counts.queries import (
    END_TIME,
    build_class_parameters,
    counted_class,
    counted_day,
    recurrence,
)
from nipo.features.timetable.unscheduled_rolls.queries import candidate_roll
from nipo.integrations.clock import get_local_now
from nipo.models import School, TimetableSlot
from nipo.rules.periods import DateRange


def _build_class_condition(slot: FromClause, day: DateOperand) -> ColumnElement[bool]:
    """Hold when the slot's class has pupils, is open, and takes the slot's kind of roll on day."""
    return and_(
        build_class_day_condition(slot.c.school_id, slot.c.class_id, day),
        build_register_day_condition(slot.c.class_id, day) == slot.c.register_kind.is_not(None),
    )


def _build_scheduled_condition(day: ColumnElement[date]) -> ColumnElement[bool]:
    """Match each TimetableSlot whose lesson on day is among _COUNT_SCHEDULED_LESSONS."""
    slot = TimetableSlot.__table__
    return and_(
        (day < END_DATE) | (slot.c.end <= END_TIME),
        build_slot_date_condition(slot, day),
        build_school_day_condition(slot.c.school_id, day),
        _build_class_condition(slot, day),
    )


def _select_lesson_counts(lesson: Subquery, *, sign: int) -> Select[UUID, int]:
    """Count the rows of lesson that are in a counted class, by school, joined to their slot."""
    return (
        select(TimetableSlot.school_id, sign * func.count())
        .join_from(lesson, TimetableSlot, TimetableSlot.id == lesson.c.slot_id)
        .where(TimetableSlot.class_id.in_(select(counted_class.c.id)))
        .group_by(TimetableSlot.school_id)
    )


_DAY_LESSON_COUNT = case(
    (counted_day.c.date == END_DATE, recurrence.c.slot_count_at_end_time),
    else_=recurrence.c.slot_count,
)
_COUNT_SCHEDULED_LESSONS = (
    select(counted_day.c.school_id, func.sum(_DAY_LESSON_COUNT).label("roll_count"))
    .where(
        counted_day.c.school_id == recurrence.c.school_id,
        counted_day.c.weekday == recurrence.c.weekday,
        counted_day.c.is_school_day,
        build_slot_date_condition(recurrence, counted_day.c.date),
        recurrence.c.class_id.is_(None) | _build_class_condition(recurrence, counted_day.c.date),
    )
    .group_by(counted_day.c.school_id)
)

_COUNT_UNSCHEDULED_ROLLS = _select_lesson_counts(candidate_roll, sign=1).where(
    ~_build_scheduled_condition(candidate_roll.c.date)
)

_waived_lesson = select_waived_lessons().subquery()
_SUBTRACT_WAIVED_LESSONS = _select_lesson_counts(_waived_lesson, sign=-1).where(
    _build_scheduled_condition(_waived_lesson.c.date), ~build_roll_condition(_waived_lesson.c.date)
)

_partial_count = union_all(
    _COUNT_SCHEDULED_LESSONS, _COUNT_UNSCHEDULED_ROLLS, _SUBTRACT_WAIVED_LESSONS
).subquery()
_COUNT_EXPECTED_ROLLS = select(
    _partial_count.c.school_id, func.sum(_partial_count.c.roll_count)
).group_by(_partial_count.c.school_id)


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
        rows = db.session.execute(_COUNT_EXPECTED_ROLLS, parameters)
        counts |= {school_id: int(count) for school_id, count in rows}
    return counts
