"""A pupil's latest recorded days, across terms and holidays.

Each select_ function is correlated with the enclosing statement's Pupil and needs the parameters of
build_today_parameters.
"""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Float,
    ScalarSelect,
    Select,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
)

from nipo.database.session import db
from nipo.database.sql_functions import Greatest, bind_ids
from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    build_register_day_condition,
    select_lesson_pupil_ids,
)
from nipo.models import AttendanceDay, Enrollment, LessonCancellation, Pupil, TimetableSlot
from nipo.rules.grouping import group_by_key

RECENT_DAY_COUNT = 10

_TODAY = bindparam("today", type_=Date())
_SCHEDULED_LESSON_COUNT = (
    select(func.count())
    .where(
        TimetableSlot.class_id == Pupil.class_id,
        TimetableSlot.weekday == bindparam("weekday"),
        func.coalesce(TimetableSlot.valid_from, _TODAY) <= _TODAY,
        func.coalesce(TimetableSlot.valid_until, _TODAY) >= _TODAY,
        build_register_day_condition(Pupil.class_id, _TODAY) == IS_REGISTER,
        TimetableSlot.cancelled_date.is_distinct_from(_TODAY),
        ~exists().where(
            LessonCancellation.school_id == TimetableSlot.school_id,
            LessonCancellation.slot_id == TimetableSlot.id,
            LessonCancellation.date == _TODAY,
        ),
        select_lesson_pupil_ids(TimetableSlot, _TODAY).filter_by(pupil_id=Pupil.id).exists(),
    )
    .correlate(Pupil)
    .scalar_subquery()
)
# A day in progress is judged against its scheduled lessons, and a past day against its records.
LESSON_COUNT = case(
    (AttendanceDay.date == _TODAY, Greatest(AttendanceDay.record_count, _SCHEDULED_LESSON_COUNT)),
    else_=AttendanceDay.record_count,
)

HAS_UNEXCUSED_ABSENCE = AttendanceDay.unexcused_count > 0
HAS_ATTENDED_LESSON = AttendanceDay.absent_count < AttendanceDay.record_count
_IS_NOT_WHOLLY_EXCUSED = HAS_UNEXCUSED_ABSENCE | HAS_ATTENDED_LESSON
_IS_COMPLETE = AttendanceDay.record_count == LESSON_COUNT


def build_today_parameters(today: date) -> dict[str, object]:
    return {"today": today, "weekday": today.isoweekday()}


def select_latest_date(*conditions: ColumnElement[bool], offset: int = 0) -> ScalarSelect[date]:
    """Select the latest matching day's date after skipping offset matching days, or NULL."""
    return (
        select(AttendanceDay.date)
        .where(AttendanceDay.pupil_id == Pupil.id, *conditions)
        .order_by(AttendanceDay.date.desc())
        .offset(offset)
        .limit(1)
        .correlate_except(AttendanceDay)
        .scalar_subquery()
    )


# For an enrolled pupil: their run of absences precedes a withdrawal, from which they have returned.
HAS_RETURNED_SINCE_ABSENCE = (
    exists()
    .where(
        Enrollment.pupil_id == Pupil.id,
        Enrollment.exit_reason.is_not(None),
        Enrollment.end_date >= select_latest_date(HAS_UNEXCUSED_ABSENCE),
    )
    .correlate_except(Enrollment)
)


def select_missed_day_count(*conditions: ColumnElement[bool]) -> ScalarSelect[float]:
    """Sum the unexcused share of each of the last RECENT_DAY_COUNT days that match conditions."""
    missed_share = AttendanceDay.unexcused_count / LESSON_COUNT
    is_recent = _build_recent_condition(RECENT_DAY_COUNT, _IS_NOT_WHOLLY_EXCUSED, *conditions)
    return (
        select(cast(func.round(func.coalesce(func.sum(missed_share), 0), 2), Float))
        .where(AttendanceDay.pupil_id == Pupil.id, HAS_UNEXCUSED_ABSENCE, is_recent, *conditions)
        .correlate_except(AttendanceDay)
        .scalar_subquery()
    )


def select_consecutive_absent_day_count() -> ScalarSelect[int]:
    return _select_run_length(HAS_UNEXCUSED_ABSENCE, ends_run=HAS_ATTENDED_LESSON)


def select_consecutive_attended_day_count() -> ScalarSelect[int]:
    return _select_run_length(AttendanceDay.absent_count == 0, ends_run=HAS_UNEXCUSED_ABSENCE)


def fetch_recent_days(
    pupil_ids: Collection[UUID], today: date, day_count: int = RECENT_DAY_COUNT
) -> defaultdict[UUID, list[RecentDayResponse]]:
    """Return each pupil's last day_count recorded days, oldest first, excused ones included."""
    parameters = build_today_parameters(today) | {"pupil_ids": pupil_ids}
    rows = db.session.execute(_select_recent_days(day_count), parameters).all()
    return group_by_key((row[0], RecentDayResponse.model_validate(row)) for row in rows)


@cache
def _select_recent_days(day_count: int) -> Select[UUID, date, int, int, int]:
    return (
        select(
            AttendanceDay.pupil_id,
            AttendanceDay.date,
            LESSON_COUNT.label("lesson_count"),
            AttendanceDay.absent_count,
            AttendanceDay.unexcused_count,
        )
        .join_from(Pupil, AttendanceDay, AttendanceDay.pupil_id == Pupil.id)
        .where(Pupil.id.in_(bind_ids("pupil_ids")), _build_recent_condition(day_count))
        .order_by(AttendanceDay.date)
    )


def _build_recent_condition(
    day_count: int, *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    first_date = select_latest_date(*conditions, offset=day_count - 1)
    return AttendanceDay.date >= func.coalesce(first_date, date.min)


def _select_run_length(
    extends_run: ColumnElement[bool], *, ends_run: ColumnElement[bool]
) -> ScalarSelect[int]:
    """Count the whole days that match extends_run after the last day that matches ends_run."""
    is_in_run = AttendanceDay.date > func.coalesce(select_latest_date(ends_run), date.min)
    return (
        select(func.count())
        .where(AttendanceDay.pupil_id == Pupil.id, is_in_run, extends_run, _IS_COMPLETE)
        .correlate_except(AttendanceDay)
        .scalar_subquery()
    )
