"""Counts the expected rolls, taken or missing, without listing a district's millions of lessons.

    expected = scheduled lessons + unscheduled rolls - waived lessons that have no roll

Each statement selects a school_id and a count. The first term multiplies slot counts by days, and
only the other two, which are small, read single lessons.
"""

from collections.abc import Sequence
from datetime import time
from uuid import UUID

from sqlalchemy import func, select, union_all

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.timetable.expected_rolls.queries import (
    build_range_parameters,
    build_roll_condition,
    select_waived_lessons,
)
from nipo.features.timetable.scheduled_lessons.queries import (
    SCHEDULED_LESSON_COUNTS,
    build_scheduled_condition,
)
from nipo.features.timetable.slot_counts.queries import build_class_parameters, counted_class
from nipo.features.timetable.unscheduled_rolls.queries import unscheduled_roll
from nipo.integrations.clock import get_local_now
from nipo.models import School, TimetableSlot
from nipo.rules.periods import DateRange

_CLASS_IDS = select(counted_class.c.id)

_COUNT_UNSCHEDULED_ROLLS = (
    select(unscheduled_roll.c.school_id, func.count())
    .where(unscheduled_roll.c.class_id.in_(_CLASS_IDS))
    .group_by(unscheduled_roll.c.school_id)
)

_waived_lesson = select_waived_lessons().subquery()
_SUBTRACT_WAIVED_LESSONS = (
    select(TimetableSlot.school_id, -func.count())
    .join_from(_waived_lesson, TimetableSlot, TimetableSlot.id == _waived_lesson.c.slot_id)
    .where(
        TimetableSlot.class_id.in_(_CLASS_IDS),
        build_scheduled_condition(_waived_lesson.c.date),
        ~build_roll_condition(_waived_lesson.c.date),
    )
    .group_by(TimetableSlot.school_id)
)

_partial_count = union_all(
    *SCHEDULED_LESSON_COUNTS, _COUNT_UNSCHEDULED_ROLLS, _SUBTRACT_WAIVED_LESSONS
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
