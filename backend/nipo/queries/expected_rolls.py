"""The lessons that expect a roll and have none."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import time
from uuid import UUID

from sqlalchemy import CTE, Date, Subquery, case, exists, func, literal, or_, select

from nipo.database.scopes import SubtractDays
from nipo.database.session import db
from nipo.integrations.clock import get_local_now
from nipo.models import ClassGroup, Enrollment, Roll, School, SchoolClosure, Term, TimetableSlot
from nipo.queries.calendar import contains_date
from nipo.queries.enrollments import is_enrolled_on
from nipo.rules.periods import DateRange


@dataclass(frozen=True)
class RollCounts:
    taken_count: int
    missing_count: int

    @property
    def expected_count(self) -> int:
        """A roll that was taken early or on an unscheduled day counts as expected too."""
        return self.taken_count + self.missing_count


def count_expected_rolls(
    schools: Sequence[School], dates: DateRange, class_ids: Collection[UUID] | None = None
) -> dict[UUID, RollCounts]:
    """Return each school's counts. The caller can read the rolls of every counted class."""
    lesson = select_missing_lessons(schools, dates)
    missing = select(lesson.c.school_id, func.count()).group_by(lesson.c.school_id)
    taken = (
        select(Roll.school_id, func.count())
        .where(Roll.school_id.in_([school.id for school in schools]))
        .where(Roll.date.between(dates.start_date, dates.end_date))
        .group_by(Roll.school_id)
    )
    if class_ids is not None:
        missing = missing.where(lesson.c.class_id.in_(class_ids))
        taken = taken.where(Roll.class_id.in_(class_ids))

    taken_counts = dict(db.session.execute(taken).all())
    missing_counts = dict(db.session.execute(missing).all())
    return {
        school.id: RollCounts(taken_counts.get(school.id, 0), missing_counts.get(school.id, 0))
        for school in schools
    }


def select_missing_lessons(schools: Sequence[School], dates: DateRange) -> Subquery:
    """Return the columns of TimetableSlot and `date`, for each missing roll in dates."""
    day = _select_school_days(schools, dates)
    class_day = (
        select(day, ClassGroup.id.label("class_id"))
        .join(ClassGroup, ClassGroup.school_id == day.c.school_id)
        .where(exists().where(Enrollment.class_id == ClassGroup.id, is_enrolled_on(day.c.date)))
        .cte("class_day")
        .prefix_with("MATERIALIZED")
    )
    lesson_date = class_day.c.date
    has_roll = exists().where(
        Roll.school_id == class_day.c.school_id,
        Roll.class_id == class_day.c.class_id,
        Roll.date == lesson_date,
        Roll.slot_id == TimetableSlot.id,
    )
    return (
        select(TimetableSlot, lesson_date)
        .join(class_day, class_day.c.class_id == TimetableSlot.class_id)
        .where(
            TimetableSlot.weekday == class_day.c.weekday,
            TimetableSlot.end <= class_day.c.elapsed_until,
            TimetableSlot.created_date <= lesson_date,
            or_(TimetableSlot.valid_from.is_(None), TimetableSlot.valid_from <= lesson_date),
            or_(TimetableSlot.valid_until.is_(None), TimetableSlot.valid_until >= lesson_date),
            TimetableSlot.cancelled_date.is_distinct_from(lesson_date),
            ~has_roll,
        )
        .subquery("missing_lesson")
    )


def _select_school_days(schools: Sequence[School], dates: DateRange) -> CTE:
    """Return the dates up to today that are in a term and in no closure."""
    nows = {school.id: get_local_now(school.timezone) for school in schools}
    today = case({key: now.date() for key, now in nows.items()}, value=Term.school_id)
    local_time = case({key: now.time() for key, now in nows.items()}, value=Term.school_id)
    end_date = min(dates.end_date, max(now.date() for now in nows.values()))
    day = _select_days(DateRange(dates.start_date, end_date))
    elapsed_until = case((day.c.date == today, local_time), else_=time.max)
    return (
        select(Term.school_id, day, elapsed_until.label("elapsed_until"))
        .join(day, day.c.date.between(Term.start_date, Term.end_date))
        .where(Term.school_id.in_(nows), day.c.date <= today, day.c.date <= end_date)
        .where(~exists().where(contains_date(SchoolClosure, Term.school_id, day.c.date)))
        .cte("school_day")
        .prefix_with("MATERIALIZED")
    )


def _select_days(dates: DateRange) -> CTE:
    day = select(
        literal(dates.start_date, Date).label("date"),
        literal(dates.start_date.isoweekday()).label("weekday"),
    ).cte("calendar_day", recursive=True)
    next_day = select(SubtractDays(day.c.date, -1), day.c.weekday % 7 + 1)
    return day.union_all(next_day.where(day.c.date < dates.end_date))
